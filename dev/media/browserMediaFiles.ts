import { MEDIA_FORMATS } from '@/domain/media/media';
import { eraseVideoMetadata } from '@/domain/media/video/eraseVideoMetadata';
import type { Backend } from '@/lib/api/backend';
import { createPresignedMediaStore } from '@/lib/api/mediaStore';
import type { MediaFiles, MediaStore } from '@/lib/platform/media/mediaServices';

import { getDevMediaBaseUrl } from './mediaAddresses';

async function fetchBytes(uri: string): Promise<Uint8Array<ArrayBuffer>> {
  const response = await fetch(uri);
  if (!response.ok) throw new Error(`GET ${uri} responded with status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}

/** Session storage is too small for media, so a phone's local files are in a directory of the dev server. */
export const browserMediaFiles: MediaFiles = {
  async importFile({ uri, contentType }, path) {
    const body = await fetchBytes(uri);
    if (MEDIA_FORMATS[contentType].kind === 'video') {
      eraseVideoMetadata({
        sizeBytes: body.length,
        readBytes: (offset, length) => body.subarray(offset, offset + length),
        writeBytes: (offset, bytes) => body.set(bytes, offset),
      });
    }
    await fetch(browserMediaFiles.getUri(path), {
      method: 'PUT',
      headers: { 'Content-Type': contentType },
      body,
    });
    return body.length;
  },
  getUri: (path) => `${getDevMediaBaseUrl()}/local-files/${path.replaceAll('/', '_')}`,
};

/** The production store, against the dev server's bucket, so that two phones see each other's media. */
export function createBrowserMediaStore(backend: Backend): MediaStore {
  return createPresignedMediaStore(backend, getDevMediaBaseUrl(), async (file, uploadUrl, { signal }) => {
    const body = await fetchBytes(browserMediaFiles.getUri(file.path));
    const headers = { 'Content-Type': file.contentType };
    return (await fetch(uploadUrl, { method: 'PUT', headers, body, signal })).status;
  });
}
