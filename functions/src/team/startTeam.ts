import { type Chat, getPeerId } from '@/domain/chats/chat';
import { AppError } from '@/domain/errors';
import type { StartTeamRequest } from '@/domain/team/contracts';
import type { TeamSession } from '@/domain/team/teamSession';
import { HOUR_MS } from '@/domain/time';
import { i18n } from '@/locales';
import type { Transaction } from 'firebase-admin/firestore';

import { getChatReference, readChatAsMember } from '@/functions/src/chats/chatDocuments';
import { fetchNickname, filterUnmutedUserIds } from '@/functions/src/chats/messagePush';
import { writeSystemMessage } from '@/functions/src/chats/systemMessages';
import type { Caller } from '@/functions/src/core/callable';
import { logError } from '@/functions/src/core/logError';
import { enforceRateLimit, type RateLimit } from '@/functions/src/core/rateLimit';
import { areFriends, fetchUserIdsBlockedEitherWay } from '@/functions/src/friends/relationships';
import { sendPush } from '@/functions/src/push/sendPush';
import type { ServerContext } from '@/functions/src/serverContext';

import { removeFromTeams } from './removeTeamMember';
import { getTeamReference, readTeam } from './teamDocuments';

/** Each start notifies the whole chat. */
const START_RATE_LIMIT: RateLimit = { name: 'startTeam', maxCount: 30, windowMs: HOUR_MS };

function createSession(request: StartTeamRequest, leaderId: string, startedAt: Date): TeamSession {
  const { destination, ...routeOptions } = request.plan;
  return {
    id: request.teamSessionId,
    chatId: request.chatId,
    leaderId,
    memberIds: [leaderId],
    state: 'active',
    routeDestination: destination,
    ...routeOptions,
    planRevision: 0,
    regroupStop: null,
    startedAt,
    lastActiveAt: startedAt,
    endedAt: null,
  };
}

/** Returns the chat, or throws if `userId` cannot start a trip in it. */
async function readAvailableChat(
  context: ServerContext,
  transaction: Transaction,
  chatId: string,
  userId: string,
): Promise<Chat> {
  const chat = await readChatAsMember(context, transaction, chatId, userId);
  const peerId = getPeerId(chatId, userId);
  if (peerId !== null && !(await areFriends(context.firestore, userId, peerId, transaction))) {
    throw new AppError('team/NOT_FRIENDS');
  }
  if (chat.teamSessionId !== null) throw new AppError('team/ALREADY_ACTIVE');
  return chat;
}

async function sendInvitations(context: ServerContext, session: TeamSession, chat: Chat): Promise<void> {
  const [name, blockedUserIds] = await Promise.all([
    fetchNickname(context, session.leaderId),
    fetchUserIdsBlockedEitherWay(context.firestore, session.leaderId),
  ]);
  const recipientIds = chat.memberIds.filter((id) => id !== session.leaderId && !blockedUserIds.has(id));
  await sendPush(context, await filterUnmutedUserIds(context, chat.id, recipientIds), {
    title: chat.name ?? name,
    body: i18n.t('team:invitationPush', { name, place: session.routeDestination.name }),
    target: { kind: 'team', chatId: chat.id },
  });
}

export async function startTeam(
  context: ServerContext,
  { userId }: Caller,
  request: StartTeamRequest,
): Promise<TeamSession> {
  await enforceRateLimit(context, START_RATE_LIMIT, userId);

  const { session, invitedChat } = await context.firestore.runTransaction(async (transaction) => {
    const existingSession = await readTeam(context, transaction, request.teamSessionId);
    if (existingSession !== null) {
      if (existingSession.leaderId !== userId) throw new AppError('common/FORBIDDEN');
      if (existingSession.state === 'ended') throw new AppError('team/ENDED');
      return { session: existingSession, invitedChat: null };
    }

    const chat = await readAvailableChat(context, transaction, request.chatId, userId);
    const newSession = createSession(request, userId, new Date(context.getNowMs()));
    const { id, ...fields } = newSession;
    transaction.create(getTeamReference(context, id), fields);
    transaction.update(getChatReference(context, chat.id), { teamSessionId: id });
    writeSystemMessage(context, transaction, chat, {
      event: 'teamStarted',
      actorId: userId,
      placeName: request.plan.destination.name,
    });
    return { session: newSession, invitedChat: chat };
  });

  await removeFromTeams(context, userId, session.id);
  if (invitedChat !== null) {
    await sendInvitations(context, session, invitedChat).catch((error) => logError('startTeam push', error));
  }
  return session;
}
