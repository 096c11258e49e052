import { z } from 'zod';

import { idSchema } from '@/domain/id';
import { createTextSchema } from '@/domain/text';
import { dateSchema } from '@/domain/time';
import { travelModeSchema } from '@/domain/travelMode';

import { MAX_GROUP_NAME_LENGTH } from './limits';
import { messageSchema } from './message';

const DIRECT_CHAT_ID_PREFIX = 'direct_';

/** A caller chooses a group's id, and must not be able to take the id of two users' direct chat. */
export const groupChatIdSchema = idSchema.refine((id) => !id.startsWith(DIRECT_CHAT_ID_PREFIX));

export const groupNameSchema = createTextSchema(1, MAX_GROUP_NAME_LENGTH);

export const groupFormSchema = z.object({ name: groupNameSchema, mode: travelModeSchema.nullable() });
export type GroupForm = z.infer<typeof groupFormSchema>;

/** `chats/{id}`. */
export const chatSchema = z.object({
  id: idSchema,
  kind: z.enum(['direct', 'group']),
  /** Null in a direct chat. */
  name: z.string().nullable(),
  /** Selects a group's icon. */
  mode: travelModeSchema.nullable().default(null),
  /** In order of joining. */
  memberIds: z.array(idSchema),
  ownerId: idSchema,
  createdAt: dateSchema,
  /** By member id. A member can read the messages sent from this time on. */
  joinedAt: z.record(idSchema, dateSchema),
  lastMessage: messageSchema.nullable().catch(null),
  /** The chat's active team trip. */
  teamSessionId: idSchema.nullable().default(null),
});
export type Chat = z.infer<typeof chatSchema>;

export function getDirectChatId(userA: string, userB: string): string {
  return DIRECT_CHAT_ID_PREFIX + [userA, userB].sort().join('_');
}

/** Returns the other user of a direct chat, or null if `chatId` is a group's. */
export function getPeerId(chatId: string, userId: string): string | null {
  if (!chatId.startsWith(DIRECT_CHAT_ID_PREFIX)) return null;
  const userIds = chatId.slice(DIRECT_CHAT_ID_PREFIX.length).split('_');
  return userIds.find((id) => id !== userId) ?? null;
}

export function getJoinedAt(chat: Chat, userId: string): Date {
  return chat.joinedAt[userId] ?? chat.createdAt;
}

export function getLastActivityAt(chat: Chat): Date {
  return chat.lastMessage?.sentAt ?? chat.createdAt;
}
