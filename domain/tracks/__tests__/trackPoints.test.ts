import { decodePointChunks, encodePointChunks } from '../trackPoints';

test('chunks keep segments that cross their boundaries, and points without a time or elevation', () => {
  const points = Array.from({ length: 12_000 }, (_, index) => ({
    lat: index / 1000,
    lon: 9.5,
    timestampMs: index % 7 === 0 ? null : 1_800_000_000_000 + index * 1000,
    elevationM: index % 5 === 0 ? undefined : index / 10,
  }));
  const segments = [points.slice(0, 7000), points.slice(7000, 10_000), points.slice(10_000)];

  expect(decodePointChunks(encodePointChunks(segments))).toEqual(segments);
});
