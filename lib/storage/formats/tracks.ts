import { z } from 'zod';

import { type Attachment, attachmentSchema } from '@/domain/media/media';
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

/** Attachments that the user removed, and whose files have yet to be deleted. */
export type RemovedTrackMedia = { trackId: string; media: Attachment }[];

export const removedTrackMediaFormat: FileFormat<RemovedTrackMedia> = {
  name: 'removedTrackMedia',
  version: 1,
  schema: z.array(z.object({ trackId: z.string(), media: attachmentSchema })),
};

/** The version also covers the lines of the recording's point files. */
export const recordingFormat: FileFormat<RecordingHeader> = {
  name: 'recording',
  version: 1,
  schema: recordingHeaderSchema,
};

/** `[timestampMs, lat, lon, startsSegment]`. */
export const recordingLineSchema = z.tuple([z.number(), z.number(), z.number(), z.boolean()]);
