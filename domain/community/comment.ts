import { z } from 'zod';

import { idSchema } from '@/domain/id';
import { createTextSchema } from '@/domain/text';
import { dateSchema } from '@/domain/time';

export const MAX_COMMENT_LENGTH = 500;

export const commentBodySchema = createTextSchema(1, MAX_COMMENT_LENGTH);

/** `comments/{id}`, under a post or a work. */
export const commentSchema = z.object({
  id: idSchema,
  authorId: idSchema,
  body: z.string(),
  status: z.enum(['visible', 'hidden']),
  createdAt: dateSchema,
});
export type Comment = z.infer<typeof commentSchema>;
