import { AppError } from '@/domain/errors';
import type { RelationshipRequest } from '@/domain/friends/contracts';
import type { Block } from '@/domain/friends/relationships';
import type { Firestore, Transaction } from 'firebase-admin/firestore';

import { readProfile } from '@/functions/src/account/profiles';
import type { Caller } from '@/functions/src/core/callable';
import { queryInvitesBetween } from '@/functions/src/radar/groupInvites';
import type { ServerContext } from '@/functions/src/serverContext';
import { endSharesBetween } from '@/functions/src/sharing/endShares';
import { separateTeamMembers } from '@/functions/src/team/removeTeamMember';

import { getBlockReference, getFriendshipReference } from './relationships';

function endFriendship(firestore: Firestore, transaction: Transaction, userA: string, userB: string): void {
  transaction.delete(getFriendshipReference(firestore, userA, userB));
  endSharesBetween(firestore, transaction, userA, userB);
}

export async function removeFriend(
  { firestore }: ServerContext,
  caller: Caller,
  { userId }: RelationshipRequest,
): Promise<null> {
  await firestore.runTransaction(async (transaction) =>
    endFriendship(firestore, transaction, caller.userId, userId),
  );
  return null;
}

/** Also ends the pair's friendship or request, location shares, invitations and common team trip. */
export async function blockUser(
  context: ServerContext,
  { userId: blockerId }: Caller,
  { userId: blockedId }: RelationshipRequest,
): Promise<null> {
  const { firestore } = context;
  if (blockedId === blockerId) throw new AppError('common/INVALID_REQUEST');

  await firestore.runTransaction(async (transaction) => {
    if (!(await readProfile(firestore, transaction, blockedId))) throw new AppError('friends/USER_NOT_FOUND');
    const invites = await transaction.get(queryInvitesBetween(firestore, blockerId, blockedId));

    transaction.set(getBlockReference(firestore, blockerId, blockedId), {
      blockerId,
      blockedId,
    } satisfies Block);
    endFriendship(firestore, transaction, blockerId, blockedId);
    invites.forEach((invite) => transaction.delete(invite.ref));
  });
  await separateTeamMembers(context, blockerId, blockedId);
  return null;
}

export async function unblockUser(
  { firestore }: ServerContext,
  caller: Caller,
  { userId }: RelationshipRequest,
): Promise<null> {
  await getBlockReference(firestore, caller.userId, userId).delete();
  return null;
}
