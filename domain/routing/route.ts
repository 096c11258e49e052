import { z } from 'zod';

import { coordinateSchema, namedCoordinateSchema } from '@/domain/geo/coordinate';
import { travelModeSchema } from '@/domain/travelMode';

import { routeStepSchema, vertexIndexSchema } from './routeStep';
import { transitLegSchema } from './transitLeg';

/** The part of a route's line from vertex `startIndex` to vertex `endIndex`, both included. */
const vertexRangeSchema = z.object({ startIndex: vertexIndexSchema, endIndex: vertexIndexSchema });
export type VertexRange = z.infer<typeof vertexRangeSchema>;

export const congestionLevelSchema = z.enum(['low', 'moderate', 'heavy', 'severe']);
export type CongestionLevel = z.infer<typeof congestionLevelSchema>;

const congestionSpanSchema = vertexRangeSchema.extend({ level: congestionLevelSchema });

/** The limit as it is signposted. */
export const speedLimitSchema = z.object({ speed: z.number().positive(), unit: z.enum(['km/h', 'mph']) });
export type SpeedLimit = z.infer<typeof speedLimitSchema>;

export const routeSchema = z.object({
  /** Unique to one planning result, and usable as a document id. */
  id: z.string(),
  mode: travelModeSchema,
  origin: coordinateSchema,
  /** As requested. The line ends on the nearest road, which can be some way from it. */
  destination: namedCoordinateSchema,
  /** Encoded, with at least two vertices. */
  polyline: z.string(),
  lengthM: z.int().nonnegative(),
  durationS: z.int().nonnegative(),
  /** How much slower than usual the route is; null if traffic is unknown. */
  trafficDelayS: z.int().nonnegative().nullable(),
  /** The main roads or the lines ridden; can be empty. */
  summary: z.string(),
  /** Only the last step is of type `arrive`. */
  steps: z.array(routeStepSchema).min(1),
  /** In line order. Where no span applies, congestion is unknown. */
  congestionSpans: z.array(congestionSpanSchema),
  speedLimitSpans: z.array(vertexRangeSchema.extend(speedLimitSchema.shape)),
  /** Empty unless `mode` is `transit`. */
  legs: z.array(transitLegSchema),
});
export type Route = z.infer<typeof routeSchema>;

/** The part of a Route that comes from a provider's response; the rest comes from the request. */
export type RoutePath = Omit<Route, 'id' | 'mode' | 'origin' | 'destination'>;
