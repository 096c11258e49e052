import { presignUpload } from '@/functions/src/media/mediaObjects';
import type { ServerContext } from '@/functions/src/serverContext';

import { createMediaRef } from './media';
import { createCaller } from './serverContext';

export const IMAGE_CONTENT = 'pixels';

export function presignImage(context: ServerContext, ownerId: string) {
  const request = {
    mediaId: crypto.randomUUID(),
    contentType: 'image/jpeg',
    sizeBytes: IMAGE_CONTENT.length,
  };
  return presignUpload(context, createCaller(ownerId), request);
}

/** Returns the status code. */
export async function putObject(
  uploadUrl: string,
  { body = IMAGE_CONTENT, contentType = 'image/jpeg' } = {},
) {
  return (await fetch(uploadUrl, { method: 'PUT', headers: { 'Content-Type': contentType }, body })).status;
}

/** Uploads an image to the context's bucket, as the app of `ownerId` would. */
export async function storeImage(context: ServerContext, ownerId: string) {
  const { uploadUrl, url } = await presignImage(context, ownerId);
  expect(await putObject(uploadUrl)).toBe(200);
  return createMediaRef({ url });
}

export async function isObjectStored(url: string) {
  return (await fetch(url, { method: 'HEAD' })).ok;
}
