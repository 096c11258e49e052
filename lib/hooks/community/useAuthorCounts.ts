import { useQuery } from '@tanstack/react-query';

import { useAppServices } from '@/contexts/RuntimeContext';
import type { FeedFilter } from '@/domain/community/feedItem';
import { countFeedItems } from '@/lib/api/feed';

import { feedKeys } from './feedKeys';

interface AuthorCounts {
  postCount: number;
  workCount: number;
}

function useItemCount(filter: FeedFilter): number | undefined {
  const { backend } = useAppServices();
  return useQuery({ queryKey: feedKeys.count(filter), queryFn: () => countFeedItems(backend, filter) }).data;
}

/** The data is undefined until both counts have loaded. */
export function useAuthorCounts(authorId: string): { data: AuthorCounts | undefined } {
  const postCount = useItemCount({ type: 'post', authorId });
  const workCount = useItemCount({ type: 'track', authorId });
  return { data: postCount === undefined || workCount === undefined ? undefined : { postCount, workCount } };
}
