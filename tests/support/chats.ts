import { waitUntil } from '@/dev/simulated/waitUntil';
import { chatSchema, getDirectChatId } from '@/domain/chats/chat';
import { type Message, messageSchema } from '@/domain/chats/message';
import { createGroupChat } from '@/functions/src/chats/membership';
import { parseDocument, parseDocuments } from '@/functions/src/core/documents';

import { createFriendship } from './friends';
import { createMessage, createTextContent, getTexts } from './messages';
import { adminContext, createUser } from './users';

/** Creates a group that the first of `users` owns, and returns its id. They need not be friends. */
export async function createGroup(users: { id: string }[], name = 'Coast weekend', context = adminContext) {
  const chatId = crypto.randomUUID();
  const [ownerId, ...memberIds] = users.map(({ id }) => id);
  await context.firestore.runTransaction(async (transaction) =>
    createGroupChat(context, transaction, { chatId, name, ownerId, memberIds }),
  );
  return chatId;
}

/** Creates the friends Theo and Mara. */
export async function createDirectChat() {
  const [theo, mara] = [await createUser('Theo'), await createUser('Mara')];
  await createFriendship(theo, mara);
  return { theo, mara, chatId: getDirectChatId(theo.id, mara.id) };
}

/** Writes the documents that the senders' phones would write. */
export async function storeMessages(messages: Message[], { firestore } = adminContext) {
  const batch = firestore.batch();
  for (const { id, ...fields } of messages) {
    batch.create(firestore.doc(`chats/${fields.chatId}/messages/${id}`), { ...fields, clientId: id });
  }
  await batch.commit();
}

/** Each text is also its message's id. Returns the `sentAt` that the messages share. */
export async function storeTexts(chatId: string, sender: { id: string }, texts: string[]) {
  const fields = { chatId, senderId: sender.id, sentAt: new Date() };
  await storeMessages(
    texts.map((text) => createMessage({ ...fields, id: text, ...createTextContent(text) })),
  );
  return fields.sentAt;
}

export async function readStoredChat(chatId: string, { firestore } = adminContext) {
  return parseDocument(await firestore.doc(`chats/${chatId}`).get(), chatSchema);
}

/** Returns every message that the server holds for the chat, oldest first. */
export async function readStoredMessages(chatId: string, { firestore } = adminContext) {
  return parseDocuments(
    await firestore.collection(`chats/${chatId}/messages`).orderBy('sentAt').get(),
    messageSchema,
  );
}

export async function readStoredTexts(chatId: string, context = adminContext) {
  return getTexts(await readStoredMessages(chatId, context));
}

export async function readStoredKinds(chatId: string) {
  return (await readStoredMessages(chatId)).map(({ kind }) => kind);
}

export function waitForStoredKinds(chatId: string, expectedKinds: Message['kind'][]) {
  return waitUntil(async () => expect(await readStoredKinds(chatId)).toEqual(expectedKinds));
}
