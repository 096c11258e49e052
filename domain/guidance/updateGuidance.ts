import { getElementAt } from '@/domain/array';
import type { LocationFix } from '@/domain/geo/fix';
import { getDistanceM } from '@/domain/geo/spherical';
import { SECOND_MS } from '@/domain/time';

import type { Announcement } from './announcement';
import { hasReachedDestination } from './arrival';
import { matchEntireRoute, matchNearProgress } from './fixMatching';
import type { GuidanceState } from './guidanceState';
import { MIN_REROUTE_DISTANCE_M, OFF_ROUTE_DISTANCE_M, OFF_ROUTE_DURATION_MS } from './limits';
import type { LineProjection } from './lineIndex';
import { takeDuePrompts } from './promptSchedule';
import type { RouteIndex } from './routeIndex';

/** One outlier that lands on another part of the route must not move progress there. */
const REJOIN_FIX_COUNT = 3;

/** A fix that precedes the last one by more than this is not late: the clock has been set back. */
const MAX_FIX_LATENESS_MS = 30 * SECOND_MS;

interface GuidanceUpdate {
  state: GuidanceState;
  announcements: Announcement[];
  needsReroute: boolean;
}

function createSilentUpdate(state: GuidanceState): GuidanceUpdate {
  return { state, announcements: [], needsReroute: false };
}

function createArrivalUpdate({ route }: RouteIndex, state: GuidanceState): GuidanceUpdate {
  const { maneuver } = getElementAt(route.steps, route.steps.length - 1);
  return {
    state: { ...state, hasArrived: true, isOffRoute: false },
    announcements: state.hasArrived ? [] : [{ kind: 'instruction', text: maneuver.instruction }],
    needsReroute: false,
  };
}

function applyMatch(
  index: RouteIndex,
  state: GuidanceState,
  fix: LocationFix,
  match: LineProjection,
): GuidanceUpdate {
  const { announcements, nextPromptIndex } = takeDuePrompts(
    index.prompts,
    state.nextPromptIndex,
    match.progressM,
  );
  return {
    state: {
      lastFix: fix,
      isGpsWeak: false,
      progressM: match.progressM,
      segmentIndex: match.segmentIndex,
      furthestProgressM: Math.max(state.furthestProgressM, match.progressM),
      nextPromptIndex,
      deviationStartMs: null,
      isOffRoute: false,
      rejoinFixCount: 0,
      lastRerouteFix: state.lastRerouteFix,
      hasArrived: state.hasArrived,
    },
    announcements,
    needsReroute: false,
  };
}

function isRerouteDue(lastRerouteFix: LocationFix | null, fix: LocationFix): boolean {
  if (!lastRerouteFix) return true;
  return (
    fix.timestampMs - lastRerouteFix.timestampMs >= OFF_ROUTE_DURATION_MS &&
    getDistanceM(lastRerouteFix, fix) >= MIN_REROUTE_DISTANCE_M
  );
}

function applyDeviation(state: GuidanceState, fix: LocationFix, canReroute: boolean): GuidanceUpdate {
  const deviationStartMs = state.deviationStartMs ?? fix.timestampMs;
  const isOffRoute = fix.timestampMs - deviationStartMs >= OFF_ROUTE_DURATION_MS;
  const needsReroute = isOffRoute && canReroute && isRerouteDue(state.lastRerouteFix, fix);
  return {
    state: {
      ...state,
      lastFix: fix,
      isGpsWeak: false,
      deviationStartMs,
      isOffRoute,
      rejoinFixCount: 0,
      lastRerouteFix: needsReroute ? fix : state.lastRerouteFix,
    },
    announcements: isOffRoute && !state.isOffRoute ? [{ kind: needsReroute ? 'rerouting' : 'offRoute' }] : [],
    needsReroute,
  };
}

function followRoute(
  index: RouteIndex,
  state: GuidanceState,
  fix: LocationFix,
  canReroute: boolean,
): GuidanceUpdate {
  const nearbyMatch = matchNearProgress(index, state, fix);
  if (nearbyMatch) return applyMatch(index, state, fix, nearbyMatch);

  const distantMatch = matchEntireRoute(index, state, fix);
  if (!distantMatch) return applyDeviation(state, fix, canReroute);

  const rejoinFixCount = state.rejoinFixCount + 1;
  if (rejoinFixCount < REJOIN_FIX_COUNT) {
    return createSilentUpdate({ ...state, lastFix: fix, isGpsWeak: false, rejoinFixCount });
  }
  // The user may have rejoined behind the previous progress, where the turns need announcing again.
  return applyMatch(index, { ...state, furthestProgressM: 0, nextPromptIndex: 0 }, fix, distantMatch);
}

/** Advances guidance by one fix. `canReroute` is false while offline or while a request is in flight. */
export function updateGuidance(
  index: RouteIndex,
  state: GuidanceState,
  fix: LocationFix,
  canReroute: boolean,
): GuidanceUpdate {
  const latenessMs = state.lastFix ? state.lastFix.timestampMs - fix.timestampMs : -Infinity;
  if (latenessMs > MAX_FIX_LATENESS_MS) {
    const untimedState = { ...state, lastFix: null, deviationStartMs: null, lastRerouteFix: null };
    return updateGuidance(index, untimedState, fix, canReroute);
  }
  if (latenessMs >= 0) return createSilentUpdate(state);
  // Such a fix cannot tell whether the user is on the route.
  if (fix.accuracyM > OFF_ROUTE_DISTANCE_M) return createSilentUpdate({ ...state, isGpsWeak: true });

  const update = followRoute(index, state, fix, canReroute);
  const hasArrived = state.hasArrived || hasReachedDestination(index, update.state.progressM, fix);
  return hasArrived ? createArrivalUpdate(index, update.state) : update;
}
