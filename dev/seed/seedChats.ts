import { MINUTE_MS } from '@/domain/time';
import { getChatReference, readChat } from '@/functions/src/chats/chatDocuments';
import { createGroupChat } from '@/functions/src/chats/membership';
import { writeMessage } from '@/functions/src/chats/systemMessages';
import type { ServerContext } from '@/functions/src/serverContext';

import { type Conversation, createConversations } from './conversations';
import type { SeedUsers } from './testLogins';

function seedConversation(
  context: ServerContext,
  conversation: Conversation,
  readerId: string,
): Promise<void> {
  const { chatId, group, lastMessageAgeMs, unreadCount } = conversation;
  const endMs = context.getNowMs() - lastMessageAgeMs;
  const startMs = endMs - conversation.messages.length * MINUTE_MS;
  const messages = conversation.messages.map(([sender, content], index) => ({
    ...content,
    id: `seed-${index}`,
    chatId,
    senderId: sender.id,
    sentAt: new Date(startMs + (index + 1) * MINUTE_MS),
  }));

  return context.firestore.runTransaction(async (transaction) => {
    const chat = await readChat(context, transaction, chatId);
    if (chat && (group || chat.lastMessage)) return;
    if (group) {
      createGroupChat({ ...context, getNowMs: () => startMs }, transaction, {
        ...group,
        chatId,
        ownerId: group.owner.id,
        memberIds: group.members.map(({ id }) => id),
      });
    }
    messages.forEach((message) => writeMessage(context, transaction, message));
    // Prevents the message trigger from sending pushes for the seeded messages.
    transaction.update(getChatReference(context, chatId), {
      handledMessageIds: messages.map(({ id }) => id),
    });
    transaction.set(context.firestore.doc(`users/${readerId}/chatStates/${chatId}`), {
      lastReadAt: new Date(endMs - unreadCount * MINUTE_MS),
    });
  });
}

/** Needs the direct chats that `seedFriends` creates. */
export async function seedChats(context: ServerContext, users: SeedUsers): Promise<void> {
  for (const conversation of await createConversations(context, users)) {
    await seedConversation(context, conversation, users.theo.id);
  }
}
