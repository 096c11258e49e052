import { selectionAsync } from 'expo-haptics';
import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { CompactTextScope } from './CompactTextScope';
import { FloatingSurface } from './FloatingSurface';
import { Icon } from './Icon';
import { PressTarget } from './PressTarget';
import { SlidingIndicator } from './SlidingIndicator';
import { Text } from './Text';

/** The width of the selected segment relative to one that shows only its icon. */
const EXPANDED_SEGMENT_WEIGHT = 1.8;

interface SegmentedControlProps<Value> {
  /** The accessibility label of the group. */
  label: string;
  /** A segment with an icon shows its label only while it is selected. */
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  isFloating?: boolean;
}

export function SegmentedControl<Value>({
  label,
  options,
  value,
  onChange,
  isFloating = false,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  const [trackWidth, setTrackWidth] = useState(0);
  const selectedIndex = options.findIndex((option) => option.value === value);
  const selectedWeight = options[selectedIndex]?.icon ? EXPANDED_SEGMENT_WEIGHT : 1;
  const unitWidth = trackWidth / (options.length - 1 + selectedWeight);

  const track = (
    <View
      role="radiogroup"
      aria-label={label}
      onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
      style={styles.track}
    >
      {trackWidth > 0 && (
        <SlidingIndicator
          offsetX={selectedIndex * unitWidth}
          width={selectedWeight * unitWidth}
          color="primary"
        />
      )}
      {options.map((option, index) => {
        const isSelected = index === selectedIndex;
        const color = isSelected ? 'onPrimary' : 'onSurfaceVariant';
        return (
          <PressTarget
            key={option.label}
            label={option.label}
            role="radio"
            aria-checked={isSelected}
            hitSlop={{ top: spacing.xs, bottom: spacing.xs }}
            onPress={() => {
              void selectionAsync();
              onChange(option.value);
            }}
            style={[styles.segment, { flex: isSelected ? selectedWeight : 1 }]}
          >
            {option.icon && <Icon name={option.icon} size={20} color={color} />}
            {(isSelected || !option.icon) && (
              <Text variant="label" color={color} numberOfLines={1}>
                {option.label}
              </Text>
            )}
          </PressTarget>
        );
      })}
    </View>
  );

  if (isFloating) return <FloatingSurface style={styles.container}>{track}</FloatingSurface>;
  return (
    <View style={[styles.container, { backgroundColor: colors.outlineVariant }]}>
      <CompactTextScope>{track}</CompactTextScope>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: spacing.xs, borderRadius: radius.full },
  track: { flexDirection: 'row' },
  segment: {
    height: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: radius.full,
  },
});
