import { randomUUID } from 'node:crypto';

import type { Chat } from '@/domain/chats/chat';
import type { Message, SystemBody } from '@/domain/chats/message';
import type { Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '@/functions/src/serverContext';

import { getChatReference, readChat } from './chatDocuments';

type ChatHead = Pick<Chat, 'id' | 'lastMessage'>;

/** The rules keep underscores out of clients' message ids, so a client cannot take such an id first. */
function getSystemMessageId(eventId: string): string {
  return `system_${eventId}`;
}

/** Returns the current time, moved past the last message if Firestore's clock is ahead of this one. */
export function getEventTime(context: ServerContext, { lastMessage }: ChatHead): Date {
  return new Date(Math.max(context.getNowMs(), (lastMessage?.sentAt.getTime() ?? 0) + 1));
}

/**
 * Replaces `lastMessage` in the same transaction, so that a new member never reads a message from before
 * they joined in the chat's document.
 */
export function writeMessage(context: ServerContext, transaction: Transaction, message: Message): void {
  const { id, ...fields } = message;
  const chatReference = getChatReference(context, message.chatId);
  transaction.create(chatReference.collection('messages').doc(id), { ...fields, clientId: id });
  transaction.update(chatReference, { lastMessage: message });
}

/** Only writes, so it can follow any reads of the caller's transaction. */
export function writeSystemMessage(
  context: ServerContext,
  transaction: Transaction,
  chat: ChatHead,
  body: SystemBody,
  eventId: string = randomUUID(),
): void {
  writeMessage(context, transaction, {
    id: getSystemMessageId(eventId),
    chatId: chat.id,
    senderId: body.actorId,
    sentAt: getEventTime(context, chat),
    kind: 'system',
    body,
  });
}

/** Posts one system line for each `eventId`. Does nothing if the chat has been deleted. */
export function postSystemMessage(
  context: ServerContext,
  chatId: string,
  body: SystemBody,
  eventId: string,
): Promise<void> {
  const reference = getChatReference(context, chatId).collection('messages').doc(getSystemMessageId(eventId));
  return context.firestore.runTransaction(async (transaction) => {
    const chat = await readChat(context, transaction, chatId);
    const isPosted = (await transaction.get(reference)).exists;
    if (chat && !isPosted) writeSystemMessage(context, transaction, chat, body, eventId);
  });
}
