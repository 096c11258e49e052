import { encodePolyline } from '@/domain/geo/polyline';

import { createLineGradient, createRouteGeometry, getLineProgress } from '../routeGeometry';

const STOPS = [
  { progress: 0, color: 'blue' },
  { progress: 0.4, color: 'red' },
  { progress: 0.6, color: 'blue' },
];

function createEquatorGeometry(longitudes: number[]) {
  return createRouteGeometry(encodePolyline(longitudes.map((lon) => ({ lat: 0, lon }))));
}

describe('getLineProgress', () => {
  it('measures a point within a segment', () => {
    expect(getLineProgress(createEquatorGeometry([0, 1, 4]), 1, { lat: 0, lon: 2 })).toBeCloseTo(0.5);
  });

  it('measures across the antimeridian', () => {
    expect(getLineProgress(createEquatorGeometry([178, 179, -179, -178]), 2)).toBeCloseTo(0.75);
  });

  it('measures in the projection, in which a northern degree is longer', () => {
    const geometry = createRouteGeometry(encodePolyline([0, 30, 60].map((lat) => ({ lat, lon: 0 }))));
    expect(getLineProgress(geometry, 1)).toBeCloseTo(0.417, 3);
  });

  it('treats a line without length as travelled', () => {
    expect(getLineProgress(createEquatorGeometry([5, 5]), 0)).toBe(1);
  });
});

describe('createLineGradient', () => {
  it('continues with the colour of the span that the user is in', () => {
    expect(createLineGradient(STOPS, 0.5, 'grey').slice(2)).toEqual(['grey', 0.5, 'red', 0.6, 'blue']);
  });

  it('has one stop where two spans meet', () => {
    const stops = [...STOPS, { progress: 0.6, color: 'amber' }];
    expect(createLineGradient(stops, 0, 'grey').slice(3)).toEqual([0, 'blue', 0.4, 'red', 0.6, 'amber']);
  });
});
