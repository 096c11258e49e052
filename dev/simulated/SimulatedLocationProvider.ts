import { createStore } from 'zustand/vanilla';

import type { Coordinate } from '@/domain/geo/coordinate';
import type { LocationFix } from '@/domain/geo/fix';
import { canReceiveFixes, type LocationPermission, type PermissionScope } from '@/domain/location/permission';
import { SECOND_MS } from '@/domain/time';
import type { DeviceStatusStore } from '@/lib/platform/device/deviceStatus';
import type { FixHandler, LocationLevel, LocationProvider } from '@/lib/platform/location/locationProvider';

import { sampleLine, SIMULATED_ACCURACY_M } from './sampleLine';

const APPROXIMATE_ACCURACY_M = 2000;

const FULL_PERMISSION: LocationPermission = {
  foreground: 'granted',
  background: 'granted',
  isPrecise: true,
  isServiceEnabled: true,
};

export const PERMISSION_PRESETS = {
  granted: FULL_PERMISSION,
  foregroundOnly: { ...FULL_PERMISSION, background: 'denied' },
  approximate: { ...FULL_PERMISSION, isPrecise: false },
  undetermined: { ...FULL_PERMISSION, foreground: 'undetermined', background: 'undetermined' },
  denied: { ...FULL_PERMISSION, foreground: 'denied', background: 'denied' },
  serviceDisabled: { ...FULL_PERMISSION, isServiceEnabled: false },
} satisfies Record<string, LocationPermission>;

export type PermissionPreset = keyof typeof PERMISSION_PRESETS;

interface GpsState {
  permission: LocationPermission;
  /** The level of the app's subscription; null without one. */
  level: LocationLevel | null;
  hasSignal: boolean;
}

/** A GPS receiver that emits one fix when updates start, and otherwise only the fixes that it is given. */
export class SimulatedLocationProvider implements LocationProvider {
  readonly store = createStore<GpsState>(() => ({
    permission: FULL_PERMISSION,
    level: null,
    hasSignal: true,
  }));
  /** What the simulated user chooses in the system's permission dialog. */
  permissionResponse: 'granted' | 'denied' = 'granted';
  openSettingsCount = 0;
  /** True while `travelAlong` is emitting. */
  isTravelling = false;
  private fixHandler: FixHandler | null = null;
  private coordinate: Coordinate | null = null;
  private lastTimestampMs = 0;
  /** How far the receiver's clock has run ahead of the real one. */
  private clockOffsetMs = 0;

  constructor(
    private readonly deviceStatus: DeviceStatusStore,
    private readonly fetchStartCoordinate: () => Promise<Coordinate>,
  ) {}

  setPermission(preset: PermissionPreset): void {
    this.store.setState({ permission: PERMISSION_PRESETS[preset] });
  }

  setSignal(hasSignal: boolean): void {
    this.store.setState({ hasSignal });
  }

  async getPosition(): Promise<Coordinate> {
    const startCoordinate = this.coordinate ?? (await this.fetchStartCoordinate());
    this.coordinate ??= startCoordinate;
    return this.coordinate;
  }

  /** Emits a stationary fix at `coordinate`. */
  setPosition({ lat, lon }: Coordinate): Promise<void> {
    return this.emitFix({ lat, lon });
  }

  /** Moves the phone. If the app is subscribed, it resolves once every consumer has processed the fix. */
  async emitFix(values: Coordinate & Partial<LocationFix>): Promise<void> {
    const fix = this.recordFix(values);
    const { level, hasSignal, permission } = this.store.getState();
    if (level !== null && hasSignal && canReceiveFixes(permission)) await this.fixHandler?.([fix]);
  }

  /** Emits fixes along `line` without delay. Their timestamps are one second apart, and run ahead of the clock. */
  async travelAlong(line: readonly Coordinate[], speedMps: number): Promise<void> {
    const startMs = this.getNextTimestampMs(SECOND_MS);
    this.isTravelling = true;
    for (const fix of sampleLine(line, speedMps, startMs)) await this.emitFix(fix);
    this.isTravelling = false;
  }

  /** As `travelAlong`, for a stationary phone. */
  async remainStationary(durationS: number): Promise<void> {
    const coordinate = await this.getPosition();
    for (let elapsedS = 0; elapsedS < durationS; elapsedS += 1) {
      await this.emitFix({ ...coordinate, timestampMs: this.getNextTimestampMs(SECOND_MS) });
    }
  }

  async getPermission(): Promise<LocationPermission> {
    return this.store.getState().permission;
  }

  async requestPermission(scope: PermissionScope): Promise<void> {
    const { permission } = this.store.getState();
    if (permission[scope] !== 'undetermined') return;
    this.store.setState({ permission: { ...permission, [scope]: this.permissionResponse } });
  }

  async openSettings(): Promise<void> {
    this.openSettingsCount += 1;
  }

  async getCurrentFix(): Promise<LocationFix> {
    if (!this.store.getState().hasSignal) throw new Error('The simulated GPS has no signal');
    return this.recordFix(this.coordinate ?? (await this.getPosition()));
  }

  setFixHandler(handler: FixHandler): void {
    this.fixHandler = handler;
  }

  async startUpdates(level: LocationLevel): Promise<void> {
    if (!this.deviceStatus.getState().isForeground) {
      throw new Error(`Updates at level ${level} cannot start in the background`);
    }
    this.store.setState({ level });
    void this.emitFix(this.coordinate ?? (await this.getPosition()));
  }

  async stopUpdates(): Promise<void> {
    this.store.setState({ level: null });
  }

  private getNextTimestampMs(minIntervalMs: number): number {
    return Math.max(Date.now() + this.clockOffsetMs, this.lastTimestampMs + minIntervalMs);
  }

  private recordFix(values: Coordinate & Partial<LocationFix>): LocationFix {
    const { lat, lon, speedMps = 0, headingDeg = null, accuracyM = SIMULATED_ACCURACY_M } = values;
    const { timestampMs = this.getNextTimestampMs(1) } = values;
    const { isPrecise } = this.store.getState().permission;
    this.coordinate = { lat, lon };
    this.lastTimestampMs = Math.max(this.lastTimestampMs, timestampMs);
    this.clockOffsetMs = Math.max(this.clockOffsetMs, timestampMs - Date.now());
    return {
      lat,
      lon,
      timestampMs,
      speedMps,
      headingDeg,
      accuracyM: isPrecise ? accuracyM : APPROXIMATE_ACCURACY_M,
    };
  }
}
