import { AppError } from '@/domain/errors';
import { MEDIA_FORMATS } from '@/domain/media/media';
import type { FileStore } from '@/lib/platform/files/fileStore';
import type { MediaFiles, MediaStore } from '@/lib/platform/media/mediaServices';

const FILE_SCHEME = 'file:///';
const STORE_DIRECTORY = 'media-store';

/** A file's content is the URI from which it was imported. */
export function createSimulatedMediaFiles(fileStore: FileStore): MediaFiles {
  return {
    async importFile({ uri }, path) {
      await fileStore.writeText(path, uri).catch((cause: unknown) => {
        throw new AppError('common/STORAGE_FAILED', {}, { cause });
      });
      return uri.length;
    },
    getUri: (path) => FILE_SCHEME + path,
  };
}

/** A MediaStore that copies each file within `fileStore`, and returns file URLs. */
export function createOnDeviceMediaStore(fileStore: FileStore): MediaStore {
  return {
    baseUrl: FILE_SCHEME + STORE_DIRECTORY,
    async upload(file, kind) {
      const content = await fileStore.readText(file.path);
      if (content === null) throw new Error(`file.path ${file.path} does not exist`);
      const path = `${STORE_DIRECTORY}/${kind}/${file.id}.${MEDIA_FORMATS[file.contentType].extension}`;
      await fileStore.writeText(path, content);
      return { url: FILE_SCHEME + path, sizeBytes: file.sizeBytes };
    },
    remove: (url) => fileStore.deleteFile(url.replace(FILE_SCHEME, '')),
  };
}
