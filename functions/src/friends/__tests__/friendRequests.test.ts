import { createBlock, createFriendship } from '@/tests/support/friends';
import { createCaller } from '@/tests/support/serverContext';
import { createSocialContext, readCollection } from '@/tests/support/socialContext';

import { acceptFriendRequest, deleteFriendRequest, sendFriendRequest } from '../friendRequests';
import { areFriends } from '../relationships';

let context, notifications, theo, mara;

beforeEach(async () => {
  const setup = await createSocialContext('Theo', 'Mara');
  ({ context, notifications } = setup);
  [theo, mara] = setup.users;
});

function sendRequest(sender, recipient) {
  return sendFriendRequest(context, sender, { userId: recipient.id });
}

describe('sendFriendRequest', () => {
  test('creates a pending friendship', async () => {
    await sendRequest(theo, mara);

    expect(await readCollection(context, 'friendships')).toMatchObject([
      { status: 'pending', requestedBy: theo.id },
    ]);
  });

  test('notifies the recipient once when it is retried', async () => {
    await sendRequest(theo, mara);
    await sendRequest(theo, mara);

    expect(notifications).toMatchObject([
      { title: 'Theo', data: { recipientId: mara.id, target: { kind: 'friendRequests' } } },
    ]);
  });

  test('turns two crossing requests into one friendship', async () => {
    await Promise.all([sendRequest(theo, mara), sendRequest(mara, theo)]);

    expect(await readCollection(context, 'friendships')).toMatchObject([{ status: 'accepted' }]);
  });

  test('does not change an accepted friendship', async () => {
    await createFriendship(mara, theo, context);

    await sendRequest(theo, mara);

    expect(await areFriends(context.firestore, theo.id, mara.id)).toBe(true);
  });

  test('refuses a request to oneself', () =>
    expect(sendRequest(theo, theo)).rejects.toMatchObject({ code: 'common/INVALID_REQUEST' }));

  test('refuses a request to a missing account', () =>
    expect(sendRequest(theo, { id: 'nobody' })).rejects.toMatchObject({ code: 'friends/USER_NOT_FOUND' }));

  test('refuses a request from a deleted account', () =>
    expect(sendRequest(createCaller('deleted'), mara)).rejects.toMatchObject({ code: 'common/FORBIDDEN' }));

  test('refuses a blocked caller with USER_NOT_FOUND', async () => {
    await createBlock(mara, theo, context);

    await expect(sendRequest(theo, mara)).rejects.toMatchObject({ code: 'friends/USER_NOT_FOUND' });
  });

  test('refuses the blocker with USER_BLOCKED', async () => {
    await createBlock(theo, mara, context);

    await expect(sendRequest(theo, mara)).rejects.toMatchObject({ code: 'friends/USER_BLOCKED' });
  });
});

describe('with a pending request', () => {
  beforeEach(() => sendRequest(theo, mara));

  test('accepting makes the users friends', async () => {
    await acceptFriendRequest(context, mara, { userId: theo.id });

    expect(await areFriends(context.firestore, theo.id, mara.id)).toBe(true);
  });

  test('accepting creates the direct chat', async () => {
    await acceptFriendRequest(context, mara, { userId: theo.id });

    expect(await readCollection(context, 'chats')).toMatchObject([
      { kind: 'direct', memberIds: [theo.id, mara.id].sort() },
    ]);
  });

  test('a retried acceptance notifies the sender once', async () => {
    await acceptFriendRequest(context, mara, { userId: theo.id });
    await acceptFriendRequest(context, mara, { userId: theo.id });

    expect(notifications.filter(({ data }) => data.recipientId === theo.id)).toHaveLength(1);
  });

  test('the sender cannot accept it', () =>
    expect(acceptFriendRequest(context, theo, { userId: mara.id })).rejects.toMatchObject({
      code: 'friends/REQUEST_NOT_FOUND',
    }));

  test('declining deletes it', async () => {
    await deleteFriendRequest(context, mara, { userId: theo.id });

    expect(await readCollection(context, 'friendships')).toEqual([]);
  });

  test('it cannot be accepted after it is cancelled', async () => {
    await deleteFriendRequest(context, theo, { userId: mara.id });

    await expect(acceptFriendRequest(context, mara, { userId: theo.id })).rejects.toMatchObject({
      code: 'friends/REQUEST_NOT_FOUND',
    });
  });

  test('a cancellation after the acceptance does not delete the friendship', async () => {
    await acceptFriendRequest(context, mara, { userId: theo.id });

    await deleteFriendRequest(context, theo, { userId: mara.id });

    expect(await areFriends(context.firestore, theo.id, mara.id)).toBe(true);
  });
});
