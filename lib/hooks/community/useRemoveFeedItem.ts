import { useQueryClient } from '@tanstack/react-query';

import { useSessionServices } from '@/contexts/RuntimeContext';
import { getItemPath, type ItemKey } from '@/domain/community/feedItem';

import { feedKeys } from './feedKeys';
import type { FeedData } from './useFeed';

/** Returns a function that removes a deleted or hidden item from every loaded and stored feed. */
export function useRemoveFeedItem(): (key: ItemKey) => Promise<void> {
  const { feedCache } = useSessionServices();
  const queryClient = useQueryClient();

  return (key) => {
    queryClient.setQueriesData<FeedData>(
      { queryKey: feedKeys.lists(key.type) },
      (data) =>
        data && {
          ...data,
          pages: data.pages.map((page) => ({ ...page, items: page.items.filter(({ id }) => id !== key.id) })),
        },
    );
    return feedCache.removeItem(getItemPath(key));
  };
}
