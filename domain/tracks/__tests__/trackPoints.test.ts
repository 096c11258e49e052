import { decodePointChunks, encodePointChunks } from '../trackPoints';

const POINTS = Array.from({ length: 12_000 }, (_, index) => ({
  lat: index / 1000,
  lon: 9.5,
  timestampMs: 1_800_000_000_000 + index * 1000,
  elevationM: index / 10,
}));

test.each([
  [
    'segments that cross chunk boundaries',
    [POINTS.slice(0, 7000), POINTS.slice(7000, 10_000), POINTS.slice(10_000)],
  ],
  ['a point without a time', [[POINTS[0], { ...POINTS[1], timestampMs: null }, POINTS[2]]]],
  ['a point without an elevation', [[POINTS[0], { ...POINTS[1], elevationM: undefined }, POINTS[2]]]],
])('encoding preserves %s', (_description, segments) => {
  expect(decodePointChunks(encodePointChunks(segments))).toEqual(segments);
});
