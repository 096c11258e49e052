import { SECOND_MS } from '@/domain/time';
import type { AppServices } from '@/lib/platform/appServices';
import { UserStorage } from '@/lib/storage/UserStorage';
import { awaitWithTimeout } from '@/lib/utils/timeout';

import type { SessionContext, SessionService } from './sessionService';
import { createSessionServices, type SessionServices } from './sessionServices';

const SIGN_OUT_TIMEOUT_MS = 5 * SECOND_MS;

/** The lifecycle of one signed-in user's services. */
export class UserSession {
  readonly context: SessionContext;
  readonly services: SessionServices;
  /** In dependency order. */
  private readonly serviceList: SessionService[];

  constructor(appServices: AppServices, userId: string) {
    this.context = { ...appServices, userId, storage: new UserStorage(appServices, userId) };
    this.services = createSessionServices(this.context);
    this.serviceList = Object.values({ ...this.services });
  }

  async start(): Promise<void> {
    for (const service of this.serviceList) await service.start?.();
  }

  /** Stops every service, also when one of them fails. */
  async stop(): Promise<void> {
    for (const service of [...this.serviceList].reverse()) {
      try {
        await service.stop?.();
      } catch (error) {
        this.context.errorReporter.reportError(error);
      }
    }
  }

  /** Never rejects, and takes at most `SIGN_OUT_TIMEOUT_MS`, so that signing out also works offline. */
  async prepareSignOut(): Promise<void> {
    const preparations = this.serviceList.map(async (service) => service.prepareSignOut?.());
    await Promise.all(
      preparations.map((preparation) =>
        awaitWithTimeout(preparation, SIGN_OUT_TIMEOUT_MS).catch(this.context.errorReporter.reportError),
      ),
    );
  }

  countUnsentItems(): number {
    return this.serviceList.reduce((count, service) => count + (service.countUnsentItems?.() ?? 0), 0);
  }
}
