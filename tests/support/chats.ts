import type { Message, MessageContent } from '@/domain/chats/message';
import { createGroupChat } from '@/functions/src/chats/membership';

import { adminContext } from './users';

/** Creates a group that the first of `users` owns, and returns its id. They need not be friends. */
export async function createGroup(users: { id: string }[], name = 'Coast weekend', context = adminContext) {
  const chatId = crypto.randomUUID();
  const [ownerId, ...memberIds] = users.map(({ id }) => id);
  await context.firestore.runTransaction(async (transaction) =>
    createGroupChat(context, transaction, { chatId, name, ownerId, memberIds }),
  );
  return chatId;
}

export function createTextContent(text: string) {
  return { kind: 'text', body: { text } } satisfies MessageContent;
}

/** Returns every message that the server holds for the chat, oldest first. */
export async function readStoredMessages(chatId: string, context = adminContext): Promise<Message[]> {
  const snapshot = await context.firestore.collection(`chats/${chatId}/messages`).orderBy('sentAt').get();
  return snapshot.docs.map((document) => ({ ...document.data(), id: document.id }));
}

export async function readStoredTexts(chatId: string, context = adminContext) {
  const messages = await readStoredMessages(chatId, context);
  return messages.flatMap((message) => (message.kind === 'text' ? message.body.text : []));
}
