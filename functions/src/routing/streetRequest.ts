import { getDistanceM } from '@/domain/geo/spherical';
import type { RouteRequest } from '@/domain/routing/contracts';
import { isMotorizedMode, type ViaPoint } from '@/domain/routing/routePlan';

import type { StreetMode, StreetRouteRequest, Waypoint } from './providers/streetRouter';

const ORIGIN_SNAP_RADIUS_M = 1000;
const PLACE_SNAP_RADIUS_M = 5000;
const VISITED_PLACE_RADIUS_M = 50;

function createEndpoint({ lat, lon, headingDeg }: ViaPoint, snapRadiusM: number): Waypoint {
  return { lat, lon, headingDeg, snapRadiusM, isViaPoint: false };
}

/** A track can start a few metres behind the user, and returning there would require a U-turn or a loop. */
function getUnvisitedViaPoints({ origin, plan: { viaPoints } }: RouteRequest): ViaPoint[] {
  const [first, ...others] = viaPoints;
  const isAtFirstPlace = first?.headingDeg === null && getDistanceM(origin, first) <= VISITED_PLACE_RADIUS_M;
  return isAtFirstPlace ? others : viaPoints;
}

export function createStreetRequest(request: RouteRequest, mode: StreetMode): StreetRouteRequest {
  const { origin, plan, units } = request;
  // A pedestrian can turn round anywhere, so a heading would only lengthen the route.
  const headingDeg = mode === 'walk' ? null : request.headingDeg;
  return {
    mode,
    waypoints: [
      createEndpoint({ ...origin, headingDeg }, ORIGIN_SNAP_RADIUS_M),
      ...getUnvisitedViaPoints(request).map((point) => ({
        ...point,
        snapRadiusM: PLACE_SNAP_RADIUS_M,
        isViaPoint: true,
      })),
      createEndpoint({ ...plan.destination, headingDeg: null }, PLACE_SNAP_RADIUS_M),
    ],
    avoidsMotorways: plan.avoidsMotorways && isMotorizedMode(mode),
    avoidsTolls: plan.avoidsTolls && isMotorizedMode(mode),
    units,
    includesAlternatives: request.includesAlternatives && plan.viaPoints.length === 0,
  };
}
