import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { TRAVEL_MODE_ICONS } from '@/constants/icons';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { Track } from '@/domain/tracks/track';
import { useSetting } from '@/lib/hooks/account/useSettings';
import { useTrackSyncStatus } from '@/lib/hooks/tracks/useTrack';
import { formatDay } from '@/lib/i18n/dates';
import { formatDistance, formatDuration } from '@/lib/i18n/measurements';
import { useMainNavigation } from '@/navigation/useMainNavigation';

import { TrackStatusChip } from './TrackStatusChip';
import { TrackThumbnail } from './TrackThumbnail';

export const FEATURED_MAP_HEIGHT = 148;
export const ROW_MAP_SIZE = 88;

interface TrackCardProps {
  track: Track;
  /** Gives the map the card's full width. */
  isFeatured: boolean;
  nowMs: number;
}

export function TrackCard({ track, isFeatured, nowMs }: TrackCardProps): ReactElement {
  const { t } = useTranslation(['tracks', 'common']);
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const navigation = useMainNavigation();
  const units = useSetting('units');
  const syncStatus = useTrackSyncStatus(track);
  const { id, title, mode, status, polyline, durationS } = track;
  const facts = [
    formatDay(track.createdAt, nowMs),
    formatDistance(track.distanceM, units),
    durationS === null ? t('placeCount', { count: track.places.length }) : formatDuration(durationS),
  ];

  return (
    <PressTarget
      label={[
        title,
        t(`common:modes.${mode}`),
        ...facts,
        t(`status.${status}`),
        t(`sync.${syncStatus}`),
      ].join(', ')}
      feedback="card"
      onPress={() => navigation.navigate('TrackEditor', { trackId: id })}
      style={[styles.card, { backgroundColor: colors.surface }]}
    >
      {isFeatured && (
        <TrackThumbnail
          polyline={polyline}
          width={width - 2 * spacing.lg}
          height={FEATURED_MAP_HEIGHT}
          borderRadius={0}
        />
      )}
      <View style={[styles.body, isFeatured && styles.featuredBody]}>
        {!isFeatured && <TrackThumbnail polyline={polyline} width={ROW_MAP_SIZE} />}
        <View style={[styles.details, isFeatured && styles.featuredDetails]}>
          <View style={styles.texts}>
            <Text variant="rowTitle" numberOfLines={2}>
              {title}
            </Text>
            <View style={styles.facts}>
              <Icon name={TRAVEL_MODE_ICONS[mode]} size={16} color="onSurfaceVariant" />
              <Text variant="secondary" color="onSurfaceVariant" style={styles.texts}>
                {facts.join(' · ')}
              </Text>
            </View>
          </View>
          <View style={styles.chips}>
            <TrackStatusChip status={status} />
            {syncStatus === 'waiting' && (
              <StatusChip tone="warning" icon="cloud-upload-outline" label={t('sync.waiting')} />
            )}
            {syncStatus === 'uploadFailed' && (
              <StatusChip tone="error" icon="alert-circle-outline" label={t('sync.uploadFailed')} />
            )}
          </View>
        </View>
      </View>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: 'hidden' },
  body: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: 10 },
  featuredBody: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  details: { flex: 1, gap: spacing.sm },
  featuredDetails: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  texts: { flexShrink: 1, gap: 2 },
  facts: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
