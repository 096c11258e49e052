import { getElementAt } from '@/domain/array';
import { type Coordinate, wrapDegrees } from '@/domain/geo/coordinate';
import { decodePolyline } from '@/domain/geo/polyline';
import { createLineIndex, type LineIndex, projectWithinRadius } from '@/domain/guidance/lineIndex';
import { getPointAlongLine, measureLine } from '@/domain/routing/measuredLine';
import type { CongestionLevel, RoutePath } from '@/domain/routing/route';
import { groupIntoSpans } from '@/domain/routing/spans';
import { getKnownDelayS } from '@/domain/routing/traffic';

import { sumValues } from './concatenatePaths';

/** The two providers draw the same road with different vertices. */
const MAX_MATCH_DISTANCE_M = 12;
const MAX_MATCH_ANGLE_DEG = 30;
/** The fraction of a route's length that needs traffic data before finding no delay means that there is none. */
const MIN_COVERAGE_RATIO = 0.8;

/** Mapbox gives one delay for a whole route. It is divided among the segments by length and by this weight. */
const DELAY_WEIGHTS: Record<CongestionLevel, number> = { low: 1, moderate: 20, heavy: 60, severe: 120 };

interface Traffic {
  level: CongestionLevel;
  delaySPerM: number;
}

interface TrafficLine {
  line: LineIndex;
  trafficBySegment: (Traffic | null)[];
}

function createTrafficLine({ polyline, congestionSpans, trafficDelayS }: RoutePath): TrafficLine {
  const line = createLineIndex(decodePolyline(polyline));
  const spanWeights = congestionSpans.map(({ startIndex, endIndex, level }) => {
    const lengthM = getElementAt(line.offsetsM, endIndex) - getElementAt(line.offsetsM, startIndex);
    return lengthM * DELAY_WEIGHTS[level];
  });
  const delaySPerWeight = (trafficDelayS ?? 0) / Math.max(1, sumValues(spanWeights));

  const trafficBySegment = line.segments.map<Traffic | null>(() => null);
  for (const { startIndex, endIndex, level } of congestionSpans) {
    trafficBySegment.fill(
      { level, delaySPerM: delaySPerWeight * DELAY_WEIGHTS[level] },
      startIndex,
      endIndex,
    );
  }
  return { line, trafficBySegment };
}

/** Returns the traffic on the nearest segment that passes `point` in its direction. */
function findTraffic(
  trafficLines: TrafficLine[],
  point: Coordinate & { headingDeg: number },
): Traffic | null {
  const [nearestMatch] = trafficLines
    .flatMap(({ line, trafficBySegment }) =>
      projectWithinRadius(line, point, MAX_MATCH_DISTANCE_M)
        .filter(
          ({ headingDeg }) => Math.abs(wrapDegrees(headingDeg - point.headingDeg)) <= MAX_MATCH_ANGLE_DEG,
        )
        .map(({ distanceM, segmentIndex }) => ({ distanceM, traffic: trafficBySegment[segmentIndex] })),
    )
    .sort((first, second) => first.distanceM - second.distanceM);
  return nearestMatch?.traffic ?? null;
}

function applyTraffic(path: RoutePath, trafficLines: TrafficLine[]): RoutePath {
  const line = measureLine(decodePolyline(path.polyline));
  const segments = line.offsetsM.slice(1).map((endM, index) => {
    const lengthM = endM - getElementAt(line.offsetsM, index);
    return { lengthM, traffic: findTraffic(trafficLines, getPointAlongLine(line, endM - lengthM / 2)) };
  });
  const coveredLengthM = sumValues(segments.map(({ lengthM, traffic }) => (traffic ? lengthM : 0)));
  const delayS = sumValues(segments.map(({ lengthM, traffic }) => lengthM * (traffic?.delaySPerM ?? 0)));

  return {
    ...path,
    durationS: path.durationS + Math.round(delayS),
    trafficDelayS: getKnownDelayS(delayS, coveredLengthM > line.lengthM * MIN_COVERAGE_RATIO),
    congestionSpans: groupIntoSpans(segments.map(({ traffic }) => traffic && { level: traffic.level })),
  };
}

/** Gives `paths` the congestion and delay of `drivingPaths` on the stretches that they share. */
export function addDrivingTraffic(paths: RoutePath[], drivingPaths: RoutePath[]): RoutePath[] {
  const trafficLines = drivingPaths.map(createTrafficLine);
  return paths.map((path) => applyTraffic(path, trafficLines));
}
