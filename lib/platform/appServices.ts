import type { Backend } from '@/lib/api/backend';

import type { AudioOutput } from './audio/audioOutput';
import type { DeviceStatusStore } from './device/deviceStatus';
import type { DocumentExchange } from './documents/documentExchange';
import type { ErrorReporter } from './errors/errorReporter';
import type { FileStore } from './files/fileStore';
import type { PendingLinkStore } from './links/pendingLink';
import type { LocationProvider } from './location/locationProvider';
import type { MediaServices } from './media/mediaServices';
import type { DevicePermissions } from './permissions/devicePermissions';
import type { PushService } from './push/pushService';

/** Everything outside the JavaScript runtime that the app uses. An entry point supplies it. */
export interface AppServices extends MediaServices {
  backend: Backend;
  fileStore: FileStore;
  errorReporter: ErrorReporter;
  deviceStatus: DeviceStatusStore;
  locationProvider: LocationProvider;
  audioOutput: AudioOutput;
  documentExchange: DocumentExchange;
  pushService: PushService;
  pendingLink: PendingLinkStore;
  permissions: DevicePermissions;
  /** The ISO 3166 code of the device's region setting. */
  regionCode: string | null;
  /** Returns a random UUID. */
  createId: () => string;
  restartApp: () => void;
}
