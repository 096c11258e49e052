import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';

import { ExpoLocationProvider } from '../ExpoLocationProvider';

jest.mock('expo-task-manager', () => ({ defineTask: jest.fn() }));
jest.mock('expo-location');

const GRANTED = { granted: true, canAskAgain: true };

function runTask(coords = {}) {
  const location = {
    timestamp: 1000.4,
    coords: { latitude: 48, longitude: 11, accuracy: 5, speed: 10, heading: 90, ...coords },
  };
  return defineTask.mock.lastCall[1]({ data: { locations: [location] }, error: null });
}

function createProvider() {
  const provider = new ExpoLocationProvider();
  const handler = jest.fn();
  provider.setFixHandler(handler);
  return { provider, handler };
}

beforeEach(() => jest.resetAllMocks());

test.each(['sharing', 'navigation'])(
  '%s updates run in a foreground service, unfiltered and never paused',
  async (level) => {
    await createProvider().provider.startUpdates(level);

    expect(Location.startLocationUpdatesAsync.mock.lastCall).toMatchObject([
      defineTask.mock.lastCall[0],
      {
        distanceInterval: 0,
        pausesUpdatesAutomatically: false,
        deferredUpdatesDistance: 0,
        deferredUpdatesInterval: 0,
        foregroundService: { notificationTitle: expect.stringMatching(/^(Navigating|Sharing) /) },
      },
    ]);
  },
);

test('display updates replace the background task', async () => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

  await createProvider().provider.startUpdates('display');

  expect(Location.stopLocationUpdatesAsync).toHaveBeenCalled();
  expect(Location.watchPositionAsync).toHaveBeenCalled();
});

test('the background task replaces display updates', async () => {
  const { provider } = createProvider();
  const subscription = { remove: jest.fn() };
  Location.watchPositionAsync.mockResolvedValue(subscription);
  await provider.startUpdates('display');

  await provider.startUpdates('navigation');

  expect(subscription.remove).toHaveBeenCalled();
});

test('a task that is not running is not stopped', async () => {
  Location.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

  await createProvider().provider.stopUpdates();

  expect(Location.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

test.each([
  [{}, { lat: 48, lon: 11, timestampMs: 1000, accuracyM: 5, speedMps: 10, headingDeg: 90 }],
  [
    { speed: -1, heading: -1 },
    { speedMps: null, headingDeg: null },
  ],
  [
    { speed: 0, heading: 0 },
    { speedMps: 0, headingDeg: null },
  ],
  [{ accuracy: null }, { accuracyM: 1000 }],
])('a location with %j becomes the fix %j', async (coords, expectedFix) => {
  const { handler } = createProvider();

  await runTask(coords);

  expect(handler.mock.lastCall[0]).toMatchObject([expectedFix]);
});

test('the task settles with its handler', async () => {
  createProvider().handler.mockRejectedValue(new Error('Handler result'));

  await expect(runTask()).rejects.toThrow('Handler result');
});

test('a task error delivers no fix', async () => {
  const { handler } = createProvider();

  await defineTask.mock.lastCall[1]({ data: null, error: { code: 0, message: 'kCLErrorLocationUnknown' } });

  expect(handler).not.toHaveBeenCalled();
});

test.each([
  [GRANTED, { foreground: 'granted', isPrecise: true }],
  [{ granted: false, canAskAgain: true }, { foreground: 'undetermined' }],
  [{ granted: false, canAskAgain: false }, { foreground: 'denied' }],
  [{ ...GRANTED, ios: { accuracy: 'reduced' } }, { isPrecise: false }],
  [{ ...GRANTED, android: { accuracy: 'coarse' } }, { isPrecise: false }],
])('the response %j becomes the permission %j', async (response, expectedPermission) => {
  Location.getForegroundPermissionsAsync.mockResolvedValue(response);
  Location.getBackgroundPermissionsAsync.mockResolvedValue(GRANTED);

  expect(await createProvider().provider.getPermission()).toMatchObject(expectedPermission);
});
