import { z } from 'zod';

import { MAX_PLACE_NAME_LENGTH, namedCoordinateSchema } from '@/domain/geo/coordinate';
import { idSchema } from '@/domain/id';
import { mediaRefSchema } from '@/domain/media/media';
import { routePlanSchema } from '@/domain/routing/routePlan';
import { createTextSchema } from '@/domain/text';
import { dateSchema } from '@/domain/time';

import { MAX_MESSAGE_LENGTH } from './limits';

const systemBodySchema = z.discriminatedUnion('event', [
  z.object({ event: z.enum(['groupCreated', 'groupRenamed']), actorId: idSchema, groupName: z.string() }),
  z.object({
    event: z.enum(['membersAdded', 'memberRemoved']),
    actorId: idSchema,
    userIds: z.array(idSchema).min(1),
  }),
  z.object({ event: z.enum(['memberJoined', 'memberLeft', 'teamEnded', 'teamTimedOut']), actorId: idSchema }),
  z.object({
    event: z.enum(['teamStarted', 'regroupStopSet', 'destinationChanged']),
    actorId: idSchema,
    placeName: z.string(),
  }),
]);
export type SystemBody = z.infer<typeof systemBodySchema>;

/** What a user can send without an upload. */
export const inlineContentSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('text'), body: z.object({ text: createTextSchema(1, MAX_MESSAGE_LENGTH) }) }),
  z.object({
    kind: z.literal('location'),
    body: z.object({ place: namedCoordinateSchema, isGuide: z.boolean() }),
  }),
  z.object({ kind: z.literal('route'), body: z.object({ plan: routePlanSchema }) }),
  z.object({
    kind: z.literal('track'),
    body: z.object({ trackId: idSchema, title: createTextSchema(1, MAX_PLACE_NAME_LENGTH) }),
  }),
  z.object({ kind: z.literal('request'), body: z.object({ topic: z.enum(['shareBack', 'guideMe']) }) }),
]);

const messageContentSchema = z.discriminatedUnion('kind', [
  inlineContentSchema,
  z.object({ kind: z.literal('image'), body: z.object({ media: mediaRefSchema }) }),
  z.object({ kind: z.literal('voice'), body: z.object({ media: mediaRefSchema }) }),
  z.object({ kind: z.literal('system'), body: systemBodySchema }),
]);
export type MessageContent = z.infer<typeof messageContentSchema>;

/** A message's position in its chat: messages are ordered by `sentAt`, then by `id`. */
export const messageCursorSchema = z.object({ id: idSchema, sentAt: dateSchema });
export type MessageCursor = z.infer<typeof messageCursorSchema>;

/** `chats/{chatId}/messages/{clientId}`. The sender of a system message is its actor. */
export const messageSchema = messageCursorSchema
  .extend({ chatId: idSchema, senderId: idSchema })
  .and(messageContentSchema);
export type Message = z.infer<typeof messageSchema>;

export function isSentBefore(message: MessageCursor, otherMessage: MessageCursor): boolean {
  const differenceMs = message.sentAt.getTime() - otherMessage.sentAt.getTime();
  return differenceMs === 0 ? message.id < otherMessage.id : differenceMs < 0;
}
