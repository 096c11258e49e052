import type { Coordinate } from '@/domain/geo/coordinate';
import { getPointAlongLine } from '@/domain/routing/measuredLine';
import type { SpeedLimit } from '@/domain/routing/route';
import type { TransitLeg } from '@/domain/routing/transitLeg';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';

import { findLastIndexAtMost } from './binarySearch';
import { getTravelHeadingDeg } from './fixMatching';
import type { GuidanceState } from './guidanceState';
import { getRemainingTravelTimeS, getStepEndM, getStepIndex, type RouteIndex } from './routeIndex';
import { getRides, hasBoarded } from './transitRide';

/** A vehicle can pass a stop this much earlier than planned. */
const MAX_EARLINESS_MS = MINUTE_MS;

export interface TripProgress extends Pick<
  GuidanceState,
  'progressM' | 'segmentIndex' | 'isOffRoute' | 'isGpsWeak' | 'hasArrived'
> {
  remainingDistanceM: number;
  remainingDurationS: number;
  /** The step being travelled. The next manoeuvre is that of the step after it. */
  stepIndex: number;
  maneuverDistanceM: number;
  /** On the line while the user follows it; otherwise the last fix. */
  position: Coordinate & { headingDeg: number };
  speedLimit: SpeedLimit | null;
}

function getSpeedLimit(
  { route, speedLimitStartIndexes }: RouteIndex,
  segmentIndex: number,
): SpeedLimit | null {
  const spanIndex = findLastIndexAtMost(speedLimitStartIndexes, segmentIndex);
  const span = spanIndex < 0 ? undefined : route.speedLimitSpans[spanIndex];
  return span && segmentIndex < span.endIndex ? span : null;
}

function isOnEarlierVehicle(
  index: RouteIndex,
  state: GuidanceState,
  ride: TransitLeg,
  nowMs: number,
): boolean {
  if (!hasBoarded(index, ride, state.progressM)) return false;
  return [ride.from, ...ride.intermediateStops]
    .filter(({ vertexIndex }) => vertexIndex <= state.segmentIndex)
    .some(({ at }) => at !== null && at.getTime() - nowMs > MAX_EARLINESS_MS);
}

/** Until the last ride ends, the timetable is a lower bound of the remaining time. Returns 0 if none applies. */
function getTimetableDurationS(index: RouteIndex, state: GuidanceState, nowMs: number): number {
  const lastLeg = index.route.legs.at(-1);
  if (!lastLeg) return 0;
  const lastRide = getRides(index.route).at(-1);
  if (!lastRide || state.segmentIndex >= lastRide.endIndex) return 0;
  if (isOnEarlierVehicle(index, state, lastRide, nowMs)) return 0;
  return (lastLeg.arrivalAt.getTime() - nowMs) / SECOND_MS;
}

export function getTripProgress(index: RouteIndex, state: GuidanceState, nowMs: number): TripProgress {
  const { progressM, segmentIndex, lastFix } = state;
  const stepIndex = getStepIndex(index, progressM);
  const pointOnLine = getPointAlongLine(index.line, progressM);
  const isDeviating = lastFix !== null && state.deviationStartMs !== null;

  return {
    progressM,
    segmentIndex,
    isOffRoute: state.isOffRoute,
    isGpsWeak: state.isGpsWeak,
    hasArrived: state.hasArrived,
    remainingDistanceM: Math.max(0, index.line.lengthM - progressM),
    remainingDurationS: Math.max(
      0,
      getRemainingTravelTimeS(index, progressM, stepIndex),
      getTimetableDurationS(index, state, nowMs),
    ),
    stepIndex,
    maneuverDistanceM: Math.max(0, getStepEndM(index, stepIndex) - progressM),
    position: isDeviating
      ? {
          lat: lastFix.lat,
          lon: lastFix.lon,
          headingDeg: getTravelHeadingDeg(lastFix) ?? pointOnLine.headingDeg,
        }
      : pointOnLine,
    speedLimit: isDeviating ? null : getSpeedLimit(index, segmentIndex),
  };
}
