import type { Coordinate } from './coordinate';
import { getWorldSize, projectCoordinate, unprojectPoint } from './mercator';

/** `west <= east`; across the antimeridian, one of them lies outside [-180, 180]. */
interface Bounds {
  south: number;
  west: number;
  north: number;
  east: number;
}

export interface Size {
  width: number;
  height: number;
}

export interface Viewport {
  center: Coordinate;
  zoom: number;
}

/** Shifts each longitude by a multiple of 360° to within 180° of its predecessor. */
export function unwrapLongitudes(line: readonly Coordinate[]): Coordinate[] {
  let previousLon = line[0]?.lon ?? 0;
  return line.map(({ lat, lon }) => {
    previousLon = lon + 360 * Math.round((previousLon - lon) / 360);
    return { lat, lon: previousLon };
  });
}

/** Returns null if `coordinates` is empty. */
export function getBounds(coordinates: readonly Coordinate[]): Bounds | null {
  if (coordinates.length === 0) return null;
  const bounds = { south: Infinity, west: Infinity, north: -Infinity, east: -Infinity };
  for (const { lat, lon } of unwrapLongitudes(coordinates)) {
    bounds.south = Math.min(bounds.south, lat);
    bounds.west = Math.min(bounds.west, lon);
    bounds.north = Math.max(bounds.north, lat);
    bounds.east = Math.max(bounds.east, lon);
  }
  return bounds;
}

/** Returns the highest-zoom north-up viewport of `size` that contains `bounds`. */
export function fitBounds({ south, west, north, east }: Bounds, size: Size, maxZoom: number): Viewport {
  const topLeft = projectCoordinate({ lat: north, lon: west });
  const bottomRight = projectCoordinate({ lat: south, lon: east });
  const worldSize = Math.min(
    size.width / (bottomRight.x - topLeft.x),
    size.height / (bottomRight.y - topLeft.y),
  );
  return {
    center: unprojectPoint({ x: (topLeft.x + bottomRight.x) / 2, y: (topLeft.y + bottomRight.y) / 2 }),
    zoom: Math.max(0, Math.min(maxZoom, Math.log2(worldSize / getWorldSize(0)))),
  };
}
