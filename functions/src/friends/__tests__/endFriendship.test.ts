import { createShare, getShareId } from '@/domain/sharing/locationShare';
import { createFriendship } from '@/tests/support/friends';
import { createSocialContext, readCollection } from '@/tests/support/socialContext';

import { blockUser, removeFriend, unblockUser } from '../endFriendship';
import { areFriends, isBlockedEitherWay } from '../relationships';

let context, theo, mara;

beforeEach(async () => {
  const setup = await createSocialContext('Theo', 'Mara');
  context = setup.context;
  [theo, mara] = setup.users;
  await createFriendship(theo, mara, context);
});

function startShare(ownerId, viewerId) {
  const share = createShare(ownerId, viewerId, 'untilStopped', context.getNowMs());
  return context.firestore.doc(`locationShares/${getShareId(ownerId, viewerId)}`).set(share);
}

describe.each([
  ['removeFriend', removeFriend],
  ['blockUser', blockUser],
])('%s', (_name, handler) => {
  test('ends the friendship', async () => {
    await handler(context, theo, { userId: mara.id });

    expect(await areFriends(context.firestore, theo.id, mara.id)).toBe(false);
  });

  test('ends both shares between the two users, and no other', async () => {
    await Promise.all([
      startShare(theo.id, mara.id),
      startShare(mara.id, theo.id),
      startShare(theo.id, 'jonas'),
    ]);

    await handler(context, theo, { userId: mara.id });

    expect(await readCollection(context, 'locationShares')).toMatchObject([{ viewerId: 'jonas' }]);
  });
});

test('a user cannot block themselves', () =>
  expect(blockUser(context, theo, { userId: theo.id })).rejects.toMatchObject({
    code: 'common/INVALID_REQUEST',
  }));

test('a missing account cannot be blocked', () =>
  expect(blockUser(context, theo, { userId: 'nobody' })).rejects.toMatchObject({
    code: 'friends/USER_NOT_FOUND',
  }));

describe('after a block', () => {
  beforeEach(() => blockUser(context, theo, { userId: mara.id }));

  test('the blocker can unblock', async () => {
    await unblockUser(context, theo, { userId: mara.id });

    expect(await isBlockedEitherWay(context.firestore, theo.id, mara.id)).toBe(false);
  });

  test('the blocked user cannot remove it', async () => {
    await unblockUser(context, mara, { userId: theo.id });

    expect(await isBlockedEitherWay(context.firestore, mara.id, theo.id)).toBe(true);
  });
});
