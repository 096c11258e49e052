import { memo, type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';

const ROTATION_DURATION_MS = 3600;
const TRAIL_ANGLE_RAD = Math.PI / 2;
const SECTOR_COUNT = 36;
const SECTOR_OPACITY = 0.01;

/** SVG has no conic gradient, so the trail is a stack of faint sectors that share their leading edge. */
const SECTOR_PATHS = Array.from({ length: SECTOR_COUNT }, (_, index) => {
  const angleRad = (TRAIL_ANGLE_RAD * (index + 1)) / SECTOR_COUNT;
  return `M0 0V-100A100 100 0 0 0 ${(-100 * Math.sin(angleRad)).toFixed(2)} ${(-100 * Math.cos(angleRad)).toFixed(2)}Z`;
});

/** The rotating beam. It fills its parent, and stands still when the system reduces motion. */
export const RadarSweep = memo(function RadarSweep(): ReactElement {
  const { colors } = useTheme();
  const rotationDeg = useSharedValue(0);
  const rotationStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${rotationDeg.get()}deg` }] }));

  useEffect(() => {
    rotationDeg.set(
      withRepeat(withTiming(360, { duration: ROTATION_DURATION_MS, easing: Easing.linear }), -1),
    );
  }, [rotationDeg]);

  return (
    <Animated.View renderToHardwareTextureAndroid style={[StyleSheet.absoluteFill, rotationStyle]}>
      <Svg width="100%" height="100%" viewBox="-100 -100 200 200">
        {SECTOR_PATHS.map((path) => (
          <Path key={path} d={path} fill={colors.primaryForeground} fillOpacity={SECTOR_OPACITY} />
        ))}
      </Svg>
    </Animated.View>
  );
});
