import type MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';

import type { TravelMode } from '@/domain/travelMode';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

export const TRAVEL_MODE_ICONS: Record<TravelMode, IconName> = {
  drive: 'car',
  moto: 'motorbike',
  transit: 'bus',
  cycle: 'bike',
  walk: 'walk',
};
