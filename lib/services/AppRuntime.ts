import { createStore } from 'zustand/vanilla';

import { signOutUser, subscribeToUserId } from '@/lib/api/auth';
import type { AppServices } from '@/lib/platform/appServices';
import { SerialQueue } from '@/lib/utils/SerialQueue';
import type { ReadableStore, Unsubscribe } from '@/lib/utils/store';

import { purgeDeletedAccounts } from './account/purgeDeletedAccounts';
import { forwardFixesToSession } from './location/forwardFixes';
import { revokePushWhileSignedOut } from './push/revokePushWhileSignedOut';
import { UserSession } from './UserSession';

type RuntimeState =
  | { status: 'loading' | 'signedOut' | 'failed'; session: null }
  | { status: 'signedIn'; session: UserSession };

/**
 * Keeps one UserSession running for the signed-in user. An entry point creates it outside React,
 * because a background location update starts the process without mounting a component.
 */
export class AppRuntime {
  private readonly state = createStore<RuntimeState>(() => ({ status: 'loading', session: null }));
  private readonly transitions = new SerialQueue();
  private readonly subscriptions: Unsubscribe[];
  readonly store: ReadableStore<RuntimeState> = this.state;

  constructor(readonly services: AppServices) {
    forwardFixesToSession(services.locationProvider, this.state);
    this.subscriptions = [
      subscribeToUserId(services.backend, (userId) => {
        void this.switchUser(userId);
        void this.purgeAccountsIfSignedOut();
      }),
      services.deviceStatus.subscribe(() => void this.purgeAccountsIfSignedOut()),
      revokePushWhileSignedOut(services),
    ];
  }

  async signOut(): Promise<void> {
    await this.state.getState().session?.prepareSignOut();
    await signOutUser(this.services.backend);
    await this.switchUser(null);
  }

  /** Stops the session without signing out. */
  stop(): Promise<void> {
    this.subscriptions.forEach((unsubscribe) => unsubscribe());
    return this.switchUser(null);
  }

  private switchUser(userId: string | null): Promise<void> {
    return this.transitions.runTask(async () => {
      const previousSession = this.state.getState().session;
      if (previousSession || userId === null) this.state.setState({ status: 'signedOut', session: null });
      await previousSession?.stop();
      if (userId !== null) await this.startSession(userId);
    });
  }

  private async purgeAccountsIfSignedOut(): Promise<void> {
    const { deviceStatus, errorReporter } = this.services;
    // Read after the queued transitions, because a session can write files until it has stopped.
    const { status } = await this.transitions.runTask(async () => this.state.getState());
    if (status !== 'signedOut' || !deviceStatus.getState().isOnline) return;
    await purgeDeletedAccounts(this.services).catch(errorReporter.reportError);
  }

  private async startSession(userId: string): Promise<void> {
    const session = new UserSession(this.services, userId);
    session.services.ownProfile.store.subscribe(({ profile }, previousState) => {
      // Deleting an account, from this phone or another, removes its profile last.
      if (previousState.profile && !profile) this.signOut().catch(this.services.errorReporter.reportError);
    });

    try {
      await session.start();
      this.state.setState({ status: 'signedIn', session });
    } catch (error) {
      // Running with state that failed to load would overwrite the user's files.
      this.services.errorReporter.reportError(error);
      await session.stop();
      this.state.setState({ status: 'failed', session: null });
    }
  }
}
