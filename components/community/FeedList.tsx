import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, type ScrollViewProps, StyleSheet } from 'react-native';

import { ErrorState } from '@/components/ui/ErrorState';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { spacing } from '@/constants/theme';
import { useUserId } from '@/contexts/RuntimeContext';
import { useTheme } from '@/contexts/ThemeContext';
import { type FeedFilter, type FeedItem, getAuthorId } from '@/domain/community/feedItem';
import { useFeed } from '@/lib/hooks/community/useFeed';
import { useIsOnline } from '@/lib/hooks/useIsOnline';

import { FeedCard } from './FeedCard';
import { FeedSkeleton } from './FeedSkeleton';
import { RetryNotice } from './RetryNotice';

interface FeedListProps extends Pick<ScrollViewProps, 'onScroll' | 'scrollEventThrottle'> {
  filter: FeedFilter;
  header?: ReactNode;
  emptyState: ReactElement;
  bottomPadding: number;
}

export function FeedList({
  filter,
  header,
  emptyState,
  bottomPadding,
  ...scrollProps
}: FeedListProps): ReactElement {
  const { t } = useTranslation('community');
  const { colors } = useTheme();
  const isOnline = useIsOnline();
  const { items, error, isNextPageError, hasNextPage, isRefreshing, loadNextPage, refreshFeed } =
    useFeed(filter);
  const hasItems = items !== undefined && items.length > 0;
  const userId = useUserId();
  const listRef = useRef<FlashListRef<FeedItem>>(null);
  const ownFirstItemId = items?.[0] && getAuthorId(items[0]) === userId ? items[0].id : null;

  useScrollToTop(listRef);

  // Scrolls to an item that the user has just published.
  useEffect(() => {
    if (ownFirstItemId !== null) listRef.current?.scrollToOffset({ offset: 0 });
  }, [ownFirstItemId]);

  // A page that holds only blocked authors adds no rows, so the list never reaches its end.
  useEffect(() => {
    if (!hasItems && !error) loadNextPage();
  }, [hasItems, error, loadNextPage]);

  function renderPlaceholder(): ReactElement {
    if (error) return <ErrorState error={error} onRetry={refreshFeed} />;
    return items === undefined || hasNextPage ? <FeedSkeleton /> : emptyState;
  }

  function renderFooter(): ReactElement | null {
    if (!hasItems) return null;
    if (isNextPageError) return <RetryNotice message={t('feed.nextPageFailed')} onRetry={loadNextPage} />;
    return hasNextPage ? <FeedSkeleton cardCount={1} /> : null;
  }

  return (
    <FlashList
      {...scrollProps}
      ref={listRef}
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => <FeedCard item={item} />}
      ListHeaderComponent={
        <>
          {header}
          {hasItems && <OfflineNotice message={t('feed.offline')} style={styles.notice} />}
          {hasItems && isOnline && error && !isNextPageError && (
            <RetryNotice message={t('feed.refreshFailed')} onRetry={refreshFeed} />
          )}
        </>
      }
      ListEmptyComponent={renderPlaceholder()}
      ListFooterComponent={renderFooter()}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={refreshFeed}
          tintColor={colors.onSurfaceVariant}
          colors={[colors.primaryForeground]}
          progressBackgroundColor={colors.surface}
        />
      }
      onEndReached={loadNextPage}
      onEndReachedThreshold={2}
      // By default, FlashList inserts newer items above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: bottomPadding }}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
});
