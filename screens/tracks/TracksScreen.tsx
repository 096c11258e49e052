import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TrackList } from '@/components/tracks/TrackList';
import { TrackListSkeleton } from '@/components/tracks/TrackListSkeleton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { FloatingSurface } from '@/components/ui/FloatingSurface';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { TabHeader } from '@/components/ui/TabHeader';
import { spacing } from '@/constants/theme';
import { useTabBarClearance } from '@/contexts/TabBarContext';
import { useImportGpx } from '@/lib/hooks/tracks/useGpx';
import { useTrackSummaries } from '@/lib/hooks/tracks/useTrackSummaries';
import { useTrackSync } from '@/lib/hooks/tracks/useTrackSync';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { useScreenScroll } from '@/lib/hooks/useScreenScroll';
import type { TabScreenProps } from '@/navigation/types';

export function TracksScreen({ navigation }: TabScreenProps<'Tracks'>): ReactElement {
  const { t } = useTranslation(['tracks', 'common']);
  const { scrollOffset, scrollProps } = useScreenScroll();
  const paddingBottom = useTabBarClearance();
  const isOnline = useIsOnline();
  const { tracks, isLoaded } = useTrackSummaries();
  const { isUpToDate, error, retrySync } = useTrackSync();
  const gpxImport = useImportGpx();
  const hasSyncFailed = isOnline && error !== null;

  const createAction = { icon: 'plus', onPress: () => navigation.navigate('NewTrack') } as const;
  const importAction = { isDisabled: gpxImport.isPending, onPress: () => gpxImport.mutate() };

  function renderContent(): ReactElement {
    if (tracks.length > 0) return <TrackList tracks={tracks} {...scrollProps} />;
    if (!isLoaded || (isOnline && !isUpToDate && !hasSyncFailed)) return <TrackListSkeleton />;
    return (
      <ScrollContent contentContainerStyle={{ paddingBottom }}>
        {hasSyncFailed ? (
          <ErrorState error={error} onRetry={retrySync} />
        ) : (
          <EmptyState title={t('list.emptyTitle')} message={t('list.emptyMessage')}>
            <Button {...createAction} label={t('list.newTrack')} />
            <Button {...importAction} label={t('list.importFile')} variant="text" />
          </EmptyState>
        )}
      </ScrollContent>
    );
  }

  return (
    <Screen>
      <TabHeader
        title={t('list.title')}
        scrollOffset={scrollOffset}
        trailing={
          <FloatingSurface style={styles.actions}>
            <IconButton
              {...importAction}
              icon="tray-arrow-down"
              label={t('import.action')}
              variant="plain"
              iconColor="onSurface"
            />
            <IconButton {...createAction} label={t('list.addTrack')} variant="plain" iconColor="onSurface" />
          </FloatingSurface>
        }
      />
      <OfflineNotice message={t('list.offline')} style={styles.notice} />
      {hasSyncFailed && tracks.length > 0 && (
        <Notice
          icon="cloud-alert-outline"
          message={t('list.syncFailed')}
          action={{ label: t('common:actions.retry'), onPress: retrySync }}
          style={styles.notice}
        />
      )}
      {gpxImport.isPending && (
        <Notice
          icon="timer-sand"
          iconColor="primaryForeground"
          message={t('import.inProgress')}
          style={styles.notice}
        />
      )}
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', paddingHorizontal: 2 },
  notice: { marginHorizontal: spacing.lg, marginVertical: spacing.xs },
});
