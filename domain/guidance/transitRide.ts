import { getElementAt } from '@/domain/array';
import type { Route } from '@/domain/routing/route';
import type { TransitLeg } from '@/domain/routing/transitLeg';

import type { GuidanceState } from './guidanceState';
import { MISSED_RIDE_DELAY_MS, STOP_RADIUS_M } from './limits';
import type { RouteIndex } from './routeIndex';

/** Returns the leg on a vehicle that includes the segment starting at `vertexIndex`, or null. */
export function findRide({ legs }: Route, vertexIndex: number): TransitLeg | null {
  return (
    legs.find((leg) => leg.mode !== 'walk' && leg.startIndex <= vertexIndex && vertexIndex < leg.endIndex) ??
    null
  );
}

/** Counts the stops after `segmentIndex`, including the one at which the user gets off. */
export function countRemainingStops(ride: TransitLeg, segmentIndex: number): number {
  return ride.intermediateStops.filter((stop) => stop.vertexIndex > segmentIndex).length + 1;
}

/** Returns the first ride that ends after the segment `segmentIndex`: the current ride, or else the next. */
export function findUnfinishedRide({ legs }: Route, segmentIndex: number): TransitLeg | null {
  return legs.find((leg) => leg.mode !== 'walk' && segmentIndex < leg.endIndex) ?? null;
}

/** Whether `progressM` is beyond the stop at which `ride` is boarded. */
export function hasBoarded({ line }: RouteIndex, ride: TransitLeg, progressM: number): boolean {
  return progressM > getElementAt(line.offsetsM, ride.startIndex) + STOP_RADIUS_M;
}

/** Never true with weak GPS, because progress stalls at the stop while a train runs underground. */
export function hasMissedRide(index: RouteIndex, state: GuidanceState, nowMs: number): boolean {
  const ride = findUnfinishedRide(index.route, state.segmentIndex);
  if (!ride || state.isGpsWeak || hasBoarded(index, ride, state.progressM)) return false;
  return nowMs > ride.departureAt.getTime() + MISSED_RIDE_DELAY_MS;
}
