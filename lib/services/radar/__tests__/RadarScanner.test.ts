import { AppError } from '@/domain/errors';
import { RADAR_DURATION_MS, RADAR_SCAN_INTERVAL_MS } from '@/domain/radar/limits';
import { leaveRadar, scanRadar } from '@/lib/api/radar';

import { RadarScanner } from '../RadarScanner';

jest.mock('@/lib/api/radar', () => ({ scanRadar: jest.fn(), leaveRadar: jest.fn() }));

const NEARBY_USERS = [{ userId: 'mara', distanceM: 200 }];
const LATENCY_MS = 500;

let scanner, location, removeConsumer;

beforeEach(() => {
  jest.useFakeTimers();
  scanRadar.mockReset().mockResolvedValue(NEARBY_USERS);
  leaveRadar.mockReset().mockResolvedValue(undefined);
  removeConsumer = jest.fn();
  location = {
    addConsumer: () => removeConsumer,
    getCurrentFix: jest.fn(async () => ({ lat: 43.7, lon: 7.4 })),
  };
  scanner = new RadarScanner(
    { createId: () => crypto.randomUUID(), errorReporter: { reportError: jest.fn() } },
    { location, profiles: { getProfile: async () => null } },
  );
});

afterEach(() => jest.useRealTimers());

function resolveAfterLatency(value) {
  return new Promise((resolve) => setTimeout(() => resolve(value), LATENCY_MS));
}

async function runScanner(durationMs) {
  scanner.startScanning();
  await jest.advanceTimersByTimeAsync(durationMs);
}

test('a user who opens Radar later appears with the next scan', async () => {
  scanRadar.mockResolvedValueOnce([]);

  await runScanner(RADAR_SCAN_INTERVAL_MS);

  expect(scanner.store.getState().nearbyUsers).toEqual(NEARBY_USERS);
});

test('a failed scan is repeated', async () => {
  scanRadar.mockRejectedValueOnce(new AppError('common/UNREACHABLE'));

  await runScanner(RADAR_SCAN_INTERVAL_MS);

  expect(scanner.store.getState()).toMatchObject({ nearbyUsers: NEARBY_USERS, error: null });
});

test('the session expires after five minutes', async () => {
  await runScanner(RADAR_DURATION_MS);

  expect(scanner.store.getState()).toMatchObject({ status: 'expired', nearbyUsers: null });
});

test('the session expires on the error radar/SESSION_EXPIRED', async () => {
  scanRadar.mockRejectedValue(new AppError('radar/SESSION_EXPIRED'));

  await runScanner(0);

  expect(scanner.store.getState().status).toBe('expired');
});

test('stopping leaves no timer or location subscription', async () => {
  await runScanner(RADAR_SCAN_INTERVAL_MS);

  scanner.stopScanning();

  expect(jest.getTimerCount()).toBe(0);
  expect(removeConsumer).toHaveBeenCalledTimes(1);
});

test('leaveRadar is called only after the scan in flight completes', async () => {
  scanRadar.mockImplementation(() => resolveAfterLatency(NEARBY_USERS));
  await runScanner(0);

  scanner.stopScanning();
  await jest.advanceTimersByTimeAsync(LATENCY_MS - 1);
  const earlyCallCount = leaveRadar.mock.calls.length;
  await jest.advanceTimersByTimeAsync(1);

  expect([earlyCallCount, leaveRadar.mock.calls.length]).toEqual([0, 1]);
});

test('a fix that arrives after stopping is not sent', async () => {
  location.getCurrentFix.mockImplementation(() => resolveAfterLatency({ lat: 43.7, lon: 7.4 }));
  await runScanner(0);

  scanner.stopScanning();
  await jest.advanceTimersByTimeAsync(LATENCY_MS);

  expect(scanRadar).not.toHaveBeenCalled();
});
