import { z } from 'zod';

import { coordinateSchema } from '@/domain/geo/coordinate';
import { dateSchema } from '@/domain/time';

import { vertexIndexSchema } from './routeStep';

const legModeSchema = z.enum(['walk', 'bus', 'tram', 'subway', 'train', 'ferry', 'cableway', 'other']);
export type LegMode = z.infer<typeof legModeSchema>;

const transitStopSchema = coordinateSchema.extend({
  /** Empty at the route's origin. */
  name: z.string(),
  vertexIndex: vertexIndexSchema,
  /** The departure from a leg's first stop, and the arrival at the others, as expected at planning time. */
  at: dateSchema.nullable(),
  platform: z.string().nullable(),
});
export type TransitStop = z.infer<typeof transitStopSchema>;

const hexColorSchema = z.string().regex(/^#[0-9A-F]{6}$/i);

/** Identifies a ride: a vehicle's trip, and two of its stops with their scheduled times. */
export const timetableEntrySchema = z.object({
  tripId: z.string().min(1),
  fromName: z.string(),
  toName: z.string(),
  departureMs: z.number(),
  arrivalMs: z.number(),
});
export type TimetableEntry = z.infer<typeof timetableEntrySchema>;

/** One walk or ride of a public transport route, from vertex `startIndex` to vertex `endIndex`. */
export const transitLegSchema = z.object({
  mode: legModeSchema,
  startIndex: vertexIndexSchema,
  endIndex: vertexIndexSchema,
  distanceM: z.number().nonnegative(),
  durationS: z.number().nonnegative(),
  departureAt: dateSchema,
  arrivalAt: dateSchema,
  /** How late the leg arrives; null without real-time data. */
  latenessS: z.number().nullable(),
  /** True if the ride was cancelled after the route was planned. */
  isCancelled: z.boolean().default(false),
  /** Null for a walk. */
  timetableEntry: timetableEntrySchema.nullable().default(null),
  lineName: z.string().nullable(),
  headsign: z.string().nullable(),
  agencyName: z.string().nullable(),
  color: hexColorSchema.nullable(),
  from: transitStopSchema,
  intermediateStops: z.array(transitStopSchema),
  to: transitStopSchema,
});
export type TransitLeg = z.infer<typeof transitLegSchema>;

/** The values of a ride that can change during a trip. `platform` is that of its first stop. */
export const rideStatusSchema = transitLegSchema
  .pick({ departureAt: true, arrivalAt: true, latenessS: true, isCancelled: true })
  .extend({ platform: transitStopSchema.shape.platform });
export type RideStatus = z.infer<typeof rideStatusSchema>;
