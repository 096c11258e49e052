import { getElementAt } from '@/domain/array';
import { type Coordinate, wrapDegrees } from '@/domain/geo/coordinate';
import { decodePolyline } from '@/domain/geo/polyline';
import { simplifyLine } from '@/domain/geo/simplify';
import { getBearingDeg, getDistanceM, offsetCoordinate } from '@/domain/geo/spherical';

import { MAX_SECTION_VIA_POINT_COUNT, MAX_VIA_POINT_COUNT } from './limits';
import { getPointAlongLine, measureLine } from './measuredLine';
import type { Route } from './route';
import type { RoutePlan, ViaPoint } from './routePlan';

/** The middle of a shorter stretch is so close to a junction that it can match the wrong road. */
const MIN_STRETCH_LENGTH_M = 40;
const MAX_SAMPLE_INTERVAL_M = 300;
const MIN_REVERSAL_ANGLE_DEG = 165;
const GPS_NOISE_M = 12;
/** Reserves via points for the line's start and for regroup stops. */
const MAX_LINE_VIA_POINT_COUNT = MAX_VIA_POINT_COUNT - 5;

interface Candidate {
  point: ViaPoint;
  /** Decides which of several consecutive candidates is retained when there are too many. */
  priority: number;
}

/** Returns the via points that reproduce `route`: the middle of each of its longest steps, in order. */
export function getRouteViaPoints(route: Route): ViaPoint[] {
  if (route.mode === 'transit') return [];
  const line = measureLine(decodePolyline(route.polyline));
  const stepOffsetsM = route.steps.map((step) => getElementAt(line.offsetsM, step.startIndex));

  return stepOffsetsM
    .map((startM, index) => ({ startM, lengthM: (stepOffsetsM[index + 1] ?? line.lengthM) - startM }))
    .filter(({ lengthM }) => lengthM > MIN_STRETCH_LENGTH_M)
    .sort((first, second) => second.lengthM - first.lengthM)
    .slice(0, MAX_SECTION_VIA_POINT_COUNT)
    .sort((first, second) => first.startM - second.startM)
    .map(({ startM, lengthM }) => getPointAlongLine(line, startM + lengthM / 2));
}

/** Returns the plan that leads others along `route`, which was planned from `plan`. */
export function createSharedPlan(plan: RoutePlan, route: Route): RoutePlan {
  return plan.viaPoints.length > 0 ? plan : { ...plan, viaPoints: getRouteViaPoints(route) };
}

export function getPlaceViaPoints(coordinates: readonly Coordinate[]): ViaPoint[] {
  return coordinates.map(({ lat, lon }) => ({ lat, lon, headingDeg: null }));
}

/** Returns a candidate at each reversal of `corners`, and at least one on each straight between two of them. */
function getLineCandidates(corners: readonly Coordinate[]): Candidate[] {
  return corners.slice(1).flatMap((end, index) => {
    const start = getElementAt(corners, index);
    const lengthM = getDistanceM(start, end);
    const headingDeg = getBearingDeg(start, end);
    const sampleCount = lengthM > MIN_STRETCH_LENGTH_M ? Math.ceil(lengthM / MAX_SAMPLE_INTERVAL_M) : 0;
    const samples = Array.from({ length: sampleCount }, (_, sampleIndex) => {
      const coordinate = offsetCoordinate(start, headingDeg, (lengthM * (sampleIndex + 0.5)) / sampleCount);
      return { point: { ...coordinate, headingDeg }, priority: lengthM };
    });

    const previous = corners[index - 1];
    const turnDeg = previous ? Math.abs(wrapDegrees(headingDeg - getBearingDeg(previous, start))) : 0;
    const reversal = { point: { ...start, headingDeg: null }, priority: Infinity };
    return turnDeg > MIN_REVERSAL_ANGLE_DEG && sampleCount > 0 ? [reversal, ...samples] : samples;
  });
}

/** Returns via points along a recorded line, denser where it turns. They include its start but not its end. */
export function getLineViaPoints(line: readonly Coordinate[]): ViaPoint[] {
  const candidates = getLineCandidates(simplifyLine(line, GPS_NOISE_M));
  const groupCount = Math.min(candidates.length, MAX_LINE_VIA_POINT_COUNT);
  const getGroupStart = (index: number): number => Math.floor((candidates.length * index) / groupCount);

  const points = Array.from({ length: groupCount }, (_, index) =>
    candidates
      .slice(getGroupStart(index), getGroupStart(index + 1))
      .reduce((best, candidate) => (candidate.priority > best.priority ? candidate : best)),
  ).map(({ point }) => ({ ...point, isRecorded: true }));
  return [...getPlaceViaPoints(line.slice(0, 1)), ...points];
}
