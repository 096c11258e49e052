import { waitUntil } from '@/dev/simulated/waitUntil';
import { AppError } from '@/domain/errors';
import { planRoutes } from '@/lib/api/routing';
import { createCoordinate } from '@/tests/support/guidance';
import { startGuidanceSession, startTurnTrip } from '@/tests/support/guidanceSession';
import { createLine, createRoute, createRoutePlan } from '@/tests/support/routes';

jest.mock('@/lib/api/routing', () => ({ planRoutes: jest.fn() }));

/** A straight line from the request's origin through its via points. */
function createResponse({ origin, plan }) {
  const route = createRoute({
    line: [origin, ...plan.viaPoints, plan.destination],
    destination: plan.destination,
  });
  return { routes: [route], didDropViaPoints: false };
}

/** The rest of `createTurnRoute` from 600 m, with a jam. */
function createTrafficResponse() {
  const line = createLine(
    [
      [90, 400],
      [0, 1000],
    ],
    { origin: createCoordinate(600) },
  );
  return {
    routes: [createRoute({ line, departure: { durationS: 700 }, trafficDelayS: 560 })],
    didDropViaPoints: false,
  };
}

beforeEach(() =>
  planRoutes.mockReset().mockImplementation(async (_backend, request) => createResponse(request)),
);

describe('a reroute', () => {
  test('replaces the route within the same trip', async () => {
    const { guidance, driveThrough, route } = await startTurnTrip();
    const tripId = guidance.store.getState().trip.id;

    await driveThrough([300, 0], [300, -170]);

    expect(guidance.store.getState().trip.route.id).not.toBe(route.id);
    expect(guidance.store.getState()).toMatchObject({
      trip: { id: tripId },
      progress: { isOffRoute: false },
    });
  });

  test('omits the via points that were passed or bypassed', async () => {
    const viaPoints = [100, 400, 900].map((eastM) => ({ ...createCoordinate(eastM), headingDeg: 90 }));
    const { driveThrough } = await startTurnTrip({ viaPoints });

    await driveThrough([350, 0], [350, -70], [450, -70]);

    expect(planRoutes.mock.lastCall[1].plan.viaPoints).toEqual([viaPoints[2]]);
  });

  test('is requested once while standing 80 m from any road', async () => {
    const { gps, driveThrough } = await startTurnTrip();
    const line = createLine([[90, 700]], { origin: createCoordinate(300) });
    planRoutes.mockResolvedValue({ routes: [createRoute({ line })], didDropViaPoints: false });

    await driveThrough([300, 0], [300, -80]);
    await gps.remainStationary(150);

    expect(planRoutes).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['common/UNREACHABLE', 3],
    ['routing/NO_ROUTE', 1],
  ])('that fails with %s is attempted %d times in 35 s at one position', async (code, expectedCount) => {
    const { gps, driveThrough } = await startTurnTrip();
    planRoutes.mockRejectedValue(new AppError(code));

    await driveThrough([300, 0], [300, -60]);
    await gps.remainStationary(35);

    expect(planRoutes).toHaveBeenCalledTimes(expectedCount);
  });

  test('is deferred while offline', async () => {
    const { gps, deviceStatus, driveThrough } = await startTurnTrip();
    deviceStatus.setState({ isOnline: false });
    await driveThrough([300, 0], [300, -300]);
    expect(planRoutes).not.toHaveBeenCalled();

    deviceStatus.setState({ isOnline: true });
    await gps.remainStationary(1);

    expect(planRoutes).toHaveBeenCalledTimes(1);
  });
});

describe('traffic', () => {
  test('is refreshed after 2 min on the same roads', async () => {
    const { guidance, gps, driveThrough, route } = await startTurnTrip();
    planRoutes.mockResolvedValue(createTrafficResponse());

    await driveThrough([600, 0]);
    await gps.remainStationary(70);

    expect(guidance.store.getState()).toMatchObject({
      trip: { route: { id: route.id, polyline: route.polyline, trafficDelayS: 560 } },
      progress: { remainingDurationS: expect.closeTo(700, 0) },
    });
  });

  test('jitter across a prompt’s threshold and then a refresh speak the prompt once', async () => {
    const { guidance, gps, audioOutput, driveThrough } = await startTurnTrip();
    planRoutes.mockResolvedValue(createTrafficResponse());

    await driveThrough([608, 0], [592, 0], [608, 0], [592, 0]);
    await gps.remainStationary(70);
    await driveThrough([620, 0]);

    expect(guidance.store.getState().trip.route.trafficDelayS).toBe(560);
    expect(audioOutput.spokenTexts).toEqual(['Drive east.', 'In 400 metres, turn left.']);
  });

  test.each([
    ['on foot', 'walk', true],
    ['offline', 'drive', false],
  ])('is not requested %s', async (_description, mode, isOnline) => {
    const { gps, deviceStatus } = await startTurnTrip({ mode });
    deviceStatus.setState({ isOnline });

    await gps.remainStationary(300);

    expect(planRoutes).not.toHaveBeenCalled();
  });
});

test('a trip that starts without the requested via points sets didDropViaPoints', async () => {
  const { guidance } = await startGuidanceSession();
  planRoutes.mockResolvedValue({ routes: [createRoute()], didDropViaPoints: true });

  guidance.startTrip({ ...(await guidance.planRoute(createRoutePlan())), isRecording: false });

  expect(guidance.store.getState().didDropViaPoints).toBe(true);
});

describe('changePlan', () => {
  const otherPlan = createRoutePlan(createRoute({ line: createLine([[270, 3000]]) }));

  test('continues a trip that has arrived', async () => {
    const { guidance, driveThrough } = await startTurnTrip({ mode: 'cycle' });
    await driveThrough([1000, 0], [1000, 1000]);

    await guidance.changePlan(otherPlan);

    expect(guidance.store.getState()).toMatchObject({
      trip: { plan: otherPlan },
      progress: { hasArrived: false },
    });
  });

  test('retains the route if the request fails', async () => {
    const { guidance, route, plan } = await startTurnTrip();
    planRoutes.mockRejectedValue(new AppError('routing/NO_ROUTE'));

    await expect(guidance.changePlan(otherPlan)).rejects.toThrow('routing/NO_ROUTE');

    expect(guidance.store.getState()).toMatchObject({ trip: { route, plan }, isRerouting: false });
  });

  test('does not restore a trip that ended during the request', async () => {
    const { guidance } = await startTurnTrip();

    const change = guidance.changePlan(otherPlan);
    guidance.endTrip();
    await change;

    expect(guidance.store.getState().trip).toBeNull();
  });

  test('discards a response that a later request has superseded', async () => {
    const { guidance, plan } = await startTurnTrip();
    let respond;
    planRoutes.mockImplementationOnce(
      (_backend, request) => new Promise((resolve) => (respond = () => resolve(createResponse(request)))),
    );
    const slowChange = guidance.changePlan(plan);
    await waitUntil(() => respond !== undefined);

    await guidance.changePlan(otherPlan);
    respond();
    await slowChange;

    expect(guidance.store.getState().trip.plan).toEqual(otherPlan);
  });
});
