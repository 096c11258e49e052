import fc from 'fast-check';

import { getDistanceM, offsetCoordinate } from '@/domain/geo/spherical';
import { PROPERTY_OPTIONS } from '@/tests/support/properties';

import { getCellCenter, roundRadarDistanceM } from '../grid';
import { RADAR_CELL_SIZE_M } from '../limits';

function createNumberArbitrary(min: number, max: number) {
  return fc.integer({ min: min * 1e6, max: max * 1e6 }).map((value) => value / 1e6);
}

function createCoordinateArbitrary(maxLat: number) {
  return fc.record({ lat: createNumberArbitrary(-maxLat, maxLat), lon: createNumberArbitrary(-180, 180) });
}

test('a position is less than one cell from its centre, at the poles and the antimeridian too', () => {
  fc.assert(
    fc.property(createCoordinateArbitrary(90), (position) => {
      expect(getDistanceM(position, getCellCenter(position))).toBeLessThan(RADAR_CELL_SIZE_M);
    }),
    PROPERTY_OPTIONS,
  );
});

test('every position within 24 m of a centre has that centre', () => {
  fc.assert(
    fc.property(
      createCoordinateArbitrary(85),
      createNumberArbitrary(0, 360),
      createNumberArbitrary(0, 24),
      (position, bearingDeg, distanceM) => {
        const center = getCellCenter(position);

        expect(getCellCenter(offsetCoordinate(center, bearingDeg, distanceM))).toEqual(center);
      },
    ),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [0, 100],
  [149, 100],
  [150, 200],
  [1000, 1000],
])('a distance of %d m is reported as %d m', (distanceM, expectedM) => {
  expect(roundRadarDistanceM(distanceM)).toBe(expectedM);
});
