import { fitBounds, getBounds, unwrapLongitudes } from '../bounds';

const ACROSS_ANTIMERIDIAN = [
  { lat: -16.8, lon: 179.999 },
  { lat: -16.8, lon: -179.999 },
];
const SIZE = { width: 256, height: 256 };

describe('getBounds', () => {
  test('returns null for no coordinates', () => {
    expect(getBounds([])).toBeNull();
  });

  test('encloses every coordinate', () => {
    const coordinates = [
      { lat: 2, lon: -3 },
      { lat: -1, lon: 5 },
      { lat: 4, lon: 0 },
    ];
    expect(getBounds(coordinates)).toEqual({ south: -1, west: -3, north: 4, east: 5 });
  });

  test('is narrow across the antimeridian', () => {
    const { west, east } = getBounds(ACROSS_ANTIMERIDIAN);
    expect(east - west).toBeCloseTo(0.002, 6);
  });
});

describe('fitBounds', () => {
  test('shows an eighth of the world’s width in 256 points at zoom 2', () => {
    expect(fitBounds({ south: 0, west: 0, north: 1, east: 45 }, SIZE, 20).zoom).toBeCloseTo(2);
  });

  test('stops at the maximum zoom for a single coordinate', () => {
    expect(fitBounds(getBounds([{ lat: 43.7, lon: 7.4 }]), SIZE, 16).zoom).toBe(16);
  });

  test('centres on the antimeridian at street level for a line across it', () => {
    const { center, zoom } = fitBounds(getBounds(ACROSS_ANTIMERIDIAN), SIZE, 20);

    expect(Math.abs(center.lon)).toBeCloseTo(180, 6);
    expect(zoom).toBeGreaterThan(16);
  });
});

test('unwraps a westward line across the antimeridian', () => {
  const line = [
    { lat: 0, lon: -179 },
    { lat: 0, lon: 179 },
    { lat: 0, lon: 178 },
  ];
  expect(unwrapLongitudes(line).map(({ lon }) => lon)).toEqual([-179, -181, -182]);
});
