import { getDistanceM, offsetCoordinate } from '@/domain/geo/spherical';
import { createRouteIndex } from '@/domain/guidance/routeIndex';
import { createLine, createRoute, createRoutePlan } from '@/tests/support/routes';

import { dropViaPointsFarBehind, getDetourViaPoints, insertStop } from '../teamViaPoints';

const MAIN_ROAD = createRouteIndex(createRoute({ line: createLine([[90, 4000]]) }));

function createPoint(eastM, northM = 0, headingDeg = 90) {
  return { ...offsetCoordinate(offsetCoordinate(MAIN_ROAD.route.origin, 90, eastM), 0, northM), headingDeg };
}

const [PASSED_POINT, BYPASSED_POINT, LATER_POINT] = [500, 1500, 3500].map((eastM) => createPoint(eastM));

describe('a leader who turned off after 1 km', () => {
  function applyReroute(stretches, routedViaPoints) {
    const line = createLine(stretches, { origin: createPoint(1000, 200), intervalM: Infinity });
    const turns = stretches.slice(1).map((_, index) => ({ startIndex: index + 1 }));
    return getDetourViaPoints([PASSED_POINT, BYPASSED_POINT, LATER_POINT], {
      previousLine: MAIN_ROAD.line,
      previousProgressM: 1000,
      routeIndex: createRouteIndex(createRoute({ line, turns })),
      routedViaPoints,
    });
  }

  const DETOUR = [
    [0, 300],
    [90, 1000],
    [180, 500],
    [90, 2000],
  ];

  test('removes only the bypassed via point', () => {
    const viaPoints = applyReroute(DETOUR, [LATER_POINT]);

    expect([viaPoints[0], viaPoints.at(-1)]).toEqual([PASSED_POINT, LATER_POINT]);
    expect(viaPoints).not.toContain(BYPASSED_POINT);
  });

  test('adds via points along the detour', () => {
    const distancesM = applyReroute(DETOUR, [LATER_POINT]).map((point) =>
      getDistanceM(point, createPoint(1500, 500)),
    );

    expect(Math.min(...distancesM)).toBeLessThan(5);
  });

  test('does not publish a regroup stop as a via point', () => {
    const stop = createPoint(3800, 0, null);

    expect(applyReroute(DETOUR, [LATER_POINT, stop])).not.toContain(stop);
  });

  test('changes nothing by turning back', () => {
    expect(
      applyReroute(
        [
          [180, 200],
          [90, 3000],
        ],
        [BYPASSED_POINT, LATER_POINT],
      ),
    ).toBeNull();
  });
});

test('a detour 20 km behind the start of a member’s route is dropped', () => {
  const plan = createRoutePlan(MAIN_ROAD.route, { viaPoints: [createPoint(-20_000), LATER_POINT] });

  expect(dropViaPointsFarBehind(plan, MAIN_ROAD.line, createPoint(100))).toEqual([LATER_POINT]);
});

test.each([
  ['on the route between two via points', createPoint(2000), 1],
  ['behind the user', createPoint(200), 0],
  ['beside the route near its end', createPoint(3800, 300), 2],
  ['far behind the start of the route', createPoint(-20_000), 0],
])('a stop %s is inserted in order', (_description, stop, expectedIndex) => {
  const plan = createRoutePlan(MAIN_ROAD.route, { viaPoints: [BYPASSED_POINT, LATER_POINT] });

  const viaPoints = insertStop(plan, MAIN_ROAD.line, createPoint(1000), stop);

  expect(viaPoints.findIndex(({ headingDeg }) => headingDeg === null)).toBe(expectedIndex);
});
