import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import type { ColorName } from '@/constants/colors';
import { radius } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface SlidingIndicatorProps {
  offsetX: number;
  width: number;
  color: ColorName;
}

/** The pill behind the selected segment or tab. It springs to each new `offsetX`. */
export function SlidingIndicator({ offsetX, width, color }: SlidingIndicatorProps): ReactElement {
  const { colors, springs } = useTheme();
  const offsetStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withSpring(offsetX, springs.move) }],
  }));
  return <Animated.View style={[styles.indicator, { width, backgroundColor: colors[color] }, offsetStyle]} />;
}

const styles = StyleSheet.create({
  indicator: { position: 'absolute', top: 0, bottom: 0, left: 0, borderRadius: radius.full },
});
