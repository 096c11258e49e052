import { createStore } from 'zustand/vanilla';

import { SimulatedMediaPicker } from '@/dev/media/SimulatedMediaPicker';
import { createSimulatedMediaServices } from '@/dev/media/simulatedMediaServices';
import { SimulatedMicrophone } from '@/dev/media/SimulatedMicrophone';
import { UserStorage } from '@/lib/storage/UserStorage';

import { FaultyFileStore } from './FaultyFileStore';

/** The part of a SessionContext that the media services use, without a backend. */
export function createMediaContext(fileStore = new FaultyFileStore()) {
  const device = {
    fileStore,
    errorReporter: { reportError: () => {} },
    deviceStatus: createStore(() => ({ isOnline: true, isForeground: true })),
    uploadFaults: createStore(() => ({ shouldFail: false, delayMs: 0 })),
    mediaPicker: new SimulatedMediaPicker(),
    microphone: new SimulatedMicrophone(),
    createId: () => crypto.randomUUID(),
  };
  return {
    ...createSimulatedMediaServices(device, fileStore, {}),
    ...device,
    userId: 'theo',
    storage: new UserStorage(device, 'theo'),
  };
}
