import { getDistanceM } from '@/domain/geo/spherical';
import {
  type DisplayedStatus,
  getDisplayedStatus,
  type LivePosition,
  NAVIGATING_POSITION_INTERVAL_MS,
} from '@/domain/positions/livePosition';
import { SECOND_MS } from '@/domain/time';

import type { TeamSession } from './teamSession';

/** Members closer than this along the route count as being together. */
export const TOGETHER_DISTANCE_M = 100;
/** Allows for a position that is one interval old. */
const MAX_TOGETHER_SEPARATION_M = 300;

const TREND_INTERVAL_MS = 10 * SECOND_MS;
/** A gap that changes by less travel time than this within `TREND_INTERVAL_MS` is steady. */
const TREND_THRESHOLD_S = 2.5;

export interface Gap {
  /** Along the route; positive if the member is ahead of the user. */
  distanceM: number;
  /** `distanceM` at the route's average speed. */
  durationS: number;
  trend: 'closing' | 'steady' | 'widening';
  /** The sample that the next trend is measured against. */
  baseline: { atMs: number; durationS: number };
}

export interface TeamMember {
  userId: string;
  isSelf: boolean;
  isLeader: boolean;
  status: DisplayedStatus;
  position: LivePosition | null;
  /** Null while the member's or the user's progress is unknown. The user's own gap is zero. */
  gap: Gap | null;
  /** In a straight line from the user. Null while either position is unknown. */
  separationM: number | null;
  hasReachedStop: boolean;
}

interface RosterInput {
  session: Pick<TeamSession, 'leaderId' | 'memberIds' | 'regroupStop'>;
  userId: string;
  /** A later entry replaces an earlier one of the same user. */
  positions: readonly LivePosition[];
  averageSpeedMps: number;
  nowMs: number;
}

/** Allows for the travel since the write. Without it, a gap would swing by 100 m at motorway speed. */
function estimateRemainingDistanceM(position: LivePosition | null, nowMs: number): number | null {
  if (position === null || position.remainingDistanceM === null) return null;
  if (position.status === 'arrived') return 0;
  const ageMs = Math.min(Math.max(0, nowMs - position.at.getTime()), NAVIGATING_POSITION_INTERVAL_MS);
  return Math.max(0, position.remainingDistanceM - ((position.speedMps ?? 0) * ageMs) / SECOND_MS);
}

function updateGap(previous: Gap | null, distanceM: number, { averageSpeedMps, nowMs }: RosterInput): Gap {
  const durationS = distanceM / averageSpeedMps;
  const baseline = { atMs: nowMs, durationS };
  if (previous === null) return { distanceM, durationS, trend: 'steady', baseline };
  if (nowMs - previous.baseline.atMs < TREND_INTERVAL_MS) return { ...previous, distanceM, durationS };

  const changeS = Math.abs(durationS) - Math.abs(previous.baseline.durationS);
  const direction = changeS < 0 ? 'closing' : 'widening';
  const trend = Math.abs(changeS) < TREND_THRESHOLD_S ? 'steady' : direction;
  return { distanceM, durationS, trend, baseline };
}

function compareAlongRoute(first: TeamMember, second: TeamMember): number {
  if (first.gap && second.gap) return second.gap.distanceM - first.gap.distanceM;
  return Number(first.gap === null) - Number(second.gap === null);
}

/**
 * Returns the members from the front of the team to the back, then those without a position. Gaps compare
 * each phone's own remaining distance, which unlike a projection is also right on a road that doubles
 * back, and for a member who is behind the start of the user's route.
 */
export function updateRoster(previousRoster: readonly TeamMember[], input: RosterInput): TeamMember[] {
  const { session, nowMs } = input;
  const positions = new Map(input.positions.map((position) => [position.userId, position]));
  const previousGaps = new Map(previousRoster.map((member) => [member.userId, member.gap]));
  const ownPosition = positions.get(input.userId) ?? null;
  const ownRemainingM = estimateRemainingDistanceM(ownPosition, nowMs);

  return session.memberIds
    .map((userId): TeamMember => {
      const position = positions.get(userId) ?? null;
      const remainingM = estimateRemainingDistanceM(position, nowMs);
      const hasGap = remainingM !== null && ownRemainingM !== null;
      return {
        userId,
        isSelf: userId === input.userId,
        isLeader: userId === session.leaderId,
        status: position ? getDisplayedStatus(position, nowMs) : 'offline',
        position,
        gap: hasGap ? updateGap(previousGaps.get(userId) ?? null, ownRemainingM - remainingM, input) : null,
        separationM: position && ownPosition && getDistanceM(ownPosition, position),
        hasReachedStop: session.regroupStop !== null && position?.reachedStopId === session.regroupStop.id,
      };
    })
    .sort(compareAlongRoute);
}

/** Members who set off from different places can be level along the route and still far apart. */
export function isBesideUser({ gap, separationM }: TeamMember): boolean {
  if (gap === null || separationM === null) return false;
  return Math.abs(gap.distanceM) < TOGETHER_DISTANCE_M && separationM < MAX_TOGETHER_SEPARATION_M;
}

/** Stays true after the member's phone has gone offline. */
export function hasArrived(member: TeamMember): boolean {
  return member.position?.status === 'arrived';
}

/** Returns the distance along the route between the first and the last member who are online. */
export function getSpreadM(roster: readonly TeamMember[]): number {
  const gapsM = roster.flatMap(({ status, gap }) => (status !== 'offline' && gap ? gap.distanceM : []));
  return Math.max(0, ...gapsM) - Math.min(0, ...gapsM);
}
