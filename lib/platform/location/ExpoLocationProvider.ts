import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { Linking, Platform } from 'react-native';

import type { LocationFix } from '@/domain/geo/fix';
import type { LocationPermission, PermissionScope } from '@/domain/location/permission';
import { getPermissionStatus } from '@/lib/platform/permissions/permissionStatus';

import type { FixHandler, LocationLevel, LocationProvider } from './locationProvider';
import { DISPLAY_OPTIONS, getTaskOptions } from './updateOptions';

const LOCATION_TASK_NAME = 'flockway-location';

/** Worse than every accuracy threshold, so that such a fix is displayed and nothing more. */
const UNKNOWN_ACCURACY_M = 1000;

/** iOS reports an unknown speed, heading or accuracy as a negative number. */
function parseMeasurement(value: number | null): number | null {
  return value === null || value < 0 ? null : value;
}

function parseLocation({ coords, timestamp }: Location.LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    timestampMs: Math.round(timestamp),
    accuracyM: parseMeasurement(coords.accuracy) ?? UNKNOWN_ACCURACY_M,
    speedMps: parseMeasurement(coords.speed),
    // Android reports a heading of 0 for a phone that is not moving.
    headingDeg: coords.speed === 0 ? null : parseMeasurement(coords.heading),
  };
}

/** Construct it while the bundle loads: expo-task-manager unregisters a task that fires while undefined. */
export class ExpoLocationProvider implements LocationProvider {
  private fixHandler: FixHandler | null = null;
  private displaySubscription: Location.LocationSubscription | null = null;

  constructor() {
    defineTask<{ locations: Location.LocationObject[] }>(LOCATION_TASK_NAME, async ({ data, error }) => {
      // iOS reports each transient loss of signal as an error, and retries.
      if (!error) await this.fixHandler?.(data.locations.map(parseLocation));
    });
  }

  async getPermission(): Promise<LocationPermission> {
    const [foreground, background, isServiceEnabled] = await Promise.all([
      Location.getForegroundPermissionsAsync(),
      Location.getBackgroundPermissionsAsync(),
      Location.hasServicesEnabledAsync(),
    ]);
    return {
      foreground: getPermissionStatus(foreground),
      background: getPermissionStatus(background),
      isPrecise: foreground.ios?.accuracy !== 'reduced' && foreground.android?.accuracy !== 'coarse',
      isServiceEnabled,
    };
  }

  async requestPermission(scope: PermissionScope): Promise<void> {
    if (scope === 'foreground') await Location.requestForegroundPermissionsAsync();
    else await Location.requestBackgroundPermissionsAsync();
  }

  async openSettings(): Promise<void> {
    // Android's location switch is not on the app's own page.
    if (Platform.OS === 'android' && !(await Location.hasServicesEnabledAsync())) {
      await Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    } else {
      await Linking.openSettings();
    }
  }

  async getCurrentFix(): Promise<LocationFix> {
    return parseLocation(await Location.getCurrentPositionAsync(DISPLAY_OPTIONS));
  }

  setFixHandler(handler: FixHandler): void {
    this.fixHandler = handler;
  }

  async startUpdates(level: LocationLevel): Promise<void> {
    this.stopDisplayUpdates();
    if (level === 'display') {
      await this.stopTask();
      this.displaySubscription = await Location.watchPositionAsync(
        DISPLAY_OPTIONS,
        (location) => void this.fixHandler?.([parseLocation(location)]),
      );
    } else {
      // For a task that is already running, this replaces its options and restarts its updates.
      await Location.startLocationUpdatesAsync(LOCATION_TASK_NAME, getTaskOptions(level));
    }
  }

  async stopUpdates(): Promise<void> {
    this.stopDisplayUpdates();
    await this.stopTask();
  }

  private stopDisplayUpdates(): void {
    this.displaySubscription?.remove();
    this.displaySubscription = null;
  }

  private async stopTask(): Promise<void> {
    // Stopping a task that is not registered throws.
    if (await Location.hasStartedLocationUpdatesAsync(LOCATION_TASK_NAME)) {
      await Location.stopLocationUpdatesAsync(LOCATION_TASK_NAME);
    }
  }
}
