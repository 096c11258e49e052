import { replayGuidance } from '@/dev/guidance/replayGuidance';
import { sampleLine } from '@/dev/simulated/sampleLine';
import { getBounds } from '@/domain/geo/bounds';
import {
  createCoordinate,
  createFixAt,
  createFixes,
  createTrace,
  createTurnRoute,
} from '@/tests/support/guidance';
import { createLine, createRoute } from '@/tests/support/routes';

describe.each([
  ['with a heading', {}],
  ['without speed or heading', { speedMps: null, headingDeg: null }],
])('fixes %s', (_description, overrides) => {
  test('an outbound fix that is nearer the return lane stays on the outbound lane', () => {
    const route = createRoute({
      line: createLine([
        [90, 2000],
        [0, 8],
        [270, 2000],
      ]),
    });

    const { progress } = replayGuidance(route, [createFixAt(500, 7, overrides)]);

    expect(progress[0].progressM).toBeCloseTo(500, 0);
  });

  test('walking 12 m inside a corner does not advance the step before the turn', () => {
    const trace = createTrace(
      createFixes(20, (index) => createFixAt(975 + index, 12, { speedMps: 1, ...overrides })),
    );

    const { progress } = replayGuidance(createTurnRoute(), trace);

    expect(progress.map(({ stepIndex }) => stepIndex)).not.toContain(1);
  });

  test('the step advances once the turn is passed', () => {
    const walk = sampleLine(
      [createCoordinate(975, 12), createCoordinate(988, 12), createCoordinate(988, 45)],
      1.4,
    );

    const { progress } = replayGuidance(
      createTurnRoute(),
      walk.map((fix) => ({ ...fix, ...overrides })),
    );

    expect(progress.at(-1).stepIndex).toBe(1);
  });
});

describe('leaving at step 3 of 1,000 and rejoining at step 900, offline', () => {
  const route = createRoute({
    line: createLine([[0, 100_000]], { intervalM: 100 }),
    turns: Array.from({ length: 998 }, (_, index) => ({
      startIndex: index + 1,
      voicePrompts: [{ remainingDistanceM: 60, text: `Step ${index + 1}` }],
    })),
  });
  const createNorthboundFix = (eastM, northM) => createFixAt(eastM, northM, { headingDeg: 0, speedMps: 5 });
  const trace = createTrace(
    createNorthboundFix(0, 310),
    createFixes(2990, (index) => createNorthboundFix(500, 310 + index * 30)),
    createFixes(10, (index) => createNorthboundFix(0, 90_010 + index * 5)),
  );
  const { progress, prompts } = replayGuidance(route, trace, { isOnline: false });

  test('step 900 is current within 10 s', () => {
    expect(progress.at(-1).stepIndex).toBe(900);
  });

  test('no skipped prompt is spoken', () => {
    expect(prompts.map(({ text }) => text)).toEqual(['You’re off the route.', 'Step 900']);
  });
});

test('one outlier on a later part of the route does not move progress', () => {
  const trace = createTrace(createFixAt(100), createFixAt(900), createFixAt(120));

  const { progress } = replayGuidance(createTurnRoute(), trace);

  expect(progress.map(({ progressM }) => Math.round(progressM))).toEqual([100, 100, 120]);
});

test('a fix that is older than the previous one is ignored', () => {
  const trace = [createFixAt(100, 0, { timestampMs: 5000 }), createFixAt(80, 0, { timestampMs: 3000 })];

  const { progress } = replayGuidance(createTurnRoute(), trace);

  expect(progress[1].progressM).toBeCloseTo(100, 0);
});

test('guidance continues after the clock is set back', () => {
  const trace = [createFixAt(100, 0, { timestampMs: 3_600_000 }), createFixAt(110, 0, { timestampMs: 1000 })];

  const { progress } = replayGuidance(createTurnRoute(), trace);

  expect(progress[1].progressM).toBeCloseTo(110, 0);
});

describe('a tunnel of 40 s with one fix that is 300 m off', () => {
  const { progress, rerouteAtS } = replayGuidance(createTurnRoute(), [
    createFixAt(100),
    createFixAt(300, 300, { timestampMs: 20_000, accuracyM: 500 }),
    createFixAt(500, 0, { timestampMs: 40_000 }),
  ]);

  test('requests no reroute', () => {
    expect(rerouteAtS).toEqual([]);
  });

  test('reports weak GPS until an accurate fix arrives', () => {
    expect(progress.map(({ isGpsWeak }) => isGpsWeak)).toEqual([false, true, false]);
  });

  test('resumes progress at the exit', () => {
    expect(progress[2].progressM).toBeCloseTo(500, 0);
  });
});

test('after a gap in a hairpin, progress resumes on its far side', () => {
  const route = createRoute({
    line: createLine([
      [90, 1000],
      [0, 30],
      [270, 1000],
    ]),
  });
  const trace = [createFixAt(800), createFixAt(830, 30, { timestampMs: 40_000, headingDeg: 270 })];

  expect(replayGuidance(route, trace).progress[1].progressM).toBeCloseTo(1200, 0);
});

describe('a route across the antimeridian', () => {
  const line = [
    { lat: -16.8, lon: 179.999 },
    { lat: -16.8, lon: -179.999 },
  ];

  test('is followed for 213 m', () => {
    const { progress } = replayGuidance(createRoute({ line }), sampleLine(line, 10));

    expect(progress.at(-1).progressM).toBeCloseTo(213, 0);
  });

  test('has narrow camera bounds', () => {
    const { west, east } = getBounds(line);

    expect(east - west).toBeCloseTo(0.002, 6);
  });
});
