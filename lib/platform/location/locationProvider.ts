import type { LocationFix } from '@/domain/geo/fix';
import type { LocationPermission, PermissionScope } from '@/domain/location/permission';

/** `display` runs only in the foreground. `sharing` and `navigation` continue with the screen locked. */
export type LocationLevel = 'display' | 'sharing' | 'navigation';

/** Receives fixes, oldest first. In the background, the process is not suspended until it resolves. */
export type FixHandler = (fixes: LocationFix[]) => Promise<void>;

export interface LocationProvider {
  getPermission(): Promise<LocationPermission>;
  /** Shows the system's dialog, and resolves once the user has responded. */
  requestPermission(scope: PermissionScope): Promise<void>;
  openSettings(): Promise<void>;
  getCurrentFix(): Promise<LocationFix>;
  /** Updates outlive the process, so `handler` can be called before any call of `startUpdates`. */
  setFixHandler(handler: FixHandler): void;
  /** Starts or reconfigures the one subscription. Android rejects this call in the background. */
  startUpdates(level: LocationLevel): Promise<void>;
  stopUpdates(): Promise<void>;
}
