import type { Route } from '@/domain/routing/route';
import type { TransitLeg } from '@/domain/routing/transitLeg';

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
