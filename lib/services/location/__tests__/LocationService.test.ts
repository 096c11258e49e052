import { createStore } from 'zustand/vanilla';

import { SimulatedLocationProvider } from '@/dev/simulated/SimulatedLocationProvider';
import { createCoordinate, createFixAt } from '@/tests/support/guidance';

import { LocationService } from '../LocationService';

jest.useFakeTimers();

const flushPromises = () => jest.advanceTimersByTimeAsync(0);

async function startService(...levels) {
  const deviceStatus = createStore(() => ({ isOnline: true, isForeground: true }));
  const gps = new SimulatedLocationProvider(deviceStatus, async () => createCoordinate(0));
  const location = new LocationService({
    locationProvider: gps,
    deviceStatus,
    errorReporter: { reportError: jest.fn() },
  });
  await location.start();
  const removals = levels.map((level) => location.addConsumer({ level }));
  await flushPromises();

  async function setForeground(isForeground) {
    deviceStatus.setState({ isForeground });
    await flushPromises();
  }
  return { location, gps, removals, setForeground, startUpdates: jest.spyOn(gps, 'startUpdates') };
}

describe('the subscription', () => {
  test('runs at the level of the most demanding consumer', async () => {
    const { gps } = await startService('display', 'navigation', 'sharing');

    expect(gps.store.getState().level).toBe('navigation');
  });

  test('stops with its last consumer, in the background too', async () => {
    const { gps, removals, setForeground } = await startService('sharing');
    await setForeground(false);

    removals[0]();
    await flushPromises();

    expect(gps.store.getState().level).toBeNull();
  });

  test('stops in the background at the display level', async () => {
    const { gps, setForeground } = await startService('display');

    await setForeground(false);

    expect(gps.store.getState().level).toBeNull();
  });

  test('is reconfigured only on return to the foreground', async () => {
    const { removals, setForeground, startUpdates } = await startService('navigation', 'sharing');
    await setForeground(false);
    removals[0]();
    await flushPromises();
    expect(startUpdates).not.toHaveBeenCalled();

    await setForeground(true);

    expect(startUpdates.mock.calls).toEqual([['sharing']]);
  });

  test('stops itself when it fires without a consumer', async () => {
    const { location, gps } = await startService();
    await gps.startUpdates('navigation');

    await location.handleFixes([createFixAt(0)]);

    expect(gps.store.getState().level).toBeNull();
  });

  test('starts once a permission that was granted in Settings is read on return', async () => {
    const { location, gps, setForeground } = await startService('navigation');
    gps.setPermission('denied');
    await location.refreshPermission();
    expect(gps.store.getState().level).toBeNull();

    await setForeground(false);
    gps.setPermission('granted');
    await setForeground(true);

    expect(gps.store.getState().level).toBe('navigation');
  });
});

describe('30 s without a fix while navigating', () => {
  test('marks the signal as lost until the next fix', async () => {
    const { location } = await startService('navigation');
    await jest.advanceTimersByTimeAsync(30_000);
    expect(location.store.getState().isSignalLost).toBe(true);

    await location.handleFixes([createFixAt(0)]);

    expect(location.store.getState().isSignalLost).toBe(false);
  });

  test.each([
    [true, 1],
    [false, 0],
  ])('with isForeground %s restarts the subscription %d times', async (isForeground, expectedCount) => {
    const { setForeground, startUpdates } = await startService('navigation');
    await setForeground(isForeground);

    await jest.advanceTimersByTimeAsync(30_000);

    expect(startUpdates).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('handleFixes', () => {
  test('times out after 10 s for a consumer that does not settle', async () => {
    const { location } = await startService();
    location.addConsumer({ level: 'sharing', onFix: () => new Promise(() => {}) });
    const onResolved = jest.fn();
    location.handleFixes([createFixAt(0)]).then(onResolved);
    await jest.advanceTimersByTimeAsync(9999);
    expect(onResolved).not.toHaveBeenCalled();

    await jest.advanceTimersByTimeAsync(1);

    expect(onResolved).toHaveBeenCalled();
  });

  test('delivers the fix to the other consumers after one throws', async () => {
    const { location } = await startService();
    const onFix = jest.fn();
    location.addConsumer({ level: 'sharing', onFix: () => JSON.parse('') });
    location.addConsumer({ level: 'sharing', onFix });

    await location.handleFixes([createFixAt(0)]);

    expect(onFix).toHaveBeenCalledWith(createFixAt(0));
  });
});

describe('getCurrentFix', () => {
  test('rejects without permission', async () => {
    const { location, gps } = await startService();
    gps.setPermission('denied');
    await location.refreshPermission();

    await expect(location.getCurrentFix()).rejects.toThrow('guidance/LOCATION_DENIED');
  });

  test('rejects without a signal instead of returning an old fix', async () => {
    const { location, gps } = await startService('sharing');
    await location.handleFixes([createFixAt(0, 0, { timestampMs: Date.now() - 60_000 })]);
    gps.setSignal(false);

    await expect(location.getCurrentFix()).rejects.toThrow('guidance/LOCATION_UNAVAILABLE');
  });
});
