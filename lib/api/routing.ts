import type { Coordinate } from '@/domain/geo/coordinate';
import {
  getRideStatusContract,
  type PlaceSearchRequest,
  type PlannedRoutes,
  planRoutesContract,
  reverseGeocodeContract,
  type RouteRequest,
  searchPlacesContract,
} from '@/domain/routing/contracts';
import type { Place } from '@/domain/routing/place';
import type { RideStatus, TimetableEntry } from '@/domain/routing/transitLeg';
import { SECOND_MS } from '@/domain/time';

import type { Backend } from './backend';
import { callFunction } from './callFunction';

/** Covers one provider's timeout and the request to its fallback. */
const PLAN_ROUTES_TIMEOUT_MS = 40 * SECOND_MS;

export function planRoutes(backend: Backend, request: RouteRequest): Promise<PlannedRoutes> {
  return callFunction(backend, planRoutesContract, request, PLAN_ROUTES_TIMEOUT_MS);
}

export function getRideStatus(backend: Backend, entry: TimetableEntry): Promise<RideStatus | null> {
  return callFunction(backend, getRideStatusContract, entry);
}

export function searchPlaces(backend: Backend, request: PlaceSearchRequest): Promise<Place[]> {
  return callFunction(backend, searchPlacesContract, request);
}

/** Returns `coordinate` under the name of a place near it, or null if there is none. */
export function reverseGeocode(backend: Backend, coordinate: Coordinate): Promise<Place | null> {
  return callFunction(backend, reverseGeocodeContract, { coordinate });
}
