import { getElementAt } from '@/domain/array';
import type { LocationFix } from '@/domain/geo/fix';
import { getDistanceM } from '@/domain/geo/spherical';
import { getPointAlongLine } from '@/domain/routing/measuredLine';
import { SECOND_MS } from '@/domain/time';

import type { GuidanceState } from './guidanceState';
import { COARSE_SHAPE_OFF_ROUTE_DISTANCE_M, OFF_ROUTE_DISTANCE_M } from './limits';
import { type LineIndex, type LineProjection, projectOnRange, projectWithinRadius } from './lineIndex';
import { isAligned, selectProjection } from './lineMatching';
import type { RouteIndex } from './routeIndex';
import { findRide, hasDetailedShape } from './transitRide';

/** Below this speed, a receiver's heading is noise. */
const MIN_MOVING_SPEED_MPS = 0.5;
const MAX_SPEED_MPS = 100;

/** How far the search window extends behind the furthest progress, and beyond the distance travelled. */
const WINDOW_MARGIN_M = 50;
/** The greatest ratio of the distance travelled to its estimate, on a winding road or while accelerating. */
const MAX_TRAVEL_RATIO = 2;

const LOOP_SKIPPED_RATIO = 0.8;
const LOOP_DISPLACEMENT_RATIO = 0.1;

export function isMoving({ speedMps }: LocationFix): boolean {
  return speedMps === null || speedMps >= MIN_MOVING_SPEED_MPS;
}

export function getTravelHeadingDeg(fix: LocationFix): number | null {
  return isMoving(fix) ? fix.headingDeg : null;
}

function getToleranceM({ route }: RouteIndex, { segmentIndex }: GuidanceState): number {
  const ride = findRide(route, segmentIndex);
  return ride && !hasDetailedShape(ride) ? COARSE_SHAPE_OFF_ROUTE_DISTANCE_M : OFF_ROUTE_DISTANCE_M;
}

/** Returns the likely and the greatest distance along the route since the last fix. */
function estimateTravel(
  line: LineIndex,
  { lastFix, progressM }: GuidanceState,
  fix: LocationFix,
): { likelyM: number; maxM: number } {
  if (!lastFix) {
    const distanceM = getDistanceM(getPointAlongLine(line, progressM), fix);
    return { likelyM: distanceM, maxM: MAX_TRAVEL_RATIO * distanceM };
  }
  const elapsedS = (fix.timestampMs - lastFix.timestampMs) / SECOND_MS;
  const displacementM = Math.min(getDistanceM(lastFix, fix), MAX_SPEED_MPS * elapsedS);
  // Around a hairpin, the displacement understates the distance. The speed is certain only for the last second.
  const speedMps = fix.speedMps ?? 0;
  return {
    likelyM: Math.max(displacementM, speedMps * Math.min(elapsedS, 1)),
    maxM: MAX_TRAVEL_RATIO * Math.max(displacementM, speedMps * elapsedS),
  };
}

/** A match that skips most of the route, after a small displacement, is the end of a loop. */
function isLoopShortcut(
  line: LineIndex,
  progressM: number,
  match: LineProjection,
  fix: LocationFix,
): boolean {
  const skippedM = match.progressM - progressM;
  if (skippedM <= LOOP_SKIPPED_RATIO * line.lengthM) return false;
  return getDistanceM(getPointAlongLine(line, progressM), fix) < LOOP_DISPLACEMENT_RATIO * skippedM;
}

/** Matches `fix` to the part of the route that the user can have reached since the last fix. */
export function matchNearProgress(
  index: RouteIndex,
  state: GuidanceState,
  fix: LocationFix,
): LineProjection | null {
  const { line } = index;
  const { likelyM, maxM } = estimateTravel(line, state, fix);
  const windowStartM = state.furthestProgressM - WINDOW_MARGIN_M;
  const windowEndM = state.progressM + maxM + WINDOW_MARGIN_M;
  let startIndex = state.segmentIndex;
  while (startIndex > 0 && getElementAt(line.offsetsM, startIndex) > windowStartM) startIndex -= 1;

  const projections = projectOnRange(line, fix, startIndex, windowEndM);
  const match = selectProjection(projections, state.progressM + likelyM, getTravelHeadingDeg(fix));
  if (!match || match.distanceM > getToleranceM(index, state)) return null;
  // A match behind the window means that the user has turned back, and needs a new route.
  return match.progressM < windowStartM || isLoopShortcut(line, state.progressM, match, fix) ? null : match;
}

/** Matches `fix` to any part of the route that runs in the user's direction. */
export function matchEntireRoute(
  index: RouteIndex,
  state: GuidanceState,
  fix: LocationFix,
): LineProjection | null {
  const headingDeg = getTravelHeadingDeg(fix);
  const projections = projectWithinRadius(index.line, fix, getToleranceM(index, state)).filter((projection) =>
    isAligned(projection, headingDeg),
  );
  const match = selectProjection(projections, state.progressM, headingDeg);
  return match && !isLoopShortcut(index.line, state.progressM, match, fix) ? match : null;
}
