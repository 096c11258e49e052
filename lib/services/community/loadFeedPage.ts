import { type FeedFilter, getFilterTab } from '@/domain/community/feedItem';
import type { Backend } from '@/lib/api/backend';
import { type FeedCursor, type FeedPage, fetchFeedPage } from '@/lib/api/feed';

import type { FeedCache } from './FeedCache';
import type { ReactionStore } from './ReactionStore';

/** Loads all that a page needs before it is shown, in two requests: its items and the user's likes of them. */
export async function loadFeedPage(
  backend: Backend,
  { feedCache, reactions }: { feedCache: FeedCache; reactions: ReactionStore },
  filter: FeedFilter,
  cursor: FeedCursor,
): Promise<FeedPage> {
  const page = await fetchFeedPage(backend, filter, cursor);
  await reactions.loadReactions(page.items);
  const tab = getFilterTab(filter);
  if (tab && cursor === null) await feedCache.saveItems(tab, page.items);
  return page;
}
