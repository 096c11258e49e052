import { AppError } from '@/domain/errors';
import type { TeamRequest } from '@/domain/team/contracts';
import { type TeamSession, teamSessionSchema } from '@/domain/team/teamSession';

import type { Caller } from '@/functions/src/core/callable';
import { parseDocuments } from '@/functions/src/core/documents';
import type { ServerContext } from '@/functions/src/serverContext';

import { endTeam } from './endTeam';
import { getPositionReference, getTeamReference, queryActiveTeams, readTeam } from './teamDocuments';

/** Ends the trip if `userId` leads it. Resolves with whether the user was a member. */
function removeTeamMember(context: ServerContext, teamSessionId: string, userId: string): Promise<boolean> {
  return context.firestore.runTransaction(async (transaction) => {
    const session = await readTeam(context, transaction, teamSessionId);
    if (!session?.memberIds.includes(userId)) return false;
    if (session.state === 'ended') return true;
    if (session.leaderId === userId) {
      await endTeam(context, transaction, session, 'teamEnded');
      return true;
    }

    const position = await transaction.get(getPositionReference(context, userId));
    if (position.get('teamSessionId') === teamSessionId) transaction.delete(position.ref);
    transaction.update(getTeamReference(context, teamSessionId), {
      memberIds: session.memberIds.filter((memberId) => memberId !== userId),
    });
    return true;
  });
}

async function fetchActiveTeams(context: ServerContext, userId: string): Promise<TeamSession[]> {
  const snapshot = await queryActiveTeams(context).where('memberIds', 'array-contains', userId).get();
  return parseDocuments(snapshot, teamSessionSchema);
}

export async function leaveTeam(
  context: ServerContext,
  caller: Caller,
  { teamSessionId }: TeamRequest,
): Promise<null> {
  const wasMember = await removeTeamMember(context, teamSessionId, caller.userId);
  if (!wasMember) throw new AppError('team/NOT_MEMBER');
  return null;
}

/** Removes `userId` from every active trip apart from `excludedTeamSessionId`. */
export async function removeFromTeams(
  context: ServerContext,
  userId: string,
  excludedTeamSessionId?: string,
): Promise<void> {
  for (const { id } of await fetchActiveTeams(context, userId)) {
    if (id !== excludedTeamSessionId) await removeTeamMember(context, id, userId);
  }
}

/** Call it after `userId` has left the chat, so that they cannot join again in between. */
export async function removeFromChatTeam(
  context: ServerContext,
  chatId: string,
  userId: string,
): Promise<void> {
  for (const session of await fetchActiveTeams(context, userId)) {
    if (session.chatId === chatId) await removeTeamMember(context, session.id, userId);
  }
}

/**
 * Call it after the block is stored. The blocker leaves, so that a block does not let any member expel
 * another; only a leader, whose leaving would end the trip, stays instead of the blocked user.
 */
export async function separateTeamMembers(
  context: ServerContext,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  for (const { id, leaderId, memberIds } of await fetchActiveTeams(context, blockerId)) {
    if (memberIds.includes(blockedId)) {
      await removeTeamMember(context, id, leaderId === blockerId ? blockedId : blockerId);
    }
  }
}
