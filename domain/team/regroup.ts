import type { Coordinate } from '@/domain/geo/coordinate';
import { getDistanceM } from '@/domain/geo/spherical';
import { type LineIndex, projectWithinRadius } from '@/domain/guidance/lineIndex';

import { hasArrived, isBesideUser, type TeamMember, TOGETHER_DISTANCE_M } from './roster';

const MAX_ROAD_DISTANCE_M = 500;
const MAX_CANDIDATE_COUNT = 4;

/** A stop can lie away from the road, so the radius grows by its distance from `routedLine`, if one leads to it. */
export function isAtStop(position: Coordinate, stop: Coordinate, routedLine: LineIndex | null): boolean {
  const projections = routedLine ? projectWithinRadius(routedLine, stop, MAX_ROAD_DISTANCE_M) : [];
  const roadDistanceM =
    projections.length > 0 ? Math.min(...projections.map(({ distanceM }) => distanceM)) : 0;
  return getDistanceM(position, stop) <= TOGETHER_DISTANCE_M + roadDistanceM;
}

/** Members who are at the destination already are not expected at the stop. */
export function countRegroupedMembers(roster: readonly TeamMember[]): {
  reachedCount: number;
  expectedCount: number;
} {
  return {
    reachedCount: roster.filter((member) => member.hasReachedStop).length,
    expectedCount: roster.filter((member) => member.hasReachedStop || !hasArrived(member)).length,
  };
}

/** Returns the suggested regroup stops: where the user is, then where others have stopped apart from them. */
export function listRegroupCandidates(
  roster: readonly TeamMember[],
): (Pick<TeamMember, 'userId' | 'isSelf'> & { coordinate: Coordinate })[] {
  const stoppedMembers = roster.filter(
    (member) => member.status === 'stopped' && !member.isSelf && !isBesideUser(member),
  );
  return [...roster.filter(({ isSelf }) => isSelf), ...stoppedMembers]
    .flatMap(({ userId, isSelf, position }) => (position ? { userId, isSelf, coordinate: position } : []))
    .slice(0, MAX_CANDIDATE_COUNT);
}
