import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { useFontScale } from '@/components/ui/useFontScale';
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
/** Above this scale the text needs the card's full width. */
const MAX_ROW_FONT_SCALE = 1.3;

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
  const isStacked = useFontScale() > MAX_ROW_FONT_SCALE || isFeatured;
  const units = useSetting('units');
  const syncStatus = useTrackSyncStatus(track);
  const { id, title, mode, status, polyline, durationS } = track;
  const metadata = [
    formatDay(track.createdAt, nowMs),
    formatDistance(track.distanceM, units),
    durationS === null ? t('placeCount', { count: track.places.length }) : formatDuration(durationS),
  ];

  return (
    <PressTarget
      label={[
        title,
        t(`common:modes.${mode}`),
        ...metadata,
        t(`status.${status}`),
        t(`sync.${syncStatus}`),
      ].join(', ')}
      feedback="card"
      onPress={() => navigation.navigate('TrackEditor', { trackId: id })}
      style={[styles.card, { backgroundColor: colors.surface }]}
    >
      {isStacked && (
        <TrackThumbnail
          polyline={polyline}
          width={width - 2 * spacing.lg}
          height={FEATURED_MAP_HEIGHT}
          borderRadius={0}
        />
      )}
      <View style={[styles.body, isStacked && styles.stackedBody]}>
        {!isStacked && <TrackThumbnail polyline={polyline} width={ROW_MAP_SIZE} />}
        <View style={[styles.details, isStacked && styles.stackedDetails]}>
          <View style={styles.texts}>
            <Text variant="rowTitle" numberOfLines={2}>
              {title}
            </Text>
            <View style={styles.metadata}>
              <Icon name={TRAVEL_MODE_ICONS[mode]} size={16} color="onSurfaceVariant" />
              <Text variant="secondary" color="onSurfaceVariant" style={styles.texts}>
                {metadata.join(' · ')}
              </Text>
            </View>
          </View>
          <View style={styles.chips}>
            <TrackStatusChip status={status} />
            {syncStatus === 'pending' && (
              <StatusChip tone="warning" icon="cloud-upload-outline" label={t('sync.pending')} />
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
  stackedBody: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  details: { flex: 1, gap: spacing.sm },
  stackedDetails: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  texts: { flexShrink: 1, gap: 2 },
  metadata: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
});
