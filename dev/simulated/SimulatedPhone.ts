import { createStore } from 'zustand/vanilla';

import type { AppServices } from '@/lib/platform/appServices';
import type { DeviceStatus } from '@/lib/platform/device/deviceStatus';
import { AppRuntime } from '@/lib/services/AppRuntime';
import type { SessionServices } from '@/lib/services/sessionServices';

import { closeBackend, createEmulatorBackend, setBackendReachable, signInAsUser } from './emulatorBackend';
import { MemoryFileStore } from './MemoryFileStore';
import { waitUntil } from './waitUntil';

/** The app's runtime on stand-ins, with the controls of its hardware. It runs in Node and in a browser. */
export class SimulatedPhone {
  readonly deviceStatus = createStore<DeviceStatus>(() => ({ isOnline: true, isForeground: true }));
  readonly reportedErrors: unknown[] = [];
  readonly services: AppServices;
  readonly runtime: AppRuntime;

  constructor(overrides: Partial<AppServices> = {}) {
    this.services = {
      backend: overrides.backend ?? createEmulatorBackend(crypto.randomUUID()),
      fileStore: new MemoryFileStore(),
      errorReporter: { reportError: (error) => this.reportedErrors.push(error) },
      deviceStatus: this.deviceStatus,
      regionCode: 'FR',
      createId: () => crypto.randomUUID(),
      restartApp: () => undefined,
      ...overrides,
    };
    this.runtime = new AppRuntime(this.services);
  }

  /** The signed-in user's services. */
  get session(): SessionServices {
    const { session, status } = this.runtime.store.getState();
    if (!session)
      throw new Error(`No session is running; status is ${status}`, { cause: this.reportedErrors.at(-1) });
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

  async shutDown(): Promise<void> {
    await this.runtime.stop();
    await closeBackend(this.services.backend);
  }
}
