import Flatbush from 'flatbush';

import { getElementAt } from '@/domain/array';
import { type Coordinate, wrapDegrees } from '@/domain/geo/coordinate';
import { getBearingDeg, getDistanceM } from '@/domain/geo/spherical';
import { type MeasuredLine, measureLine } from '@/domain/routing/measuredLine';

const METRES_PER_DEGREE = getDistanceM({ lat: 0, lon: 0 }, { lat: 1, lon: 0 });

/** One segment, as a vector in a plane that touches the Earth at its start. */
interface Segment extends Coordinate {
  index: number;
  metresPerLonDegree: number;
  eastM: number;
  northM: number;
  startM: number;
  endM: number;
  headingDeg: number;
}

export interface LineIndex extends MeasuredLine {
  segments: Segment[];
  /** Segment bounds. Longitudes are relative to the first vertex, so a line can cross the antimeridian. */
  tree: Flatbush;
}

/** The point of one segment that is nearest to a coordinate. */
export interface LineProjection {
  segmentIndex: number;
  /** The distance along the line to the point. */
  progressM: number;
  /** The distance from the coordinate to the point. */
  distanceM: number;
  headingDeg: number;
}

function getMetresPerLonDegree(lat: number): number {
  return METRES_PER_DEGREE * Math.cos((lat * Math.PI) / 180);
}

/** `vertices` must hold at least two coordinates. */
export function createLineIndex(vertices: readonly Coordinate[]): LineIndex {
  const line = measureLine(vertices);
  const originLon = getElementAt(vertices, 0).lon;
  const tree = new Flatbush(vertices.length - 1);

  const segments = vertices.slice(1).map((end, index): Segment => {
    const start = getElementAt(vertices, index);
    const startX = wrapDegrees(start.lon - originLon);
    const endX = startX + wrapDegrees(end.lon - start.lon);
    tree.add(
      Math.min(startX, endX),
      Math.min(start.lat, end.lat),
      Math.max(startX, endX),
      Math.max(start.lat, end.lat),
    );

    const metresPerLonDegree = getMetresPerLonDegree(start.lat);
    return {
      index,
      lat: start.lat,
      lon: start.lon,
      metresPerLonDegree,
      eastM: (endX - startX) * metresPerLonDegree,
      northM: (end.lat - start.lat) * METRES_PER_DEGREE,
      startM: getElementAt(line.offsetsM, index),
      endM: getElementAt(line.offsetsM, index + 1),
      headingDeg: getBearingDeg(start, end),
    };
  });
  tree.finish();
  return { ...line, segments, tree };
}

function projectOnSegment(segment: Segment, coordinate: Coordinate): LineProjection {
  const { eastM, northM, startM } = segment;
  const pointEastM = wrapDegrees(coordinate.lon - segment.lon) * segment.metresPerLonDegree;
  const pointNorthM = (coordinate.lat - segment.lat) * METRES_PER_DEGREE;
  const dotProduct = pointEastM * eastM + pointNorthM * northM;
  const fraction = dotProduct <= 0 ? 0 : Math.min(1, dotProduct / (eastM * eastM + northM * northM));
  const errorEastM = pointEastM - fraction * eastM;
  const errorNorthM = pointNorthM - fraction * northM;
  return {
    segmentIndex: segment.index,
    progressM: startM + fraction * (segment.endM - startM),
    distanceM: Math.sqrt(errorEastM * errorEastM + errorNorthM * errorNorthM),
    headingDeg: segment.headingDeg,
  };
}

/** Projects `coordinate` on each segment from `startIndex` up to the one that contains `endM`. */
export function projectOnRange(
  { segments }: LineIndex,
  coordinate: Coordinate,
  startIndex: number,
  endM: number,
): LineProjection[] {
  const projections: LineProjection[] = [];
  for (
    let segment = segments[startIndex];
    segment && segment.startM <= endM;
    segment = segments[segment.index + 1]
  ) {
    projections.push(projectOnSegment(segment, coordinate));
  }
  return projections;
}

/** Projects `coordinate` on each segment that passes within `radiusM` of it. */
export function projectWithinRadius(
  line: LineIndex,
  coordinate: Coordinate,
  radiusM: number,
): LineProjection[] {
  const x = wrapDegrees(coordinate.lon - getElementAt(line.vertices, 0).lon);
  const lonRadius = radiusM / getMetresPerLonDegree(coordinate.lat);
  const latRadius = radiusM / METRES_PER_DEGREE;
  return line.tree
    .search(x - lonRadius, coordinate.lat - latRadius, x + lonRadius, coordinate.lat + latRadius)
    .map((index) => projectOnSegment(getElementAt(line.segments, index), coordinate))
    .filter(({ distanceM }) => distanceM <= radiusM);
}
