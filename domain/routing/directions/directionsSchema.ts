import { z } from 'zod';

import { congestionLevelSchema, speedLimitSchema } from '@/domain/routing/route';
import { maneuverTypeSchema, turnDirectionSchema } from '@/domain/routing/routeStep';

/** Metres or seconds. */
export const magnitudeSchema = z.number().min(0).max(1e9);

const optionalDirectionSchema = turnDirectionSchema.nullable().catch(null);

/** An unmarked lane has the direction `none`, which is filtered out. */
const laneDirectionsSchema = z
  .array(optionalDirectionSchema)
  .transform((directions) => directions.filter((direction) => direction !== null))
  .default([]);

const bannerComponentSchema = z.object({
  type: z.string().optional(),
  directions: laneDirectionsSchema,
  active: z.boolean().default(false),
  active_direction: optionalDirectionSchema,
});

const junctionLaneSchema = z.object({
  indications: laneDirectionsSchema,
  valid: z.boolean().default(false),
  valid_indication: optionalDirectionSchema,
});

const stepSchema = z.object({
  distance: magnitudeSchema,
  duration: magnitudeSchema,
  geometry: z.string(),
  name: z.string().default(''),
  ref: z.string().default(''),
  destinations: z.string().default(''),
  driving_side: z.enum(['left', 'right']).catch('right'),
  maneuver: z.object({
    type: maneuverTypeSchema.catch('turn'),
    modifier: optionalDirectionSchema,
    instruction: z.string().default(''),
    exit: z.int().nullable().default(null),
  }),
  voiceInstructions: z
    .array(z.object({ announcement: z.string(), distanceAlongGeometry: z.number() }))
    .default([]),
  bannerInstructions: z
    .array(z.object({ sub: z.object({ components: z.array(bannerComponentSchema) }).nullish() }))
    .default([]),
  intersections: z.array(z.object({ lanes: z.array(junctionLaneSchema).default([]) })).default([]),
});
export type DirectionsStep = z.infer<typeof stepSchema>;

const annotationSchema = z.object({
  congestion_numeric: z.array(z.number().nullable()).optional(),
  congestion: z.array(congestionLevelSchema.nullable().catch(null)).default([]),
  // `{ unknown: true }` and `{ none: true }` have neither field.
  maxspeed: z.array(speedLimitSchema.partial().catch({})).default([]),
});
export type DirectionsAnnotation = z.infer<typeof annotationSchema>;

const directionsRouteSchema = z.object({
  distance: magnitudeSchema,
  duration: magnitudeSchema,
  duration_typical: magnitudeSchema.nullish(),
  geometry: z.string(),
  legs: z.array(
    z.object({
      summary: z.string().default(''),
      steps: z.array(stepSchema),
      annotation: annotationSchema.prefault({}),
    }),
  ),
});
export type DirectionsRoute = z.infer<typeof directionsRouteSchema>;

/** The fields that Flockway reads from Mapbox Directions, and from Valhalla with `format=osrm`. */
export const directionsSchema = z.object({ routes: z.array(directionsRouteSchema) });
