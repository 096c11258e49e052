import type { AppServices } from '@/lib/platform/appServices';
import type { UserStorage } from '@/lib/storage/UserStorage';

/** The first constructor argument of every session service. */
export interface SessionContext extends AppServices {
  userId: string;
  storage: UserStorage;
}

/** An object that lives from sign-in to sign-out, whether or not any UI is mounted. */
export interface SessionService {
  /** Loads stored state and attaches listeners. It must not wait for the network: the splash screen waits for it. */
  start?(): Promise<void> | void;
  /** Releases every listener, timer and device subscription. */
  stop?(): Promise<void> | void;
  /** Runs before sign-out, while the user's credentials are still valid. */
  prepareSignOut?(): Promise<void>;
  /** The number of items that the server has not received, for the sign-out warning. */
  countUnsentItems?(): number;
}
