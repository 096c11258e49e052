import { AppError } from '@/domain/errors';
import { assertDurationLimit, assertSizeLimit, type LocalMedia, MEDIA_FORMATS } from '@/domain/media/media';
import type { CapturedFile } from '@/lib/platform/media/mediaServices';
import type { SessionContext } from '@/lib/services/sessionService';

export type ImportContext = Pick<SessionContext, 'storage' | 'fileStore' | 'mediaFiles' | 'createId'>;

/** Moves `file` into the user's directory. If it exceeds a limit, stores nothing and rejects. */
export async function importMedia(
  { storage, fileStore, mediaFiles, createId }: ImportContext,
  file: CapturedFile,
  waveform: string | null = null,
): Promise<LocalMedia> {
  const { contentType } = file;
  const { kind, extension } = MEDIA_FORMATS[contentType];
  // Rounding accepts a camera's 60-second video, which runs a few frames over.
  const durationS = file.durationS === null ? null : Math.max(1, Math.round(file.durationS));
  if (durationS !== null) assertDurationLimit(kind, durationS);
  else if (kind !== 'image') throw new AppError('media/UNSUPPORTED_FILE');

  const id = createId();
  const path = storage.resolvePath(`media/${id}.${extension}`);
  try {
    const sizeBytes = await mediaFiles.importFile(file, path);
    assertSizeLimit(kind, sizeBytes);
    return { id, kind, path, contentType, sizeBytes, durationS, waveform };
  } catch (error) {
    await fileStore.deleteFile(path);
    throw error;
  }
}
