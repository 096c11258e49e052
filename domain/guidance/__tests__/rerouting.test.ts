import { replayGuidance } from '@/dev/guidance/replayGuidance';
import {
  createBusRoute,
  createFixAt,
  createFixes,
  createTrace,
  createTurnRoute,
} from '@/tests/support/guidance';
import { createLine, createRoute } from '@/tests/support/routes';

const route = createTurnRoute();

/** Starts on the route at 300 m, then travels east for `durationS` at `distanceM` south of it. */
function createParallelTrace(distanceM: number, durationS: number) {
  return createTrace(
    createFixAt(300),
    createFixes(durationS, (index) => createFixAt(310 + index * 10, -distanceM)),
  );
}

const parkedFixes = createFixes(120, (index) => createFixAt(300 + (index % 5), -80, { speedMps: 0 }));

test('more than 50 m off the route for 10 s requests a reroute', () => {
  expect(replayGuidance(route, createParallelTrace(52, 15)).rerouteAtS).toEqual([11]);
});

test('less than 50 m off the route requests none', () => {
  expect(replayGuidance(route, createParallelTrace(48, 60)).rerouteAtS).toEqual([]);
});

test('returning to the route restarts the 10 s', () => {
  const trace = createTrace(
    createParallelTrace(60, 9),
    createFixAt(400),
    createFixes(9, () => createFixAt(410, -60)),
  );

  expect(replayGuidance(route, trace).rerouteAtS).toEqual([]);
});

test('standing 80 m off the route for 2 min requests one reroute', () => {
  expect(replayGuidance(route, createTrace(createFixAt(300), parkedFixes)).rerouteAtS).toHaveLength(1);
});

test('the next reroute is requested after moving 50 m', () => {
  const trace = createTrace(createFixAt(300), parkedFixes, createFixAt(300, -125), createFixAt(300, -135));

  expect(replayGuidance(route, trace).rerouteAtS).toEqual([11, 122]);
});

test('driving back along the route requests a reroute', () => {
  const trace = createTrace(
    createFixAt(500),
    createFixes(20, (index) => createFixAt(490 - index * 10, 0, { headingDeg: 270 })),
  );

  expect(replayGuidance(route, trace).rerouteAtS).toHaveLength(1);
});

test('crossing a later part of the route is not rejoining it', () => {
  const trace = createTrace(
    createFixAt(300),
    createFixes(30, (index) => createFixAt(850 + index * 10, 500)),
  );

  expect(replayGuidance(route, trace).progress.at(-1).stepIndex).toBe(0);
});

describe('on a bus', () => {
  const busRoute = createBusRoute();
  const shapelessRoute = createRoute({
    line: createLine([[90, 2000]], { intervalM: Infinity }),
    legs: [
      {
        ...busRoute.legs[1],
        startIndex: 0,
        endIndex: 1,
        from: { vertexIndex: 0, at: null },
        intermediateStops: [],
      },
    ],
  });

  test('52 m off a detailed shape requests a reroute', () => {
    expect(replayGuidance(busRoute, createParallelTrace(52, 15)).rerouteAtS).toEqual([11]);
  });

  test('480 m off a line that only joins the stops requests none', () => {
    expect(replayGuidance(shapelessRoute, createParallelTrace(480, 60)).rerouteAtS).toEqual([]);
  });

  test('520 m off a line that only joins the stops requests a reroute', () => {
    expect(replayGuidance(shapelessRoute, createParallelTrace(520, 15)).rerouteAtS).toEqual([11]);
  });
});

describe('travelling parallel to the route, 200 m away and offline', () => {
  const { prompts, rerouteAtS } = replayGuidance(route, createParallelTrace(200, 70), { isOnline: false });

  test('speaks one off-route notice and no turn prompt', () => {
    expect(prompts.map(({ text }) => text)).toEqual(['You’re off the route.']);
  });

  test('requests no reroute', () => {
    expect(rerouteAtS).toEqual([]);
  });
});
