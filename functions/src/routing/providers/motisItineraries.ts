import { type Coordinate, coordinateSchema } from '@/domain/geo/coordinate';
import { getLineLengthM } from '@/domain/geo/spherical';
import { magnitudeSchema } from '@/domain/routing/directions/directionsSchema';
import { MAX_ROUTE_COUNT } from '@/domain/routing/limits';
import { decodeProviderLine, parseProviderResponse } from '@/domain/routing/providerResponse';
import type { LegMode, TransitLeg, TransitStop } from '@/domain/routing/transitLeg';
import { SECOND_MS } from '@/domain/time';
import { z } from 'zod';

/** Responses of API version 1 do not state their precision. */
const LEGACY_POLYLINE_PRECISION = 7;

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

const timeSchema = z.iso.datetime({ offset: true }).transform((text) => new Date(text));

/** Feeds leave a field out or empty. */
const optionalTextSchema = z.string().min(1).nullable().catch(null);

const stopSchema = coordinateSchema.extend({
  name: z.string().default(''),
  arrival: timeSchema.optional(),
  track: optionalTextSchema,
  cancelled: z.boolean().default(false),
});

const legSchema = z.object({
  mode: z.string(),
  duration: magnitudeSchema,
  distance: magnitudeSchema.optional(),
  startTime: timeSchema,
  endTime: timeSchema,
  scheduledEndTime: timeSchema.optional(),
  realTime: z.boolean().default(false),
  cancelled: z.boolean().default(false),
  displayName: optionalTextSchema,
  routeShortName: optionalTextSchema,
  headsign: optionalTextSchema,
  agencyName: optionalTextSchema,
  routeColor: z.hex().length(6).nullable().catch(null),
  from: stopSchema,
  to: stopSchema,
  intermediateStops: z.array(stopSchema).nullish(),
  legGeometry: z.object({ points: z.string(), precision: z.int().default(LEGACY_POLYLINE_PRECISION) }),
});

const itinerarySchema = z.object({ duration: magnitudeSchema, legs: z.array(legSchema).min(1) });
const planSchema = z.object({
  itineraries: z.array(itinerarySchema),
  direct: z.array(itinerarySchema).default([]),
});

type ItineraryStop = Omit<TransitStop, 'vertexIndex'>;

/** A TransitLeg with a line of its own, before it is placed on the line of a route. */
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

function parseStop({ lat, lon, name, track }: z.infer<typeof stopSchema>, at: Date | null): ItineraryStop {
  return { lat, lon, name: ENDPOINT_NAMES.includes(name) ? '' : name, at, platform: track };
}

function parseLeg(leg: z.infer<typeof legSchema>): ItineraryLeg {
  const stops = (leg.intermediateStops ?? []).filter(({ cancelled }) => !cancelled);
  const shape = decodeProviderLine(leg.legGeometry.points, leg.legGeometry.precision);
  const line = shape.length >= 2 ? shape : [leg.from, ...stops, leg.to];
  const latenessMs = leg.endTime.getTime() - (leg.scheduledEndTime ?? leg.endTime).getTime();

  return {
    mode: LEG_MODE_BY_MOTIS_MODE.get(leg.mode) ?? 'other',
    line,
    distanceM: leg.distance ?? getLineLengthM(line),
    durationS: leg.duration,
    departureAt: leg.startTime,
    arrivalAt: leg.endTime,
    latenessS: leg.realTime ? latenessMs / SECOND_MS : null,
    lineName: leg.displayName ?? leg.routeShortName,
    headsign: leg.headsign,
    agencyName: leg.agencyName,
    color: leg.routeColor && `#${leg.routeColor}`,
    from: parseStop(leg.from, leg.startTime),
    intermediateStops: stops.map((stop) => parseStop(stop, stop.arrival ?? null)),
    to: parseStop(leg.to, leg.endTime),
  };
}

/** Returns up to three itineraries that are running, or else the walks that MOTIS offers in their place. */
export function parseItineraries(body: unknown): Itinerary[] {
  const { itineraries, direct } = parseProviderResponse(planSchema, body);
  const runningItineraries = itineraries.filter(({ legs }) =>
    legs.every((leg) => !leg.cancelled && !leg.from.cancelled && !leg.to.cancelled),
  );
  return (runningItineraries.length > 0 ? runningItineraries : direct)
    .slice(0, MAX_ROUTE_COUNT)
    .map(({ duration, legs }) => ({ durationS: Math.round(duration), legs: legs.map(parseLeg) }));
}
