import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';

import { AppError } from '@/domain/errors';
import type { LocationFix } from '@/domain/geo/fix';
import { canReceiveFixes, type LocationPermission, type PermissionScope } from '@/domain/location/permission';
import { SECOND_MS } from '@/domain/time';
import type { LocationLevel } from '@/lib/platform/location/locationProvider';
import type { SessionContext, SessionService } from '@/lib/services/sessionService';
import { SerialQueue } from '@/lib/utils/SerialQueue';
import type { ReadableStore, Unsubscribe } from '@/lib/utils/store';
import { awaitWithTimeout } from '@/lib/utils/timeout';

const LEVELS_BY_PRIORITY: LocationLevel[] = ['navigation', 'sharing', 'display'];
const CONSUMER_TIMEOUT_MS = 10 * SECOND_MS;
const SIGNAL_TIMEOUT_MS = 30 * SECOND_MS;
const CURRENT_FIX_TIMEOUT_MS = 15 * SECOND_MS;
const CURRENT_FIX_MAX_AGE_MS = 15 * SECOND_MS;

interface LocationConsumer {
  level: LocationLevel;
  /** In the background, the task is pending until the result settles or `CONSUMER_TIMEOUT_MS` passes. */
  onFix?: (fix: LocationFix) => void | Promise<void>;
}

interface LocationState {
  permission: LocationPermission;
  lastFix: LocationFix | null;
  /** True after `SIGNAL_TIMEOUT_MS` without a fix while navigating. */
  isSignalLost: boolean;
}

/** Holds one location subscription at the level of its most demanding consumer, and none without one. */
export class LocationService implements SessionService {
  private readonly state = createStore<LocationState>(() => ({
    permission: {
      foreground: 'undetermined',
      background: 'undetermined',
      isPrecise: true,
      isServiceEnabled: true,
    },
    lastFix: null,
    isSignalLost: false,
  }));
  private readonly consumers = new Set<LocationConsumer>();
  private readonly subscriptionChanges = new SerialQueue();
  /** `unknown` forces a provider call: a previous process may have left updates running, or they stalled. */
  private activeLevel: LocationLevel | 'unknown' | null = 'unknown';
  private signalTimer: ReturnType<typeof setInterval> | undefined;
  private unsubscribeFromDevice: Unsubscribe | null = null;
  private hasOfferedBackgroundAccess = false;
  readonly store: ReadableStore<LocationState> = this.state;

  constructor(
    private readonly context: Pick<SessionContext, 'locationProvider' | 'deviceStatus' | 'errorReporter'>,
  ) {}

  async start(): Promise<void> {
    const { deviceStatus, errorReporter } = this.context;
    await this.readPermission().catch(errorReporter.reportError);
    this.unsubscribeFromDevice = deviceStatus.subscribe((status, previousStatus) => {
      if (status.isForeground === previousStatus.isForeground) return;
      // The user may have changed the permission in Settings.
      if (status.isForeground) this.refreshPermission().catch(errorReporter.reportError);
      else void this.updateSubscription();
    });
  }

  stop(): Promise<void> {
    this.unsubscribeFromDevice?.();
    this.consumers.clear();
    return this.updateSubscription();
  }

  /** Consumers receive each fix in the order of their registration. */
  addConsumer(consumer: LocationConsumer): Unsubscribe {
    this.consumers.add(consumer);
    void this.updateSubscription();
    return () => {
      this.consumers.delete(consumer);
      void this.updateSubscription();
    };
  }

  /** Shows the system's dialog, and resolves with the resulting permission. */
  async requestPermission(scope: PermissionScope = 'foreground'): Promise<LocationPermission> {
    await this.context.locationProvider.requestPermission(scope);
    return this.refreshPermission();
  }

  /** Returns true at most once per launch, and only while the system would ask for background access. */
  claimBackgroundAccessOffer(): boolean {
    const isAvailable = this.state.getState().permission.background === 'undetermined';
    if (!isAvailable || this.hasOfferedBackgroundAccess) return false;
    this.hasOfferedBackgroundAccess = true;
    return true;
  }

  async refreshPermission(): Promise<LocationPermission> {
    await this.readPermission();
    await this.updateSubscription();
    return this.state.getState().permission;
  }

  /** Rejects with `guidance/LOCATION_DENIED` or `guidance/LOCATION_UNAVAILABLE`. */
  async getCurrentFix(): Promise<LocationFix> {
    const { permission, lastFix } = this.state.getState();
    if (!canReceiveFixes(permission)) throw new AppError('guidance/LOCATION_DENIED');
    const isSubscribed = this.getRequiredLevel() !== null;
    if (isSubscribed && lastFix && Date.now() - lastFix.timestampMs <= CURRENT_FIX_MAX_AGE_MS) return lastFix;

    try {
      const fix = await awaitWithTimeout(
        this.context.locationProvider.getCurrentFix(),
        CURRENT_FIX_TIMEOUT_MS,
      );
      this.state.setState({ lastFix: fix });
      return fix;
    } catch (cause) {
      throw new AppError('guidance/LOCATION_UNAVAILABLE', {}, { cause });
    }
  }

  /** Resolves once every consumer has processed `fixes` or timed out. Never rejects. */
  async handleFixes(fixes: LocationFix[]): Promise<void> {
    if (this.getRequiredLevel() === null) {
      this.activeLevel = 'unknown';
      return this.updateSubscription();
    }
    this.restartSignalTimer();
    const deliveries = fixes.flatMap((fix) => {
      this.state.setState({ lastFix: fix, isSignalLost: false });
      return [...this.consumers].map((consumer) => this.deliverFix(consumer, fix));
    });
    // A timeout is routine on a poor connection, and the consumers continue with the next fix.
    await awaitWithTimeout(Promise.all(deliveries), CONSUMER_TIMEOUT_MS).catch(() => undefined);
  }

  private async deliverFix(consumer: LocationConsumer, fix: LocationFix): Promise<void> {
    try {
      await consumer.onFix?.(fix);
    } catch (error) {
      this.context.errorReporter.reportError(error);
    }
  }

  private async readPermission(): Promise<void> {
    const permission = await this.context.locationProvider.getPermission();
    if (shallow(permission, this.state.getState().permission)) return;
    this.state.setState(canReceiveFixes(permission) ? { permission } : { permission, lastFix: null });
  }

  private getRequiredLevel(): LocationLevel | null {
    if (!canReceiveFixes(this.state.getState().permission)) return null;
    const levels = [...this.consumers].map((consumer) => consumer.level);
    const level = LEVELS_BY_PRIORITY.find((candidate) => levels.includes(candidate)) ?? null;
    return level === 'display' && !this.context.deviceStatus.getState().isForeground ? null : level;
  }

  private updateSubscription(): Promise<void> {
    const { locationProvider, deviceStatus, errorReporter } = this.context;
    return this.subscriptionChanges
      .runTask(async () => {
        const level = this.getRequiredLevel();
        if (level === this.activeLevel) return;
        this.restartSignalTimer();
        // Android rejects a service start in the background, so it is deferred until the foreground.
        if (level !== null && !deviceStatus.getState().isForeground) return;

        this.activeLevel = 'unknown';
        await (level === null ? locationProvider.stopUpdates() : locationProvider.startUpdates(level));
        this.activeLevel = level;
      })
      .catch(errorReporter.reportError);
  }

  private restartSignalTimer(): void {
    clearInterval(this.signalTimer);
    if (this.getRequiredLevel() === 'navigation') {
      this.signalTimer = setInterval(() => this.handleSignalTimeout(), SIGNAL_TIMEOUT_MS);
    } else if (this.state.getState().isSignalLost) {
      this.state.setState({ isSignalLost: false });
    }
  }

  private handleSignalTimeout(): void {
    this.state.setState({ isSignalLost: true });
    this.activeLevel = 'unknown';
    void this.updateSubscription();
  }
}
