import { getThumbnailLayout } from '../thumbnailLayout';

const SIZE = { width: 100, height: 100 };

it('has no layout for an empty line', () => {
  expect(getThumbnailLayout([], SIZE)).toBeNull();
});

it('centres a single coordinate', () => {
  expect(getThumbnailLayout([{ lat: 43.7, lon: 7.4 }], SIZE).points).toEqual([
    { x: expect.closeTo(50), y: expect.closeTo(50) },
  ]);
});

it('centres a coordinate in the area below the top inset', () => {
  expect(getThumbnailLayout([{ lat: 43.7, lon: 7.4 }], SIZE, 40).points[0].y).toBeCloseTo(70);
});

it('draws a line across the antimeridian from margin to margin', () => {
  const { points } = getThumbnailLayout(
    [
      { lat: 0, lon: 179.9 },
      { lat: 0, lon: -179.8 },
    ],
    SIZE,
  );
  expect(points.map(({ x }) => Math.round(x))).toEqual([16, 84]);
});

it('drops vertices that do not change the picture', () => {
  const line = Array.from({ length: 5000 }, (_, index) => ({ lat: 0, lon: index / 1000 }));
  expect(getThumbnailLayout(line, SIZE).points).toHaveLength(2);
});
