import { MEGABYTE } from '@/domain/media/limits';
import { createCaller, createIsolatedContext } from '@/tests/support/serverContext';
import { isObjectStored, storeImage } from '@/tests/support/storedMedia';

import { deleteUserMediaData } from '../deleteUserData';
import { deleteMedia, deleteMediaObjects, presignUpload } from '../mediaObjects';

const REQUEST = { mediaId: crypto.randomUUID(), contentType: 'image/jpeg', sizeBytes: 6 };

let context;
let ownerId;

beforeEach(() => {
  context = createIsolatedContext();
  ownerId = crypto.randomUUID();
});

test('the key is the caller’s id and the media id, so a retry creates no second object', async () => {
  const { url } = await presignUpload(context, createCaller(ownerId), REQUEST);

  expect(url).toBe(`${context.objectStorage.publicBaseUrl}/${ownerId}/${REQUEST.mediaId}.jpg`);
});

test.each([
  ['image/jpeg', 10],
  ['audio/mp4', 10],
  ['video/mp4', 100],
])('%s over %d MB is refused', async (contentType, megabytes) => {
  const request = { ...REQUEST, contentType, sizeBytes: megabytes * MEGABYTE + 1 };

  await expect(presignUpload(context, createCaller(ownerId), request)).rejects.toThrow('media/TOO_LARGE');
});

test('only the uploader can remove an object', async () => {
  const { url } = await storeImage(context, ownerId);

  await expect(deleteMedia(context, createCaller('stranger'), { url })).rejects.toThrow('common/FORBIDDEN');
});

test('a URL with path traversal is refused', async () => {
  const url = `${context.objectStorage.publicBaseUrl}/stranger/../${ownerId}/photo.jpg`;

  await expect(deleteMedia(context, createCaller('stranger'), { url })).rejects.toThrow('common/FORBIDDEN');
});

test('deleting a document’s media skips an object of another user', async () => {
  const { url } = await storeImage(context, ownerId);

  await deleteMediaObjects(context, 'stranger', [url]);

  expect(await isObjectStored(url)).toBe(true);
});

test('deleting an account removes its objects and no others', async () => {
  const images = [await storeImage(context, ownerId), await storeImage(context, `${ownerId}-other`)];

  await deleteUserMediaData(context, ownerId);

  expect(await Promise.all(images.map(({ url }) => isObjectStored(url)))).toEqual([false, true]);
});
