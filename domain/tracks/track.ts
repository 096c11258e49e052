import { z } from 'zod';

import { namedCoordinateSchema } from '@/domain/geo/coordinate';
import { idSchema } from '@/domain/id';
import { attachmentSchema } from '@/domain/media/media';
import { createTextSchema } from '@/domain/text';
import { dateSchema } from '@/domain/time';
import { travelModeSchema } from '@/domain/travelMode';

import { hiddenZoneSchema } from './hiddenZones';
import { MAX_INTRODUCTION_LENGTH, MAX_PLACE_COUNT, MAX_TRACK_TITLE_LENGTH } from './limits';

export const introductionSchema = createTextSchema(0, MAX_INTRODUCTION_LENGTH);

const trackPlaceSchema = namedCoordinateSchema.extend({
  id: idSchema,
  text: introductionSchema,
  media: z.array(attachmentSchema),
});
export type TrackPlace = z.infer<typeof trackPlaceSchema>;

/** The part of a track that its owner writes. */
export const trackContentSchema = z.object({
  title: createTextSchema(1, MAX_TRACK_TITLE_LENGTH),
  source: z.enum(['recorded', 'manual', 'imported']),
  mode: travelModeSchema,
  distanceM: z.number(),
  durationS: z.number().nullable(),
  /** The simplified points or, for a track without points, straight lines between its places. */
  polyline: z.string(),
  /** The points never change after the track is created. */
  pointChunkCount: z.number(),
  hidesEnds: z.boolean(),
  /** Around the ends of the points, and fixed like them. */
  hiddenZones: z.array(hiddenZoneSchema),
  intro: introductionSchema,
  media: z.array(attachmentSchema),
  places: z.array(trackPlaceSchema).max(MAX_PLACE_COUNT),
  createdAt: dateSchema,
});
export type TrackContent = z.infer<typeof trackContentSchema>;

/** The part of a track that only the server changes. */
export const publicationSchema = z.object({
  status: z.enum(['draft', 'published', 'hidden']),
  publishedRevision: z.number().nullable(),
});

/** A track as this phone stores it. */
export const trackSchema = z.object({
  id: idSchema,
  ...trackContentSchema.shape,
  ...publicationSchema.shape,
  /** The server's revision on which the content is based; 0 before the first upload. */
  revision: z.number(),
  /** One id per local edit that the server has not acknowledged, oldest first. */
  pendingChangeIds: z.array(idSchema),
  /** The number of trailing point chunks that this phone has yet to upload. */
  pendingChunkCount: z.number(),
  /** Deleted by the user; the file remains until the server has the tombstone. */
  isDeleted: z.boolean(),
});
export type Track = z.infer<typeof trackSchema>;

export function hasRecordedLine(track: Pick<TrackContent, 'pointChunkCount'>): boolean {
  return track.pointChunkCount > 0;
}

export function needsSync(track: Track): boolean {
  return track.isDeleted || track.pendingChangeIds.length > 0 || track.pendingChunkCount > 0;
}

export function hasUnpublishedChanges(track: Track): boolean {
  return (
    track.status === 'published' &&
    (track.pendingChangeIds.length > 0 || track.revision !== track.publishedRevision)
  );
}
