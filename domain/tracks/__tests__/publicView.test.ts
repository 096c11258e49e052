import { getDistanceM } from '@/domain/geo/spherical';
import {
  createManualDraft,
  createRecordedDraft,
  getCoordinateAt,
  TRACK_ORIGIN,
} from '@/tests/support/tracks';

import { assertPublishable, getPublicView } from '../publicView';

/** Returns a recorded track from the origin through `offsetsM`, each east and north. */
function createTrack(...offsetsM: number[][]) {
  return createRecordedDraft({}, [TRACK_ORIGIN, ...offsetsM.map((offset) => getCoordinateAt(...offset))])
    .content;
}

function getClosestApproachM(track, coordinate = TRACK_ORIGIN) {
  const { line, places } = getPublicView(track);
  return Math.min(...[...line, ...places].map((point) => getDistanceM(coordinate, point)));
}

test.each([
  [5000, 200],
  [500, 100],
])('a recorded track of %d m hides %d m at each end', (lengthM, hiddenM) => {
  const track = createTrack([lengthM / 2], [lengthM]);

  expect(getClosestApproachM(track)).toBeCloseTo(hiddenM, -1);
  expect(getClosestApproachM(track, getCoordinateAt(lengthM))).toBeCloseTo(hiddenM, -1);
});

test('wandering around the start does not use up the hidden distance', () => {
  const laps = Array.from({ length: 20 }, (_, index) => [0, index % 2 === 0 ? 30 : 0]);

  expect(getClosestApproachM(createTrack(...laps, [2000]))).toBeGreaterThanOrEqual(200);
});

test('a return to the start in the middle of a track is hidden too', () => {
  expect(getClosestApproachM(createTrack([1000], [0], [0, 1000]))).toBeGreaterThanOrEqual(200);
});

test('hidden end places give way to neutral ones', () => {
  const { places } = getPublicView(createRecordedDraft().content);

  expect(places.map(({ name }) => name)).toEqual(['Start', 'Café', 'Finish']);
});

test('the public distance leaves out the hidden ends', () => {
  expect(getPublicView(createRecordedDraft().content).distanceM).toBeCloseTo(1600, -1);
});

test.each([
  ['a manual track', createManualDraft()],
  ['a recorded track whose owner turned hiding off', createRecordedDraft({ hidesEnds: false })],
])('%s is shown whole', (_description, { content }) => {
  expect(getPublicView(content)).toMatchObject({ places: content.places, distanceM: content.distanceM });
});

test('laps that stay within the hidden radius cannot be published', () => {
  const laps = Array.from({ length: 12 }, (_, index) => [index % 2 === 0 ? 150 : 0]);

  expect(() => assertPublishable({ ...createTrack(...laps), status: 'draft' })).toThrow(
    'tracks/NOTHING_VISIBLE',
  );
});
