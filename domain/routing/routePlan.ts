import { z } from 'zod';

import { coordinateSchema, type NamedCoordinate, namedCoordinateSchema } from '@/domain/geo/coordinate';
import { type TravelMode, travelModeSchema } from '@/domain/travelMode';

import { MAX_VIA_POINT_COUNT } from './limits';

export const headingSchema = z.number().min(0).max(360);

export const viaPointSchema = coordinateSchema.extend({
  /** The direction in which to pass a point on a road. Null for a place, where the route may turn back. */
  headingDeg: headingSchema.nullable(),
  /** Present on a point of a GPS recording, which can lie nearer to another road than to its own. */
  isRecorded: z.boolean().optional(),
});
export type ViaPoint = z.infer<typeof viaPointSchema>;

/** What people share instead of provider geometry. Each phone plans its own route from it. */
export const routePlanSchema = z.object({
  destination: namedCoordinateSchema,
  mode: travelModeSchema,
  viaPoints: z.array(viaPointSchema).max(MAX_VIA_POINT_COUNT),
  avoidsMotorways: z.boolean(),
  avoidsTolls: z.boolean(),
});
export type RoutePlan = z.infer<typeof routePlanSchema>;

/** Returns a plan without via points or roads to avoid. */
export function createDirectPlan({ lat, lon, name }: NamedCoordinate, mode: TravelMode): RoutePlan {
  return { destination: { lat, lon, name }, mode, viaPoints: [], avoidsMotorways: false, avoidsTolls: false };
}

/** Whether traffic, and the options to avoid motorways and tolls, apply to `mode`. */
export function isMotorizedMode(mode: TravelMode): boolean {
  return mode === 'drive' || mode === 'moto';
}
