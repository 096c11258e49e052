import { z } from 'zod';

import { type UnsentComment, unsentCommentSchema } from '@/domain/community/comment';
import { feedItemSchema } from '@/domain/community/feedItem';
import { FEED_TABS } from '@/domain/community/feedTab';
import { postDraftSchema } from '@/domain/community/post';
import type { FileFormat } from '@/lib/storage/JsonFile';

const cachedFeedsSchema = z.partialRecord(z.enum(FEED_TABS), z.array(feedItemSchema));
export type CachedFeeds = z.infer<typeof cachedFeedsSchema>;

export const feedCacheFormat: FileFormat<CachedFeeds> = {
  name: 'feedCache',
  version: 1,
  schema: cachedFeedsSchema,
};

const reactionsSchema = z.object({
  isLiked: z.boolean(),
  /** The server has not acknowledged `isLiked`. */
  isPending: z.boolean(),
  likeCount: z.number(),
  commentCount: z.number(),
});
export type Reactions = z.infer<typeof reactionsSchema>;
export type ReactionsByPath = Record<string, Reactions>;

export const reactionsFormat: FileFormat<ReactionsByPath> = {
  name: 'reactions',
  version: 1,
  schema: z.record(z.string(), reactionsSchema),
};

export const commentOutboxFormat: FileFormat<UnsentComment[]> = {
  name: 'commentOutbox',
  version: 1,
  schema: z.array(unsentCommentSchema),
};

const storedDraftsSchema = z.object({
  drafts: z.array(postDraftSchema),
  /** Uploaded media that has left a draft. It is deleted unless the saved post uses it. */
  detachedMedia: z.array(z.object({ postId: z.string(), url: z.string() })),
});
export type StoredDrafts = z.infer<typeof storedDraftsSchema>;

export const postDraftsFormat: FileFormat<StoredDrafts> = {
  name: 'postDrafts',
  version: 1,
  schema: storedDraftsSchema,
};
