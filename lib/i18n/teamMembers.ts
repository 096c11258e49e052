import type { UnitSystem } from '@/domain/settings';
import {
  type Gap,
  getSpreadM,
  hasArrived,
  isBesideUser,
  type TeamMember,
  TOGETHER_DISTANCE_M,
} from '@/domain/team/roster';
import { SECOND_MS } from '@/domain/time';
import { i18n } from '@/locales';

import { formatAge, formatClockTime } from './dates';
import { formatDistance, formatDuration } from './measurements';

/** A shorter time would be rounded up to a whole minute. */
const MIN_DISPLAYED_GAP_S = 30;

/** "Inês", "Mara · lead", "Jonas · stopped". */
export function formatMarkerLabel({ status, isLeader }: TeamMember, name: string): string {
  if (status !== 'moving') return i18n.t(`team:marker.${status}`, { name });
  return isLeader ? i18n.t('team:marker.leader', { name }) : name;
}

/** "770 m behind · 3 min · catching up". */
function formatGap({ distanceM, durationS, trend }: Gap, member: TeamMember, units: UnitSystem): string {
  if (isBesideUser(member)) return i18n.t('team:gap.together');
  if (Math.abs(distanceM) < TOGETHER_DISTANCE_M) {
    return i18n.t('team:gap.away', { distance: formatDistance(member.separationM ?? 0, units) });
  }

  const side = distanceM > 0 ? 'ahead' : 'behind';
  const parts: string[] = [
    i18n.t(`team:gap.${side}`, { distance: formatDistance(Math.abs(distanceM), units) }),
  ];
  if (Math.abs(durationS) >= MIN_DISPLAYED_GAP_S) parts.push(formatDuration(Math.abs(durationS)));
  if (member.status === 'moving' && trend !== 'steady') parts.push(i18n.t(`team:trend.${side}.${trend}`));
  return parts.join(' · ');
}

export function formatMemberDetail(member: TeamMember, units: UnitSystem, nowMs: number): string {
  const { position, gap, status } = member;
  if (position === null) return i18n.t('team:list.noPosition');
  if (status === 'offline') return i18n.t('team:list.lastSeen', { age: formatAge(position.at, nowMs) });
  if (status === 'arrived') {
    const time = formatClockTime(position.at.getTime() - position.statusDurationS * SECOND_MS);
    return i18n.t('team:list.arrivedSince', { time });
  }
  if (member.hasReachedStop) return i18n.t('team:list.reachedStop');
  if (gap && !member.isSelf) return formatGap(gap, member, units);
  return position.estimatedArrivalAt
    ? i18n.t('team:list.arriving', { time: formatClockTime(position.estimatedArrivalAt) })
    : '';
}

/** "5 travelling · 1.6 km apart". */
export function formatTeamSummary(roster: readonly TeamMember[], units: UnitSystem): string {
  const count = roster.filter((member) => !hasArrived(member)).length;
  if (count === 0) return i18n.t('team:list.allArrived');

  const travelling = i18n.t('team:list.travelling', { count });
  const spreadM = getSpreadM(roster);
  if (spreadM < TOGETHER_DISTANCE_M) return travelling;
  return `${travelling} · ${i18n.t('team:list.spread', { distance: formatDistance(spreadM, units) })}`;
}
