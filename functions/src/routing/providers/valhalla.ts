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

/** `via` allows a U-turn and `through` does not. Valhalla ignores `type` on the first and last location. */
const PLACE_OPTIONS = { type: 'via', node_snap_tolerance: 0 };

/** The point can come from another provider's line, so every road within `radius` metres is a candidate. */
const ROAD_POINT_OPTIONS = { type: 'through', node_snap_tolerance: 0, radius: 20 };

/** Preferring the nearest candidate would add a detour wherever that is a tunnel or a slip road. */
const RECORDED_POINT_OPTIONS = { type: 'via', node_snap_tolerance: 0, radius: 15, rank_candidates: false };

function getViaPointOptions({ headingDeg, isRecorded }: Waypoint): object {
  if (isRecorded) return RECORDED_POINT_OPTIONS;
  return headingDeg === null ? PLACE_OPTIONS : ROAD_POINT_OPTIONS;
}

function buildLocation(waypoint: Waypoint): object {
  const { lat, lon, headingDeg, snapRadiusM, isViaPoint } = waypoint;
  return {
    lat,
    lon,
    search_cutoff: snapRadiusM,
    ...(headingDeg !== null && { heading: Math.round(headingDeg), heading_tolerance: HEADING_TOLERANCE_DEG }),
    ...(isViaPoint && getViaPointOptions(waypoint)),
  };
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
    language: 'en-GB',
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
