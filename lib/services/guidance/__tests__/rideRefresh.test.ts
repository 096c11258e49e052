import { waitUntil } from '@/dev/simulated/waitUntil';
import { AppError } from '@/domain/errors';
import { MINUTE_MS } from '@/domain/time';
import { getRideStatus, planRoutes } from '@/lib/api/routing';
import {
  createBusRoute,
  createBusStatus,
  createCoordinate,
  TIMETABLE_START_MS,
} from '@/tests/support/guidance';
import { startGuidanceSession } from '@/tests/support/guidanceSession';
import { createRoutePlan } from '@/tests/support/routes';

jest.mock('@/lib/api/routing', () => ({ getRideStatus: jest.fn(), planRoutes: jest.fn() }));

/** Its bus is scheduled to leave after 4 min, and the trip to end after 40 min. */
const route = createBusRoute();
const replacementRoute = createBusRoute();

/** Returns the guidance state after the first refresh for a stationary user. The clock does not advance. */
async function refreshTrip({ elapsedMinutes = 0, progressM = 0, isOnline = true } = {}) {
  const { guidance, location, gps, deviceStatus } = await startGuidanceSession();
  jest.spyOn(Date, 'now').mockReturnValue(TIMETABLE_START_MS + elapsedMinutes * MINUTE_MS);
  deviceStatus.setState({ isOnline });
  await gps.setPosition(createCoordinate(progressM));
  guidance.startTrip({ route, plan: createRoutePlan(route), isRecording: false });
  await waitUntil(() => location.store.getState().lastFix !== null);

  await gps.remainStationary(121);
  return guidance.store.getState();
}

beforeEach(() => {
  getRideStatus.mockReset().mockResolvedValue(createBusStatus(0));
  planRoutes.mockReset().mockResolvedValue({ routes: [replacementRoute], didDropViaPoints: false });
});

afterEach(() => jest.restoreAllMocks());

test('the delay of a bus extends the remaining time', async () => {
  getRideStatus.mockResolvedValue(createBusStatus(10));

  const { progress } = await refreshTrip();

  expect(progress.remainingDurationS).toBe(50 * 60);
});

test('a late bus is not replaced after its scheduled departure', async () => {
  getRideStatus.mockResolvedValue(createBusStatus(10));

  const { trip } = await refreshTrip({ elapsedMinutes: 10 });

  expect(trip.route.id).toBe(route.id);
});

test('a missed bus is replaced', async () => {
  const { trip } = await refreshTrip({ elapsedMinutes: 10 });

  expect(trip.route.id).toBe(replacementRoute.id);
});

test('a missed bus is replaced when the status request fails', async () => {
  getRideStatus.mockRejectedValue(new AppError('routing/INVALID_REQUEST'));

  const { trip } = await refreshTrip({ elapsedMinutes: 10 });

  expect(trip.route.id).toBe(replacementRoute.id);
});

test('a cancelled bus is replaced before its departure', async () => {
  getRideStatus.mockResolvedValue(createBusStatus(0, { isCancelled: true }));

  const { trip } = await refreshTrip();

  expect(trip.route.id).toBe(replacementRoute.id);
});

test.each([
  ['offline', { isOnline: false }],
  ['after the ride', { progressM: 1800 }],
])('no status is requested %s', async (_description, options) => {
  await refreshTrip(options);

  expect(getRideStatus).not.toHaveBeenCalled();
});
