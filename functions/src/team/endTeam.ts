import type { TeamSession } from '@/domain/team/teamSession';
import type { Transaction } from 'firebase-admin/firestore';

import { getChatReference, readChat } from '@/functions/src/chats/chatDocuments';
import { writeSystemMessage } from '@/functions/src/chats/systemMessages';
import type { ServerContext } from '@/functions/src/serverContext';

import { getTeamReference } from './teamDocuments';

/** Ends `session` for all members. It reads before it writes, so `transaction` must have no write yet. */
export async function endTeam(
  context: ServerContext,
  transaction: Transaction,
  session: TeamSession,
  event: 'teamEnded' | 'teamTimedOut',
): Promise<void> {
  const chat = await readChat(context, transaction, session.chatId);

  transaction.update(getTeamReference(context, session.id), {
    state: 'ended',
    endedAt: new Date(context.getNowMs()),
    // The via points show where the leader set off.
    viaPoints: [],
    regroupStop: null,
  });
  if (chat === null) return;
  transaction.update(getChatReference(context, chat.id), { teamSessionId: null });
  writeSystemMessage(context, transaction, chat, { event, actorId: session.leaderId });
}
