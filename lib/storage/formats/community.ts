import { z } from 'zod';

import { feedItemSchema } from '@/domain/community/feedItem';
import { FEED_TABS } from '@/domain/community/feedTab';
import { type PostDraft, postDraftSchema } from '@/domain/community/post';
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

export const postDraftsFormat: FileFormat<PostDraft[]> = {
  name: 'postDrafts',
  version: 1,
  schema: z.array(postDraftSchema),
};
