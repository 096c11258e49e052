import { z } from 'zod';

import { idSchema } from '@/domain/id';
import { attachmentSchema, mediaRefSchema } from '@/domain/media/media';
import { createTextSchema } from '@/domain/text';
import { dateSchema } from '@/domain/time';

import { POST_CATEGORIES } from './feedTab';

export const MAX_POST_TITLE_LENGTH = 60;
export const MAX_POST_BODY_LENGTH = 5000;

/** What the author types and selects, before validation. */
const postFieldsSchema = z.object({
  category: z.enum(POST_CATEGORIES),
  title: z.string(),
  body: z.string(),
  trackId: idSchema.nullable(),
});
export type PostFields = z.infer<typeof postFieldsSchema>;

export const postFormSchema = postFieldsSchema.extend({
  title: createTextSchema(1, MAX_POST_TITLE_LENGTH),
  body: createTextSchema(0, MAX_POST_BODY_LENGTH),
});

/** `posts/{id}`. */
export const postSchema = postFieldsSchema.extend({
  id: idSchema,
  authorId: idSchema,
  media: z.array(mediaRefSchema),
  likeCount: z.number(),
  commentCount: z.number(),
  status: z.enum(['visible', 'hidden']),
  createdAt: dateSchema,
  editedAt: dateSchema.nullable(),
});
export type Post = z.infer<typeof postSchema>;

/** An unpublished post, or unsaved changes to a published one. */
export const postDraftSchema = z.object({
  /** The id of the post. */
  id: idSchema,
  isNew: z.boolean(),
  fields: postFieldsSchema,
  attachments: z.array(attachmentSchema),
});
export type PostDraft = z.infer<typeof postDraftSchema>;

export function createEmptyDraft(id: string, category: Post['category']): PostDraft {
  return { id, isNew: true, fields: { category, title: '', body: '', trackId: null }, attachments: [] };
}

export function createEditDraft({ id, category, title, body, trackId, media }: Post): PostDraft {
  return { id, isNew: false, fields: { category, title, body, trackId }, attachments: media };
}

export function isDraftEmpty({ fields, attachments }: PostDraft): boolean {
  return fields.title === '' && fields.body === '' && fields.trackId === null && attachments.length === 0;
}
