import { z } from 'zod';

import { MESSAGE_PAGE_SIZE } from './limits';
import { isSentBefore, type Message, messageCursorSchema, messageSchema } from './message';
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
  if (overlapIndex <= 0) return latestPage;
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

/** Whether `message` is in `history` or in the pages before it. */
export function isCoveredByHistory(message: Message, { messages, olderCursor }: MessageHistory): boolean {
  return (
    messages.some(({ id }) => id === message.id) ||
    (olderCursor !== null && isSentBefore(message, olderCursor))
  );
}

interface MessageSources {
  userId: string;
  sentMessages: readonly Message[];
  outboxEntries: readonly OutboxEntry[];
  failedIds: readonly string[];
}

/** Lists each message once: `sentMessages`, then the `outboxEntries` that are not among them. */
export function listDisplayedMessages({
  userId,
  sentMessages,
  outboxEntries,
  failedIds,
}: MessageSources): DisplayedMessage[] {
  const sentIds = new Set(sentMessages.map(({ id }) => id));
  const unsentMessages = outboxEntries
    .filter(({ id }) => !sentIds.has(id))
    .map(({ id, chatId, content, queuedAt }): DisplayedMessage => ({
      ...content,
      id,
      chatId,
      senderId: userId,
      sentAt: queuedAt,
      status: failedIds.includes(id) ? 'failed' : 'sending',
    }));
  return [
    ...sentMessages.map((message): DisplayedMessage => ({ ...message, status: 'sent' })),
    ...unsentMessages,
  ];
}
