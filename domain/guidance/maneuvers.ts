import { getElementAt } from '@/domain/array';
import { wrapDegrees } from '@/domain/geo/coordinate';
import type { Lane, Maneuver, RouteStep } from '@/domain/routing/routeStep';

import type { RouteIndex } from './routeIndex';
import { findManeuverRide, hasBoarded } from './transitRide';
import type { TripProgress } from './tripProgress';

/** Two manoeuvres that are closer than this are shown together. */
const FOLLOWING_MANEUVER_INTERVAL_S = 40;

/** Further from a junction, the road can have other lanes than it has there. */
const LANE_GUIDANCE_DISTANCE_M = 800;

const ROUNDABOUT_ENTRY_TYPES: Maneuver['type'][] = ['roundabout', 'rotary'];
const ROUNDABOUT_EXIT_TYPES: Maneuver['type'][] = ['exit roundabout', 'exit rotary'];

/** Returns the index of the step whose manoeuvre comes next. */
export function getNextManeuverIndex(index: RouteIndex, { stepIndex, progressM }: TripProgress): number {
  const { route } = index;
  // A user who is waiting at a stop can be a few metres past its vertex.
  const ride = findManeuverRide(route, getElementAt(route.steps, stepIndex));
  if (ride && !hasBoarded(index, ride, progressM)) return stepIndex;
  return Math.min(stepIndex + 1, route.steps.length - 1);
}

function hasManeuverType({ route }: RouteIndex, stepIndex: number, types: Maneuver['type'][]): boolean {
  const step = route.steps[stepIndex];
  return step !== undefined && types.includes(step.maneuver.type);
}

/** Returns the index of the manoeuvre that closely follows `maneuverIndex`, or null if none does. */
export function getFollowingManeuverIndex(index: RouteIndex, maneuverIndex: number): number | null {
  const { steps } = index.route;
  // A roundabout's entry already shows its exit.
  const followingIndex =
    maneuverIndex + (hasManeuverType(index, maneuverIndex + 1, ROUNDABOUT_EXIT_TYPES) ? 2 : 1);
  const intervalS = steps
    .slice(maneuverIndex, followingIndex)
    .reduce((sumS, step) => sumS + step.durationS, 0);
  return followingIndex < steps.length && intervalS <= FOLLOWING_MANEUVER_INTERVAL_S ? followingIndex : null;
}

/** Returns the lanes to show `distanceM` before a manoeuvre: none unless there is a choice to make. */
export function getDisplayedLanes({ lanes, maneuver }: RouteStep, distanceM: number): Lane[] {
  const hasChoice = lanes.length > 1 && lanes.some((lane) => lane.isActive);
  if (!hasChoice || distanceM > LANE_GUIDANCE_DISTANCE_M) return [];
  // A provider does not always specify which arrow of a shared lane applies.
  return lanes.map((lane) => ({
    ...lane,
    activeDirection:
      lane.activeDirection ?? lane.directions.find((direction) => direction === maneuver.modifier) ?? null,
  }));
}

/**
 * Returns the angle from the road into a roundabout to the road out of it, positive to the right, or null
 * for another manoeuvre. The provider's modifier describes only the bend onto the roundabout.
 */
export function getRoundaboutTurnDeg(index: RouteIndex, maneuverIndex: number): number | null {
  const entryIndex = maneuverIndex - (hasManeuverType(index, maneuverIndex, ROUNDABOUT_EXIT_TYPES) ? 1 : 0);
  if (!hasManeuverType(index, entryIndex, ROUNDABOUT_ENTRY_TYPES)) return null;
  if (!hasManeuverType(index, entryIndex + 1, ROUNDABOUT_EXIT_TYPES)) return null;

  const { route, line } = index;
  const entrySegment = line.segments[getElementAt(route.steps, entryIndex).startIndex - 1];
  const exitSegment = line.segments[getElementAt(route.steps, entryIndex + 1).startIndex];
  return entrySegment && exitSegment ? wrapDegrees(exitSegment.headingDeg - entrySegment.headingDeg) : null;
}
