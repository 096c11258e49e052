import { AppError } from '@/domain/errors';
import { deleteMediaContract, presignUploadContract } from '@/domain/media/contracts';
import { createObjectKey, getObjectUrl } from '@/domain/media/mediaUrl';
import type { MediaStore, PutFile } from '@/lib/platform/media/mediaServices';

import type { Backend } from './backend';
import { callFunction } from './callFunction';

/** A MediaStore that sends each file straight to the S3-compatible bucket at `baseUrl`. */
export function createPresignedMediaStore(backend: Backend, baseUrl: string, putFile: PutFile): MediaStore {
  return {
    baseUrl,
    getUrl: ({ id, contentType }, ownerId) =>
      getObjectUrl(createObjectKey(ownerId, id, contentType), baseUrl),
    async upload(file, _kind, options) {
      const { id: mediaId, contentType, sizeBytes } = file;
      // A presigned URL expires, so each attempt requests its own.
      const { uploadUrl, url } = await callFunction(backend, presignUploadContract, {
        mediaId,
        contentType,
        sizeBytes,
      });
      const status = await putFile(file, uploadUrl, options);
      if (status !== 200) throw new AppError('media/UPLOAD_FAILED', { status });
      return { url, sizeBytes };
    },
    async remove(url) {
      await callFunction(backend, deleteMediaContract, { url });
    },
  };
}
