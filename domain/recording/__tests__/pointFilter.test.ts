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

function getPointTimesS(fixes, mode = 'walk') {
  return filterFixes(fixes, mode).map(({ timestampMs }) => (timestampMs - TRACK_START_MS) / 1000);
}

function getDistanceM(fixes, mode = 'walk') {
  return replayRecording(fixes, mode).distanceM;
}

test('keeps a point every 5 s at walking speed', () => {
  expect(getPointTimesS(WALK.slice(0, 12))).toEqual([0, 5, 10]);
});

test('keeps a point every 10 m at a higher speed', () => {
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

test.each([1.5, null])(
  'noise that changes every second adds under 15%% when the reported speed is %p',
  (speedMps) => {
    const offsets = fc.array(fc.tuple(fc.nat(359), fc.nat(12)), {
      minLength: WALK.length,
      maxLength: WALK.length,
    });
    const walks = fc.sample(fc.noBias(offsets), { seed: 1, numRuns: 50 }).map((walkOffsets) =>
      WALK.map((fix, index) => ({
        ...fix,
        ...offsetCoordinate(fix, ...walkOffsets[index]),
        accuracyM: 10,
        speedMps,
      })),
    );

    const relativeErrors = walks.map((fixes) => Math.abs(getDistanceM(fixes) / 300 - 1));

    expect(Math.max(...relativeErrors)).toBeLessThan(0.15);
  },
);

test('keeps the fixes of a drive unsmoothed', () => {
  const drive = createTravel(200, 20).slice(0, 10);

  expect(filterFixes(drive, 'drive')).toMatchObject(drive.map(({ lat, lon }) => ({ lat, lon })));
});

test('a stationary phone keeps its 5 s points at the last coordinates', () => {
  const stopPoints = filterFixes([...WALK, ...createStop(0)], 'walk').slice(-120);

  expect(stopPoints.at(-1).timestampMs - stopPoints[0].timestampMs).toBe(119 * 5000);
  expect(new Set(stopPoints.map(({ lat, lon }) => `${lat},${lon}`)).size).toBe(1);
});

test('follows a phone that always reports a speed of 0', () => {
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

test('keeps a train at 300 km/h', () => {
  const fixes = createTravel(20_000, 83).map((fix) => ({ ...fix, speedMps: null }));

  expect(getDistanceM(fixes, 'transit')).toBeCloseTo(20_000, -1);
});

test('keeps following a walker who boards a train', () => {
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
