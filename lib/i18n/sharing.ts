import { getDisplayedStatus } from '@/domain/positions/livePosition';
import { type FriendLocation, getCurrentRoute } from '@/domain/sharing/friendLocation';
import type { Viewer } from '@/domain/sharing/viewers';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import { i18n } from '@/locales';

import { formatAge, formatClockTime } from './dates';
import { formatDuration } from './measurements';

function formatTimeUntil(date: Date, nowMs: number): string {
  return formatDuration((date.getTime() - nowMs) / SECOND_MS);
}

/** "Until 10:41 · 52 min left", "Until you stop", "Stopping…". */
export function formatViewerStatus({ share: { expiresAt }, status }: Viewer, nowMs: number): string {
  if (status !== 'active') return i18n.t(`sharing:status.${status}`);
  if (expiresAt === null) return i18n.t('sharing:status.untilStopped');
  return i18n.t('sharing:status.untilTime', {
    time: formatClockTime(expiresAt),
    duration: formatTimeUntil(expiresAt, nowMs),
  });
}

interface FriendLocationTexts {
  /** "Mara is on the way". */
  title: string;
  /** "ETA 9:45 · Alder Lighthouse". */
  subtitle: string;
  /** "Mara · 4 min". */
  markerLabel: string;
}

export function formatFriendLocation(
  location: FriendLocation,
  name: string,
  nowMs: number,
): FriendLocationTexts {
  const { at, estimatedArrivalAt } = location.position;
  const status = getDisplayedStatus(location.position, nowMs);
  const place = getCurrentRoute(location, nowMs)?.destination.name;
  const age = formatAge(at, nowMs);

  if (status === 'offline') {
    return {
      title: i18n.t('sharing:friend.offline.title', { name }),
      subtitle: i18n.t('sharing:friend.offline.subtitle', { age }),
      markerLabel: i18n.t('sharing:friend.offline.marker', { name }),
    };
  }
  if (place !== undefined && status === 'arrived') {
    return {
      title: i18n.t('sharing:friend.arrived.title', { name }),
      subtitle: place,
      markerLabel: i18n.t('sharing:friend.arrived.marker', { name }),
    };
  }
  if (place !== undefined && estimatedArrivalAt !== null) {
    return {
      title: i18n.t('sharing:friend.navigating.title', { name }),
      subtitle: i18n.t('sharing:friend.navigating.subtitle', {
        place,
        time: formatClockTime(estimatedArrivalAt),
      }),
      markerLabel: i18n.t('sharing:friend.marker', {
        name,
        detail: formatTimeUntil(estimatedArrivalAt, nowMs),
      }),
    };
  }
  if (nowMs - at.getTime() < MINUTE_MS) {
    return { title: name, subtitle: i18n.t('sharing:friend.updatedNow'), markerLabel: name };
  }
  return {
    title: name,
    subtitle: i18n.t('sharing:friend.updated', { age }),
    markerLabel: i18n.t('sharing:friend.marker', { name, detail: age }),
  };
}
