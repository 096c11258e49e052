import type { Coordinate } from '@/domain/geo/coordinate';
import { getPointAlongLine } from '@/domain/routing/measuredLine';
import type { Route, SpeedLimit } from '@/domain/routing/route';
import { SECOND_MS } from '@/domain/time';

import { findLastIndexAtMost } from './binarySearch';
import { getTravelHeadingDeg } from './fixMatching';
import type { GuidanceState } from './guidanceState';
import { getRemainingTravelTimeS, getStepEndM, getStepIndex, type RouteIndex } from './routeIndex';
import { findUnfinishedRide } from './transitRide';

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

/** While a ride remains, the trip cannot end before the timetable says, however fast the user walks. */
function getTimetableDurationS(route: Route, segmentIndex: number, nowMs: number): number {
  const lastLeg = route.legs.at(-1);
  if (!lastLeg || !findUnfinishedRide(route, segmentIndex)) return 0;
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
      getTimetableDurationS(index.route, segmentIndex, nowMs),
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
