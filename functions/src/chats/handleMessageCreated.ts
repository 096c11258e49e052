import { type Chat, chatSchema } from '@/domain/chats/chat';
import { isSentBefore, type Message } from '@/domain/chats/message';
import { z } from 'zod';

import { parseDocument } from '@/functions/src/core/documents';
import type { ServerContext } from '@/functions/src/serverContext';

import { getChatReference } from './chatDocuments';
import { pushMessage } from './messagePush';

const MAX_HANDLED_ID_COUNT = 20;

const handledChatSchema = chatSchema.extend({
  /** The latest messages that the trigger has run for, so that a repeated event sends no second push. */
  handledMessageIds: z.array(z.string()).default([]),
});

/** Returns null if `message` was handled before, or if it or its chat has been deleted. */
function recordMessage(context: ServerContext, message: Message): Promise<Chat | null> {
  const reference = getChatReference(context, message.chatId);
  return context.firestore.runTransaction(async (transaction) => {
    const chat = parseDocument(await transaction.get(reference), handledChatSchema);
    if (!chat || chat.handledMessageIds.includes(message.id)) return null;
    if (!(await transaction.get(reference.collection('messages').doc(message.id))).exists) return null;

    const isLatest = chat.lastMessage === null || isSentBefore(chat.lastMessage, message);
    transaction.update(reference, {
      lastMessage: isLatest ? message : chat.lastMessage,
      handledMessageIds: [...chat.handledMessageIds, message.id].slice(-MAX_HANDLED_ID_COUNT),
    });
    return chat;
  });
}

/** Writes one document, whatever the number of members. Events can repeat and arrive in any order. */
export async function handleMessageCreated(context: ServerContext, message: Message): Promise<void> {
  if (message.kind === 'system') return;
  const chat = await recordMessage(context, message);
  // A guide card is announced by the push of its guide request.
  const isGuideCard = message.kind === 'location' && message.body.isGuide;
  if (chat && !isGuideCard) await pushMessage(context, chat, message);
}
