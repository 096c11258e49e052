import { AppError } from '@/domain/errors';
import { type LocalMedia, MEDIA_FORMATS } from '@/domain/media/media';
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

function getStorePath({ id, kind, contentType }: LocalMedia): string {
  return `${STORE_DIRECTORY}/${kind}/${id}.${MEDIA_FORMATS[contentType].extension}`;
}

/** A MediaStore that copies each file within `fileStore`, and returns file URLs. */
export function createOnDeviceMediaStore(fileStore: FileStore): MediaStore {
  return {
    baseUrl: FILE_SCHEME + STORE_DIRECTORY,
    getUrl: (file) => FILE_SCHEME + getStorePath(file),
    async upload(file) {
      const content = await fileStore.readText(file.path);
      if (content === null) throw new Error(`file.path ${file.path} does not exist`);
      const path = getStorePath(file);
      await fileStore.writeText(path, content);
      return { url: FILE_SCHEME + path, sizeBytes: file.sizeBytes };
    },
    remove: (url) => fileStore.deleteFile(url.replace(FILE_SCHEME, '')),
  };
}
