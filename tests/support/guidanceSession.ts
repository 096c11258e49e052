import { createStore } from 'zustand/vanilla';

import { MemoryFileStore } from '@/dev/simulated/MemoryFileStore';
import { SimulatedAudioOutput } from '@/dev/simulated/SimulatedAudioOutput';
import { SimulatedLocationProvider } from '@/dev/simulated/SimulatedLocationProvider';
import { waitUntil } from '@/dev/simulated/waitUntil';
import type { RoutePlan } from '@/domain/routing/routePlan';
import { SettingsStore } from '@/lib/services/account/SettingsStore';
import { AudioQueue } from '@/lib/services/audio/AudioQueue';
import { GuidanceSession } from '@/lib/services/guidance/GuidanceSession';
import { LocationService } from '@/lib/services/location/LocationService';
import { UserStorage } from '@/lib/storage/UserStorage';

import { registerCleanup } from './cleanup';
import { createCoordinate, createTurnRoute } from './guidance';
import { createRoutePlan } from './routes';

/** Starts guidance and its dependencies without a backend. The test mocks lib/api/routing. */
export async function startGuidanceSession(fileStore = new MemoryFileStore()) {
  const deviceStatus = createStore(() => ({ isOnline: true, isForeground: true }));
  const gps = new SimulatedLocationProvider(deviceStatus, async () => createCoordinate(0));
  const audioOutput = new SimulatedAudioOutput();
  const errorReporter = { reportError: jest.fn() };
  const storage = new UserStorage({ fileStore, errorReporter }, 'user');
  const context = {
    deviceStatus,
    locationProvider: gps,
    audioOutput,
    errorReporter,
    storage,
    regionCode: null,
    createId: () => crypto.randomUUID(),
  };

  const settings = new SettingsStore(context);
  const location = new LocationService(context);
  const guidance = new GuidanceSession(context, { settings, location, audioQueue: new AudioQueue(context) });
  gps.setFixHandler((fixes) => location.handleFixes(fixes));
  await location.start();
  await guidance.start();
  registerCleanup(() => location.stop());

  /** Drives at 10 m/s from the current position through `[eastM, northM]` offsets from the origin. */
  async function driveThrough(...offsets: [number, number][]) {
    await gps.travelAlong(
      [await gps.getPosition(), ...offsets.map((offset) => createCoordinate(...offset))],
      10,
    );
  }
  return { guidance, settings, location, gps, audioOutput, deviceStatus, fileStore, driveThrough };
}

/** As `startGuidanceSession`, with a trip along `createTurnRoute` that has received its first fix. */
export async function startTurnTrip(
  planOverrides: Partial<RoutePlan> = {},
  fileStore = new MemoryFileStore(),
) {
  const session = await startGuidanceSession(fileStore);
  const route = createTurnRoute();
  const plan = createRoutePlan(route, planOverrides);
  session.guidance.startTrip({ route, plan, isRecording: false });
  await waitUntil(() => session.location.store.getState().lastFix !== null);
  return { ...session, route, plan };
}
