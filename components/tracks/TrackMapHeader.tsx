import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle, useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MapView } from '@/components/map/MapView';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { Coordinate } from '@/domain/geo/coordinate';

const WINDOW_HEIGHT_RATIO = 0.4;
const PANEL_OVERLAP = 28;
const PARALLAX_RATIO = 0.5;

interface TrackMapHeaderProps {
  /** What the camera fits. */
  coordinates: readonly Coordinate[];
  scrollOffset?: SharedValue<number>;
  /** Map layers. */
  children: ReactNode;
}

export function useMapHeaderHeight(): number {
  return Math.round(useWindowDimensions().height * WINDOW_HEIGHT_RATIO);
}

/** A full-bleed map at the top of scrolling content, under the rounded edge of the page. */
export function TrackMapHeader({ coordinates, scrollOffset, children }: TrackMapHeaderProps): ReactElement {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const minHeight = useMapHeaderHeight();
  const parallaxRatio = useReducedMotion() ? 0 : PARALLAX_RATIO;
  const parallaxStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: Math.max(0, scrollOffset?.get() ?? 0) * parallaxRatio }],
  }));

  return (
    <View style={[styles.frame, { minHeight }]}>
      <Animated.View style={[StyleSheet.absoluteFill, parallaxStyle]}>
        <MapView
          isInteractive={false}
          camera={{ mode: 'fit', coordinates }}
          padding={{ top: top + MIN_TOUCH_TARGET, bottom: PANEL_OVERLAP }}
        >
          {children}
        </MapView>
      </Animated.View>
      <View style={[styles.panelEdge, { backgroundColor: colors.background }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flexGrow: 1, justifyContent: 'flex-end', marginBottom: -spacing.md, overflow: 'hidden' },
  panelEdge: {
    height: PANEL_OVERLAP,
    borderTopLeftRadius: radius.banner,
    borderTopRightRadius: radius.banner,
  },
});
