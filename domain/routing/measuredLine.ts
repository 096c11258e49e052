import { getElementAt } from '@/domain/array';
import type { Coordinate } from '@/domain/geo/coordinate';
import { getBearingDeg, getDistanceM, offsetCoordinate } from '@/domain/geo/spherical';
import { findLastIndexAtMost } from '@/domain/guidance/binarySearch';

export interface MeasuredLine {
  vertices: readonly Coordinate[];
  /** The distance along the line to each vertex. */
  offsetsM: number[];
  lengthM: number;
}

export function measureLine(vertices: readonly Coordinate[]): MeasuredLine {
  let lengthM = 0;
  const offsetsM = vertices.map((vertex, index) => {
    lengthM += getDistanceM(vertices[index - 1] ?? vertex, vertex);
    return lengthM;
  });
  return { vertices, offsetsM, lengthM };
}

/** Returns the point `offsetM` along a line of two or more vertices, and the line's heading there. */
export function getPointAlongLine(
  { vertices, offsetsM }: MeasuredLine,
  offsetM: number,
): Coordinate & { headingDeg: number } {
  const startIndex = Math.max(0, Math.min(findLastIndexAtMost(offsetsM, offsetM), vertices.length - 2));
  const start = getElementAt(vertices, startIndex);
  const headingDeg = getBearingDeg(start, getElementAt(vertices, startIndex + 1));
  return { ...offsetCoordinate(start, headingDeg, offsetM - getElementAt(offsetsM, startIndex)), headingDeg };
}
