import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { Avatar } from '@/components/users/Avatar';
import { FLOATING_SHADOW, radius, spacing } from '@/constants/theme';
import { useUserId } from '@/contexts/RuntimeContext';
import { useTheme } from '@/contexts/ThemeContext';
import type { NearbyUser } from '@/domain/radar/contracts';
import { RADAR_DISTANCE_STEP_M, RADAR_RANGE_M } from '@/domain/radar/limits';
import { useUserProfile } from '@/lib/hooks/account/useUserProfiles';

import { RadarSweep } from './RadarSweep';

const MAX_HEIGHT_RATIO = 0.38;
const RING_RATIOS = [1 / 3, 2 / 3, 1];
const OWN_MARKER_RATIO = 0.17;
const MARKER_RATIO = 0.14;
const MAX_MARKER_COUNT = 8;
const FIRST_MARKER_ANGLE_RAD = -0.6;
/** The golden angle spreads any number of markers evenly. The app does not know anyone's direction. */
const MARKER_ANGLE_STEP_RAD = Math.PI * (3 - Math.sqrt(5));

interface RadarDialProps {
  nearbyUsers: readonly NearbyUser[];
  isSweeping: boolean;
}

/** Decorative: the list beside it has the same users and distances. */
export function RadarDial({ nearbyUsers, isSweeping }: RadarDialProps): ReactElement {
  const { colors } = useTheme();
  const window = useWindowDimensions();
  const size = Math.min(window.width - 2 * spacing.xxl, window.height * MAX_HEIGHT_RATIO);
  const center = size / 2;
  const markerSize = size * MARKER_RATIO;
  const minOffset = (size * OWN_MARKER_RATIO + markerSize) / 2 + spacing.md;
  const maxOffset = center - markerSize / 2;

  return (
    <View aria-hidden style={[styles.dial, { width: size, height: size }]}>
      <Svg width={size} height={size}>
        {RING_RATIOS.map((ratio) => (
          <Circle
            key={ratio}
            cx={center}
            cy={center}
            r={center * ratio - 1}
            fill={colors.primaryForeground}
            fillOpacity={0.05}
            stroke={colors.primaryForeground}
            strokeOpacity={0.22}
          />
        ))}
      </Svg>
      {isSweeping && <RadarSweep />}
      {nearbyUsers.slice(0, MAX_MARKER_COUNT).map(({ userId, distanceM }, index) => {
        const distanceRatio = (distanceM - RADAR_DISTANCE_STEP_M) / (RADAR_RANGE_M - RADAR_DISTANCE_STEP_M);
        const offset = minOffset + distanceRatio * (maxOffset - minOffset);
        const angleRad = FIRST_MARKER_ANGLE_RAD - index * MARKER_ANGLE_STEP_RAD;
        const x = center + offset * Math.cos(angleRad);
        const y = center + offset * Math.sin(angleRad);
        return <UserMarker key={userId} userId={userId} x={x} y={y} size={markerSize} />;
      })}
      <UserMarker userId={useUserId()} x={center} y={center} size={size * OWN_MARKER_RATIO} />
    </View>
  );
}

interface UserMarkerProps {
  userId: string;
  x: number;
  y: number;
  size: number;
}

function UserMarker({ userId, x, y, size }: UserMarkerProps): ReactElement {
  const user = useUserProfile(userId);
  return (
    <Animated.View entering={ZoomIn} style={[styles.marker, { left: x - size / 2, top: y - size / 2 }]}>
      <Avatar user={user} size={size} ringColor="onPrimary" />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  dial: { alignSelf: 'center', marginBottom: spacing.sm, borderRadius: radius.full, overflow: 'hidden' },
  marker: { position: 'absolute', borderRadius: radius.full, boxShadow: FLOATING_SHADOW },
});
