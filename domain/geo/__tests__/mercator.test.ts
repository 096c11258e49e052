import { projectCoordinate, unprojectPoint } from '../mercator';

test('restores a projected coordinate', () => {
  expect(unprojectPoint(projectCoordinate({ lat: 43.7, lon: 7.4 }))).toEqual({
    lat: expect.closeTo(43.7, 9),
    lon: expect.closeTo(7.4, 9),
  });
});

test('projects the pole to the edge of the world', () => {
  expect(projectCoordinate({ lat: 90, lon: 0 }).y).toBeCloseTo(0, 6);
});
