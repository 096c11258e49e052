import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  type ImagePickerAsset,
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';

import { AppError } from '@/domain/errors';
import { MAX_VIDEO_DURATION_S } from '@/domain/media/limits';
import { SECOND_MS } from '@/domain/time';

import type { CapturedFile, MediaPicker, PickSource } from './mediaServices';

const MAX_PHOTO_EDGE_PX = 2048;
const MAX_AVATAR_EDGE_PX = 512;
const JPEG_QUALITY = 0.8;

async function pickAssets(source: PickSource, options: ImagePickerOptions): Promise<ImagePickerAsset[]> {
  // The system's photo picker runs outside the app, and needs no permission.
  if (source === 'library') return (await launchImageLibraryAsync(options)).assets ?? [];

  const { granted } = await requestCameraPermissionsAsync();
  if (!granted) throw new AppError('media/CAMERA_DENIED');
  return (await launchCameraAsync(options)).assets ?? [];
}

/** Decoding applies the EXIF orientation, and encoding writes pixels only, which drops the GPS tags. */
async function encodeImage(uri: string, maxEdgePx: number): Promise<CapturedFile> {
  const manipulator = ImageManipulator.manipulate(uri);
  try {
    const original = await manipulator.renderAsync();
    const scale = maxEdgePx / Math.max(original.width, original.height);
    if (scale < 1) manipulator.resize({ width: Math.round(original.width * scale) });
    const resized = await manipulator.renderAsync();
    const result = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    original.release();
    resized.release();
    return { uri: result.uri, contentType: 'image/jpeg', durationS: null };
  } catch (cause) {
    throw new AppError('media/UNSUPPORTED_FILE', {}, { cause });
  } finally {
    manipulator.release();
  }
}

export const expoMediaPicker: MediaPicker = {
  async pickImages({ source, maxCount, isAvatar = false }) {
    const assets = await pickAssets(source, {
      mediaTypes: 'images',
      allowsMultipleSelection: maxCount > 1,
      selectionLimit: maxCount,
      orderedSelection: true,
      allowsEditing: isAvatar,
      aspect: [1, 1],
    });
    const files: CapturedFile[] = [];
    // Older Android pickers ignore `selectionLimit`. A decoded photo takes up to 200 MB, hence one at a time.
    for (const { uri } of assets.slice(0, maxCount)) {
      files.push(await encodeImage(uri, isAvatar ? MAX_AVATAR_EDGE_PX : MAX_PHOTO_EDGE_PX));
    }
    return files;
  },

  async pickVideo(source) {
    const assets = await pickAssets(source, { mediaTypes: 'videos', videoMaxDuration: MAX_VIDEO_DURATION_S });
    return assets.map(({ uri, mimeType, duration }) => ({
      uri,
      contentType: mimeType === 'video/quicktime' ? mimeType : 'video/mp4',
      durationS: duration ? duration / SECOND_MS : null,
    }));
  },
};
