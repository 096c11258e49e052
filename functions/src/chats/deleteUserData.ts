import { chatSchema, getPeerId } from '@/domain/chats/chat';
import { messageSchema } from '@/domain/chats/message';
import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';

import { parseDocuments } from '@/functions/src/core/documents';
import type { ServerContext } from '@/functions/src/serverContext';

import { getChatReference, readChat } from './chatDocuments';
import { removeChatMember } from './membership';

/** The number of recent messages searched for the replacement of a deleted `lastMessage`. */
const REPLACEMENT_QUERY_LIMIT = 50;

async function removeMemberships(context: ServerContext, userId: string): Promise<void> {
  const { firestore } = context;
  const snapshot = await firestore.collection('chats').where('memberIds', 'array-contains', userId).get();
  for (const { id } of parseDocuments(snapshot, chatSchema)) {
    const peerId = getPeerId(id, userId);
    if (peerId !== null) await firestore.doc(`users/${peerId}/chatStates/${id}`).delete();
    const shouldDelete = await firestore.runTransaction(async (transaction) => {
      const chat = await readChat(context, transaction, id);
      return chat?.kind !== 'group' || removeChatMember(context, transaction, chat, userId);
    });
    if (shouldDelete) await firestore.recursiveDelete(getChatReference(context, id));
  }
}

/** Includes the groups that the user left earlier, and the system lines that name them. */
async function findMessagesOfUser(
  { firestore }: ServerContext,
  userId: string,
): Promise<QueryDocumentSnapshot[]> {
  const messages = firestore.collectionGroup('messages');
  const snapshots = await Promise.all([
    messages.where('senderId', '==', userId).select('chatId').get(),
    messages.where('body.userIds', 'array-contains', userId).select('chatId').get(),
  ]);
  return snapshots.flatMap(({ docs }) => docs);
}

function replaceLastMessage(context: ServerContext, chatId: string, deletedIds: Set<string>): Promise<void> {
  const reference = getChatReference(context, chatId);
  return context.firestore.runTransaction(async (transaction) => {
    const chat = await readChat(context, transaction, chatId);
    if (!chat?.lastMessage || !deletedIds.has(chat.lastMessage.id)) return;

    // Every member reads the chat's document, so the replacement must not precede anyone's joining.
    const latestJoinMs = Math.max(0, ...Object.values(chat.joinedAt).map((joinedAt) => joinedAt.getTime()));
    const recentMessages = await transaction.get(
      reference
        .collection('messages')
        .where('sentAt', '>=', new Date(latestJoinMs))
        .orderBy('sentAt', 'desc')
        .limit(REPLACEMENT_QUERY_LIMIT),
    );
    const document = recentMessages.docs.find(({ id }) => !deletedIds.has(id));
    const lastMessage = messageSchema.safeParse({ ...document?.data(), id: document?.id }).data ?? null;
    transaction.update(reference, { lastMessage });
  });
}

/** Deletes the user's direct chats, their messages in groups, their memberships and their chat states. */
export async function deleteUserChatsData(context: ServerContext, userId: string): Promise<void> {
  const { firestore } = context;
  await removeMemberships(context, userId);

  const messages = await findMessagesOfUser(context, userId);
  const deletedIds = new Set(messages.map(({ id }) => id));
  for (const chatId of new Set(messages.map((message) => String(message.get('chatId'))))) {
    await replaceLastMessage(context, chatId, deletedIds);
  }

  const writer = firestore.bulkWriter();
  await Promise.all([...messages.map(({ ref }) => writer.delete(ref)), writer.close()]);
  await firestore.recursiveDelete(firestore.collection(`users/${userId}/chatStates`));
}
