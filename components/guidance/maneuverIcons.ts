import type MaterialIcons from '@expo/vector-icons/MaterialIcons';

import type { RouteStep, TurnDirection } from '@/domain/routing/routeStep';

type ManeuverIconName = keyof typeof MaterialIcons.glyphMap;

const DIRECTION_ICONS: Record<Exclude<TurnDirection, 'uturn'>, ManeuverIconName> = {
  'sharp left': 'turn-sharp-left',
  left: 'turn-left',
  'slight left': 'turn-slight-left',
  straight: 'straight',
  'slight right': 'turn-slight-right',
  right: 'turn-right',
  'sharp right': 'turn-sharp-right',
};

export function getDirectionIcon(
  direction: TurnDirection,
  drivingSide: RouteStep['drivingSide'],
): ManeuverIconName {
  if (direction !== 'uturn') return DIRECTION_ICONS[direction];
  return drivingSide === 'right' ? 'u-turn-left' : 'u-turn-right';
}

export function getManeuverIcon({ maneuver, drivingSide }: RouteStep): ManeuverIconName {
  const direction = maneuver.modifier ?? 'straight';
  const side = (['left', 'right'] as const).find((candidate) => direction.endsWith(candidate));
  switch (maneuver.type) {
    case 'depart':
      return 'straight';
    case 'arrive':
      return 'place';
    case 'merge':
      return 'merge';
    case 'fork':
      return side ? `fork-${side}` : 'straight';
    case 'roundabout':
    case 'rotary':
    case 'roundabout turn':
      return side ? `roundabout-${side}` : getDirectionIcon(direction, drivingSide);
    default:
      return getDirectionIcon(direction, drivingSide);
  }
}
