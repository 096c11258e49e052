import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { TrackLine } from '@/components/map/TrackLine';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { PressTarget } from '@/components/ui/PressTarget';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { Coordinate } from '@/domain/geo/coordinate';
import { decodePolyline } from '@/domain/geo/polyline';
import { hasRecordedLine, hasUnpublishedChanges, type Track } from '@/domain/tracks/track';
import { useSetting } from '@/lib/hooks/account/useSettings';
import { useFollowTrack } from '@/lib/hooks/tracks/useFollowTrack';
import { useTrackSyncStatus } from '@/lib/hooks/tracks/useTrack';
import { formatTrackSize } from '@/lib/i18n/trackTexts';
import { useMainNavigation } from '@/navigation/useMainNavigation';

import { TrackLayers } from './TrackLayers';
import { TrackMapHeader } from './TrackMapHeader';
import { TrackStatusChip } from './TrackStatusChip';

interface TrackOverviewProps {
  track: Track;
  /** The part of the line that others see; the rest is drawn in grey. */
  publicLine: readonly Coordinate[];
  scrollOffset: SharedValue<number>;
}

/** The top of the editor: the map, the title and the state of the track. */
export function TrackOverview({ track, publicLine, scrollOffset }: TrackOverviewProps): ReactElement {
  const { t } = useTranslation('tracks');
  const { colors } = useTheme();
  const navigation = useMainNavigation();
  const followTrack = useFollowTrack();
  const units = useSetting('units');
  const syncStatus = useTrackSyncStatus(track);
  const line = useMemo(() => decodePolyline(track.polyline), [track.polyline]);
  const isRecorded = hasRecordedLine(track);

  return (
    <View>
      <TrackMapHeader coordinates={[...line, ...track.places]} scrollOffset={scrollOffset}>
        <TrackLine
          line={line}
          color={track.hidesEnds ? colors.outline : colors.transparent}
          isDashed={!isRecorded}
        />
        <TrackLayers line={publicLine} places={track.places} hasRecordedLine={isRecorded} />
      </TrackMapHeader>
      <View style={styles.content}>
        <View style={styles.heading}>
          <PressTarget
            label={track.title}
            accessibilityHint={t('editor.editDetails')}
            feedback="card"
            hitSlop={spacing.sm}
            onPress={() => navigation.navigate('TrackTexts', { trackId: track.id })}
            style={styles.titleRow}
          >
            <Text variant="detailTitle" style={styles.title}>
              {track.title}
            </Text>
            <Icon name="pencil-outline" size={18} color="onSurfaceVariant" />
          </PressTarget>
          <View style={styles.statusRow}>
            <Text variant="secondary" color="onSurfaceVariant" style={styles.metadata}>
              {formatTrackSize(track.distanceM, track.places.length, units)} · {t(`sync.${syncStatus}`)}
            </Text>
            <TrackStatusChip status={track.status} />
          </View>
        </View>
        <Button
          variant="tonal"
          size="small"
          icon="navigation-variant"
          label={t('editor.follow')}
          onPress={() => followTrack({ ...track, hasRecordedLine: isRecorded })}
        />
        {track.status === 'hidden' && (
          <Notice icon="eye-off-outline" iconColor="error" message={t('errors.WORK_HIDDEN')} />
        )}
        {hasUnpublishedChanges(track) && (
          <Notice icon="update" message={t('publication.unpublishedChanges')} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  heading: { gap: 2 },
  metadata: { flexGrow: 1, flexShrink: 1 },
  statusRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.xs },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flexShrink: 1 },
});
