import { getElementAt } from '@/domain/array';
import type { Coordinate } from '@/domain/geo/coordinate';
import { SECOND_MS } from '@/domain/time';
import { i18n } from '@/locales';

import type { TransitPlanner } from './providers/motis';
import type { Itinerary, ItineraryLeg } from './providers/motisItineraries';

interface StopoverJourney {
  origin: Coordinate;
  stopover: Coordinate;
  destination: Coordinate;
  departureAt: Date;
}

function getArrivalMs(legs: readonly ItineraryLeg[]): number {
  return getElementAt(legs, legs.length - 1).arrivalAt.getTime();
}

function findEarliestArrival(itineraries: Itinerary[]): Itinerary | undefined {
  return itineraries.toSorted((first, second) => getArrivalMs(first.legs) - getArrivalMs(second.legs))[0];
}

/**
 * Returns the quickest itinerary through `stopover`, or null if either half has no connection. It takes
 * two requests, because a stopover can be any coordinate rather than a stop of the timetable.
 */
export async function fetchStopoverItinerary(
  planner: TransitPlanner,
  { origin, stopover, destination, departureAt }: StopoverJourney,
): Promise<Itinerary | null> {
  const firstHalf = findEarliestArrival(await planner.fetchItineraries(origin, stopover, departureAt));
  if (!firstHalf) return null;
  const arrivalAt = new Date(getArrivalMs(firstHalf.legs));
  const secondHalf = findEarliestArrival(await planner.fetchItineraries(stopover, destination, arrivalAt));
  if (!secondHalf) return null;

  // An end without a name would be given that of the destination.
  const stopoverName = i18n.t('team:regroup.stopover');
  const legs = [
    ...firstHalf.legs.map((leg) => ({ ...leg, to: { ...leg.to, name: leg.to.name || stopoverName } })),
    ...secondHalf.legs,
  ];
  const durationMs = getArrivalMs(legs) - getElementAt(legs, 0).departureAt.getTime();
  return { legs, durationS: Math.round(durationMs / SECOND_MS) };
}
