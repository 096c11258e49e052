import { fetchSentPushes } from '@/dev/push/pushClient';
import { seedFriendships } from '@/dev/seed/seedFriends';
import type { SimulatedPhone } from '@/dev/simulated/SimulatedPhone';
import { waitUntil } from '@/dev/simulated/waitUntil';
import type { PushTarget } from '@/domain/push/pushPayload';
import { getBlockReference } from '@/functions/src/friends/relationships';

import { adminContext } from './users';

/** Makes the two users friends, with their direct chat. */
export function createFriendship(userA: { id: string }, userB: { id: string }, context = adminContext) {
  return seedFriendships(context, [[userA, userB]]);
}

/** Writes only the block document. The handler `blockUser` also ends what the two users share. */
export function createBlock(blocker: { id: string }, blocked: { id: string }, context = adminContext) {
  const block = { blockerId: blocker.id, blockedId: blocked.id };
  return getBlockReference(context.firestore, blocker.id, blocked.id).set(block);
}

/** Returns the id of the user to whom the server has assigned `token`, or null. */
export async function fetchTokenOwnerId(token: string, context = adminContext) {
  const { docs } = await context.firestore.collection('pushTokens').where('token', '==', token).get();
  return docs[0]?.get('userId') ?? null;
}

/** A phone registers in the background, and receives nothing that is sent before then. */
export function waitForPushRegistration(phone: SimulatedPhone) {
  return waitUntil(async () => (await fetchTokenOwnerId(phone.pushService.token)) !== null);
}

/** Resolves with the latest notification of `kind` that was sent to `phone`. */
export function waitForPush(phone: SimulatedPhone, kind: PushTarget['kind']) {
  return waitUntil(async () => {
    const pushes = await fetchSentPushes(phone.pushService.token);
    return pushes.find(({ data }) => data.target.kind === kind) ?? false;
  });
}
