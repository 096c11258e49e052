import { z } from 'zod';

import { namedCoordinateSchema } from '@/domain/geo/coordinate';
import { idSchema } from '@/domain/id';
import { mediaRefSchema } from '@/domain/media/media';
import { dateSchema } from '@/domain/time';
import { travelModeSchema } from '@/domain/travelMode';

/** `works/{trackId}`: the public copy of a track, without its hidden ends and timed points. */
export const workSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  title: z.string(),
  mode: travelModeSchema,
  distanceM: z.number(),
  durationS: z.number().nullable(),
  polyline: z.string(),
  /** False if `polyline` only joins the places with straight lines. */
  hasRecordedLine: z.boolean(),
  coverUrl: z.string().nullable(),
  intro: z.string(),
  media: z.array(mediaRefSchema),
  placeCount: z.number(),
  status: z.enum(['visible', 'hidden']),
  likeCount: z.number(),
  commentCount: z.number(),
  publishedAt: dateSchema,
});
export type Work = z.infer<typeof workSchema>;

/** `places/{id}`, under a work or a track. */
export const placeDocumentSchema = namedCoordinateSchema.extend({
  id: idSchema,
  order: z.number(),
  text: z.string(),
  media: z.array(mediaRefSchema),
});
export type WorkPlace = z.infer<typeof placeDocumentSchema>;
