import { reloadAppAsync } from 'expo';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import type { AppServices } from './appServices';
import { createNativeDeviceStatus } from './device/nativeDeviceStatus';
import { expoFileStore } from './files/expoFileStore';
import { ExpoLocationProvider } from './location/ExpoLocationProvider';
import { expoAudioOutput } from './audio/expoAudioOutput';
import { expoPushService } from './push/expoPushService';
import { expoDevicePermissions } from './permissions/expoDevicePermissions';
import { expoMediaFiles } from './media/expoMediaFiles';
import { expoMediaPicker } from './media/expoMediaPicker';
import { expoMicrophone } from './media/expoMicrophone';
import { ExpoClipPlayer } from './media/ExpoClipPlayer';
import { createExpoPendingLink } from './links/expoPendingLink';
import { expoDocumentExchange } from './documents/expoDocumentExchange';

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
