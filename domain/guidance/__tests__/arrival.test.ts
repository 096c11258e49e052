import { replayGuidance } from '@/dev/guidance/replayGuidance';
import { sampleLine } from '@/dev/simulated/sampleLine';
import { createCoordinate, createFixAt, createFixes, createTrace } from '@/tests/support/guidance';
import { createLine, createRoute } from '@/tests/support/routes';

function getArrivalFlags(route, ...fixes) {
  return replayGuidance(route, createTrace(fixes)).progress.map(({ hasArrived }) => hasArrived);
}

test('the user arrives within 50 m of the end', () => {
  expect(getArrivalFlags(createRoute(), createFixAt(948), createFixAt(952))).toEqual([false, true]);
});

test('arrival is permanent', () => {
  expect(getArrivalFlags(createRoute(), createFixAt(990), createFixAt(990, 300))).toEqual([true, true]);
});

test('reaching the destination by a short cut from the final approach is arriving', () => {
  const route = createRoute({ destination: { ...createCoordinate(1000, 100), name: 'Car park' } });

  expect(getArrivalFlags(route, createFixAt(900), createFixAt(970, 90))).toEqual([false, true]);
});

test('a turn in the last 50 m is guided before arrival', () => {
  const route = createRoute({
    line: createLine([
      [90, 500],
      [0, 20],
    ]),
    turns: [{ startIndex: 10 }],
  });

  expect(getArrivalFlags(route, createFixAt(475), createFixAt(495))).toEqual([false, true]);
});

test('a route of zero length arrives at once', () => {
  const route = createRoute({ line: [createCoordinate(0), createCoordinate(0)] });

  expect(getArrivalFlags(route, createFixAt(0))).toEqual([true]);
});

describe('a 10 km loop that ends 15 m from its start', () => {
  const line = createLine([
    [90, 2500],
    [0, 2500],
    [270, 2500],
    [180, 2485],
  ]);
  const route = createRoute({ line });

  test('waiting at its end before setting off is not arriving', () => {
    const trace = createTrace(createFixes(60, () => createFixAt(0, 15, { speedMps: 0 })));

    expect(replayGuidance(route, trace).arrivedAtS).toBeNull();
  });

  test('setting off the wrong way and turning back is not arriving', () => {
    const trace = sampleLine([createCoordinate(0), createCoordinate(0, 300), createCoordinate(0)], 10);

    expect(replayGuidance(route, trace).arrivedAtS).toBeNull();
  });

  test('travelling it is arriving', () => {
    expect(replayGuidance(route, sampleLine(line, 10)).arrivedAtS).toBe(994);
  });
});
