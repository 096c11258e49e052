import { sampleLine } from '@/dev/simulated/sampleLine';
import { getDistanceM, getLineLengthM, offsetCoordinate } from '@/domain/geo/spherical';
import {
  createImportedTrack,
  createManualDraft,
  createRecordedDraft,
  getClosestApproachM,
  getCoordinateAt,
  TRACK_ORIGIN,
} from '@/tests/support/tracks';

import { getHiddenDistanceM } from '../hiddenZones';
import { assertPublishable, getPublicView } from '../publicView';
import { createUnsyncedTrack } from '../trackEdits';

/** Returns a recorded track from the origin through `offsetsM`, each east and north. */
function createTrack(...offsetsM: number[][]) {
  const line = [TRACK_ORIGIN, ...offsetsM.map((offset) => getCoordinateAt(...offset))];
  return createUnsyncedTrack('track', createRecordedDraft({}, line));
}

test.each([
  [5000, 200],
  [500, 100],
  [510, 110],
])('a track of %d m hides at least %d m', (lengthM, expectedM) => {
  expect(getHiddenDistanceM(lengthM)).toBe(expectedM);
});

test('works from different homes in one cell start at the same point', () => {
  const [cellCenter] = createTrack([2000]).hiddenZones;
  const finish = offsetCoordinate(cellCenter, 90, 2000);
  const homes = [-50, 50].map((eastM) => offsetCoordinate(cellCenter, 90, eastM));

  const starts = homes.map(
    (home) => getPublicView(createImportedTrack(sampleLine([home, finish], 10))).line[0],
  );

  expect(getDistanceM(...starts)).toBeLessThan(3);
});

describe.each([
  ['a first point 150 m off', [getCoordinateAt(-100, 110)], []],
  ['three first points 2 km off', Array(3).fill(getCoordinateAt(0, -2000)), []],
  ['a last point at (0, 0)', [], [{ lat: 0, lon: 0 }]],
])('with %s', (_description, leadingPoints, trailingPoints) => {
  const finish = getCoordinateAt(1000, 1000);
  const ride = sampleLine([TRACK_ORIGIN, getCoordinateAt(1000), finish], 10);
  const track = createImportedTrack([...leadingPoints, ...ride, ...trailingPoints]);

  test('the real ends are hidden', () => {
    expect(Math.min(getClosestApproachM(track), getClosestApproachM(track, finish))).toBeGreaterThan(200);
  });

  test('the jump is not part of the public line', () => {
    const expectedLengthM = getLineLengthM(getPublicView(createImportedTrack(ride)).line);

    expect(getLineLengthM(getPublicView(track).line)).toBeCloseTo(expectedLengthM, -1);
  });
});

test('drift around the start does not count towards the hidden distance', () => {
  const laps = Array.from({ length: 20 }, (_, index) => [0, index % 2 === 0 ? 30 : 0]);

  expect(getClosestApproachM(createTrack(...laps, [2000]))).toBeGreaterThanOrEqual(200);
});

test('a return to the start in the middle of a track is hidden too', () => {
  expect(getClosestApproachM(createTrack([1000], [0], [0, 1000]))).toBeGreaterThanOrEqual(200);
});

test('hidden end places are replaced with neutral ones', () => {
  const { places } = getPublicView(createTrack([1000], [2000]));

  expect(places.map(({ name }) => name)).toEqual(['Start', 'Café', 'Finish']);
});

test('the public distance excludes the hidden ends', () => {
  const { line, distanceM } = getPublicView(createTrack([2000]));

  expect(distanceM).toBeCloseTo(getDistanceM(line[0], line.at(-1)), 0);
});

test('a manual track hides its ends if hidesEnds is set', () => {
  expect(getClosestApproachM(createManualDraft({ hidesEnds: true }).content)).toBeGreaterThanOrEqual(40);
});

test.each([
  ['a manual track', createManualDraft()],
  ['a recorded track whose owner turned hiding off', createRecordedDraft({ hidesEnds: false })],
])('%s is public in full', (_description, { content }) => {
  expect(getPublicView(content)).toMatchObject({ places: content.places, distanceM: content.distanceM });
});

test('laps that stay within the hidden distance cannot be published', () => {
  const laps = Array.from({ length: 12 }, (_, index) => [index % 2 === 0 ? 150 : 0]);

  expect(() => assertPublishable(createTrack(...laps))).toThrow('tracks/NOTHING_VISIBLE');
});
