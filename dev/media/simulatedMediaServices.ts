import type { AppServices } from '@/lib/platform/appServices';
import type { FileStore } from '@/lib/platform/files/fileStore';
import type { MediaServices } from '@/lib/platform/media/mediaServices';
import type { ReadableStore } from '@/lib/utils/store';

import { createOnDeviceMediaStore, createSimulatedMediaFiles } from './onDeviceMedia';
import { createSimulatedClipPlayer } from './simulatedClipPlayer';
import { injectUploadFaults, type UploadFaults } from './uploadFaults';

interface MediaHardware extends Pick<AppServices, 'deviceStatus' | 'mediaPicker' | 'microphone'> {
  uploadFaults: ReadableStore<UploadFaults>;
}

/** `uploadFaults` also applies to a `mediaStore` from `overrides`. */
export function createSimulatedMediaServices(
  { deviceStatus, mediaPicker, microphone, uploadFaults }: MediaHardware,
  fileStore: FileStore,
  overrides: Partial<MediaServices>,
): MediaServices {
  const mediaStore = overrides.mediaStore ?? createOnDeviceMediaStore(fileStore);
  return {
    mediaPicker,
    microphone,
    mediaStore: injectUploadFaults(mediaStore, uploadFaults, deviceStatus),
    mediaFiles: overrides.mediaFiles ?? createSimulatedMediaFiles(fileStore),
    clipPlayer: overrides.clipPlayer ?? createSimulatedClipPlayer(),
  };
}
