import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';

import { expoMediaPicker } from '../expoMediaPicker';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

const LIBRARY_OPTIONS = { source: 'library', maxCount: 2 };

function mockPickedImages({ width = 800, height = 600, count = 1 } = {}) {
  const image = { width, height, saveAsync: async () => ({ uri: 'encoded.jpg' }), release() {} };
  const manipulator = { resize: jest.fn(), renderAsync: jest.fn(async () => image), release() {} };
  ImageManipulator.manipulate.mockReturnValue(manipulator);
  launchImageLibraryAsync.mockResolvedValue({ assets: Array(count).fill({ uri: 'geotagged.heic' }) });
  return manipulator;
}

test('a small photo is also re-encoded, so that its GPS tags are never uploaded', async () => {
  mockPickedImages();

  await expect(expoMediaPicker.pickImages(LIBRARY_OPTIONS)).resolves.toEqual([
    { uri: 'encoded.jpg', contentType: 'image/jpeg', durationS: null },
  ]);
});

test.each([
  ['a landscape photo', { width: 4000, height: 3000 }, false, [[{ width: 2048 }]]],
  ['a portrait photo', { width: 3000, height: 4000 }, false, [[{ width: 1536 }]]],
  ['an avatar', { width: 3000, height: 3000 }, true, [[{ width: 512 }]]],
  ['a small photo', { width: 800, height: 600 }, false, []],
])(
  '%s is reduced to the longest edge and never enlarged',
  async (_description, size, isAvatar, expectedCalls) => {
    const manipulator = mockPickedImages(size);

    await expoMediaPicker.pickImages({ ...LIBRARY_OPTIONS, isAvatar });

    expect(manipulator.resize.mock.calls).toEqual(expectedCalls);
  },
);

test('photos beyond the limit are ignored', async () => {
  mockPickedImages({ count: 3 });

  await expect(expoMediaPicker.pickImages(LIBRARY_OPTIONS)).resolves.toHaveLength(2);
});

test('a file that cannot be decoded is refused', async () => {
  mockPickedImages().renderAsync.mockRejectedValue(new Error('Corrupted image data'));

  await expect(expoMediaPicker.pickImages(LIBRARY_OPTIONS)).rejects.toThrow('media/UNSUPPORTED_FILE');
});

test('cancelling picks nothing', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });

  await expect(expoMediaPicker.pickImages(LIBRARY_OPTIONS)).resolves.toEqual([]);
});

test('the camera needs its permission', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(expoMediaPicker.pickVideo('camera')).rejects.toThrow('media/CAMERA_DENIED');
});

test('the duration of a video is converted to seconds', async () => {
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: 'clip.mov', mimeType: 'video/quicktime', duration: 12_500 }],
  });

  await expect(expoMediaPicker.pickVideo('library')).resolves.toEqual([
    { uri: 'clip.mov', contentType: 'video/quicktime', durationS: 12.5 },
  ]);
});
