import { getElementAt } from '@/domain/array';
import type { Route } from '@/domain/routing/route';
import type { RouteStep } from '@/domain/routing/routeStep';
import type { TransitLeg } from '@/domain/routing/transitLeg';

import type { GuidanceState } from './guidanceState';
import { MISSED_RIDE_DELAY_MS, STOP_RADIUS_M } from './limits';
import type { RouteIndex } from './routeIndex';

/** A line with longer segments on average cuts the bends of the road or track. */
const MAX_MEAN_SEGMENT_LENGTH_M = 200;

/** False for a ride from a feed without shapes, whose line has one segment per stop, and for a coarse shape. */
export function hasDetailedShape({
  startIndex,
  endIndex,
  intermediateStops,
  distanceM,
}: TransitLeg): boolean {
  const segmentCount = endIndex - startIndex;
  return segmentCount > intermediateStops.length + 1 && distanceM / segmentCount <= MAX_MEAN_SEGMENT_LENGTH_M;
}

/** Returns the legs on a vehicle. */
export function getRides({ legs }: Route): TransitLeg[] {
  return legs.filter((leg) => leg.mode !== 'walk');
}

/** Returns the ride that includes the segment starting at `vertexIndex`, or null. */
export function findRide(route: Route, vertexIndex: number): TransitLeg | null {
  return (
    getRides(route).find((ride) => ride.startIndex <= vertexIndex && vertexIndex < ride.endIndex) ?? null
  );
}

/** Returns the ride that `step` boards or alights from, or null for another manoeuvre. */
export function findManeuverRide(route: Route, { maneuver, startIndex }: RouteStep): TransitLeg | null {
  if (maneuver.type === 'board') return findRide(route, startIndex);
  return maneuver.type === 'alight' ? findRide(route, startIndex - 1) : null;
}

/** Counts the stops after `segmentIndex`, including the one at which the user gets off. */
export function countRemainingStops(ride: TransitLeg, segmentIndex: number): number {
  return ride.intermediateStops.filter((stop) => stop.vertexIndex > segmentIndex).length + 1;
}

/** Returns the first ride that ends after the segment `segmentIndex`: the current ride, or else the next. */
export function findUnfinishedRide(route: Route, segmentIndex: number): TransitLeg | null {
  return getRides(route).find((ride) => segmentIndex < ride.endIndex) ?? null;
}

/** Whether `progressM` is beyond the stop at which `ride` is boarded. */
export function hasBoarded({ line }: RouteIndex, ride: TransitLeg, progressM: number): boolean {
  return progressM > getElementAt(line.offsetsM, ride.startIndex) + STOP_RADIUS_M;
}

/**
 * Whether the ride that the user is heading for is cancelled or has left. Never true with weak GPS, because
 * progress stalls at the stop while a train runs underground.
 */
export function isNextRideUnavailable(index: RouteIndex, state: GuidanceState, nowMs: number): boolean {
  const ride = findUnfinishedRide(index.route, state.segmentIndex);
  if (!ride || state.isGpsWeak || hasBoarded(index, ride, state.progressM)) return false;
  return ride.isCancelled || nowMs > ride.departureAt.getTime() + MISSED_RIDE_DELAY_MS;
}
