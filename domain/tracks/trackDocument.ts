import { z } from 'zod';

import { idSchema } from '@/domain/id';
import { mediaRefSchema } from '@/domain/media/media';
import { dateSchema } from '@/domain/time';

import { publicationSchema, trackContentSchema } from './track';

const syncFieldsSchema = z.object({
  id: idSchema,
  ownerId: idSchema,
  revision: z.number(),
  /** The change ids of the latest revisions, oldest first. A phone finds its unacknowledged upload here. */
  changeIds: z.array(z.string()),
  /** Every file ever attached, so that deleting the track also deletes orphaned files. */
  mediaUrls: z.array(z.string()),
  updatedAt: dateSchema,
});

const liveTrackDocumentSchema = z.object({
  ...syncFieldsSchema.shape,
  ...trackContentSchema.omit({ places: true }).shape,
  ...publicationSchema.shape,
  media: z.array(mediaRefSchema),
  deletedAt: z.null(),
});
export type LiveTrackDocument = z.infer<typeof liveTrackDocumentSchema>;

const tombstoneSchema = syncFieldsSchema.extend({ deletedAt: dateSchema });

/** `tracks/{id}`. */
export const trackDocumentSchema = z.union([liveTrackDocumentSchema, tombstoneSchema]);
export type TrackDocument = z.infer<typeof trackDocumentSchema>;
