import { parseDirections } from '@/domain/routing/directions/parseDirections';

import { formatDegrees, type ProviderOptions, requestProvider } from './providerRequest';
import { HEADING_TOLERANCE_DEG, type StreetRouter, type StreetRouteRequest } from './streetRouter';

function buildQuery(request: StreetRouteRequest): Record<string, string> {
  const { waypoints } = request;
  const query: Record<string, string> = {
    alternatives: String(request.includesAlternatives),
    steps: 'true',
    overview: 'full',
    geometries: 'polyline6',
    annotations: 'distance,duration,congestion_numeric,maxspeed',
    voice_instructions: 'true',
    banner_instructions: 'true',
    roundabout_exits: 'true',
    language: 'en',
    voice_units: request.units,
    radiuses: waypoints.map(({ snapRadiusM }) => snapRadiusM).join(';'),
  };

  const bearings = waypoints.map(({ headingDeg }) =>
    headingDeg === null ? '' : `${Math.round(headingDeg)},${HEADING_TOLERANCE_DEG}`,
  );
  if (bearings.some(Boolean)) query.bearings = bearings.join(';');

  if (waypoints.length > 2) {
    // The points between the ends are passed without an arrival.
    query.waypoints = `0;${waypoints.length - 1}`;
    query.continue_straight = String(bearings.slice(1, -1).every(Boolean));
  }

  const exclusions = [request.avoidsMotorways && 'motorway', request.avoidsTolls && 'toll'].filter(Boolean);
  if (exclusions.length > 0) query.exclude = exclusions.join(',');
  return query;
}

/** Mapbox Directions with live traffic. It plans for a car, whatever the mode of the request. */
export function createMapboxRouter({ token, ...options }: ProviderOptions & { token: string }): StreetRouter {
  return {
    fetchPaths(request) {
      const positions = request.waypoints.map(({ lat, lon }) => [lon, lat].map(formatDegrees).join(','));
      return requestProvider(options, {
        operation: 'Mapbox directions request',
        path: `/directions/v5/mapbox/driving-traffic/${positions.join(';')}`,
        query: { ...buildQuery(request), access_token: token },
        parseBody: parseDirections,
      });
    },
  };
}
