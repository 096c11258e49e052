import { z } from 'zod';

import { localMediaSchema, mediaRefSchema } from '@/domain/media/media';
import type { FileFormat } from '@/lib/storage/JsonFile';

const storedUploadsSchema = z.object({
  /** In the order of enqueueing. `mediaRef` is null until the upload has completed. */
  uploads: z.array(z.object({ media: localMediaSchema, mediaRef: mediaRefSchema.nullable() })),
  /** URLs that the media store has yet to remove. */
  discardedUrls: z.array(z.string()),
});
export type StoredUploads = z.infer<typeof storedUploadsSchema>;

export const uploadsFormat: FileFormat<StoredUploads> = {
  name: 'uploads',
  version: 1,
  schema: storedUploadsSchema,
};
