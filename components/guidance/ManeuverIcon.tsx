import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import type { ReactElement } from 'react';

import { LEG_MODE_ICONS } from '@/components/routing/LineBadge';
import { Icon } from '@/components/ui/Icon';
import type { ColorName } from '@/constants/colors';
import { useTheme } from '@/contexts/ThemeContext';
import { getElementAt } from '@/domain/array';
import { getRoundaboutTurnDeg } from '@/domain/guidance/maneuvers';
import type { RouteIndex } from '@/domain/guidance/routeIndex';
import { findManeuverRide } from '@/domain/guidance/transitRide';

import { getManeuverIcon } from './maneuverIcons';
import { RoundaboutIcon } from './RoundaboutIcon';

interface ManeuverIconProps {
  routeIndex: RouteIndex;
  stepIndex: number;
  size: number;
  color: ColorName;
}

export function ManeuverIcon({ routeIndex, stepIndex, size, color }: ManeuverIconProps): ReactElement {
  const { colors } = useTheme();
  const step = getElementAt(routeIndex.route.steps, stepIndex);
  const ride = findManeuverRide(routeIndex.route, step);
  if (ride) return <Icon name={LEG_MODE_ICONS[ride.mode]} size={size} color={color} />;

  const turnDeg = getRoundaboutTurnDeg(routeIndex, stepIndex);
  if (turnDeg === null) {
    return <MaterialIcons aria-hidden name={getManeuverIcon(step)} size={size} color={colors[color]} />;
  }
  return (
    <RoundaboutIcon
      turnDeg={turnDeg}
      isClockwise={step.drivingSide === 'left'}
      size={size}
      color={colors[color]}
    />
  );
}
