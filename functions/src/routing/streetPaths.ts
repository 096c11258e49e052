import { getElementAt } from '@/domain/array';
import { hasErrorCode } from '@/domain/errors';
import { decodePolyline } from '@/domain/geo/polyline';
import { MAX_SECTION_VIA_POINT_COUNT } from '@/domain/routing/limits';
import type { RoutePath } from '@/domain/routing/route';

import { addDrivingTraffic } from './paths/drivingTraffic';
import { joinSections } from './paths/joinSections';
import type { StreetRouter, StreetRouteRequest } from './providers/streetRouter';
import type { RoutingProviders } from './routingProviders';

/** With both ends. */
const MAX_SECTION_WAYPOINT_COUNT = MAX_SECTION_VIA_POINT_COUNT + 2;

/** Requests as many waypoints as a provider accepts, then continues from the end of that section. */
async function fetchInSections(router: StreetRouter, request: StreetRouteRequest): Promise<RoutePath[]> {
  const waypoints = request.waypoints.slice(0, MAX_SECTION_WAYPOINT_COUNT);
  const remainingWaypoints = request.waypoints.slice(MAX_SECTION_WAYPOINT_COUNT);
  const paths = await router.fetchPaths({ ...request, waypoints });
  if (remainingWaypoints.length === 0) return paths;

  // The waypoint itself could match another road as an origin than it did as a destination.
  const section = getElementAt(paths, 0);
  const start = {
    ...getElementAt(waypoints, waypoints.length - 1),
    ...decodePolyline(section.polyline).at(-1),
    isRecorded: false,
  };
  const nextPaths = await fetchInSections(router, { ...request, waypoints: [start, ...remainingWaypoints] });
  return [joinSections(section, getElementAt(nextPaths, 0))];
}

async function fetchDrivingPaths(
  { trafficRouter, streetRouter }: RoutingProviders,
  request: StreetRouteRequest,
): Promise<RoutePath[]> {
  if (trafficRouter === null) return fetchInSections(streetRouter, request);
  try {
    return await fetchInSections(trafficRouter, request);
  } catch (error) {
    if (!hasErrorCode(error, 'routing/UNAVAILABLE', 'routing/UNAUTHORIZED', 'routing/RATE_LIMITED')) {
      throw error;
    }
    return fetchInSections(streetRouter, request).catch((fallbackError: unknown) => {
      // The fallback covers one region only, so its other errors can merely mean a point outside it.
      throw hasErrorCode(fallbackError, 'routing/NO_ROUTE') ? fallbackError : error;
    });
  }
}

/** Returns the paths of `streetRouter`, with the traffic that `trafficRouter` reports on the same roads. */
async function fetchPathsWithDrivingTraffic(
  { trafficRouter, streetRouter }: RoutingProviders,
  request: StreetRouteRequest,
): Promise<RoutePath[]> {
  const [paths, drivingPaths] = await Promise.all([
    fetchInSections(streetRouter, request),
    // Without driving paths, traffic is unknown.
    trafficRouter ? fetchInSections(trafficRouter, request).catch(() => []) : [],
  ]);
  return addDrivingTraffic(paths, drivingPaths);
}

export function fetchStreetPaths(
  providers: RoutingProviders,
  request: StreetRouteRequest,
): Promise<RoutePath[]> {
  if (request.mode === 'moto') return fetchPathsWithDrivingTraffic(providers, request);
  if (request.mode !== 'drive') return fetchInSections(providers.streetRouter, request);

  // Mapbox matches each point to its nearest road, so it follows a recording only where Valhalla cannot.
  return request.waypoints.some(({ isRecorded }) => isRecorded)
    ? fetchPathsWithDrivingTraffic(providers, request).catch(() => fetchDrivingPaths(providers, request))
    : fetchDrivingPaths(providers, request);
}
