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

/** Arrival does not end a membership, so these timeouts stop a trip from publishing positions indefinitely. */
export function isTripComplete(roster: readonly TeamMember[], nowMs: number): boolean {
  return (
    roster.every((member) => getTimeSinceArrivalMs(member, nowMs) >= COMPLETION_DELAY_MS) ||
    roster.some((member) => member.isSelf && getTimeSinceArrivalMs(member, nowMs) >= TEAM_IDLE_TIMEOUT_MS)
  );
}
