import type { RequestOf } from '@/domain/callable';
import { getDistanceM } from '@/domain/geo/spherical';
import type { PlaceSearchRequest, reverseGeocodeContract } from '@/domain/routing/contracts';
import type { Place } from '@/domain/routing/place';
import { MINUTE_MS } from '@/domain/time';

import type { Caller } from '@/functions/src/core/callable';
import { enforceRateLimit, type RateLimit } from '@/functions/src/core/rateLimit';
import type { ServerContext } from '@/functions/src/serverContext';

const RATE_LIMIT: RateLimit = { name: 'geocoding', maxCount: 90, windowMs: MINUTE_MS };
const MAX_NAMING_DISTANCE_M = 100;

export async function searchPlaces(
  context: ServerContext,
  caller: Caller,
  request: PlaceSearchRequest,
): Promise<Place[]> {
  await enforceRateLimit(context, RATE_LIMIT, caller.userId);
  return context.geocoder.searchPlaces(request);
}

/** Returns `coordinate` itself, under the name of the best match within 100 m. */
export async function reverseGeocode(
  context: ServerContext,
  caller: Caller,
  { coordinate }: RequestOf<typeof reverseGeocodeContract>,
): Promise<Place | null> {
  await enforceRateLimit(context, RATE_LIMIT, caller.userId);
  const places = await context.geocoder.fetchNearbyPlaces(coordinate);
  const nearbyPlace = places.find((place) => getDistanceM(place, coordinate) <= MAX_NAMING_DISTANCE_M);
  return nearbyPlace ? { ...nearbyPlace, lat: coordinate.lat, lon: coordinate.lon } : null;
}
