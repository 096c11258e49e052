import { createCoordinate } from '@/tests/support/guidance';
import { createLine, createRoute, createRoutePlan } from '@/tests/support/routes';

import { createLineIndex } from '../lineIndex';
import { excludeViaPoints, getRemainingViaPoints, getViaPointsAhead } from '../viaPointsAhead';

function createViaPoint(eastM, northM, headingDeg) {
  return { ...createCoordinate(eastM, northM), headingDeg };
}

const loop = createLine([
  [90, 1000],
  [0, 1000],
  [270, 1000],
  [180, 985],
]);
const loopIndex = createLineIndex(loop);
const viaPoints = [
  createViaPoint(500, 0, 90),
  createViaPoint(1000, 500, 0),
  createViaPoint(500, 1000, 270),
  createViaPoint(0, 500, 180),
];

describe('getRemainingViaPoints', () => {
  test('drops the points that were passed on the route', () => {
    expect(getRemainingViaPoints(viaPoints, loopIndex, 1600, createCoordinate(1000, 600))).toEqual(
      viaPoints.slice(2),
    );
  });

  test('drops a point that was bypassed on a parallel road', () => {
    expect(getRemainingViaPoints(viaPoints, loopIndex, 300, createCoordinate(600, -150))).toEqual(
      viaPoints.slice(1),
    );
  });

  test('retains a point that is still ahead of a detour', () => {
    expect(getRemainingViaPoints(viaPoints, loopIndex, 100, createCoordinate(150, -150))).toEqual(viaPoints);
  });

  test('retains the whole loop for a user who sets off towards its end', () => {
    expect(getRemainingViaPoints(viaPoints, loopIndex, 0, createCoordinate(-60, 200))).toEqual(viaPoints);
  });

  test('retains the return pass of a point that was passed outbound', () => {
    const line = createLineIndex(
      createLine([
        [90, 1000],
        [270, 1000],
      ]),
    );
    const passes = [createViaPoint(500, 0, 90), createViaPoint(500, 0, 270)];

    expect(getRemainingViaPoints(passes, line, 700, createCoordinate(700))).toEqual([passes[1]]);
  });
});

describe('getViaPointsAhead', () => {
  const plan = createRoutePlan(createRoute({ line: loop }), { viaPoints });

  test('retains the whole loop for a user at its start', () => {
    expect(getViaPointsAhead(plan, createCoordinate(0, 10))).toEqual(viaPoints);
  });

  test('drops the points behind a user who joins on the way', () => {
    expect(getViaPointsAhead(plan, createCoordinate(900, 0))).toEqual(viaPoints.slice(1));
  });
});

test('excludeViaPoints removes one occurrence of a repeated point', () => {
  const [first, second] = viaPoints;

  expect(excludeViaPoints([first, second, first], [first])).toEqual([second, first]);
});
