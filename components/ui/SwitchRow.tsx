import { selectionAsync } from 'expo-haptics';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { ListRow, type ListRowProps } from './ListRow';
import { PressTarget } from './PressTarget';
import { SlidingIndicator } from './SlidingIndicator';

const THUMB_SIZE = 26;
const THUMB_TRAVEL = 20;

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon' | 'leading'> {
  isOn: boolean;
  onChange: (isOn: boolean) => void;
}

/** A row that is a switch as a whole, which gives it a large touch target and a single label. */
export function SwitchRow({ isOn, onChange, ...rowProps }: SwitchRowProps): ReactElement {
  const { colors } = useTheme();
  const track = (
    <View style={[styles.track, { backgroundColor: isOn ? colors.primary : colors.outline }]}>
      <View style={styles.thumbArea}>
        <SlidingIndicator offsetX={isOn ? THUMB_TRAVEL : 0} width={THUMB_SIZE} color="onPrimary" />
      </View>
    </View>
  );

  return (
    <PressTarget
      label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      role="switch"
      aria-checked={isOn}
      feedback="row"
      onPress={() => {
        void selectionAsync();
        onChange(!isOn);
      }}
    >
      <ListRow {...rowProps} trailing={track} />
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  track: { padding: 3, borderRadius: radius.full },
  thumbArea: { width: THUMB_SIZE + THUMB_TRAVEL, height: THUMB_SIZE },
});
