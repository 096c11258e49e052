import { getElementAt } from '@/domain/array';
import { getPointAlongLine } from '@/domain/routing/measuredLine';
import type { Route } from '@/domain/routing/route';
import type { ViaPoint } from '@/domain/routing/routePlan';
import { getRouteViaPoints } from '@/domain/routing/viaPoints';

import { findLastIndexAtMost } from './binarySearch';
import { type LineIndex, projectWithinRadius } from './lineIndex';
import {
  createRouteIndex,
  getRemainingTravelTimeS,
  getStepEndM,
  getStepIndex,
  type RouteIndex,
} from './routeIndex';
import { getRemainingViaPoints } from './viaPointsAhead';

/** Two providers' lines for one road differ by less than this. */
const SAME_ROAD_DISTANCE_M = 25;
const MAX_LENGTH_ERROR_RATIO = 0.01;

/** Returns the via points that make a provider reproduce the route from `progressM` to its end. */
export function getRefreshViaPoints(
  index: RouteIndex,
  planViaPoints: readonly ViaPoint[],
  progressM: number,
): ViaPoint[] {
  const { route, line } = index;
  const stepPoints = getRouteViaPoints({
    ...route,
    steps: route.steps.slice(getStepIndex(index, progressM) + 1),
  });
  const planPoints = getRemainingViaPoints(
    planViaPoints,
    line,
    progressM,
    getPointAlongLine(line, progressM),
  );
  return planPoints.length > stepPoints.length ? planPoints : stepPoints;
}

function followsSameRoads(line: LineIndex, progressM: number, refreshedIndex: RouteIndex): boolean {
  const remainingM = line.lengthM - progressM;
  const lengthErrorM = Math.abs(refreshedIndex.line.lengthM - remainingM);
  if (lengthErrorM > SAME_ROAD_DISTANCE_M + MAX_LENGTH_ERROR_RATIO * remainingM) return false;

  return refreshedIndex.stepOffsetsM.every((startM, stepIndex) => {
    const midpoint = getPointAlongLine(
      refreshedIndex.line,
      (startM + getStepEndM(refreshedIndex, stepIndex)) / 2,
    );
    return projectWithinRadius(line, midpoint, SAME_ROAD_DISTANCE_M).length > 0;
  });
}

function findNearestVertexIndex({ offsetsM }: LineIndex, offsetM: number): number {
  const index = findLastIndexAtMost(offsetsM, offsetM);
  const nextOffsetM = offsetsM[index + 1] ?? Infinity;
  return nextOffsetM - offsetM < offsetM - getElementAt(offsetsM, index) ? index + 1 : index;
}

/**
 * Returns the indexed route with the congestion, delay and travel times of `refreshedRoute`, which was
 * planned from `progressM`. Its line and instructions are unchanged. Returns null if the roads differ.
 */
export function mergeTraffic(index: RouteIndex, progressM: number, refreshedRoute: Route): Route | null {
  const { route, line } = index;
  const refreshedIndex = createRouteIndex(refreshedRoute);
  if (refreshedIndex.line.lengthM === 0 || !followsSameRoads(line, progressM, refreshedIndex)) return null;

  const scale = (line.lengthM - progressM) / refreshedIndex.line.lengthM;
  const mapVertexIndex = (refreshedVertexIndex: number): number =>
    findNearestVertexIndex(
      line,
      progressM + scale * getElementAt(refreshedIndex.line.offsetsM, refreshedVertexIndex),
    );
  const getRefreshedTimeS = (offsetM: number): number =>
    getRemainingTravelTimeS(refreshedIndex, (offsetM - progressM) / scale);

  const steps = route.steps.map((step, stepIndex) => {
    const startM = getElementAt(index.stepOffsetsM, stepIndex);
    const endM = getStepEndM(index, stepIndex);
    const aheadStartM = Math.max(startM, progressM);
    if (endM <= aheadStartM) return step;
    // The current step's duration is extrapolated from its remaining part.
    const secondsPerMetre = (getRefreshedTimeS(aheadStartM) - getRefreshedTimeS(endM)) / (endM - aheadStartM);
    return { ...step, durationS: Math.max(0, secondsPerMetre * (endM - startM)) };
  });

  return {
    ...route,
    steps,
    durationS: Math.round(steps.reduce((sumS, step) => sumS + step.durationS, 0)),
    trafficDelayS: refreshedRoute.trafficDelayS,
    congestionSpans: refreshedRoute.congestionSpans
      .map(({ level, startIndex, endIndex }) => ({
        level,
        startIndex: mapVertexIndex(startIndex),
        endIndex: mapVertexIndex(endIndex),
      }))
      .filter(({ startIndex, endIndex }) => startIndex < endIndex),
  };
}
