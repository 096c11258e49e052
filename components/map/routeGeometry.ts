import type { LineLayerStyle } from '@rnmapbox/maps';

import { getElementAt } from '@/domain/array';
import { type Coordinate, wrapDegrees } from '@/domain/geo/coordinate';
import { projectCoordinate } from '@/domain/geo/mercator';
import { decodePolyline } from '@/domain/geo/polyline';

/** A point on a route's line, on the segment that starts at vertex `segmentIndex`. */
export interface LinePosition {
  segmentIndex: number;
  coordinate: Coordinate;
}

export interface RouteGeometry {
  vertices: Coordinate[];
  /** The Web Mercator length of the line up to each vertex, which is how the map measures `line-progress`. */
  offsets: number[];
}

/** The line has `color` from the fraction `progress` of its length up to the next stop. */
export interface ColorStop {
  progress: number;
  color: string;
}

function getProjectedDistance(from: Coordinate, to: Coordinate): number {
  return Math.hypot(
    wrapDegrees(to.lon - from.lon) / 360,
    projectCoordinate(to).y - projectCoordinate(from).y,
  );
}

export function createRouteGeometry(polyline: string): RouteGeometry {
  const vertices = decodePolyline(polyline);
  let length = 0;
  const offsets = vertices.map((vertex, index) => {
    length += getProjectedDistance(vertices[index - 1] ?? vertex, vertex);
    return length;
  });
  return { vertices, offsets };
}

/** Returns the `line-progress` at a vertex, or at `coordinate` on the segment that starts there. */
export function getLineProgress(
  { vertices, offsets }: RouteGeometry,
  vertexIndex: number,
  coordinate?: Coordinate,
): number {
  const vertex = vertices[vertexIndex];
  const length = offsets.at(-1);
  if (!vertex || !length) return 1;
  const offset = getElementAt(offsets, vertexIndex) + getProjectedDistance(vertex, coordinate ?? vertex);
  return Math.min(1, offset / length);
}

/** Returns a gradient that is `travelledColor` up to `progress`, and follows the ordered `stops` after it. */
export function createLineGradient(
  stops: readonly ColorStop[],
  progress: number,
  travelledColor: string,
): LineLayerStyle['lineGradient'] {
  // The inputs of `step` must strictly increase. Of the stops with one input, the Map keeps the last.
  const colorsByProgress = new Map(stops.map((stop) => [Math.max(stop.progress, progress), stop.color]));
  return ['step', ['line-progress'], travelledColor, ...Array.from(colorsByProgress).flat()];
}
