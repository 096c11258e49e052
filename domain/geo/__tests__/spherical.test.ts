import {
  getBearingDeg,
  getDistanceM,
  getLineLengthM,
  interpolateCoordinate,
  offsetCoordinate,
} from '../spherical';

test('one degree of latitude measures 111,195 m', () => {
  expect(getDistanceM({ lat: 10, lon: 20 }, { lat: 11, lon: 20 })).toBeCloseTo(111_195, 0);
});

test('the distance across the antimeridian takes the short arc', () => {
  expect(getDistanceM({ lat: -16.8, lon: 179.999 }, { lat: -16.8, lon: -179.999 })).toBeCloseTo(213, 0);
});

test('the length of a line is the sum of its segments', () => {
  const line = [0, 1, 0].map((lat) => ({ lat, lon: 0 }));

  expect(getLineLengthM(line)).toBeCloseTo(222_390, 0);
});

test('the bearing due west is 270 degrees', () => {
  expect(getBearingDeg({ lat: 0, lon: 1 }, { lat: 0, lon: 0 })).toBeCloseTo(270);
});

test('interpolation across the antimeridian follows the short arc', () => {
  expect(interpolateCoordinate({ lat: 0, lon: 179 }, { lat: 0, lon: -177 }, 0.5).lon).toBeCloseTo(-179);
});

test('an offset across the antimeridian wraps the longitude', () => {
  expect(offsetCoordinate({ lat: 0, lon: 179.5 }, 90, 111_195).lon).toBeCloseTo(-179.5);
});
