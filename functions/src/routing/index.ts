import {
  getRideStatusContract,
  planRoutesContract,
  reverseGeocodeContract,
  searchPlacesContract,
} from '@/domain/routing/contracts';

import { createCallable } from '@/functions/src/core/callable';
import type { FunctionGroup, GetServerContext } from '@/functions/src/serverContext';

import { reverseGeocode, searchPlaces } from './geocoding';
import { getRideStatus } from './getRideStatus';
import { planRoutes } from './planRoutes';

export function createRoutingFunctions(getContext: GetServerContext): FunctionGroup {
  return {
    // A cold start is too slow for a reroute, and concurrent responses of several megabytes need the memory.
    planRoutes: createCallable(getContext, planRoutesContract, planRoutes, {
      minInstances: 1,
      memory: '512MiB',
    }),
    getRideStatus: createCallable(getContext, getRideStatusContract, getRideStatus),
    searchPlaces: createCallable(getContext, searchPlacesContract, searchPlaces),
    reverseGeocode: createCallable(getContext, reverseGeocodeContract, reverseGeocode),
  };
}
