import { type InfiniteData, useInfiniteQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useUserSession } from '@/contexts/RuntimeContext';
import { type FeedFilter, type FeedItem, getAuthorId, getFilterTab } from '@/domain/community/feedItem';
import type { FeedCursor, FeedPage } from '@/lib/api/feed';
import { useBlockedUserIds } from '@/lib/hooks/friends/useBlockedUserIds';
import { loadFeedPage } from '@/lib/services/community/loadFeedPage';

import { feedKeys } from './feedKeys';

export type FeedData = InfiniteData<FeedPage, FeedCursor>;

export interface Feed {
  /** Undefined until a page has loaded or been read from the phone. */
  items: FeedItem[] | undefined;
  error: Error | null;
  /** `error` is that of loading the next page. */
  isNextPageError: boolean;
  hasNextPage: boolean;
  isRefreshing: boolean;
  loadNextPage: () => void;
  refreshFeed: () => void;
}

/** The pages of a tab or of an author, without the items of blocked users. */
export function useFeed(filter: FeedFilter): Feed {
  const { context, services } = useUserSession();
  const queryClient = useQueryClient();
  const blockedUserIds = useBlockedUserIds();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const queryKey = feedKeys.list(filter);

  const query = useInfiniteQuery<FeedPage, Error, FeedData, typeof queryKey, FeedCursor>({
    queryKey,
    queryFn: ({ pageParam }) => loadFeedPage(context.backend, services, filter, pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    initialData() {
      const tab = getFilterTab(filter);
      const items = tab && services.feedCache.getItems(tab);
      return items ? { pages: [{ items, nextCursor: null }], pageParams: [null] } : undefined;
    },
    initialDataUpdatedAt: 0,
  });

  const { data } = query;
  const items = useMemo(
    () =>
      data?.pages.flatMap((page) => page.items).filter((item) => !blockedUserIds.includes(getAuthorId(item))),
    [data, blockedUserIds],
  );

  async function refreshFeed(): Promise<void> {
    setIsRefreshing(true);
    // A refetch loads every cached page, so the later ones are dropped. Offline they could not be reloaded.
    if (context.deviceStatus.getState().isOnline && data) {
      queryClient.setQueryData<FeedData>(queryKey, { pages: data.pages.slice(0, 1), pageParams: [null] });
    }
    await query.refetch();
    setIsRefreshing(false);
  }

  return {
    items,
    error: query.error,
    isNextPageError: query.isFetchNextPageError,
    hasNextPage: query.hasNextPage,
    isRefreshing,
    loadNextPage() {
      if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
    },
    refreshFeed: () => void refreshFeed(),
  };
}
