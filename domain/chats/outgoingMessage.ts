import { z } from 'zod';

import { idSchema } from '@/domain/id';
import { type LocalMedia, localMediaSchema } from '@/domain/media/media';
import { dateSchema } from '@/domain/time';

import { inlineContentSchema, type Message, type MessageContent } from './message';

/** What a user can send. An image or voice note is still a file on the phone. */
export const outgoingContentSchema = z.discriminatedUnion('kind', [
  inlineContentSchema,
  z.object({ kind: z.literal('image'), body: z.object({ media: localMediaSchema }) }),
  z.object({ kind: z.literal('voice'), body: z.object({ media: localMediaSchema }) }),
]);
export type OutgoingContent = z.infer<typeof outgoingContentSchema>;

export const outboxEntrySchema = z.object({
  /** The message's `clientId`, which is also its document id. */
  id: idSchema,
  chatId: idSchema,
  content: outgoingContentSchema,
  queuedAt: dateSchema,
  /** The server refused it. It remains in the outbox until the user retries or deletes it. */
  isRefused: z.boolean(),
});
export type OutboxEntry = z.infer<typeof outboxEntrySchema>;

/** A message from the server or from the outbox. */
export type DisplayedMessage = Pick<Message, 'id' | 'chatId' | 'senderId' | 'sentAt'> &
  (MessageContent | OutgoingContent) & { status: 'sent' | 'sending' | 'failed' };

export function getLocalMedia({ content }: OutboxEntry): LocalMedia | null {
  return 'media' in content.body ? content.body.media : null;
}

/** Returns null for media, which belongs to its sender. A forwarded location card has `isGuide` false. */
export function getForwardableContent(message: DisplayedMessage): OutgoingContent | null {
  if (message.kind === 'location') return { kind: 'location', body: { ...message.body, isGuide: false } };
  return inlineContentSchema.safeParse(message).data ?? null;
}
