import { SECOND_MS } from '@/domain/time';

import { type Gap, hasArrived, isBesideUser, type TeamMember } from './roster';

export const STOPPED_ALERT_DURATION_S = 120;
export const BEHIND_ALERT_GAP_S = 180;
/** A gap has to shrink to this before it can raise a second alert. */
const BEHIND_RESET_GAP_S = 120;

/** The pause between two alerts grows with the team, so that a large team's alerts are merged. */
const ALERT_INTERVAL_PER_MEMBER_MS = 1.5 * SECOND_MS;

/** In order of urgency. */
const CONDITION_KINDS = ['stopped', 'offline', 'behind', 'arrived'] as const;
type ConditionKind = (typeof CONDITION_KINDS)[number];

/**
 * How long a condition has to hold. A leaving member's position disappears before their membership does,
 * and gaps jump while the phones replan one after another.
 */
const CONFIRMATION_DELAYS_MS: Record<ConditionKind, number> = {
  stopped: 2 * SECOND_MS,
  offline: 10 * SECOND_MS,
  behind: 15 * SECOND_MS,
  arrived: 2 * SECOND_MS,
};

export interface MemberAlert {
  kind: ConditionKind;
  userIds: string[];
  /** Null if the alert is about several members. */
  gap: Gap | null;
}

export type TeamAlert =
  | MemberAlert
  | { kind: 'regroupSet' | 'destinationChanged'; placeName: string }
  | { kind: 'stopReached' | 'regroupComplete' | 'regroupCleared' | 'ended' };

interface Condition {
  userId: string;
  kind: ConditionKind;
  sinceMs: number;
  isAnnounced: boolean;
}

interface AlertState {
  conditionsByUserId: ReadonlyMap<string, readonly Condition[]>;
  lastAlertAtMs: number;
}

export const INITIAL_ALERT_STATE: AlertState = { conditionsByUserId: new Map(), lastAlertAtMs: -Infinity };

function hasExceededStopDuration({ position }: TeamMember): boolean {
  return position?.status === 'stopped' && position.statusDurationS >= STOPPED_ALERT_DURATION_S;
}

function isConditionMet(kind: ConditionKind, member: TeamMember, wasMet: boolean): boolean {
  const lagS = -(member.gap?.durationS ?? 0);
  switch (kind) {
    case 'stopped':
      return hasExceededStopDuration(member) && (wasMet || (!isBesideUser(member) && !member.hasReachedStop));
    case 'offline':
      return member.status === 'offline' && !hasArrived(member);
    case 'behind':
      if (wasMet) return lagS > BEHIND_RESET_GAP_S;
      return lagS > BEHIND_ALERT_GAP_S && member.status !== 'offline' && !hasExceededStopDuration(member);
    case 'arrived':
      return hasArrived(member);
  }
}

interface AlertInput {
  roster: readonly TeamMember[];
  nowMs: number;
  /** False while the user's own phone receives no positions, when everyone else would seem offline. */
  isConnected: boolean;
}

/** `previous` is undefined for a member who was not in the last roster, whose conditions raise no alert. */
function updateConditions(
  previous: readonly Condition[] | undefined,
  member: TeamMember,
  { nowMs, isConnected }: AlertInput,
): Condition[] {
  return CONDITION_KINDS.flatMap((kind) => {
    const condition = previous?.find((candidate) => candidate.kind === kind);
    if (!isConditionMet(kind, member, condition !== undefined)) return [];
    const isAnnounced = previous === undefined || (condition?.isAnnounced ?? false);
    // Without a connection the confirmation delay keeps restarting, so stale positions raise nothing.
    const sinceMs = isConnected ? (condition?.sinceMs ?? nowMs) : nowMs;
    return { userId: member.userId, kind, sinceMs, isAnnounced };
  });
}

/** Returns at most one alert, which covers every member for whom its condition has newly become true. */
export function updateAlerts(
  previous: AlertState,
  input: AlertInput,
): { state: AlertState; alert: MemberAlert | null } {
  const { roster, nowMs } = input;
  const teammates = roster.filter((member) => !member.isSelf);
  const conditionsByUserId = new Map(
    teammates.map((member) => [
      member.userId,
      updateConditions(previous.conditionsByUserId.get(member.userId), member, input),
    ]),
  );

  const newConditions = [...conditionsByUserId.values()].flat().filter(({ isAnnounced }) => !isAnnounced);
  const dueKind = CONDITION_KINDS.find((kind) =>
    newConditions.some(
      (condition) => condition.kind === kind && nowMs - condition.sinceMs >= CONFIRMATION_DELAYS_MS[kind],
    ),
  );
  const isPaused = nowMs - previous.lastAlertAtMs < ALERT_INTERVAL_PER_MEMBER_MS * roster.length;
  if (dueKind === undefined || isPaused) return { state: { ...previous, conditionsByUserId }, alert: null };

  const dueConditions = newConditions.filter(({ kind }) => kind === dueKind);
  for (const condition of dueConditions) condition.isAnnounced = true;
  const userIds = dueConditions.map(({ userId }) => userId);
  const soleMember = userIds.length === 1 ? teammates.find(({ userId }) => userId === userIds[0]) : null;
  return {
    state: { conditionsByUserId, lastAlertAtMs: nowMs },
    alert: { kind: dueKind, userIds, gap: soleMember?.gap ?? null },
  };
}
