import { AppError } from '@/domain/errors';
import type { TeamRequest } from '@/domain/team/contracts';
import { MAX_TEAM_MEMBER_COUNT, type TeamSession } from '@/domain/team/teamSession';
import type { Transaction } from 'firebase-admin/firestore';

import { readChatAsMember } from '@/functions/src/chats/chatDocuments';
import type { Caller } from '@/functions/src/core/callable';
import { getBlockReference } from '@/functions/src/friends/relationships';
import type { ServerContext } from '@/functions/src/serverContext';

import { removeFromTeams } from './removeTeamMember';
import { getTeamReference, readActiveTeam } from './teamDocuments';

/** A whole group answers the invitation within seconds, and each join contends for the same document. */
const MAX_JOIN_ATTEMPT_COUNT = 10;

async function hasBlockWithAnyMember(
  { firestore }: ServerContext,
  transaction: Transaction,
  session: TeamSession,
  userId: string,
): Promise<boolean> {
  const references = session.memberIds.flatMap((memberId) => [
    getBlockReference(firestore, userId, memberId),
    getBlockReference(firestore, memberId, userId),
  ]);
  return (await transaction.getAll(...references)).some((block) => block.exists);
}

export async function joinTeam(
  context: ServerContext,
  { userId }: Caller,
  { teamSessionId }: TeamRequest,
): Promise<TeamSession> {
  const joinedSession = await context.firestore.runTransaction(
    async (transaction) => {
      const session = await readActiveTeam(context, transaction, teamSessionId);
      await readChatAsMember(context, transaction, session.chatId, userId);
      if (session.memberIds.includes(userId)) return session;

      if (session.memberIds.length >= MAX_TEAM_MEMBER_COUNT) {
        throw new AppError('team/FULL', { count: MAX_TEAM_MEMBER_COUNT });
      }
      if (await hasBlockWithAnyMember(context, transaction, session, userId)) {
        throw new AppError('team/JOIN_REFUSED');
      }

      const memberIds = [...session.memberIds, userId];
      transaction.update(getTeamReference(context, teamSessionId), { memberIds });
      return { ...session, memberIds };
    },
    { maxAttempts: MAX_JOIN_ATTEMPT_COUNT },
  );

  await removeFromTeams(context, userId, teamSessionId);
  return joinedSession;
}
