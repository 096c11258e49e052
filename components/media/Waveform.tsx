import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { radius } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

const MIN_BAR_HEIGHT = 4;
const MAX_BAR_HEIGHT = 22;

interface WaveformProps {
  /** One level from 0 to 1 per bar. */
  levels: readonly number[];
  /** The fraction of the bars, from the left, that is drawn at full opacity. */
  progress: number;
  color: ColorName;
}

export function Waveform({ levels, progress, color }: WaveformProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.waveform}>
      {levels.map((level, index) => (
        <View
          key={index}
          style={[
            styles.bar,
            { height: Math.max(MIN_BAR_HEIGHT, level * MAX_BAR_HEIGHT), backgroundColor: colors[color] },
            index >= progress * levels.length && styles.unplayedBar,
          ]}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  waveform: {
    flex: 1,
    height: MAX_BAR_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 1.5,
  },
  bar: { width: 3, flexShrink: 1, borderRadius: radius.full },
  unplayedBar: { opacity: 0.45 },
});
