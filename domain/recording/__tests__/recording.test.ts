import { getCoordinateAt, TRACK_ORIGIN } from '@/tests/support/tracks';

import { getRecordingPlaces, isShortRecording } from '../recording';

test.each([
  [99, 60, true],
  [100, 59, true],
  [100, 60, false],
])('%d m in %d s is short: %p', (distanceM, durationS, expected) => {
  expect(isShortRecording({ distanceM, durationS })).toBe(expected);
});

test.each([
  ['at the destination', 1000, ['Mill Lane', 'Quay Road'], ['Mill Lane', 'Marina']],
  ['early', 500, ['Mill Lane', 'Quay Road'], ['Mill Lane', 'Quay Road']],
  ['early and offline', 500, [], ['Start', 'Finish']],
])('a recording that ends %s has two named places', (_description, endM, endNames, expectedNames) => {
  const destination = { ...getCoordinateAt(1000), name: 'Marina' };

  const places = getRecordingPlaces(
    { destination, segments: [[TRACK_ORIGIN, getCoordinateAt(endM)]] },
    endNames,
  );

  expect(places.map(({ name }) => name)).toEqual(expectedNames);
});
