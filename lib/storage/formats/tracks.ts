import { z } from 'zod';

import { type RecordingHeader, recordingHeaderSchema } from '@/domain/recording/recording';
import { dateSchema } from '@/domain/time';
import { type Track, trackSchema } from '@/domain/tracks/track';
import { type PointChunk, pointChunkSchema } from '@/domain/tracks/trackPoints';
import type { FileFormat } from '@/lib/storage/JsonFile';

export const trackFormat: FileFormat<Track> = { name: 'track', version: 1, schema: trackSchema };

export const pointChunkFormat: FileFormat<PointChunk> = {
  name: 'pointChunk',
  version: 1,
  schema: pointChunkSchema,
};

/** Every change that the server made before `syncedUntil` has been applied on this phone. */
export const trackSyncCursorFormat: FileFormat<{ syncedUntil: Date }> = {
  name: 'trackSyncCursor',
  version: 1,
  schema: z.object({ syncedUntil: dateSchema }),
};

/** Uploaded files that the user removed, and that the server's track or its work may still show. */
export type RemovedTrackMedia = { trackId: string; url: string }[];

export const removedTrackMediaFormat: FileFormat<RemovedTrackMedia> = {
  name: 'removedTrackMedia',
  version: 1,
  schema: z.array(z.object({ trackId: z.string(), url: z.string() })),
};

/** The version also covers the lines of the recording's point files. */
export const recordingFormat: FileFormat<RecordingHeader> = {
  name: 'recording',
  version: 1,
  schema: recordingHeaderSchema,
};

/** `[timestampMs, lat, lon, startsSegment]`. */
export const recordingLineSchema = z.tuple([z.number(), z.number(), z.number(), z.boolean()]);
