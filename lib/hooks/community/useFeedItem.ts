import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';

import { useUserSession } from '@/contexts/RuntimeContext';
import type { FeedItem, ItemKey } from '@/domain/community/feedItem';
import { fetchFeedItem } from '@/lib/api/feed';

import { feedKeys } from './feedKeys';
import type { FeedData } from './useFeed';
import { useRemoveFeedItem } from './useRemoveFeedItem';

/** Starts with the feed's copy of the item, if there is one. The data is null if it is deleted or hidden. */
export function useFeedItem(key: ItemKey): UseQueryResult<FeedItem | null> {
  const { context, services } = useUserSession();
  const queryClient = useQueryClient();
  const removeFeedItem = useRemoveFeedItem();

  return useQuery({
    queryKey: feedKeys.item(key),
    async queryFn() {
      const item = await fetchFeedItem(context.backend, key);
      await (item ? services.reactions.loadReactions([item]) : removeFeedItem(key));
      return item;
    },
    initialData: () =>
      queryClient
        .getQueriesData<FeedData>({ queryKey: feedKeys.lists(key.type) })
        .flatMap(([, data]) => data?.pages.flatMap(({ items }) => items) ?? [])
        .find(({ id }) => id === key.id),
    staleTime: 0,
  });
}
