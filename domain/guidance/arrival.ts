import type { LocationFix } from '@/domain/geo/fix';
import { getDistanceM } from '@/domain/geo/spherical';

import { isMoving } from './fixMatching';
import { ARRIVAL_RADIUS_M, FINAL_APPROACH_LENGTH_M } from './limits';
import type { RouteIndex } from './routeIndex';

/** A manoeuvre that is nearer than this has been announced already. */
const MIN_MANEUVER_DISTANCE_M = 15;

/** Requires progress as well as proximity, because a loop starts beside its destination. */
export function hasReachedDestination(
  { route, line, stepOffsetsM }: RouteIndex,
  progressM: number,
  fix: LocationFix,
): boolean {
  const remainingM = line.lengthM - progressM;
  if (remainingM > FINAL_APPROACH_LENGTH_M) return false;

  const isTurnAhead = (stepOffsetsM.at(-2) ?? 0) - progressM > MIN_MANEUVER_DISTANCE_M;
  if (isTurnAhead && isMoving(fix)) return false;
  return remainingM <= ARRIVAL_RADIUS_M || getDistanceM(fix, route.destination) <= ARRIVAL_RADIUS_M;
}
