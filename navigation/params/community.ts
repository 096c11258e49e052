import type { FeedTab, PostCategory } from '@/domain/community/feedTab';

export type CommunityParamList = {
  Post: { postId: string; startsAtComments?: boolean };
  Work: { trackId: string };
  WorkComments: { trackId: string };
  WorkMap: { trackId: string };
  Author: { userId: string; section?: 'posts' | 'works' };
  /** With `postId`, edits that post. `category` is preselected for a new one. */
  PostComposer: { postId?: string; category?: PostCategory } | undefined;
  ModerationQueue: undefined;
};

export type CommunityTabParams = { tab?: FeedTab } | undefined;
