import { z } from 'zod';

import { type Trip, tripSchema } from '@/domain/guidance/trip';
import type { FileFormat } from '@/lib/storage/JsonFile';

export const activeTripFormat: FileFormat<Trip> = { name: 'activeTrip', version: 1, schema: tripSchema };

const tripCheckpointSchema = z.object({
  routeId: z.string(),
  progressM: z.number().nonnegative(),
  savedAtMs: z.number(),
});
export type TripCheckpoint = z.infer<typeof tripCheckpointSchema>;

export const tripCheckpointFormat: FileFormat<TripCheckpoint> = {
  name: 'tripCheckpoint',
  version: 1,
  schema: tripCheckpointSchema,
};
