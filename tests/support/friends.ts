import { seedFriendships } from '@/dev/seed/seedFriends';
import { getBlockReference, getFriendshipReference } from '@/functions/src/friends/relationships';

import { adminContext } from './users';

/** Makes the two users friends, with their direct chat. */
export function createFriendship(userA: { id: string }, userB: { id: string }, context = adminContext) {
  return seedFriendships(context, [[userA, userB]]);
}

export function deleteFriendship(userA: { id: string }, userB: { id: string }) {
  return getFriendshipReference(adminContext.firestore, userA.id, userB.id).delete();
}

/** Writes only the block document. The handler `blockUser` also ends what the two users share. */
export function createBlock(blocker: { id: string }, blocked: { id: string }, context = adminContext) {
  const block = { blockerId: blocker.id, blockedId: blocked.id };
  return getBlockReference(context.firestore, blocker.id, blocked.id).set(block);
}
