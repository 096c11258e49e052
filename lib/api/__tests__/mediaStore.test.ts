import { getDevMediaBaseUrl } from '@/dev/media/mediaAddresses';
import { createLocalMedia } from '@/tests/support/media';
import { startPhone } from '@/tests/support/phones';
import { IMAGE_CONTENT, putObject } from '@/tests/support/storedMedia';
import { createUser } from '@/tests/support/users';

import { createPresignedMediaStore } from '../mediaStore';

let user;

async function createMediaStore(putFile = (_file, uploadUrl) => putObject(uploadUrl)) {
  const phone = await startPhone(user);
  return createPresignedMediaStore(phone.services.backend, getDevMediaBaseUrl(), putFile);
}

function uploadImage(mediaStore) {
  return mediaStore.upload(createLocalMedia({ sizeBytes: IMAGE_CONTENT.length }), 'image', {});
}

beforeEach(async () => {
  user = await createUser('Theo');
});

test('getUrl returns the URL that the upload receives', async () => {
  const mediaStore = await createMediaStore();
  const image = createLocalMedia({ sizeBytes: IMAGE_CONTENT.length });

  const { url } = await mediaStore.upload(image, 'image', {});

  expect(mediaStore.getUrl(image, user.id)).toBe(url);
});

test('an uploaded file is readable at its URL', async () => {
  const { url } = await uploadImage(await createMediaStore());

  expect(await (await fetch(url)).text()).toBe(IMAGE_CONTENT);
});

test('the URL of a removed file returns 404', async () => {
  const mediaStore = await createMediaStore();
  const { url } = await uploadImage(mediaStore);

  await mediaStore.remove(url);

  expect((await fetch(url)).status).toBe(404);
});

test('an upload that the bucket rejects with 403 fails', async () => {
  const mediaStore = await createMediaStore(async () => 403);

  await expect(uploadImage(mediaStore)).rejects.toThrow('media/UPLOAD_FAILED');
});
