import simplify from 'simplify-js';

import { getElementAt } from '@/domain/array';

import { type Coordinate, wrapDegrees } from './coordinate';

const METRES_PER_DEGREE = 111_195;
const INITIAL_TOLERANCE_M = 2;

/** Douglas-Peucker is quadratic, and recurses once per vertex, on laps and zigzags. Windows bound both. */
const WINDOW_VERTEX_COUNT = 1000;

function simplifyWindow(vertices: readonly Coordinate[], toleranceM: number): Coordinate[] {
  const origin = getElementAt(vertices, 0);
  const metresPerLonDegree = METRES_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180);
  const points = vertices.map(({ lat, lon }) => ({
    x: wrapDegrees(lon - origin.lon) * metresPerLonDegree,
    y: (lat - origin.lat) * METRES_PER_DEGREE,
    lat,
    lon,
  }));
  const retainedPoints = new Set(simplify(points, toleranceM, true));
  return points.filter((point) => retainedPoints.has(point)).map(({ lat, lon }) => ({ lat, lon }));
}

/** Removes the vertices that lie within `toleranceM` of the remaining line. Both ends are retained. */
export function simplifyLine(line: readonly Coordinate[], toleranceM: number): Coordinate[] {
  const simplifiedLine: Coordinate[] = [];
  for (let index = 0; index < line.length; index += WINDOW_VERTEX_COUNT) {
    // Consecutive windows share a vertex.
    simplifiedLine.pop();
    simplifiedLine.push(...simplifyWindow(line.slice(index, index + WINDOW_VERTEX_COUNT + 1), toleranceM));
  }
  return simplifiedLine;
}

/** Simplifies `line` with a tolerance that grows until at most `maxVertexCount` (2 or more) vertices remain. */
export function simplifyToVertexCount(line: readonly Coordinate[], maxVertexCount: number): Coordinate[] {
  let toleranceM = INITIAL_TOLERANCE_M;
  let simplifiedLine = simplifyLine(line, toleranceM);
  while (simplifiedLine.length > maxVertexCount) {
    toleranceM *= Math.max(2, simplifiedLine.length / maxVertexCount);
    simplifiedLine = simplifyLine(simplifiedLine, toleranceM);
  }
  return simplifiedLine;
}
