import { useStore } from 'zustand';

import { useSessionServices } from '@/contexts/RuntimeContext';
import type { Coordinate } from '@/domain/geo/coordinate';
import { getDistanceM } from '@/domain/geo/spherical';
import { useSetting } from '@/lib/hooks/account/useSettings';
import { formatDistance } from '@/lib/i18n/measurements';

/** The straight-line distance from the last fix, or null without one. It does not turn the GPS on. */
export function useDistanceLabel(coordinate: Coordinate): string | null {
  const units = useSetting('units');
  return useStore(
    useSessionServices().location.store,
    ({ lastFix }) => lastFix && formatDistance(getDistanceM(lastFix, coordinate), units),
  );
}
