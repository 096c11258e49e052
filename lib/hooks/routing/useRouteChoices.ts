import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import { useAppServices, useSessionServices } from '@/contexts/RuntimeContext';
import { ROUTE_REFRESH_INTERVAL_MS } from '@/domain/guidance/limits';
import { getViaPointsAhead } from '@/domain/guidance/viaPointsAhead';
import type { PlannedRoutes } from '@/domain/routing/contracts';
import { isMotorizedMode, type RoutePlan } from '@/domain/routing/routePlan';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import type { TravelMode } from '@/domain/travelMode';
import { planRoutes } from '@/lib/api/routing';
import { useSetting } from '@/lib/hooks/account/useSettings';
import { useLocationPermission } from '@/lib/hooks/location/useLocationPermission';
import { useIsScreenVisible } from '@/lib/hooks/useIsScreenVisible';

/** Long enough to compare modes without waiting, and too short for the user to have moved far. */
const ROUTE_CACHE_TIME_MS = 30 * SECOND_MS;
const DEPARTURE_REFRESH_INTERVAL_MS = MINUTE_MS;

export interface RouteChoices extends PlannedRoutes {
  /** The requested plan, with only the via points that the routes pass. */
  plan: RoutePlan;
}

function getRefreshIntervalMs(mode: TravelMode): number | false {
  if (mode === 'transit') return DEPARTURE_REFRESH_INTERVAL_MS;
  return isMotorizedMode(mode) && ROUTE_REFRESH_INTERVAL_MS;
}

/**
 * Plans routes from the user's location, and refreshes their departures and traffic while the screen
 * is visible. It stays pending while location is not allowed.
 */
export function useRouteChoices(
  plan: RoutePlan,
  includesAllViaPoints: boolean,
): UseQueryResult<RouteChoices> {
  const { backend } = useAppServices();
  const { location } = useSessionServices();
  const { access, isGranted } = useLocationPermission();
  const units = useSetting('units');
  const isVisible = useIsScreenVisible();
  // The origin is not part of the key, so each mounted caller has cache entries of its own.
  const callerId = useId();

  return useQuery({
    queryKey: ['routes', callerId, plan, includesAllViaPoints, units, access],
    async queryFn() {
      const { lat, lon } = await location.getCurrentFix();
      const origin = { lat, lon };
      const viaPoints = includesAllViaPoints ? plan.viaPoints : getViaPointsAhead(plan, origin);
      const request = {
        origin,
        headingDeg: null,
        plan: { ...plan, viaPoints },
        units,
        includesAlternatives: true,
      };
      const result = await planRoutes(backend, request);
      return { ...result, plan: { ...plan, viaPoints: result.didDropViaPoints ? [] : viaPoints } };
    },
    enabled: isGranted && isVisible,
    refetchInterval: ({ state }) => state.data !== undefined && getRefreshIntervalMs(plan.mode),
    gcTime: ROUTE_CACHE_TIME_MS,
  });
}
