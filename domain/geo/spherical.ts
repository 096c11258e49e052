import { getElementAt } from '@/domain/array';

import { type Coordinate, wrapDegrees } from './coordinate';

const EARTH_RADIUS_M = 6_371_008.8;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Returns the haversine distance. */
export function getDistanceM(from: Coordinate, to: Coordinate): number {
  const latSine = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const lonSine = Math.sin(((to.lon - from.lon) * RADIANS_PER_DEGREE) / 2);
  const cosineProduct = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = latSine * latSine + cosineProduct * lonSine * lonSine;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

export function getLineLengthM(line: readonly Coordinate[]): number {
  let lengthM = 0;
  for (let index = 1; index < line.length; index += 1) {
    lengthM += getDistanceM(getElementAt(line, index - 1), getElementAt(line, index));
  }
  return lengthM;
}

/** Returns the initial bearing in [0, 360), clockwise from north. */
export function getBearingDeg(from: Coordinate, to: Coordinate): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lonDelta = (to.lon - from.lon) * RADIANS_PER_DEGREE;
  const east = Math.sin(lonDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lonDelta);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** Returns the coordinate `distanceM` from `origin` along the great circle with initial `bearingDeg`. */
export function offsetCoordinate(origin: Coordinate, bearingDeg: number, distanceM: number): Coordinate {
  const arc = distanceM / EARTH_RADIUS_M;
  const bearing = bearingDeg * RADIANS_PER_DEGREE;
  const originLat = origin.lat * RADIANS_PER_DEGREE;
  const latSine =
    Math.sin(originLat) * Math.cos(arc) + Math.cos(originLat) * Math.sin(arc) * Math.cos(bearing);
  const lonDelta = Math.atan2(
    Math.sin(bearing) * Math.sin(arc) * Math.cos(originLat),
    Math.cos(arc) - Math.sin(originLat) * latSine,
  );
  return {
    lat: Math.asin(latSine) / RADIANS_PER_DEGREE,
    lon: wrapDegrees(origin.lon + lonDelta / RADIANS_PER_DEGREE),
  };
}

/** Returns the coordinate at `ratio` of the great-circle arc between `from` (0) and `to` (1). */
export function interpolateCoordinate(from: Coordinate, to: Coordinate, ratio: number): Coordinate {
  return offsetCoordinate(from, getBearingDeg(from, to), getDistanceM(from, to) * ratio);
}
