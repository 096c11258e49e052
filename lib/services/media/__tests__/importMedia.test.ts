import { MEGABYTE } from '@/domain/media/limits';
import { getErrorMessage } from '@/lib/i18n/errorMessage';
import { SAMPLE_FILES } from '@/tests/support/media';
import { createMediaContext } from '@/tests/support/mediaContext';

import { importMedia } from '../importMedia';

/** The simulated size of a file is the length of its URI. */
function createFile(kind, sizeBytes) {
  return { ...SAMPLE_FILES[kind], uri: 'x'.repeat(sizeBytes) };
}

test('stores the file under a relative path in the user’s directory', async () => {
  const media = await importMedia(createMediaContext(), SAMPLE_FILES.image);

  expect(media.path).toBe(`users/theo/media/${media.id}.jpg`);
});

test.each([
  ['an image of 10 MB', createFile('image', 10 * MEGABYTE)],
  ['a video of 100 MB', createFile('video', 100 * MEGABYTE)],
  ['a video a few frames over 60 s', { ...SAMPLE_FILES.video, durationS: 60.2 }],
  ['an audio clip of 5 min', { ...SAMPLE_FILES.audio, durationS: 300 }],
])('accepts %s', async (_description, file) => {
  await expect(importMedia(createMediaContext(), file)).resolves.toHaveProperty('sizeBytes', file.uri.length);
});

test.each([
  ['at most 10 MB', createFile('image', 10 * MEGABYTE + 1)],
  ['at most 100 MB', createFile('video', 100 * MEGABYTE + 1)],
  ['at most 60 seconds', { ...SAMPLE_FILES.video, durationS: 61 }],
  ['at most 5 minutes', { ...SAMPLE_FILES.audio, durationS: 301 }],
  ['an MP4 or MOV video', { ...SAMPLE_FILES.video, durationS: null }],
])('the error message contains "%s"', async (expectedText, file) => {
  const message = await importMedia(createMediaContext(), file).catch(getErrorMessage);

  expect(message).toContain(expectedText);
});

test('a refused file is deleted', async () => {
  const context = createMediaContext();

  await importMedia(context, createFile('image', 10 * MEGABYTE + 1)).catch(() => {});

  await expect(context.fileStore.listDirectory('users/theo/media')).resolves.toEqual([]);
});
