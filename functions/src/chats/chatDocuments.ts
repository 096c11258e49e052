import { type Chat, chatSchema } from '@/domain/chats/chat';
import { AppError } from '@/domain/errors';
import type { DocumentReference, Transaction } from 'firebase-admin/firestore';

import { parseDocument } from '@/functions/src/core/documents';
import type { ServerContext } from '@/functions/src/serverContext';

export function getChatReference({ firestore }: ServerContext, chatId: string): DocumentReference {
  return firestore.doc(`chats/${chatId}`);
}

export async function readChat(
  context: ServerContext,
  transaction: Transaction,
  chatId: string,
): Promise<Chat | null> {
  return parseDocument(await transaction.get(getChatReference(context, chatId)), chatSchema);
}

/** Throws `chats/NOT_MEMBER` unless the chat exists and has `userId` as a member. */
export async function readChatAsMember(
  context: ServerContext,
  transaction: Transaction,
  chatId: string,
  userId: string,
): Promise<Chat> {
  const chat = await readChat(context, transaction, chatId);
  if (!chat?.memberIds.includes(userId)) throw new AppError('chats/NOT_MEMBER');
  return chat;
}
