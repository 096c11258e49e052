import { offsetCoordinate } from '@/domain/geo/spherical';
import { createLineIndex } from '@/domain/guidance/lineIndex';
import { createLine } from '@/tests/support/routes';

import { countRegroupedMembers, isAtStop } from '../regroup';

const LINE = createLineIndex(createLine([[90, 1000]]));
const MIDPOINT = LINE.vertices[10];

test.each([
  ['90 m along the road', offsetCoordinate(MIDPOINT, 90, 90), true],
  ['110 m along the road', offsetCoordinate(MIDPOINT, 90, 110), false],
  ['300 m from the nearest road', offsetCoordinate(MIDPOINT, 0, 300), true],
  ['2 km from the route', offsetCoordinate(MIDPOINT, 0, 2000), false],
])('isAtStop for a stop %s', (_description, stop, expected) => {
  expect(isAtStop(MIDPOINT, stop, LINE)).toBe(expected);
});

test('a member at the destination is not expected at the stop', () => {
  const roster = [
    { hasReachedStop: true, position: { status: 'stopped' } },
    { hasReachedStop: false, position: { status: 'moving' } },
    { hasReachedStop: false, position: { status: 'arrived' } },
  ];

  expect(countRegroupedMembers(roster)).toEqual({ reachedCount: 1, expectedCount: 2 });
});
