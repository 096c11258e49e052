import { AwsClient } from 'aws4fetch';

import { waitUntil } from '@/dev/simulated/waitUntil';
import { deleteUserMediaData } from '@/functions/src/media/deleteUserData';
import { deleteMedia } from '@/functions/src/media/mediaObjects';
import { createS3ObjectStorage } from '@/functions/src/media/objectStorage';
import { createCaller, createIsolatedContext } from '@/tests/support/serverContext';
import {
  IMAGE_CONTENT,
  isObjectStored,
  presignImage,
  putObject,
  storeImage,
} from '@/tests/support/storedMedia';

// The defaults match seaweedfs.json. Another server needs a bucket that anyone may read.
const endpoint = process.env.S3_ENDPOINT;
const bucket = process.env.S3_BUCKET ?? 'flockway-test';
const credentials = {
  region: process.env.S3_REGION ?? 'us-east-1',
  accessKeyId: process.env.S3_ACCESS_KEY_ID ?? 'test-access-key',
  secretAccessKey: process.env.S3_SECRET_ACCESS_KEY ?? 'test-secret-key',
};

(endpoint ? describe : describe.skip)('the S3 server at S3_ENDPOINT', () => {
  const publicBaseUrl = `${endpoint}/${bucket}`;
  let context;
  let ownerId;

  beforeAll(async () => {
    const client = new AwsClient({ ...credentials, service: 's3' });
    // The server may still be starting. 409 means that the bucket exists.
    await waitUntil(async () =>
      [200, 409].includes((await client.fetch(publicBaseUrl, { method: 'PUT' })).status),
    );
  });

  beforeEach(() => {
    context = createIsolatedContext({
      objectStorage: createS3ObjectStorage({ ...credentials, endpoint, bucket, publicBaseUrl }),
    });
    ownerId = crypto.randomUUID();
  });

  afterEach(() => deleteUserMediaData(context, ownerId));

  test('serves a presigned upload at its public URL', async () => {
    const { url } = await storeImage(context, ownerId);

    expect(await (await fetch(url)).text()).toBe(IMAGE_CONTENT);
  });

  test.each([
    ['size', { body: `${IMAGE_CONTENT} and more` }],
    ['type', { contentType: 'text/html' }],
  ])('refuses an upload with another %s than was signed', async (_property, content) => {
    const { uploadUrl } = await presignImage(context, ownerId);

    expect(await putObject(uploadUrl, content)).toBe(403);
  });

  test('refuses an upload under another user’s prefix', async () => {
    const { uploadUrl } = await presignImage(context, ownerId);

    expect(await putObject(uploadUrl.replace(ownerId, 'stranger'))).toBe(403);
  });

  test('removes an object for its uploader', async () => {
    const { url } = await storeImage(context, ownerId);

    await deleteMedia(context, createCaller(ownerId), { url });

    expect(await isObjectStored(url)).toBe(false);
  });

  test('accepts the removal of an absent object', async () => {
    const { url } = await presignImage(context, ownerId);

    await expect(deleteMedia(context, createCaller(ownerId), { url })).resolves.toBeNull();
  });

  test('removes every object of a deleted account', async () => {
    const images = [await storeImage(context, ownerId), await storeImage(context, ownerId)];

    await deleteUserMediaData(context, ownerId);

    expect(await Promise.all(images.map(({ url }) => isObjectStored(url)))).toEqual([false, false]);
  });
});
