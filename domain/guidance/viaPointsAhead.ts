import type { Coordinate } from '@/domain/geo/coordinate';
import { getDistanceM } from '@/domain/geo/spherical';
import { getPointAlongLine } from '@/domain/routing/measuredLine';
import type { RoutePlan, ViaPoint } from '@/domain/routing/routePlan';

import { createLineIndex, type LineIndex, type LineProjection, projectOnRange } from './lineIndex';
import { projectOnLine } from './lineMatching';

/** How much route a detour can bypass, relative to the straight line from where the user left it. */
const MAX_BYPASS_RATIO = 3;

/** Returning to a point on a road that is this close ahead would require a loop around the block. */
const ROAD_POINT_MARGIN_M = 100;

/** The cost of each metre of a plan that is skipped. It makes a user at the start of a loop travel it. */
const SKIP_COST_RATIO = 0.2;

export function excludeViaPoints(
  viaPoints: readonly ViaPoint[],
  excludedPoints: readonly ViaPoint[],
): ViaPoint[] {
  const remainingPoints = [...viaPoints];
  // A plan can pass one coordinate twice, so each excluded point removes only its first occurrence.
  for (const { lat, lon } of excludedPoints) {
    const index = remainingPoints.findIndex((point) => point.lat === lat && point.lon === lon);
    if (index >= 0) remainingPoints.splice(index, 1);
  }
  return remainingPoints;
}

/** Returns the via points ahead of a user at `coordinate` who has not been following `plan`. */
export function getViaPointsAhead({ viaPoints, destination }: RoutePlan, coordinate: Coordinate): ViaPoint[] {
  if (viaPoints.length === 0) return [];
  const line = createLineIndex([...viaPoints, destination]);
  const getCostM = ({ distanceM, progressM }: LineProjection): number =>
    distanceM + SKIP_COST_RATIO * progressM;
  const { progressM, segmentIndex } = projectOnRange(line, coordinate, 0, line.lengthM).reduce(
    (best, projection) => (getCostM(projection) < getCostM(best) ? projection : best),
  );
  return progressM === 0 ? viaPoints : viaPoints.slice(segmentIndex + 1);
}

/** Returns the via points neither passed nor bypassed by a user who followed `line` up to `progressM`. */
export function getRemainingViaPoints(
  viaPoints: readonly ViaPoint[],
  line: LineIndex,
  progressM: number,
  coordinate: Coordinate,
): ViaPoint[] {
  const detourM = getDistanceM(getPointAlongLine(line, progressM), coordinate);
  const nearestPoint = projectOnLine(line, coordinate, {
    expectedProgressM: progressM,
    maxProgressM: progressM + MAX_BYPASS_RATIO * detourM,
  });
  const reachedM = Math.max(progressM, nearestPoint?.progressM ?? 0);

  let previousOffsetM = 0;
  return viaPoints.filter((point) => {
    const projection = projectOnLine(line, point, {
      minProgressM: previousOffsetM,
      headingDeg: point.headingDeg,
    });
    if (!projection) return true;
    previousOffsetM = projection.progressM;
    return (
      projection.progressM >
      reachedM + (point.headingDeg === null ? 0 : Math.min(detourM, ROAD_POINT_MARGIN_M))
    );
  });
}
