import type { LocationFix } from '@/domain/geo/fix';

import { findLastIndexAtMost } from './binarySearch';
import type { RouteIndex } from './routeIndex';

export interface GuidanceState {
  /** The last fix that was accurate enough to use. */
  lastFix: LocationFix | null;
  isGpsWeak: boolean;
  progressM: number;
  segmentIndex: number;
  /** The highest `progressM` since the user joined the route. */
  furthestProgressM: number;
  nextPromptIndex: number;
  /** The time of the first of the consecutive fixes that have not matched the route. */
  deviationStartMs: number | null;
  /** True once a deviation has lasted `OFF_ROUTE_DURATION_MS`. */
  isOffRoute: boolean;
  /** The number of consecutive fixes that have matched another part of the route. */
  rejoinFixCount: number;
  lastRerouteFix: LocationFix | null;
  hasArrived: boolean;
}

/** `progressM` is above zero for a trip that is resumed. */
export function createGuidanceState({ line }: RouteIndex, progressM = 0): GuidanceState {
  return {
    lastFix: null,
    isGpsWeak: false,
    progressM,
    segmentIndex: Math.min(findLastIndexAtMost(line.offsetsM, progressM), line.segments.length - 1),
    furthestProgressM: progressM,
    nextPromptIndex: 0,
    deviationStartMs: null,
    isOffRoute: false,
    rejoinFixCount: 0,
    lastRerouteFix: null,
    hasArrived: false,
  };
}

/** Preserves the deviation, so that it is not announced again to a user who is off the new route too. */
export function createReroutedState(index: RouteIndex, previousState: GuidanceState): GuidanceState {
  const { deviationStartMs, isOffRoute, lastRerouteFix } = previousState;
  return { ...createGuidanceState(index), deviationStartMs, isOffRoute, lastRerouteFix };
}
