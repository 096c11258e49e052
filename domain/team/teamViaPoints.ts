import { getElementAt } from '@/domain/array';
import { type Coordinate, wrapDegrees } from '@/domain/geo/coordinate';
import { getDistanceM } from '@/domain/geo/spherical';
import { OFF_ROUTE_DISTANCE_M } from '@/domain/guidance/limits';
import { type LineIndex, projectWithinRadius } from '@/domain/guidance/lineIndex';
import { projectOnLine } from '@/domain/guidance/lineMatching';
import type { RouteIndex } from '@/domain/guidance/routeIndex';
import { excludeViaPoints, getViaPointsAhead } from '@/domain/guidance/viaPointsAhead';
import { MAX_VIA_POINT_COUNT } from '@/domain/routing/limits';
import { getPointAlongLine } from '@/domain/routing/measuredLine';
import type { RoutePlan, ViaPoint } from '@/domain/routing/routePlan';
import { getRouteViaPoints } from '@/domain/routing/viaPoints';

const SAME_ROAD_DISTANCE_M = 15;
const SAME_DIRECTION_DEG = 45;

interface Reroute {
  previousLine: LineIndex;
  /** Where the leader left `previousLine`. */
  previousProgressM: number;
  routeIndex: Pick<RouteIndex, 'route' | 'line'>;
  /** The via points that the new route was planned through. */
  routedViaPoints: readonly ViaPoint[];
}

/** Returns the distance along `line` at which it first passes `point` in its direction, or null. */
function findPassM(line: LineIndex, point: ViaPoint, radiusM: number): number | null {
  const passesM = projectWithinRadius(line, point, radiusM)
    .filter(
      ({ headingDeg }) =>
        Math.abs(wrapDegrees(headingDeg - (point.headingDeg ?? headingDeg))) <= SAME_DIRECTION_DEG,
    )
    .map(({ progressM }) => progressM);
  return passesM.length === 0 ? null : Math.min(...passesM);
}

function getOffsetM(line: LineIndex, point: ViaPoint | undefined): number {
  return (point && projectOnLine(line, point, { headingDeg: point.headingDeg })?.progressM) ?? line.lengthM;
}

/**
 * Returns the team's via points after the leader's reroute: points along the detour replace the bypassed
 * ones, and the passed ones stay for the members behind. Returns null if the new route only corrects a
 * wrong turn, which the team should not repeat.
 */
export function getDetourViaPoints(teamViaPoints: readonly ViaPoint[], reroute: Reroute): ViaPoint[] | null {
  const { previousLine, previousProgressM } = reroute;
  const { route, line } = reroute.routeIndex;
  const missedPointM = Math.min(previousProgressM + OFF_ROUTE_DISTANCE_M, previousLine.lengthM);
  const missedPoint = getPointAlongLine(previousLine, missedPointM);
  if (route.mode === 'transit' || findPassM(line, missedPoint, SAME_ROAD_DISTANCE_M) !== null) return null;

  const unroutedPoints = excludeViaPoints(teamViaPoints, reroute.routedViaPoints);
  const laterPoints = excludeViaPoints(teamViaPoints, unroutedPoints);
  const passedPoints = unroutedPoints.filter(
    (point) => (findPassM(previousLine, point, SAME_ROAD_DISTANCE_M) ?? 0) <= previousProgressM,
  );
  const detourEndM = getOffsetM(line, laterPoints[0]) - OFF_ROUTE_DISTANCE_M;
  const detourPoints = getRouteViaPoints(route).filter((point) => getOffsetM(line, point) < detourEndM);

  const viaPoints = [...passedPoints, getPointAlongLine(line, 0), ...detourPoints, ...laterPoints];
  return viaPoints.slice(-MAX_VIA_POINT_COUNT);
}

/**
 * Guidance retains a via point that is too far from its `line` to be located on it. For a member who joined
 * far ahead, that can be a detour that the leader takes behind them.
 */
export function dropViaPointsFarBehind(plan: RoutePlan, line: LineIndex, position: Coordinate): ViaPoint[] {
  const [firstPoint] = plan.viaPoints;
  return firstPoint && !projectOnLine(line, firstPoint) ? getViaPointsAhead(plan, position) : plan.viaPoints;
}

function findShortestInsertionIndex(path: readonly Coordinate[], stop: Coordinate): number {
  const addedLengthsM = path.slice(1).map((end, index) => {
    const start = getElementAt(path, index);
    return getDistanceM(start, stop) + getDistanceM(stop, end) - getDistanceM(start, end);
  });
  return addedLengthsM.indexOf(Math.min(...addedLengthsM));
}

/** Returns the via points of `plan`, which are those ahead of `position` on `line`, with `stop` among them. */
export function insertStop(
  plan: RoutePlan,
  line: LineIndex,
  position: Coordinate,
  stop: Coordinate,
): ViaPoint[] {
  const { viaPoints, destination } = plan;
  const stopPoint = { lat: stop.lat, lon: stop.lon, headingDeg: null };
  const stopOffsetM = findPassM(line, stopPoint, SAME_ROAD_DISTANCE_M);
  // Straight distances mislead on a winding road, so they serve only for a stop off the route.
  const index =
    stopOffsetM === null
      ? findShortestInsertionIndex([position, ...viaPoints, destination], stop)
      : viaPoints.filter((point) => getOffsetM(line, point) < stopOffsetM).length;
  return [...viaPoints.slice(0, index), stopPoint, ...viaPoints.slice(index)];
}
