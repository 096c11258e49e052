import { randomUUID } from 'node:crypto';

import type { Chat } from '@/domain/chats/chat';
import type { Message, SystemBody } from '@/domain/chats/message';
import type { Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '@/functions/src/serverContext';

import { getChatReference } from './chatDocuments';

type ChatWithLastMessage = Pick<Chat, 'id' | 'lastMessage'>;

/** Returns the current time, moved past the last message if Firestore's clock is ahead of this one. */
export function getEventTime(context: ServerContext, { lastMessage }: ChatWithLastMessage): Date {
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
  chat: ChatWithLastMessage,
  body: SystemBody,
): void {
  writeMessage(context, transaction, {
    id: `system_${randomUUID()}`,
    chatId: chat.id,
    senderId: body.actorId,
    sentAt: getEventTime(context, chat),
    kind: 'system',
    body,
  });
}
