import { parseProviderResponse } from '@/domain/routing/providerResponse';
import type { RideStatus, TimetableEntry } from '@/domain/routing/transitLeg';
import { SECOND_MS } from '@/domain/time';

import { itinerarySchema } from './motisSchema';

/** Extracts the ride of `entry` from a vehicle's whole trip. Returns null if the trip lacks either stop. */
export function parseRideStatus(body: unknown, entry: TimetableEntry): RideStatus | null {
  const { legs } = parseProviderResponse(itinerarySchema, body);
  const stops = legs.flatMap((leg) => [leg.from, ...(leg.intermediateStops ?? []), leg.to]);
  // A stop's id changes with its platform, and a circular line serves one name twice.
  const from = stops.find(
    (stop) => stop.name === entry.fromName && stop.scheduledDeparture?.getTime() === entry.departureMs,
  );
  const to = stops.find(
    (stop) => stop.name === entry.toName && stop.scheduledArrival?.getTime() === entry.arrivalMs,
  );
  if (!from?.departure || !to?.arrival) return null;

  // `realTime` describes only the first and the last stop of the vehicle's trip.
  const latenessS = (to.arrival.getTime() - entry.arrivalMs) / SECOND_MS;
  const hasRealTimeData = latenessS !== 0 || legs.some((leg) => leg.realTime);
  return {
    departureAt: from.departure,
    arrivalAt: to.arrival,
    latenessS: hasRealTimeData ? latenessS : null,
    isCancelled: from.cancelled || to.cancelled,
    platform: from.track,
  };
}
