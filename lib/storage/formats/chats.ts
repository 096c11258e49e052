import { z } from 'zod';

import { type Chat, chatSchema } from '@/domain/chats/chat';
import { chatStateSchema } from '@/domain/chats/chatState';
import { type MessageHistory, messageHistorySchema } from '@/domain/chats/messageHistory';
import { type OutboxEntry, outboxEntrySchema } from '@/domain/chats/outgoingMessage';
import { idSchema } from '@/domain/id';
import type { FileFormat } from '@/lib/storage/JsonFile';

export const chatListFormat: FileFormat<Chat[]> = {
  name: 'chatList',
  version: 1,
  schema: z.array(chatSchema),
};

export const recentMessagesFormat: FileFormat<MessageHistory> = {
  name: 'recentMessages',
  version: 1,
  schema: messageHistorySchema,
};

export const outboxFormat: FileFormat<OutboxEntry[]> = {
  name: 'outbox',
  version: 1,
  schema: z.array(outboxEntrySchema),
};

export const messageDraftsFormat: FileFormat<Record<string, string>> = {
  name: 'messageDrafts',
  version: 1,
  schema: z.record(idSchema, z.string()),
};

const storedChatStatesSchema = z.object({
  statesByChatId: z.record(idSchema, chatStateSchema),
  unsentChanges: z.record(idSchema, chatStateSchema),
});
export type StoredChatStates = z.infer<typeof storedChatStatesSchema>;

export const chatStatesFormat: FileFormat<StoredChatStates> = {
  name: 'chatStates',
  version: 1,
  schema: storedChatStatesSchema,
};

/** The number of other people's messages from `sinceMs` up to `lastMessageId`. */
const countedRangeSchema = z.object({ sinceMs: z.number(), lastMessageId: idSchema, count: z.number() });
export type CountedRange = z.infer<typeof countedRangeSchema>;

export const unreadCountsFormat: FileFormat<Record<string, CountedRange>> = {
  name: 'unreadCounts',
  version: 1,
  schema: z.record(idSchema, countedRangeSchema),
};
