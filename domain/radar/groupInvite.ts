import { z } from 'zod';

import { idSchema } from '@/domain/id';
import { dateSchema } from '@/domain/time';

/** `groupInvites/{chatId_inviteeId}`. It is deleted when it is answered. */
export const groupInviteSchema = z.object({
  chatId: idSchema,
  /** A copy, because the invitee cannot read the chat before joining it. */
  groupName: z.string(),
  inviterId: idSchema,
  inviteeId: idSchema,
  expiresAt: dateSchema,
});
export type GroupInvite = z.infer<typeof groupInviteSchema>;
