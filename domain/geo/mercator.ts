import { type Coordinate, wrapDegrees } from './coordinate';

/** The width of the world at zoom 0, in points, in Mapbox and MapLibre. */
const WORLD_SIZE_AT_ZOOM_0 = 512;
const MAX_LATITUDE_DEG = 85.051129;

/** A Web Mercator position. The world spans 0 to 1 on both axes, from its north-west corner. */
interface MercatorPoint {
  x: number;
  y: number;
}

/** A longitude outside [-180, 180] gives an `x` outside [0, 1]. */
export function projectCoordinate({ lat, lon }: Coordinate): MercatorPoint {
  const clampedLat = Math.max(-MAX_LATITUDE_DEG, Math.min(MAX_LATITUDE_DEG, lat));
  return {
    x: (lon + 180) / 360,
    y: 0.5 - Math.atanh(Math.sin((clampedLat * Math.PI) / 180)) / (2 * Math.PI),
  };
}

export function unprojectPoint({ x, y }: MercatorPoint): Coordinate {
  return {
    lat: (Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) * 180) / Math.PI,
    lon: wrapDegrees(x * 360 - 180),
  };
}

/** Returns the width of the world in points. */
export function getWorldSize(zoom: number): number {
  return WORLD_SIZE_AT_ZOOM_0 * 2 ** zoom;
}
