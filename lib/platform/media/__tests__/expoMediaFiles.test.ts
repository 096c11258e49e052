import { readFileSync } from 'node:fs';

import { File, Paths } from 'expo-file-system';

import { expoMediaFiles, putExpoFile } from '../expoMediaFiles';

const PATH = 'users/theo/media/clip.mov';
const VIDEO = readFileSync('tests/fixtures/media/user-data-location.mov');

function createPickedVideo() {
  const file = new File(Paths.cache, 'picked.mov');
  file.create({ overwrite: true });
  file.write(new Uint8Array(VIDEO));
  return { uri: file.uri, contentType: 'video/quicktime', durationS: 2 };
}

afterEach(() => {
  jest.restoreAllMocks();
  const file = new File(Paths.document, PATH);
  if (file.exists) file.delete();
});

test('an import returns the size of the file', async () => {
  await expect(expoMediaFiles.importFile(createPickedVideo(), PATH)).resolves.toBe(VIDEO.length);
});

test('an imported video holds no GPS tags', async () => {
  await expoMediaFiles.importFile(createPickedVideo(), PATH);

  const bytes = await new File(expoMediaFiles.getUri(PATH)).bytes();

  expect(Buffer.from(bytes).includes('43.7384')).toBe(false);
});

test('a file that cannot be moved is a storage failure', async () => {
  const purgedFile = { uri: new File(Paths.cache, 'purged.jpg').uri, contentType: 'image/jpeg' };

  await expect(expoMediaFiles.importFile(purgedFile, PATH)).rejects.toThrow('common/STORAGE_FAILED');
});

describe('putExpoFile', () => {
  const media = { path: PATH, contentType: 'video/quicktime' };

  test('sends a PUT with the signed content type', async () => {
    const upload = jest.spyOn(File.prototype, 'upload').mockResolvedValue({ status: 200 });

    await putExpoFile(media, 'https://bucket.example.com/key', {});

    expect(upload).toHaveBeenCalledWith(
      'https://bucket.example.com/key',
      expect.objectContaining({ httpMethod: 'PUT', headers: { 'Content-Type': 'video/quicktime' } }),
    );
  });

  test('reports progress as a fraction', async () => {
    const onProgress = jest.fn();
    jest.spyOn(File.prototype, 'upload').mockImplementation(async (_url, options) => {
      options.onProgress({ bytesSent: 25, totalBytes: 100 });
      return { status: 200 };
    });

    await putExpoFile(media, 'https://bucket.example.com/key', { onProgress });

    expect(onProgress).toHaveBeenCalledWith(0.25);
  });
});
