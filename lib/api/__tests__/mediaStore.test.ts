import { getDevMediaBaseUrl } from '@/dev/media/mediaAddresses';
import { createLocalMedia } from '@/tests/support/media';
import { startPhone } from '@/tests/support/phones';
import { IMAGE_CONTENT, putObject } from '@/tests/support/storedMedia';
import { createUser } from '@/tests/support/users';

import { createPresignedMediaStore } from '../mediaStore';

async function createMediaStore(putFile = (_file, uploadUrl) => putObject(uploadUrl)) {
  const phone = await startPhone(await createUser('Theo'));
  return createPresignedMediaStore(phone.services.backend, getDevMediaBaseUrl(), putFile);
}

function uploadImage(mediaStore) {
  return mediaStore.upload(createLocalMedia({ sizeBytes: IMAGE_CONTENT.length }), 'image', {});
}

test('an uploaded file is readable at its URL', async () => {
  const { url } = await uploadImage(await createMediaStore());

  expect(await (await fetch(url)).text()).toBe(IMAGE_CONTENT);
});

test('a removed file is gone', async () => {
  const mediaStore = await createMediaStore();
  const { url } = await uploadImage(mediaStore);

  await mediaStore.remove(url);

  expect((await fetch(url)).status).toBe(404);
});

test('an upload that the bucket answers with 403 fails', async () => {
  const mediaStore = await createMediaStore(async () => 403);

  await expect(uploadImage(mediaStore)).rejects.toThrow('media/UPLOAD_FAILED');
});
