import { reloadAppAsync } from 'expo';
import { randomUUID } from 'expo-crypto';
import { getLocales } from 'expo-localization';

import type { AppServices } from './appServices';
import { createNativeDeviceStatus } from './device/nativeDeviceStatus';
import { expoFileStore } from './files/expoFileStore';

/** Returns the adapters for the phone itself, which do not depend on the server in use. */
export function createDeviceServices(): Omit<AppServices, 'backend' | 'errorReporter'> {
  return {
    fileStore: expoFileStore,
    deviceStatus: createNativeDeviceStatus(),
    regionCode: getLocales()[0].regionCode,
    createId: randomUUID,
    restartApp: () => void reloadAppAsync(),
  };
}
