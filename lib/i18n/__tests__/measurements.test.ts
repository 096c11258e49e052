import { formatDistance, formatDuration, formatMinutesAndSeconds } from '../measurements';

test.each([
  [123, 'metric', '120 m'],
  [996, 'metric', '1.0 km'],
  [2249, 'metric', '2.2 km'],
  [99_960, 'metric', '100 km'],
  [1_412_000, 'metric', '1,412 km'],
  [100, 'imperial', '330 ft'],
  [8047, 'imperial', '5.0 mi'],
])('%d m in %s units is %s', (distanceM, units, expected) => {
  expect(formatDistance(distanceM, units)).toBe(expected);
});

test.each([
  [5, '1 min'],
  [3590, '1 h'],
  [3900, '1 h 5 min'],
])('a duration of %d s is %s', (durationS, expected) => {
  expect(formatDuration(durationS)).toBe(expected);
});

test('seconds are padded to two digits', () => {
  expect(formatMinutesAndSeconds(68)).toBe('1:08');
});
