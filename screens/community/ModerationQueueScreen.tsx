import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FeedSkeleton } from '@/components/community/FeedSkeleton';
import { ReportCard } from '@/components/moderation/ReportCard';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { spacing } from '@/constants/theme';
import { hasErrorCode } from '@/domain/errors';
import { useReportGroups } from '@/lib/hooks/community/useReports';
import { useLoadError } from '@/lib/hooks/useLoadError';
import { useScreenScroll } from '@/lib/hooks/useScreenScroll';

export function ModerationQueueScreen(): ReactElement {
  const { t } = useTranslation('moderation');
  const { bottom } = useSafeAreaInsets();
  const { scrollOffset, scrollProps } = useScreenScroll();
  const { data: groups, error: listenerError, resubscribe } = useReportGroups();
  const error = useLoadError({ isLoaded: groups !== undefined, error: listenerError });

  function renderPlaceholder(): ReactElement {
    if (hasErrorCode(error, 'common/FORBIDDEN')) {
      return (
        <EmptyState
          icon="shield-lock-outline"
          title={t('queue.forbidden.title')}
          message={t('queue.forbidden.message')}
        />
      );
    }
    if (error) return <ErrorState error={error} onRetry={resubscribe} />;
    if (groups === undefined) return <FeedSkeleton />;
    return (
      <EmptyState
        icon="shield-check-outline"
        title={t('queue.empty.title')}
        message={t('queue.empty.message')}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader
        title={t('queue.title')}
        subtitle={groups?.length ? t('queue.itemCount', { count: groups.length }) : undefined}
        scrollOffset={scrollOffset}
      />
      {groups?.length ? (
        <FlashList
          {...scrollProps}
          data={groups}
          keyExtractor={({ targetPath }) => targetPath}
          // The key stops a recycled card from showing another item's pending decision.
          renderItem={({ item }) => <ReportCard key={item.targetPath} group={item} />}
          ListHeaderComponent={<OfflineNotice message={t('queue.offline')} style={styles.notice} />}
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={[styles.content, { paddingBottom: bottom + spacing.lg }]}
        />
      ) : (
        <ScrollContent {...scrollProps}>
          {!error && <OfflineNotice message={t('queue.offline')} />}
          {renderPlaceholder()}
        </ScrollContent>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  notice: { marginBottom: spacing.md },
});
