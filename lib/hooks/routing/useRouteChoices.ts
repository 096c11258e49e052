import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useId } from 'react';

import { useAppServices, useSessionServices } from '@/contexts/RuntimeContext';
import { getViaPointsAhead } from '@/domain/guidance/viaPointsAhead';
import type { PlannedRoutes } from '@/domain/routing/contracts';
import type { RoutePlan } from '@/domain/routing/routePlan';
import { SECOND_MS } from '@/domain/time';
import { planRoutes } from '@/lib/api/routing';
import { useSetting } from '@/lib/hooks/account/useSettings';
import { useLocationPermission } from '@/lib/hooks/location/useLocationPermission';

/** Long enough to compare modes without waiting, and too short for the user to have moved far. */
const ROUTE_CACHE_TIME_MS = 30 * SECOND_MS;

export interface RouteChoices extends PlannedRoutes {
  /** The requested plan, with only the via points that the routes pass. */
  plan: RoutePlan;
}

/** Plans routes from the user's location. It stays pending while location is not allowed. */
export function useRouteChoices(plan: RoutePlan, keepsAllViaPoints: boolean): UseQueryResult<RouteChoices> {
  const { backend } = useAppServices();
  const { location } = useSessionServices();
  const { access, isGranted } = useLocationPermission();
  const units = useSetting('units');
  // The origin is not part of the key, so each mounted caller has cache entries of its own.
  const callerId = useId();

  return useQuery({
    queryKey: ['routes', callerId, plan, keepsAllViaPoints, units, access],
    async queryFn() {
      const { lat, lon } = await location.getCurrentFix();
      const origin = { lat, lon };
      const viaPoints = keepsAllViaPoints ? plan.viaPoints : getViaPointsAhead(plan, origin);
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
    enabled: isGranted,
    gcTime: ROUTE_CACHE_TIME_MS,
  });
}
