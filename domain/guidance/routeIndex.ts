import { getElementAt } from '@/domain/array';
import { decodePolyline } from '@/domain/geo/polyline';
import type { Route } from '@/domain/routing/route';

import { findLastIndexAtMost } from './binarySearch';
import { createLineIndex, type LineIndex } from './lineIndex';
import { type ScheduledPrompt, schedulePrompts } from './promptSchedule';

/** What guidance derives from a route once, so that the cost of a fix does not depend on its length. */
export interface RouteIndex {
  route: Route;
  line: LineIndex;
  /** The distance along the line to each step's manoeuvre. */
  stepOffsetsM: number[];
  /** The travel time from each step's manoeuvre to the destination. */
  stepRemainingDurationsS: number[];
  speedLimitStartIndexes: number[];
  prompts: ScheduledPrompt[];
}

/** Pass `line` to reuse the index of a route with the same polyline. */
export function createRouteIndex(
  route: Route,
  line = createLineIndex(decodePolyline(route.polyline)),
): RouteIndex {
  let remainingDurationS = 0;
  const stepRemainingDurationsS = [...route.steps]
    .reverse()
    .map((step) => (remainingDurationS += step.durationS))
    .reverse();

  return {
    route,
    line,
    stepOffsetsM: route.steps.map((step) => getElementAt(line.offsetsM, step.startIndex)),
    stepRemainingDurationsS,
    speedLimitStartIndexes: route.speedLimitSpans.map((span) => span.startIndex),
    prompts: schedulePrompts(route, line),
  };
}

/** Returns the index of the step that is being travelled, which is never the final `arrive` step. */
export function getStepIndex({ stepOffsetsM }: RouteIndex, progressM: number): number {
  return Math.max(0, Math.min(findLastIndexAtMost(stepOffsetsM, progressM), stepOffsetsM.length - 2));
}

export function getStepEndM({ stepOffsetsM, line }: RouteIndex, stepIndex: number): number {
  return stepOffsetsM[stepIndex + 1] ?? line.lengthM;
}

/** Returns the travel time from `progressM` to the destination, at a constant speed within each step. */
export function getRemainingTravelTimeS(
  index: RouteIndex,
  progressM: number,
  stepIndex = getStepIndex(index, progressM),
): number {
  const startM = getElementAt(index.stepOffsetsM, stepIndex);
  const lengthM = getStepEndM(index, stepIndex) - startM;
  const travelledFraction = lengthM > 0 ? Math.min(1, (progressM - startM) / lengthM) : 1;
  const { durationS } = getElementAt(index.route.steps, stepIndex);
  return getElementAt(index.stepRemainingDurationsS, stepIndex) - travelledFraction * durationS;
}
