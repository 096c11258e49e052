import { getElementAt } from '@/domain/array';
import { wrapDegrees } from '@/domain/geo/coordinate';
import { decodePolyline } from '@/domain/geo/polyline';
import { getPointAlongLine, measureLine } from '@/domain/routing/measuredLine';
import type { RoutePath } from '@/domain/routing/route';
import type { RouteStep } from '@/domain/routing/routeStep';
import { i18n } from '@/locales';

import { concatenatePaths, removeArrival } from './concatenatePaths';

/** Headings are read this far from a join, clear of repeated vertices. */
const HEADING_OFFSET_M = 1;
const MIN_TURN_ANGLE_DEG = 45;
const MIN_UTURN_ANGLE_DEG = 150;
const TURN_PROMPT_DISTANCE_M = 60;

type JoinTurn = 'left' | 'right' | 'uturn';

function getTurnAtJoin(first: RoutePath, second: RoutePath): JoinTurn | null {
  const firstLine = measureLine(decodePolyline(first.polyline));
  const secondLine = measureLine(decodePolyline(second.polyline));
  if (Math.min(firstLine.lengthM, secondLine.lengthM) <= HEADING_OFFSET_M) return null;

  const angleDeg = wrapDegrees(
    getPointAlongLine(secondLine, HEADING_OFFSET_M).headingDeg -
      getPointAlongLine(firstLine, firstLine.lengthM - HEADING_OFFSET_M).headingDeg,
  );
  if (Math.abs(angleDeg) < MIN_TURN_ANGLE_DEG) return null;
  if (Math.abs(angleDeg) >= MIN_UTURN_ANGLE_DEG) return 'uturn';
  return angleDeg > 0 ? 'right' : 'left';
}

/** The road continues, so the two steps are one. The first of several prompts only announces the departure. */
function mergeSteps(approach: RouteStep, departure: RouteStep): RouteStep {
  const { voicePrompts } = departure;
  return {
    ...approach,
    distanceM: approach.distanceM + departure.distanceM,
    durationS: approach.durationS + departure.durationS,
    voicePrompts: voicePrompts.length > 1 ? voicePrompts.slice(1) : voicePrompts,
  };
}

/** Neither response describes a turn that lies exactly on the join. */
function insertTurn(approach: RouteStep, departure: RouteStep, turn: JoinTurn): RouteStep[] {
  const instruction = i18n.t(`routing:instructions.${turn}`);
  return [
    { ...approach, voicePrompts: [{ remainingDistanceM: TURN_PROMPT_DISTANCE_M, text: instruction }] },
    { ...departure, maneuver: { type: 'turn', modifier: turn, exitNumber: null, instruction } },
  ];
}

/** Joins two consecutive sections into a path with one departure and one arrival. */
export function joinSections(first: RoutePath, second: RoutePath): RoutePath {
  const firstSteps = removeArrival(first.steps);
  const path = concatenatePaths([{ ...first, steps: firstSteps }, second], first.summary);
  const approachIndex = firstSteps.length - 1;
  const approach = getElementAt(path.steps, approachIndex);
  const departure = getElementAt(path.steps, approachIndex + 1);

  const turn = getTurnAtJoin(first, second);
  const joinSteps = turn ? insertTurn(approach, departure, turn) : [mergeSteps(approach, departure)];
  return { ...path, steps: path.steps.toSpliced(approachIndex, 2, ...joinSteps) };
}
