import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Directions, Gesture, GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '@/components/ui/IconButton';
import { PressTarget } from '@/components/ui/PressTarget';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/constants/colors';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { Route } from '@/domain/routing/route';
import { isMotorizedMode } from '@/domain/routing/routePlan';
import { MIN_NOTABLE_DELAY_S } from '@/domain/routing/traffic';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { useSetting } from '@/lib/hooks/account/useSettings';
import { useGuidance } from '@/lib/hooks/guidance/useGuidance';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { useNowMs } from '@/lib/hooks/useNowMs';
import { formatClockTime } from '@/lib/i18n/dates';
import { formatDistance, formatDuration } from '@/lib/i18n/measurements';

const CLOCK_INTERVAL_MS = MINUTE_MS / 6;

interface TripPanelProps {
  statusSuffix: ReactNode;
  trailing: ReactNode;
  onEnd: () => void;
  onOpenOptions: () => void;
}

/** The content of the bottom panel on the way: End, the time and distance left, and the arrival time. */
export function TripPanel({ statusSuffix, trailing, onEnd, onOpenOptions }: TripPanelProps): ReactElement {
  const { t } = useTranslation('guidance');
  const { colors } = useTheme();
  const swipeUp = Gesture.Fling().direction(Directions.UP).runOnJS(true).onStart(onOpenOptions);
  return (
    <GestureDetector gesture={swipeUp}>
      <View style={styles.row}>
        <View style={[styles.grabber, { backgroundColor: colors.outline }]} />
        <IconButton icon="close" variant="danger" size={56} label={t('controls.end')} onPress={onEnd} />
        <TripFigures statusSuffix={statusSuffix} onOpenOptions={onOpenOptions} />
        {trailing}
      </View>
    </GestureDetector>
  );
}

/** Unknown or outdated traffic is never shown as clear. */
function getDurationColor({ mode, trafficDelayS }: Route, isOnline: boolean): ColorName {
  if (!isOnline || !isMotorizedMode(mode) || trafficDelayS === null) return 'onSurface';
  return trafficDelayS >= MIN_NOTABLE_DELAY_S ? 'warning' : 'success';
}

function TripFigures({
  statusSuffix,
  onOpenOptions,
}: Pick<TripPanelProps, 'statusSuffix' | 'onOpenOptions'>): ReactElement | null {
  const { t } = useTranslation('guidance');
  const { trip, progress } = useGuidance((state) => state);
  const units = useSetting('units');
  const isOnline = useIsOnline();
  const nowMs = useNowMs(CLOCK_INTERVAL_MS);
  if (!trip || !progress) return null;

  const duration = formatDuration(progress.remainingDurationS);
  const distance = formatDistance(progress.remainingDistanceM, units);
  const time = formatClockTime(nowMs + progress.remainingDurationS * SECOND_MS);
  return (
    <PressTarget
      label={t('controls.options', { duration, distance, time })}
      feedback="card"
      onPress={onOpenOptions}
      style={styles.figures}
    >
      <Text variant="figure" color={getDurationColor(trip.route, isOnline)} isTabular>
        {duration}
      </Text>
      <View style={styles.status}>
        <Text color="onSurfaceVariant" isTabular>
          {`${distance} · ${time}`}
        </Text>
        {statusSuffix}
      </View>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  grabber: {
    position: 'absolute',
    top: -9,
    left: '50%',
    width: 36,
    height: 5,
    marginLeft: -18,
    borderRadius: radius.full,
    opacity: 0.45,
  },
  // The margins extend the target over the panel's padding, which holds the grabber.
  figures: { flex: 1, marginVertical: -spacing.lg, paddingVertical: spacing.lg },
  status: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
});
