import { reloadAppAsync } from 'expo';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import type { AppServices } from './appServices';
import { expoAudioOutput } from './audio/expoAudioOutput';
import { createNativeDeviceStatus } from './device/nativeDeviceStatus';
import { expoDocumentExchange } from './documents/expoDocumentExchange';
import { expoFileStore } from './files/expoFileStore';
import { createExpoPendingLink } from './links/expoPendingLink';
import { ExpoLocationProvider } from './location/ExpoLocationProvider';
import { ExpoClipPlayer } from './media/ExpoClipPlayer';
import { expoMediaFiles } from './media/expoMediaFiles';
import { expoMediaPicker } from './media/expoMediaPicker';
import { expoMicrophone } from './media/expoMicrophone';
import { expoDevicePermissions } from './permissions/expoDevicePermissions';
import { expoPushService } from './push/expoPushService';

/** Returns the adapters for the phone itself, which do not depend on the server in use. */
export function createDeviceServices(): Omit<AppServices, 'backend' | 'errorReporter' | 'mediaStore'> {
  return {
    fileStore: expoFileStore,
    deviceStatus: createNativeDeviceStatus(),
    locationProvider: new ExpoLocationProvider(),
    audioOutput: expoAudioOutput,
    pushService: expoPushService,
    permissions: expoDevicePermissions,
    pendingLink: createExpoPendingLink(),
    mediaFiles: expoMediaFiles,
    mediaPicker: expoMediaPicker,
    microphone: expoMicrophone,
    clipPlayer: new ExpoClipPlayer(),
    documentExchange: expoDocumentExchange,
    regionCode: getLocales()[0].regionCode,
    createId: randomUUID,
    restartApp: () => void reloadAppAsync(),
  };
}
