import { z } from 'zod';

import { createTextSchema } from '@/domain/text';

export const MAX_PLACE_NAME_LENGTH = 200;

export const coordinateSchema = z.object({
  lat: z.number().min(-90).max(90),
  lon: z.number().min(-180).max(180),
});
export type Coordinate = z.infer<typeof coordinateSchema>;

export const namedCoordinateSchema = coordinateSchema.extend({
  name: createTextSchema(1, MAX_PLACE_NAME_LENGTH),
});
export type NamedCoordinate = z.infer<typeof namedCoordinateSchema>;

/** Wraps a longitude, or a difference of two angles, into [-180, 180). */
export function wrapDegrees(angleDeg: number): number {
  return angleDeg - 360 * Math.floor((angleDeg + 180) / 360);
}
