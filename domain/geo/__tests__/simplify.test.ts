import { simplifyLine, simplifyToVertexCount } from '../simplify';

test('drops only the vertices within the tolerance', () => {
  const line = [
    { lat: 47, lon: 9 },
    { lat: 47.00001, lon: 9.001 },
    { lat: 47, lon: 9.002 },
    { lat: 47.001, lon: 9.002 },
  ];

  expect(simplifyLine(line, 2)).toEqual([line[0], line[2], line[3]]);
});

test('treats a line across the antimeridian as straight', () => {
  const line = [179.998, 179.999, -179.999, -179.998].map((lon) => ({ lat: -16.8, lon }));

  expect(simplifyLine(line, 2)).toEqual([line[0], line[3]]);
});

describe('simplifying a long zigzag to a vertex count', () => {
  const line = Array.from({ length: 20_000 }, (_, index) => ({
    lat: (index % 2) * 0.00003,
    lon: index * 0.00001,
  }));

  test('does not exceed the count', () => {
    expect(simplifyToVertexCount(line, 100).length).toBeLessThanOrEqual(100);
  });

  test('preserves both ends', () => {
    const simplifiedLine = simplifyToVertexCount(line, 100);

    expect([simplifiedLine[0], simplifiedLine.at(-1)]).toEqual([line[0], line.at(-1)]);
  });
});
