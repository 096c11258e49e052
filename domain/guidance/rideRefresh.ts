import type { Route } from '@/domain/routing/route';
import type { RideStatus, TransitLeg } from '@/domain/routing/transitLeg';
import { SECOND_MS } from '@/domain/time';

function applyRideStatus(ride: TransitLeg, { platform, ...status }: RideStatus): TransitLeg {
  const durationS = Math.max(0, status.arrivalAt.getTime() - status.departureAt.getTime()) / SECOND_MS;
  return { ...ride, ...status, durationS, from: { ...ride.from, platform } };
}

function rescheduleWalk(walk: TransitLeg, departureAt: Date): TransitLeg {
  return { ...walk, departureAt, arrivalAt: new Date(departureAt.getTime() + walk.durationS * SECOND_MS) };
}

/** Applies `statuses[i]`, unless it is null, to leg i. A walk then starts when the leg before it ends. */
export function mergeRideStatuses(route: Route, statuses: readonly (RideStatus | null)[]): Route {
  const legs: TransitLeg[] = [];
  route.legs.forEach((leg, index) => {
    const status = statuses[index];
    const previousLeg = legs.at(-1);
    if (status) legs.push(applyRideStatus(leg, status));
    else if (leg.mode === 'walk' && previousLeg) legs.push(rescheduleWalk(leg, previousLeg.arrivalAt));
    else legs.push(leg);
  });
  return { ...route, legs };
}
