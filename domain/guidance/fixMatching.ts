import { getElementAt } from '@/domain/array';
import type { LocationFix } from '@/domain/geo/fix';
import { getDistanceM } from '@/domain/geo/spherical';
import { getPointAlongLine } from '@/domain/routing/measuredLine';
import { SECOND_MS } from '@/domain/time';

import type { GuidanceState } from './guidanceState';
import { OFF_ROUTE_DISTANCE_M, RIDE_OFF_ROUTE_DISTANCE_M } from './limits';
import { type LineIndex, type LineProjection, projectOnRange, projectWithinRadius } from './lineIndex';
import { getHeadingErrorDeg, selectProjection } from './lineMatching';
import type { RouteIndex } from './routeIndex';
import { findRide } from './transitRide';

/** Below this speed, a receiver's heading is noise. */
const MIN_MOVING_SPEED_MPS = 0.5;
const MAX_SPEED_MPS = 100;

/** How far the search window extends behind the furthest progress, and beyond the distance travelled. */
const WINDOW_MARGIN_M = 50;
/** The length of a winding road relative to the straight line between two fixes. */
const MAX_WINDING_RATIO = 2;

const MAX_REJOIN_HEADING_ERROR_DEG = 60;

export function isMoving({ speedMps }: LocationFix): boolean {
  return speedMps === null || speedMps >= MIN_MOVING_SPEED_MPS;
}

export function getTravelHeadingDeg(fix: LocationFix): number | null {
  return isMoving(fix) ? fix.headingDeg : null;
}

function getToleranceM({ route }: RouteIndex, { segmentIndex }: GuidanceState): number {
  return findRide(route, segmentIndex) ? RIDE_OFF_ROUTE_DISTANCE_M : OFF_ROUTE_DISTANCE_M;
}

function estimateTravelledM(
  line: LineIndex,
  { lastFix, progressM }: GuidanceState,
  fix: LocationFix,
): number {
  if (!lastFix) return getDistanceM(getPointAlongLine(line, progressM), fix);
  const elapsedS = (fix.timestampMs - lastFix.timestampMs) / SECOND_MS;
  const displacementM = Math.min(getDistanceM(lastFix, fix), MAX_SPEED_MPS * elapsedS);
  // Around a hairpin, the displacement understates the distance. The speed describes only the last second.
  return Math.max(displacementM, (fix.speedMps ?? 0) * Math.min(elapsedS, 1));
}

/** Matches `fix` to the part of the route that the user can have reached since the last fix. */
export function matchNearProgress(
  index: RouteIndex,
  state: GuidanceState,
  fix: LocationFix,
): LineProjection | null {
  const { line } = index;
  const travelledM = estimateTravelledM(line, state, fix);
  const windowStartM = state.furthestProgressM - WINDOW_MARGIN_M;
  const windowEndM = state.progressM + MAX_WINDING_RATIO * travelledM + WINDOW_MARGIN_M;
  let startIndex = state.segmentIndex;
  while (startIndex > 0 && getElementAt(line.offsetsM, startIndex) > windowStartM) startIndex -= 1;

  const projections = projectOnRange(line, fix, startIndex, windowEndM);
  const match = selectProjection(projections, state.progressM + travelledM, getTravelHeadingDeg(fix));
  // A match behind the window means that the user has turned back, and needs a new route.
  return match && match.distanceM <= getToleranceM(index, state) && match.progressM >= windowStartM
    ? match
    : null;
}

/** A match that skips most of the route, for a user who has hardly moved, is the end of a loop. */
function isLoopShortcut(
  line: LineIndex,
  progressM: number,
  match: LineProjection,
  fix: LocationFix,
): boolean {
  const skippedM = match.progressM - progressM;
  return (
    skippedM > 0.8 * line.lengthM && getDistanceM(getPointAlongLine(line, progressM), fix) < 0.1 * skippedM
  );
}

/** Matches `fix` to any part of the route that runs in the user's direction. */
export function matchAnywhere(
  index: RouteIndex,
  state: GuidanceState,
  fix: LocationFix,
): LineProjection | null {
  const headingDeg = getTravelHeadingDeg(fix);
  const projections = projectWithinRadius(index.line, fix, getToleranceM(index, state)).filter(
    (projection) => getHeadingErrorDeg(projection, headingDeg) <= MAX_REJOIN_HEADING_ERROR_DEG,
  );
  const match = selectProjection(projections, state.progressM, headingDeg);
  return match && !isLoopShortcut(index.line, state.progressM, match, fix) ? match : null;
}
