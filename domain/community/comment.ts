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

/** A comment of the signed-in user that the server has not accepted. */
export const unsentCommentSchema = commentSchema
  .pick({ id: true, body: true, createdAt: true })
  .extend({ itemPath: z.string(), isRefused: z.boolean().default(false) });
export type UnsentComment = z.infer<typeof unsentCommentSchema>;

/** Prepends to `comments` (newest first) those of `pendingComments` (oldest first) that it lacks. */
export function addPendingComments(
  comments: readonly Comment[],
  pendingComments: readonly UnsentComment[],
  authorId: string,
): Comment[] {
  const missingComments = pendingComments
    .filter(({ id }) => !comments.some((comment) => comment.id === id))
    .map(({ id, body, createdAt }): Comment => ({ id, authorId, body, createdAt, status: 'visible' }));
  return [...missingComments.reverse(), ...comments];
}
