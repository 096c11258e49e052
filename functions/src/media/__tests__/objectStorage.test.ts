import { startHttpServer } from '@/tests/support/httpServer';

import { createS3ObjectStorage } from '../objectStorage';

function createStorage(endpoint) {
  return createS3ObjectStorage({
    endpoint,
    region: 'eu-west-3',
    bucket: 'bucket',
    accessKeyId: 'key',
    secretAccessKey: 'secret',
    publicBaseUrl: 'https://media.example.com',
  });
}

test('a presigned URL binds the type and size for 15 minutes', async () => {
  const storage = createStorage('https://s3.example.com/');

  const url = await storage.presignUpload('theo/photo.jpg', { contentType: 'image/jpeg', sizeBytes: 6 });

  expect(Object.fromEntries(new URL(url).searchParams)).toMatchObject({
    'X-Amz-SignedHeaders': 'content-length;content-type;host',
    'X-Amz-Expires': '900',
  });
});

test('a refused deletion rejects with the status', async () => {
  const server = await startHttpServer((response) => response.writeHead(403).end());

  await expect(createStorage(server.url).deleteObject('theo/photo.jpg')).rejects.toThrow('status 403');
});
