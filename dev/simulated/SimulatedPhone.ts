import { createStore } from 'zustand/vanilla';

import { SimulatedMediaPicker } from '@/dev/media/SimulatedMediaPicker';
import { createSimulatedMediaServices } from '@/dev/media/simulatedMediaServices';
import { SimulatedMicrophone } from '@/dev/media/SimulatedMicrophone';
import type { UploadFaults } from '@/dev/media/uploadFaults';
import { fetchRegionInfo } from '@/dev/region/regionClient';
import { SimulatedDocumentExchange } from '@/dev/simulated/SimulatedDocumentExchange';
import type { AppServices } from '@/lib/platform/appServices';
import type { DeviceStatus } from '@/lib/platform/device/deviceStatus';
import { createErrorReporter } from '@/lib/platform/errors/errorReporter';
import { AppRuntime } from '@/lib/services/AppRuntime';
import type { SessionServices } from '@/lib/services/sessionServices';

import { closeBackend, createEmulatorBackend, setBackendReachable, signInAsUser } from './emulatorBackend';
import { MemoryFileStore } from './MemoryFileStore';
import { MovementSimulator } from './MovementSimulator';
import { SimulatedAudioOutput } from './SimulatedAudioOutput';
import { SimulatedLocationProvider } from './SimulatedLocationProvider';
import { SimulatedPermissions } from './SimulatedPermissions';
import { SimulatedPushService } from './SimulatedPushService';
import { waitUntil } from './waitUntil';

/** The app's runtime on stand-ins, with the controls of its hardware. It runs in Node and in a browser. */
export class SimulatedPhone {
  readonly deviceStatus = createStore<DeviceStatus>(() => ({ isOnline: true, isForeground: true }));
  readonly gps = new SimulatedLocationProvider(
    this.deviceStatus,
    async () => (await fetchRegionInfo()).start,
  );
  readonly movement = new MovementSimulator(this.gps, () =>
    this.runtime.store.getState().session?.services.guidance.store.getState(),
  );
  readonly audioOutput = new SimulatedAudioOutput();
  readonly permissions = new SimulatedPermissions();
  readonly pushService = new SimulatedPushService(this.permissions);
  readonly mediaPicker = new SimulatedMediaPicker();
  readonly microphone = new SimulatedMicrophone();
  readonly uploadFaults = createStore<UploadFaults>(() => ({ shouldFail: false, delayMs: 0 }));
  readonly documents = new SimulatedDocumentExchange();
  readonly reportedErrors: unknown[] = [];
  readonly services: AppServices;
  readonly runtime: AppRuntime;

  constructor(overrides: Partial<AppServices> = {}) {
    const fileStore = overrides.fileStore ?? new MemoryFileStore();
    this.services = {
      backend: overrides.backend ?? createEmulatorBackend(crypto.randomUUID()),
      fileStore,
      errorReporter: createErrorReporter((error) => this.reportedErrors.push(error)),
      deviceStatus: this.deviceStatus,
      locationProvider: this.gps,
      audioOutput: this.audioOutput,
      pushService: this.pushService,
      permissions: this.permissions,
      pendingLink: createStore<{ url: string | null }>(() => ({ url: null })),
      documentExchange: this.documents,
      regionCode: 'FR',
      createId: () => crypto.randomUUID(),
      restartApp: () => undefined,
      ...overrides,
      ...createSimulatedMediaServices(this, fileStore, overrides),
    };
    this.runtime = new AppRuntime(this.services);
  }

  /** The signed-in user's services. */
  get session(): SessionServices {
    const { session, status } = this.runtime.store.getState();
    if (!session) {
      throw new Error(`No session is running; status is ${status}`, { cause: this.reportedErrors.at(-1) });
    }
    return session.services;
  }

  /** Resolves once the user's session has started. */
  async signIn(userId: string): Promise<void> {
    if (this.runtime.store.getState().session) await this.runtime.signOut();
    await signInAsUser(this.services.backend, userId);
    await waitUntil(() => this.session);
  }

  /** Airplane mode, inverted. */
  async setOnline(isOnline: boolean): Promise<void> {
    await setBackendReachable(this.services.backend, isOnline);
    this.deviceStatus.setState({ isOnline });
  }

  setForeground(isForeground: boolean): void {
    this.deviceStatus.setState({ isForeground });
  }

  openLink(url: string): void {
    this.services.pendingLink.setState({ url });
  }

  async shutDown(): Promise<void> {
    this.movement.stop();
    await this.runtime.stop();
    await closeBackend(this.services.backend);
  }
}
