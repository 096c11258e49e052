import { z } from 'zod';

import { MESSAGE_PAGE_SIZE } from './limits';
import { type Message, messageCursorSchema, messageSchema } from './message';
import type { DisplayedMessage, OutboxEntry } from './outgoingMessage';

/** Consecutive messages of one chat, oldest first. */
export const messageHistorySchema = z.object({
  messages: z.array(messageSchema),
  /** Where the page before `messages` starts; null at the beginning of the chat. */
  olderCursor: messageCursorSchema.nullable(),
});
export type MessageHistory = z.infer<typeof messageHistorySchema>;

/** If the two do not overlap, messages can be missing between them, so `latestPage` replaces `history`. */
export function mergeLatestPage(history: MessageHistory, latestPage: MessageHistory): MessageHistory {
  const overlapIndex = history.messages.findIndex(({ id }) => id === latestPage.messages[0]?.id);
  if (overlapIndex === -1) return latestPage;
  return {
    messages: [...history.messages.slice(0, overlapIndex), ...latestPage.messages],
    olderCursor: history.olderCursor,
  };
}

export function getLatestPage(history: MessageHistory): MessageHistory {
  const messages = history.messages.slice(-MESSAGE_PAGE_SIZE);
  const [oldestMessage] = messages;
  if (!oldestMessage || messages.length === history.messages.length) return history;
  return { messages, olderCursor: { id: oldestMessage.id, sentAt: oldestMessage.sentAt } };
}

interface MessageSources {
  userId: string;
  storedMessages: readonly Message[];
  /** Written by this phone and not yet returned by the listener. The outbox may already have dropped them. */
  unconfirmedMessages: readonly Message[];
  outboxEntries: readonly OutboxEntry[];
  failedIds: readonly string[];
}

/** Lists each message once: those that the server holds, then those on their way to it. */
export function listDisplayedMessages(sources: MessageSources): DisplayedMessage[] {
  const { userId, storedMessages, unconfirmedMessages, outboxEntries, failedIds } = sources;
  const storedIds = new Set(storedMessages.map(({ id }) => id));
  const outboxIds = new Set(outboxEntries.map(({ id }) => id));
  const pendingMessages = [
    ...unconfirmedMessages
      .filter(({ id }) => !outboxIds.has(id))
      .map((message): DisplayedMessage => ({ ...message, status: 'sending' })),
    ...outboxEntries.map(({ id, chatId, content, queuedAt }): DisplayedMessage => ({
      ...content,
      id,
      chatId,
      senderId: userId,
      sentAt: queuedAt,
      status: failedIds.includes(id) ? 'failed' : 'sending',
    })),
  ];
  return [
    ...storedMessages.map((message): DisplayedMessage => ({ ...message, status: 'sent' })),
    ...pendingMessages.filter(({ id }) => !storedIds.has(id)),
  ];
}
