import { parseDirections } from '@/domain/routing/directions/parseDirections';
import { MAX_ROUTE_COUNT } from '@/domain/routing/limits';

import { type ProviderOptions, requestProvider } from './providerRequest';
import {
  HEADING_TOLERANCE_DEG,
  type StreetMode,
  type StreetRouter,
  type StreetRouteRequest,
  type Waypoint,
} from './streetRouter';

const COSTING_BY_MODE: Record<StreetMode, string> = {
  drive: 'auto',
  moto: 'motorcycle',
  cycle: 'bicycle',
  walk: 'pedestrian',
};

const SHAPE_ATTRIBUTES = ['length', 'time', 'speed', 'speed_limit'].map((name) => `shape_attributes.${name}`);

/** A recorded point can lie nearer to a parallel road than to its own, so all roads this close are candidates. */
const CANDIDATE_RADIUS_M = 20;

/** `via` allows a U-turn and `through` does not. Valhalla ignores `type` on the first and last location. */
const PLACE_OPTIONS = { type: 'via', node_snap_tolerance: 0 };
const ROAD_POINT_OPTIONS = { type: 'through', node_snap_tolerance: 0, radius: CANDIDATE_RADIUS_M };

function buildLocation({ lat, lon, headingDeg, snapRadiusM, isViaPoint }: Waypoint): object {
  const location = { lat, lon, search_cutoff: snapRadiusM };
  if (headingDeg === null) return { ...location, ...(isViaPoint && PLACE_OPTIONS) };

  const heading = { heading: Math.round(headingDeg), heading_tolerance: HEADING_TOLERANCE_DEG };
  return { ...location, ...heading, ...(isViaPoint && ROAD_POINT_OPTIONS) };
}

export function buildValhallaRequest(request: StreetRouteRequest): object {
  const costing = COSTING_BY_MODE[request.mode];
  return {
    locations: request.waypoints.map(buildLocation),
    costing,
    costing_options: {
      [costing]: {
        ...(request.avoidsMotorways && { use_highways: 0 }),
        ...(request.avoidsTolls && { use_tolls: 0 }),
      },
    },
    alternates: request.includesAlternatives ? MAX_ROUTE_COUNT - 1 : 0,
    format: 'osrm',
    shape_format: 'polyline6',
    voice_instructions: true,
    banner_instructions: true,
    roundabout_exits: true,
    turn_lanes: true,
    language: 'en-US',
    units: request.units === 'metric' ? 'kilometers' : 'miles',
    filters: { action: 'include', attributes: SHAPE_ATTRIBUTES },
  };
}

export function createValhallaRouter(options: ProviderOptions): StreetRouter {
  return {
    fetchPaths: (request) =>
      requestProvider(options, {
        operation: 'Valhalla route request',
        path: '/route',
        body: buildValhallaRequest(request),
        parseBody: parseDirections,
      }),
  };
}
