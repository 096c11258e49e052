import { coordinateSchema } from '@/domain/geo/coordinate';
import { magnitudeSchema } from '@/domain/routing/directions/directionsSchema';
import { z } from 'zod';

/** Responses of API version 1 do not state their precision. */
const LEGACY_POLYLINE_PRECISION = 7;

const timeSchema = z.iso.datetime({ offset: true }).transform((text) => new Date(text));

/** A feed can omit a field or leave it empty. */
const optionalTextSchema = z.string().min(1).nullable().catch(null);

const stopSchema = coordinateSchema.extend({
  name: z.string().default(''),
  arrival: timeSchema.optional(),
  departure: timeSchema.optional(),
  scheduledArrival: timeSchema.optional(),
  scheduledDeparture: timeSchema.optional(),
  track: optionalTextSchema,
  cancelled: z.boolean().default(false),
});
export type MotisStop = z.infer<typeof stopSchema>;

const legSchema = z.object({
  mode: z.string(),
  duration: magnitudeSchema,
  distance: magnitudeSchema.optional(),
  startTime: timeSchema,
  endTime: timeSchema,
  scheduledStartTime: timeSchema.optional(),
  scheduledEndTime: timeSchema.optional(),
  realTime: z.boolean().default(false),
  cancelled: z.boolean().default(false),
  tripId: optionalTextSchema,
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
export type MotisLeg = z.infer<typeof legSchema>;

/** The fields that Flockway reads from an itinerary, in the responses of both `plan` and `trip`. */
export const itinerarySchema = z.object({ duration: magnitudeSchema, legs: z.array(legSchema).min(1) });
