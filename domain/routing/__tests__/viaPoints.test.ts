import { getDistanceM } from '@/domain/geo/spherical';
import { createLine, createRoute, createRoutePlan } from '@/tests/support/routes';

import { routePlanSchema } from '../routePlan';
import { createSharedPlan, getLineViaPoints, getPlaceViaPoints, getRouteViaPoints } from '../viaPoints';

/** Returns a line with one segment of each length, heading east and north by turns. */
function createZigzagLine(lengthsM: number[]) {
  return createLine(
    lengthsM.map((lengthM, index) => [index % 2 === 0 ? 90 : 0, lengthM]),
    { intervalM: Infinity },
  );
}

function createRouteWithTurns(line) {
  return createRoute({ line, turns: line.slice(1, -1).map((_, index) => ({ startIndex: index + 1 })) });
}

describe('getRouteViaPoints', () => {
  test('returns the middle of a step with its heading', () => {
    const line = createZigzagLine([1000]);

    const [point] = getRouteViaPoints(createRouteWithTurns(line));

    expect(getDistanceM(line[0], point)).toBeCloseTo(500, 0);
    expect(point.headingDeg).toBeCloseTo(90, 0);
  });

  test('skips steps of 40 m or less', () => {
    expect(getRouteViaPoints(createRouteWithTurns(createZigzagLine([300, 35, 300])))).toHaveLength(2);
  });

  test('retains the 17 longest steps in route order', () => {
    const line = createZigzagLine(Array.from({ length: 20 }, (_, index) => 100 + 10 * index));

    const points = getRouteViaPoints(createRouteWithTurns(line));

    const distancesFromStepStartM = points.map((point, index) =>
      Math.round(getDistanceM(line[index + 3], point)),
    );
    expect(distancesFromStepStartM).toEqual(Array.from({ length: 17 }, (_, index) => 65 + 5 * index));
  });

  test('returns none for public transport', () => {
    expect(getRouteViaPoints(createRoute({ mode: 'transit' }))).toEqual([]);
  });
});

describe('getLineViaPoints', () => {
  test('samples a winding line more densely than a straight one', () => {
    const windingPoints = getLineViaPoints(createZigzagLine(Array(20).fill(100)));

    expect(windingPoints.length).toBeGreaterThan(2 * getLineViaPoints(createZigzagLine([2000])).length);
  });

  test('allows a U-turn where the line turns back', () => {
    const line = createLine([
      [90, 500],
      [270, 500],
    ]);

    expect(getLineViaPoints(line)).toContainEqual({ ...line[10], headingDeg: null, isRecorded: true });
  });

  test('fits a line of 1,000 turns into a plan', () => {
    const viaPoints = getLineViaPoints(createZigzagLine(Array(1000).fill(400)));

    expect(routePlanSchema.safeParse({ ...createRoutePlan(), viaPoints }).error).toBeUndefined();
  });

  test('returns none for an empty line', () => {
    expect(getLineViaPoints([])).toEqual([]);
  });
});

describe('createSharedPlan', () => {
  test('adds the via points of the route to a direct plan', () => {
    const route = createRoute();

    expect(createSharedPlan(createRoutePlan(route), route).viaPoints).toEqual(getRouteViaPoints(route));
  });

  test('retains the places of a plan that has them', () => {
    const route = createRoute();
    const plan = createRoutePlan(route, { viaPoints: getPlaceViaPoints([route.origin]) });

    expect(createSharedPlan(plan, route)).toEqual(plan);
  });
});
