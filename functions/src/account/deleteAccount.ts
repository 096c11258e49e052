import type { RequestOf } from '@/domain/callable';
import { AppError } from '@/domain/errors';
import { HOUR_MS } from '@/domain/time';
import type { deleteAccountContract } from '@/domain/users/contracts';

import { deleteUserChatsData } from '@/functions/src/chats/deleteUserData';
import { deleteUserCommunityData } from '@/functions/src/community/deleteUserData';
import type { Caller } from '@/functions/src/core/callable';
import { logError } from '@/functions/src/core/logError';
import { deleteUserFriendsData } from '@/functions/src/friends/deleteUserData';
import { updateSearchIndex } from '@/functions/src/friends/userSearch';
import { deleteUserMediaData } from '@/functions/src/media/deleteUserData';
import { deleteUserPushData } from '@/functions/src/push/deleteUserData';
import { deleteUserRadarData } from '@/functions/src/radar/deleteUserData';
import type { ServerContext } from '@/functions/src/serverContext';
import { deleteUserSharingData } from '@/functions/src/sharing/deleteUserData';
import { deleteUserTeamData } from '@/functions/src/team/deleteUserData';
import { deleteUserTracksData } from '@/functions/src/tracks/deleteUserData';

/** An ID token works for an hour after its account is deleted, and can presign an upload in its last minute. */
export const FINAL_PASS_DELAY_MS = 2 * HOUR_MS;

/** Friendships are deleted first, so that nobody can start a share or add the user to a group in later steps. */
const DELETION_STEPS = [
  deleteUserFriendsData,
  deleteUserPushData,
  deleteUserRadarData,
  deleteUserSharingData,
  deleteUserTeamData,
  deleteUserChatsData,
  deleteUserCommunityData,
  deleteUserTracksData,
  deleteUserMediaData,
];

/** While `accountDeletions/{uid}` exists, the deletion is repeated once it is due. */
async function scheduleFinalPass({ firestore, getNowMs }: ServerContext, userId: string): Promise<void> {
  await firestore
    .doc(`accountDeletions/${userId}`)
    .set({ dueAt: new Date(getNowMs() + FINAL_PASS_DELAY_MS) });
}

/** Idempotent. Returns whether the Auth account still existed. */
async function runDeletionPass(context: ServerContext, userId: string): Promise<boolean> {
  const { auth, firestore } = context;
  for (const deleteData of DELETION_STEPS) await deleteData(context, userId);

  // Until here the user can still sign in and retry. Their phones sign out when the profile is deleted.
  const hadAccount = (await auth.getUsers([{ uid: userId }])).users.length > 0;
  if (hadAccount) await auth.deleteUser(userId);
  await firestore.recursiveDelete(firestore.doc(`users/${userId}`));
  await updateSearchIndex(context, userId);
  return hadAccount;
}

export async function deleteAccount(
  context: ServerContext,
  caller: Caller,
  { userId }: RequestOf<typeof deleteAccountContract>,
): Promise<null> {
  if (userId !== caller.userId) throw new AppError('common/FORBIDDEN');
  await scheduleFinalPass(context, userId);
  await runDeletionPass(context, userId);
  return null;
}

/** Completes interrupted deletions, and removes what a phone wrote with an ID token that was still valid. */
export async function finishAccountDeletions(context: ServerContext): Promise<void> {
  const now = new Date(context.getNowMs());
  const dueDeletions = await context.firestore.collection('accountDeletions').where('dueAt', '<=', now).get();
  for (const { id: userId, ref } of dueDeletions.docs) {
    try {
      const hadAccount = await runDeletionPass(context, userId);
      await (hadAccount ? scheduleFinalPass(context, userId) : ref.delete());
    } catch (error) {
      logError('finishAccountDeletions', error);
    }
  }
}
