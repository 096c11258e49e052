import { formatMarkerName } from '../markerName';

test.each([
  ['Mara', 'Mara'],
  ['Maximilianes', 'Maximilianes'],
  ['Maximiliane Wanderer', 'Maximiliane…'],
])('the marker of %s is named %s', (nickname, expectedName) => {
  expect(formatMarkerName(nickname)).toBe(expectedName);
});
