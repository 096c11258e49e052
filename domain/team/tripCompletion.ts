import { MINUTE_MS, SECOND_MS } from '@/domain/time';

import type { TeamMember } from './roster';
import { TEAM_IDLE_TIMEOUT_MS } from './teamSession';

/** Leaves the leader time to pick another destination. */
const COMPLETION_DELAY_MS = 30 * MINUTE_MS;

/** Zero while the member is travelling. */
function getTimeSinceArrivalMs({ position }: TeamMember, nowMs: number): number {
  if (position?.status !== 'arrived') return 0;
  return nowMs - position.at.getTime() + position.statusDurationS * SECOND_MS;
}

/** Arriving is not leaving, but a trip that nobody remembers to end must not share positions for ever. */
export function isTripComplete(roster: readonly TeamMember[], nowMs: number): boolean {
  return (
    roster.every((member) => getTimeSinceArrivalMs(member, nowMs) >= COMPLETION_DELAY_MS) ||
    roster.some((member) => member.isSelf && getTimeSinceArrivalMs(member, nowMs) >= TEAM_IDLE_TIMEOUT_MS)
  );
}
