import type { UnitSystem } from '@/domain/settings';
import { BEHIND_ALERT_GAP_S, type MemberAlert, type TeamAlert } from '@/domain/team/alerts';
import { formatNameList } from '@/domain/users/nameList';
import { i18n } from '@/locales';

import { formatDistance, formatDuration } from './measurements';

/** `nicknames` are those of the alert's `userIds`. */
export function formatAlertSpeech(alert: TeamAlert, nicknames: readonly string[]): string {
  if ('userIds' in alert) {
    const minutes = Math.round(Math.abs(alert.gap?.durationS ?? BEHIND_ALERT_GAP_S) / 60);
    return i18n.t(`team:speech.${alert.kind}`, {
      count: nicknames.length,
      names: formatNameList(nicknames),
      minutes,
    });
  }
  return i18n.t(`team:speech.${alert.kind}`, { place: 'placeName' in alert ? alert.placeName : '' });
}

function formatAlertDetail({ kind, gap }: MemberAlert, units: UnitSystem): string | null {
  if (gap === null || kind === 'arrived') return null;
  if (kind === 'behind') return formatDuration(-gap.durationS);
  const distance = formatDistance(Math.abs(gap.distanceM), units);
  return i18n.t(gap.distanceM < 0 ? 'team:gap.back' : 'team:gap.ahead', { distance });
}

/** "Jonas stopped · 770 m back", "3 teammates arrived". */
export function formatAlertLabel(alert: TeamAlert, nicknames: readonly string[], units: UnitSystem): string {
  if (!('userIds' in alert)) {
    return i18n.t(`team:alerts.${alert.kind}`, { place: 'placeName' in alert ? alert.placeName : '' });
  }

  const names =
    nicknames.length > 2
      ? i18n.t('team:alerts.teammates', { count: nicknames.length })
      : formatNameList(nicknames);
  const parts = [i18n.t(`team:alerts.${alert.kind}`, { names }), formatAlertDetail(alert, units)];
  return parts.filter((part) => part !== null).join(' · ');
}
