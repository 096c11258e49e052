import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MIN_TOUCH_TARGET } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { Work } from '@/domain/tracks/work';

import { WorkCover } from './WorkCover';

const PARALLAX_RATIO = 0.4;

interface ParallaxCoverProps {
  work: Work;
  height: number;
  scrollOffset: SharedValue<number>;
}

/** A work's cover behind its scrolling content. It scrolls more slowly, and scales up on overscroll. */
export function ParallaxCover({ work, height, scrollOffset }: ParallaxCoverProps): ReactElement {
  const { surface } = useTheme().colors;
  const { width } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  const scrollRatio = useReducedMotion() ? 1 : PARALLAX_RATIO;
  const motionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: -Math.max(0, scrollOffset.get()) * scrollRatio },
      { scale: 1 + Math.max(0, -scrollOffset.get()) / height },
    ],
  }));

  return (
    <Animated.View style={[styles.cover, motionStyle]}>
      <WorkCover work={work} width={width} height={height} topInset={top + MIN_TOUCH_TARGET} />
      {/* Keeps the status bar legible over any photo. */}
      <LinearGradient colors={[surface, `${surface}00`]} style={styles.statusBarScrim} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  cover: { position: 'absolute', transformOrigin: 'top' },
  statusBarScrim: { position: 'absolute', left: 0, right: 0, height: 110, opacity: 0.75 },
});
