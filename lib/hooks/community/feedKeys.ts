import type { FeedFilter, FeedItem, ItemKey } from '@/domain/community/feedItem';
import { workKeys } from '@/lib/hooks/tracks/useWork';

/** The keys of works extend `workKeys.all`, which publishing and unpublishing invalidate. */
export const feedKeys = {
  all: (type: FeedItem['type']) => (type === 'track' ? workKeys.all : (['posts'] as const)),
  lists: (type: FeedItem['type']) => [...feedKeys.all(type), 'feed'] as const,
  list: (filter: FeedFilter) => [...feedKeys.lists(filter.type), filter] as const,
  count: (filter: FeedFilter) => [...feedKeys.all(filter.type), 'count', filter] as const,
  item: ({ type, id }: ItemKey) => [...feedKeys.all(type), 'item', id] as const,
};
