import { type ReactElement, useEffect } from 'react';
import { StyleSheet } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Defs, LinearGradient, Path, Stop } from 'react-native-svg';

import { useTheme } from '@/contexts/ThemeContext';

const ROTATION_DURATION_MS = 3600;
/** The upper left quarter of a circle. Its vertical edge is the leading one. */
const SECTOR_PATH = 'M0 0V-100A100 100 0 0 0-100 0Z';

/** The rotating sector. It fills its parent, and is static under the system's reduced-motion setting. */
export function RadarSweep(): ReactElement {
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
        <Defs>
          <LinearGradient id="radarSweep" x1="0.6" y1="1" x2="1" y2="0.1">
            <Stop offset="0.15" stopColor={colors.primaryForeground} stopOpacity={0} />
            <Stop offset="1" stopColor={colors.primaryForeground} stopOpacity={0.4} />
          </LinearGradient>
        </Defs>
        <Path d={SECTOR_PATH} fill="url(#radarSweep)" />
      </Svg>
    </Animated.View>
  );
}
