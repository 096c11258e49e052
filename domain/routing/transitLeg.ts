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
  /** The departure from a leg's first stop, and the arrival at the others. */
  at: dateSchema.nullable(),
  platform: z.string().nullable(),
});
export type TransitStop = z.infer<typeof transitStopSchema>;

const hexColorSchema = z.string().regex(/^#[0-9A-F]{6}$/i);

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
  lineName: z.string().nullable(),
  headsign: z.string().nullable(),
  agencyName: z.string().nullable(),
  color: hexColorSchema.nullable(),
  from: transitStopSchema,
  intermediateStops: z.array(transitStopSchema),
  to: transitStopSchema,
});
export type TransitLeg = z.infer<typeof transitLegSchema>;
