import { z } from 'zod';

import { dateSchema } from '@/domain/time';

/** `users/{uid}/chatStates/{chatId}`. A field is absent until it is first set. */
export const chatStateSchema = z.object({
  /** The `sentAt` of the newest message that the user has seen, so the phone's clock does not matter. */
  lastReadAt: dateSchema.optional(),
  isMuted: z.boolean().optional(),
});
export type ChatState = z.infer<typeof chatStateSchema>;
