import { File, FileMode, Paths } from 'expo-file-system';

import { AppError } from '@/domain/errors';
import { MEDIA_FORMATS } from '@/domain/media/media';
import { eraseVideoMetadata } from '@/domain/media/video/eraseVideoMetadata';

import type { MediaFiles, PutFile } from './mediaServices';

function eraseFileMetadata(file: File): void {
  const handle = file.open(FileMode.ReadWrite);
  try {
    eraseVideoMetadata({
      sizeBytes: file.size,
      readBytes(offset, length) {
        handle.offset = offset;
        return handle.readBytes(length);
      },
      writeBytes(offset, bytes) {
        handle.offset = offset;
        handle.writeBytes(bytes);
      },
    });
  } finally {
    handle.close();
  }
}

export const expoMediaFiles: MediaFiles = {
  async importFile({ uri, contentType }, path) {
    const target = new File(Paths.document, path);
    try {
      target.parentDirectory.create({ intermediates: true, idempotent: true });
      await new File(uri).move(target);
    } catch (cause) {
      throw new AppError('common/STORAGE_FAILED', {}, { cause });
    }
    // The picker re-encodes an image, but copies a video with its metadata.
    if (MEDIA_FORMATS[contentType].kind === 'video') eraseFileMetadata(target);
    return target.size;
  },
  getUri: (path) => new File(Paths.document, path).uri,
};

export const putExpoFile: PutFile = async ({ path, contentType }, uploadUrl, { signal, onProgress }) => {
  const { status } = await new File(Paths.document, path).upload(uploadUrl, {
    httpMethod: 'PUT',
    headers: { 'Content-Type': contentType },
    signal,
    onProgress: ({ bytesSent, totalBytes }) => onProgress(bytesSent / totalBytes),
  });
  return status;
};
