import { offsetCoordinate } from '@/domain/geo/spherical';
import { createRadarGroupContract } from '@/domain/radar/contracts';
import { GROUP_INVITE_LIFETIME_MS } from '@/domain/radar/limits';
import { createSocialContext, readCollection } from '@/tests/support/socialContext';

import { blockUser } from '@/functions/src/friends/endFriendship';

import { answerGroupInvite, createRadarGroup } from '../groupInvites';
import { leaveRadar, scanRadar } from '../radarSessions';

const SCAN = { sessionId: 'session', position: { lat: 43.7384, lon: 7.4246 } };
const UNAVAILABLE = { code: 'radar/INVITE_UNAVAILABLE' };

let context, notifications, theo, mara;

beforeEach(async () => {
  const setup = await createSocialContext('Theo', 'Mara');
  ({ context, notifications } = setup);
  [theo, mara] = setup.users;
  await Promise.all(setup.users.map((user) => scanRadar(context, user, SCAN)));
});

function inviteUser(inviter, invitee) {
  return createRadarGroup(context, inviter, {
    chatId: 'group',
    name: 'Ferry queue',
    mode: 'moto',
    inviteeIds: [invitee.id],
  });
}

function answerInvite(user, { isAccepted = true } = {}) {
  return answerGroupInvite(context, user, { chatId: 'group', isAccepted });
}

async function readMemberIds() {
  return (await context.firestore.doc('chats/group').get()).get('memberIds');
}

test('the contract defaults mode to null', () => {
  const request = { chatId: 'group', name: 'Ferry queue', inviteeIds: [mara.id] };

  expect(createRadarGroupContract.requestSchema.parse(request).mode).toBeNull();
});

test('a user out of range cannot be invited', async () => {
  await scanRadar(context, mara, { ...SCAN, position: offsetCoordinate(SCAN.position, 0, 1200) });

  await expect(inviteUser(theo, mara)).rejects.toMatchObject({ code: 'radar/USER_NOT_NEARBY' });
});

test('a blocked user cannot invite the blocker', async () => {
  await blockUser(context, mara, { userId: theo.id });

  await expect(inviteUser(theo, mara)).rejects.toMatchObject({ code: 'radar/USER_NOT_NEARBY' });
});

test('a user who is not on Radar cannot invite', async () => {
  await leaveRadar(context, theo, SCAN);

  await expect(inviteUser(theo, mara)).rejects.toMatchObject({ code: 'radar/SESSION_EXPIRED' });
});

describe('after an invitation', () => {
  beforeEach(() => inviteUser(theo, mara));

  test('the group has the requested mode', async () => {
    expect(await readCollection(context, 'chats')).toMatchObject([{ mode: 'moto' }]);
  });

  test('the invitee is not yet a member', async () => {
    expect(await readMemberIds()).toEqual([theo.id]);
  });

  test('a retried call notifies the invitee once', async () => {
    await leaveRadar(context, mara, SCAN);

    await inviteUser(theo, mara);

    expect(notifications).toMatchObject([
      { body: 'Invited you to Ferry queue', data: { recipientId: mara.id, target: { kind: 'groupInvite' } } },
    ]);
  });

  test('another user cannot reuse the id of the group', () =>
    expect(inviteUser(mara, theo)).rejects.toMatchObject({ code: 'common/FORBIDDEN' }));

  test('accepting twice adds the invitee once', async () => {
    await answerInvite(mara);
    await answerInvite(mara);

    expect(await readMemberIds()).toEqual([theo.id, mara.id]);
  });

  test('accepting deletes the invitation', async () => {
    await answerInvite(mara);

    expect(await readCollection(context, 'groupInvites')).toEqual([]);
  });

  test('a user who was not invited cannot accept', () =>
    expect(answerInvite({ userId: 'stranger' })).rejects.toMatchObject(UNAVAILABLE));

  test('it cannot be accepted after it was declined', async () => {
    await answerInvite(mara, { isAccepted: false });

    await expect(answerInvite(mara)).rejects.toMatchObject(UNAVAILABLE);
  });

  test('it cannot be accepted after it has expired', async () => {
    context.advanceClock(GROUP_INVITE_LIFETIME_MS);

    await expect(answerInvite(mara)).rejects.toMatchObject(UNAVAILABLE);
  });

  test('it cannot be accepted after the inviter has left the group', async () => {
    await context.firestore.doc('chats/group').update({ memberIds: ['jonas'] });

    await expect(answerInvite(mara)).rejects.toMatchObject(UNAVAILABLE);
  });

  test('a block deletes it', async () => {
    await blockUser(context, mara, { userId: theo.id });

    expect(await readCollection(context, 'groupInvites')).toEqual([]);
  });
});
