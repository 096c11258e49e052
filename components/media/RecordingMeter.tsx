import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { formatMinutesAndSeconds } from '@/lib/i18n/measurements';

import { Waveform } from './Waveform';

interface RecordingMeterProps {
  durationS: number;
  levels: readonly number[];
}

/** The elapsed time and recent loudness of a recording. It fills the free width of a row. */
export function RecordingMeter({ durationS, levels }: RecordingMeterProps): ReactElement {
  const { t } = useTranslation('media');
  const duration = formatMinutesAndSeconds(Math.floor(durationS));
  return (
    <View accessible role="timer" aria-label={t('recorder.elapsed', { duration })} style={styles.meter}>
      <Icon name="circle" size={12} color="alert" />
      <Text variant="rowTitle" isTabular>
        {duration}
      </Text>
      <Waveform levels={levels} progress={1} color="primaryForeground" />
    </View>
  );
}

const styles = StyleSheet.create({
  meter: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
