import fc from 'fast-check';

import { sampleLine } from '@/dev/simulated/sampleLine';
import { filterFixes, replayRecording } from '@/dev/tracks/replayTrack';
import { offsetCoordinate } from '@/domain/geo/spherical';
import { getCoordinateAt, TRACK_ORIGIN, TRACK_START_MS } from '@/tests/support/tracks';

function createTravel(distanceM, speedMps) {
  return sampleLine([TRACK_ORIGIN, getCoordinateAt(distanceM)], speedMps, TRACK_START_MS);
}

const WALK = createTravel(300, 1.5);

/** Ten minutes at the end of the walk, each fix up to 5 m off. */
function createStop(speedMps) {
  const offsets = fc.sample(fc.tuple(fc.nat(359), fc.nat(5)), { seed: 1, numRuns: 600 });
  return offsets.map(([bearingDeg, distanceM], index) => ({
    ...WALK.at(-1),
    ...offsetCoordinate(WALK.at(-1), bearingDeg, distanceM),
    timestampMs: WALK.at(-1).timestampMs + (index + 1) * 1000,
    speedMps,
  }));
}

/** Returns 50 copies of `fixes`, each fix with independent noise of up to `noiseM`. */
function createNoisyTraces(fixes, noiseM) {
  const offset = fc.tuple(fc.nat(359), fc.nat(noiseM));
  const offsetList = fc.array(offset, { minLength: fixes.length, maxLength: fixes.length });
  return fc
    .sample(fc.noBias(offsetList), { seed: 1, numRuns: 50 })
    .map((offsets) =>
      fixes.map((fix, index) => ({ ...fix, ...offsetCoordinate(fix, ...offsets[index]), accuracyM: noiseM })),
    );
}

function getPointTimesS(fixes, mode = 'walk') {
  return filterFixes(fixes, mode).map(({ timestampMs }) => (timestampMs - TRACK_START_MS) / 1000);
}

function getDistanceM(fixes, mode = 'walk') {
  return replayRecording(fixes, mode).distanceM;
}

test('records a point every 5 s at walking speed', () => {
  expect(getPointTimesS(WALK.slice(0, 12))).toEqual([0, 5, 10]);
});

test('records a point every 10 m at a higher speed', () => {
  expect(getPointTimesS(createTravel(100, 6).slice(0, 6), 'cycle')).toEqual([0, 2, 4]);
});

test.each([
  [50, [0, 5]],
  [51, [0, 6]],
])('with an accuracy of %d m at 5 s, the points are at %j s', (accuracyM, expectedTimesS) => {
  expect(getPointTimesS(WALK.slice(0, 8).with(5, { ...WALK[5], accuracyM }))).toEqual(expectedTimesS);
});

test.each([0.2, null])('drift during a stop adds no distance when the reported speed is %p', (speedMps) => {
  expect(getDistanceM([...WALK, ...createStop(speedMps)])).toBeCloseTo(300, -1);
});

test.each([
  [20, 'a fix every second', WALK],
  [12, 'a fix every 5 s', WALK.filter((_fix, index) => index % 5 === 0)],
  [12, 'no reported speed', WALK.map((fix) => ({ ...fix, speedMps: null }))],
])(
  'noise of up to %d m changes the distance of a walk with %s by under 15%%',
  (noiseM, _description, fixes) => {
    const relativeErrors = createNoisyTraces(fixes, noiseM).map((trace) =>
      Math.abs(getDistanceM(trace) / 300 - 1),
    );

    expect(Math.max(...relativeErrors)).toBeLessThan(0.15);
  },
);

test('smoothing shortens a noise-free walk with a turn every 50 m by under 5%', () => {
  const corners = [
    [0, 0],
    [50, 0],
    [50, 50],
    [100, 50],
    [100, 100],
    [150, 100],
    [150, 150],
  ];
  const fixes = sampleLine(
    corners.map((corner) => getCoordinateAt(...corner)),
    1.5,
    TRACK_START_MS,
  );

  expect(getDistanceM(fixes.map((fix) => ({ ...fix, accuracyM: 20 })))).toBeGreaterThan(285);
});

test('does not smooth the fixes of a drive', () => {
  const drive = createTravel(200, 20).slice(0, 10);

  expect(filterFixes(drive, 'drive')).toMatchObject(drive.map(({ lat, lon }) => ({ lat, lon })));
});

test('a stationary phone records a point every 5 s at the last coordinates', () => {
  const stopPoints = filterFixes([...WALK, ...createStop(0)], 'walk').slice(-120);

  expect(stopPoints.at(-1).timestampMs - stopPoints[0].timestampMs).toBe(119 * 5000);
  expect(new Set(stopPoints.map(({ lat, lon }) => `${lat},${lon}`)).size).toBe(1);
});

test('measures a walk on a phone that always reports a speed of 0', () => {
  expect(getDistanceM(WALK.map((fix) => ({ ...fix, speedMps: 0 })))).toBeGreaterThan(270);
});

test('drops a cached first fix that is 10 min old and 2 km away', () => {
  const cachedFix = {
    ...WALK[0],
    ...getCoordinateAt(-2000),
    timestampMs: TRACK_START_MS - 600_000,
    accuracyM: 20,
  };

  expect(filterFixes([cachedFix, ...WALK], 'walk')).toEqual(filterFixes(WALK, 'walk'));
});

test.each([
  ['at (0, 0)', { lat: 0, lon: 0 }],
  ['200 m beside a walk', getCoordinateAt(75, 200)],
])('drops a fix %s that claims 20 m accuracy', (_description, coordinate) => {
  const fixes = WALK.with(52, { ...WALK[52], ...coordinate, accuracyM: 20 });

  expect(filterFixes(fixes, 'walk')).toEqual(filterFixes(WALK.toSpliced(52, 1), 'walk'));
});

test('records a train at 300 km/h', () => {
  const fixes = createTravel(20_000, 83).map((fix) => ({ ...fix, speedMps: null }));

  expect(getDistanceM(fixes, 'transit')).toBeCloseTo(20_000, -1);
});

test('continues recording a walk when the user boards a train', () => {
  const ride = sampleLine([WALK.at(-1), getCoordinateAt(3300)], 30, WALK.at(-1).timestampMs + 1000);

  expect(getDistanceM([...WALK, ...ride.slice(1)])).toBeCloseTo(3300, -1);
});

test('times strictly increase when fixes arrive at 1, 3, 2, 3 and 4 s', () => {
  const drive = createTravel(200, 20);

  expect(
    getPointTimesS(
      [1, 3, 2, 3, 4].map((second) => drive[second]),
      'drive',
    ),
  ).toEqual([1, 3, 4]);
});
