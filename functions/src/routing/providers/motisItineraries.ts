import type { Coordinate } from '@/domain/geo/coordinate';
import { getLineLengthM } from '@/domain/geo/spherical';
import { MAX_ROUTE_COUNT } from '@/domain/routing/limits';
import { decodeProviderLine, parseProviderResponse } from '@/domain/routing/providerResponse';
import type { LegMode, TransitLeg, TransitStop } from '@/domain/routing/transitLeg';
import { SECOND_MS } from '@/domain/time';
import { z } from 'zod';

import { itinerarySchema, type MotisLeg, type MotisStop } from './motisSchema';

/** The names that MOTIS gives to the requested origin and destination. */
const ENDPOINT_NAMES = ['START', 'END'];

const LEG_MODE_BY_MOTIS_MODE = new Map<string, LegMode>([
  ['WALK', 'walk'],
  ['BUS', 'bus'],
  ['COACH', 'bus'],
  ['TRAM', 'tram'],
  ['SUBWAY', 'subway'],
  ['RAIL', 'train'],
  ['METRO', 'train'],
  ['SUBURBAN', 'train'],
  ['REGIONAL_RAIL', 'train'],
  ['REGIONAL_FAST_RAIL', 'train'],
  ['LONG_DISTANCE', 'train'],
  ['HIGHSPEED_RAIL', 'train'],
  ['NIGHT_RAIL', 'train'],
  ['FERRY', 'ferry'],
  ['FUNICULAR', 'cableway'],
  ['AERIAL_LIFT', 'cableway'],
]);

const planSchema = z.object({
  itineraries: z.array(itinerarySchema),
  direct: z.array(itinerarySchema).default([]),
});

type ItineraryStop = Omit<TransitStop, 'vertexIndex'>;

/** A TransitLeg with a line of its own, before it has vertex indexes on the line of a route. */
export interface ItineraryLeg extends Omit<
  TransitLeg,
  'startIndex' | 'endIndex' | 'from' | 'intermediateStops' | 'to'
> {
  line: Coordinate[];
  from: ItineraryStop;
  intermediateStops: ItineraryStop[];
  to: ItineraryStop;
}

export interface Itinerary {
  durationS: number;
  legs: ItineraryLeg[];
}

function parseStop({ lat, lon, name, track }: MotisStop, at: Date | null): ItineraryStop {
  return { lat, lon, name: ENDPOINT_NAMES.includes(name) ? '' : name, at, platform: track };
}

function isLegCancelled({ cancelled, from, to }: MotisLeg): boolean {
  return cancelled || from.cancelled || to.cancelled;
}

function parseLeg(leg: MotisLeg): ItineraryLeg {
  const stops = (leg.intermediateStops ?? []).filter(({ cancelled }) => !cancelled);
  const shape = decodeProviderLine(leg.legGeometry.points, leg.legGeometry.precision);
  const line = shape.length >= 2 ? shape : [leg.from, ...stops, leg.to];
  const schedule = {
    fromName: leg.from.name,
    toName: leg.to.name,
    departureMs: (leg.scheduledStartTime ?? leg.startTime).getTime(),
    arrivalMs: (leg.scheduledEndTime ?? leg.endTime).getTime(),
  };

  return {
    mode: LEG_MODE_BY_MOTIS_MODE.get(leg.mode) ?? 'other',
    line,
    distanceM: leg.distance ?? getLineLengthM(line),
    durationS: leg.duration,
    departureAt: leg.startTime,
    arrivalAt: leg.endTime,
    latenessS: leg.realTime ? (leg.endTime.getTime() - schedule.arrivalMs) / SECOND_MS : null,
    isCancelled: isLegCancelled(leg),
    timetableEntry: leg.tripId === null ? null : { tripId: leg.tripId, ...schedule },
    lineName: leg.displayName ?? leg.routeShortName,
    headsign: leg.headsign,
    agencyName: leg.agencyName,
    color: leg.routeColor && `#${leg.routeColor}`,
    from: parseStop(leg.from, leg.startTime),
    intermediateStops: stops.map((stop) => parseStop(stop, stop.arrival ?? null)),
    to: parseStop(leg.to, leg.endTime),
  };
}

/** Returns up to three itineraries that are running, or else the walks that MOTIS offers instead. */
export function parseItineraries(body: unknown): Itinerary[] {
  const { itineraries, direct } = parseProviderResponse(planSchema, body);
  const runningItineraries = itineraries.filter(({ legs }) => !legs.some(isLegCancelled));
  return (runningItineraries.length > 0 ? runningItineraries : direct)
    .slice(0, MAX_ROUTE_COUNT)
    .map(({ duration, legs }) => ({ durationS: Math.round(duration), legs: legs.map(parseLeg) }));
}
