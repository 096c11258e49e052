import { z } from 'zod';

import { idSchema } from '@/domain/id';

/** The Android channel that the app creates and the server addresses. */
export const NOTIFICATION_CHANNEL_ID = 'messages';

/** What a tap on the notification opens. */
const pushTargetSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('chat'), chatId: idSchema }),
  z.object({ kind: z.literal('friendRequests') }),
  z.object({ kind: z.literal('groupInvite') }),
  z.object({ kind: z.literal('team'), chatId: idSchema }),
  z.object({ kind: z.literal('guideRequest'), requestId: idSchema }),
]);
export type PushTarget = z.infer<typeof pushTargetSchema>;

export interface PushPayload {
  title: string;
  body: string;
  target: PushTarget;
}

/** The data that reaches the app with a notification. */
export const pushDataSchema = z.object({
  /** Lets a phone ignore a notification for an account that has since signed out of it. */
  recipientId: idSchema,
  target: pushTargetSchema,
});
export type PushData = z.infer<typeof pushDataSchema>;
