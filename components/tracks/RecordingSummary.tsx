import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { type PlaceMarker, PlaceMarkers } from '@/components/map/PlaceMarkers';
import { TrackLine } from '@/components/map/TrackLine';
import { FigureRow } from '@/components/ui/FigureRow';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { decodePolyline } from '@/domain/geo/polyline';
import type { Recording } from '@/domain/recording/recording';
import { MINUTE_MS } from '@/domain/time';
import { createEndPlaces } from '@/domain/tracks/endPlaces';
import { useSetting } from '@/lib/hooks/account/useSettings';
import { useNowMs } from '@/lib/hooks/useNowMs';
import { formatClockTime, formatDay } from '@/lib/i18n/dates';
import { formatDistance, formatDuration } from '@/lib/i18n/measurements';

import { TrackMapHeader } from './TrackMapHeader';

/** The line and figures of an unsaved recording. */
export function RecordingSummary({ recording }: { recording: Recording }): ReactElement {
  const { t } = useTranslation(['tracks', 'common']);
  const units = useSetting('units');
  const nowMs = useNowMs(MINUTE_MS);
  const { startedAt, isRecovered } = recording;
  const line = useMemo(() => decodePolyline(recording.polyline), [recording.polyline]);
  const markers = useMemo((): PlaceMarker[] => {
    const [start, finish] = createEndPlaces(line);
    return [
      { id: start.id, coordinate: start, kind: 'start' },
      { id: finish.id, coordinate: finish, kind: 'destination' },
    ];
  }, [line]);

  return (
    <View style={styles.summary}>
      <TrackMapHeader coordinates={line}>
        <TrackLine line={line} />
        <PlaceMarkers places={markers} />
      </TrackMapHeader>
      <View style={styles.content}>
        <View>
          <Text role="heading" variant="detailTitle">
            {t(isRecovered ? 'save.recoveredTitle' : 'save.title')}
          </Text>
          <Text variant="secondary" color="onSurfaceVariant">
            {formatDay(startedAt, nowMs)} · {formatClockTime(startedAt)}
          </Text>
        </View>
        {isRecovered && <Notice icon="restore" message={t('save.recovered')} />}
        <FigureRow
          figures={[
            { label: t('save.distance'), value: formatDistance(recording.distanceM, units) },
            { label: t('save.duration'), value: formatDuration(recording.durationS ?? 0) },
            { label: t('save.mode'), value: t(`common:modes.${recording.mode}`) },
          ]}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexGrow: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
});
