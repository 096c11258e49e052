import type { RequestOf, ResponseOf } from '@/domain/callable';
import { AppError } from '@/domain/errors';
import type { deleteMediaContract, presignUploadContract } from '@/domain/media/contracts';
import { assertSizeLimit, MEDIA_FORMATS } from '@/domain/media/media';
import { createObjectKey, getObjectKey, getObjectUrl, getUserKeyPrefix } from '@/domain/media/mediaUrl';
import { HOUR_MS } from '@/domain/time';

import type { Caller } from '@/functions/src/core/callable';
import { enforceRateLimit, type RateLimit } from '@/functions/src/core/rateLimit';
import type { ServerContext } from '@/functions/src/serverContext';

/** Above the 510 files of a full track that was edited offline. */
const UPLOAD_RATE_LIMIT: RateLimit = { name: 'presignUpload', maxCount: 600, windowMs: HOUR_MS };

function getOwnedKey({ objectStorage }: ServerContext, ownerId: string, url: string): string | null {
  const key = getObjectKey(url, objectStorage.publicBaseUrl);
  return key?.startsWith(getUserKeyPrefix(ownerId)) ? key : null;
}

export async function presignUpload(
  context: ServerContext,
  { userId }: Caller,
  { mediaId, contentType, sizeBytes }: RequestOf<typeof presignUploadContract>,
): Promise<ResponseOf<typeof presignUploadContract>> {
  assertSizeLimit(MEDIA_FORMATS[contentType].kind, sizeBytes);
  await enforceRateLimit(context, UPLOAD_RATE_LIMIT, userId);

  const key = createObjectKey(userId, mediaId, contentType);
  return {
    uploadUrl: await context.objectStorage.presignUpload(key, { contentType, sizeBytes }),
    url: getObjectUrl(key, context.objectStorage.publicBaseUrl),
  };
}

export async function deleteMedia(
  context: ServerContext,
  { userId }: Caller,
  { url }: RequestOf<typeof deleteMediaContract>,
): Promise<null> {
  const key = getOwnedKey(context, userId, url);
  if (key === null) throw new AppError('common/FORBIDDEN');
  await context.objectStorage.deleteObject(key);
  return null;
}

/** Deletes the objects among `urls` that `ownerId` uploaded. A user can write anyone's URL into a document. */
export async function deleteMediaObjects(
  context: ServerContext,
  ownerId: string,
  urls: readonly string[],
): Promise<void> {
  const keys = urls.flatMap((url) => getOwnedKey(context, ownerId, url) ?? []);
  await Promise.all(keys.map((key) => context.objectStorage.deleteObject(key)));
}
