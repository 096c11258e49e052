import type { Backend } from '@/lib/api/backend';

import type { DeviceStatusStore } from './device/deviceStatus';
import type { ErrorReporter } from './errors/errorReporter';
import type { FileStore } from './files/fileStore';

/** Everything outside the JavaScript runtime that the app uses. An entry point supplies it. */
export interface AppServices {
  backend: Backend;
  fileStore: FileStore;
  errorReporter: ErrorReporter;
  deviceStatus: DeviceStatusStore;
  /** The ISO 3166 code of the device's region setting. */
  regionCode: string | null;
  /** Returns a random UUID. */
  createId: () => string;
  restartApp: () => void;
}
