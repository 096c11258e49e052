import { type FeedItem, getItemPath } from '@/domain/community/feedItem';
import { FEED_TABS, type FeedTab } from '@/domain/community/feedTab';
import type { SessionContext, SessionService } from '@/lib/services/sessionService';
import { type CachedFeeds, feedCacheFormat } from '@/lib/storage/formats/community';
import type { PersistedState } from '@/lib/storage/PersistedState';

/** The first page of each tab, for a launch without a connection. A failed write leaves it stale. */
export class FeedCache implements SessionService {
  private readonly state: PersistedState<CachedFeeds>;

  constructor(private readonly context: Pick<SessionContext, 'storage' | 'errorReporter'>) {
    this.state = context.storage.openState(feedCacheFormat, {});
  }

  start(): Promise<void> {
    return this.state.loadValue();
  }

  /** Returns undefined if no item of `tab` is stored. */
  getItems(tab: FeedTab): FeedItem[] | undefined {
    const items = this.state.store.getState()[tab];
    return items?.length ? items : undefined;
  }

  saveItems(tab: FeedTab, items: FeedItem[]): Promise<void> {
    return this.updateFeeds((feeds) => ({ ...feeds, [tab]: items }));
  }

  removeItem(itemPath: string): Promise<void> {
    return this.updateFeeds((feeds) =>
      Object.fromEntries(
        FEED_TABS.map((tab) => [tab, (feeds[tab] ?? []).filter((item) => getItemPath(item) !== itemPath)]),
      ),
    );
  }

  private updateFeeds(update: (feeds: CachedFeeds) => CachedFeeds): Promise<void> {
    return this.state.updateValue(update).catch(this.context.errorReporter.reportError);
  }
}
