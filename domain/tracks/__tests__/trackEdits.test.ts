import { createManualDraft, createPlaces, createRecordedDraft } from '@/tests/support/tracks';

import { movePlace, setPlaces } from '../trackEdits';

const MANUAL_TRACK = createManualDraft().content;

test('the distance of a manual track depends on the order of its places', () => {
  const places = movePlace(MANUAL_TRACK.places, 'place-2', 0);

  expect(setPlaces(MANUAL_TRACK, places).distanceM).toBeCloseTo(300);
});

test('the distance of a recorded track does not depend on its places', () => {
  expect(setPlaces(createRecordedDraft().content, []).distanceM).toBeCloseTo(2000);
});

test.each([2, 50])('a manual track accepts %d places', (placeCount) => {
  expect(setPlaces(MANUAL_TRACK, createPlaces(placeCount)).places).toHaveLength(placeCount);
});

test.each([
  [1, 'tracks/TOO_FEW_PLACES'],
  [51, 'tracks/TOO_MANY_PLACES'],
])('a manual track refuses %d places', (placeCount, code) => {
  expect(() => setPlaces(MANUAL_TRACK, createPlaces(placeCount))).toThrow(code);
});
