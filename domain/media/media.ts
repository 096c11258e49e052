import { z } from 'zod';

import { AppError } from '@/domain/errors';
import { idSchema } from '@/domain/id';

import { MAX_AUDIO_DURATION_S, MAX_SIZE_BYTES, MAX_VIDEO_DURATION_S, MEGABYTE } from './limits';

export const contentTypeSchema = z.enum(['image/jpeg', 'audio/mp4', 'video/mp4', 'video/quicktime']);
export type ContentType = z.infer<typeof contentTypeSchema>;

export const MEDIA_FORMATS: Record<ContentType, { kind: MediaKind; extension: string }> = {
  'image/jpeg': { kind: 'image', extension: 'jpg' },
  'audio/mp4': { kind: 'audio', extension: 'm4a' },
  'video/mp4': { kind: 'video', extension: 'mp4' },
  'video/quicktime': { kind: 'video', extension: 'mov' },
};

const mediaSchema = z.object({
  id: idSchema,
  kind: z.enum(['image', 'audio', 'video']),
  sizeBytes: z.number(),
  /** Whole seconds; null for an image. */
  durationS: z.number().nullable(),
  /** The loudness of an audio clip over time, one digit per bar; null for an image or video. */
  waveform: z.string().nullable(),
});
export type MediaKind = z.infer<typeof mediaSchema>['kind'];

/** A file in the media store. It has the `id` of the LocalMedia that was uploaded. */
export const mediaRefSchema = mediaSchema.extend({ url: z.string() });
export type MediaRef = z.infer<typeof mediaRefSchema>;

/** A picked or recorded file on this phone. */
export const localMediaSchema = mediaSchema.extend({
  /** A FileStore path. An absolute path would break, because iOS moves the app's directory on update. */
  path: z.string(),
  contentType: contentTypeSchema,
});
export type LocalMedia = z.infer<typeof localMediaSchema>;

export const attachmentSchema = z.union([mediaRefSchema, localMediaSchema]);
export type Attachment = z.infer<typeof attachmentSchema>;

export function isLocalMedia(attachment: Attachment): attachment is LocalMedia {
  return 'path' in attachment;
}

export function isMediaRef(attachment: Attachment): attachment is MediaRef {
  return 'url' in attachment;
}

/** Throws an AppError whose message names the limit, if `sizeBytes` exceeds that of `kind`. */
export function assertSizeLimit(kind: MediaKind, sizeBytes: number): void {
  if (sizeBytes > MAX_SIZE_BYTES[kind]) {
    throw new AppError('media/TOO_LARGE', { context: kind, megabytes: MAX_SIZE_BYTES[kind] / MEGABYTE });
  }
}

/** Throws an AppError whose message names the limit, if `durationS` exceeds that of `kind`. */
export function assertDurationLimit(kind: MediaKind, durationS: number): void {
  if (kind === 'audio' && durationS > MAX_AUDIO_DURATION_S) {
    throw new AppError('media/AUDIO_TOO_LONG', { minutes: MAX_AUDIO_DURATION_S / 60 });
  }
  if (kind === 'video' && durationS > MAX_VIDEO_DURATION_S) {
    throw new AppError('media/VIDEO_TOO_LONG', { seconds: MAX_VIDEO_DURATION_S });
  }
}
