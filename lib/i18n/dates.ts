import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time';
import { i18n } from '@/locales';

const DAYS_PER_WEEK = 7;

/** Uses the device's locale, which selects the 12-hour or 24-hour clock. */
const clockFormat = new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit' });

/** "9:45" or "9:45 AM". */
export function formatClockTime(date: Date | number): string {
  return clockFormat.format(date);
}

/** "Today", "Yesterday", "Thursday", "2 Jan", "28 Dec 2025". */
export function formatDay(date: Date, nowMs: number): string {
  const dayCount = differenceInCalendarDays(nowMs, date);
  if (dayCount === 0) return i18n.t('time.today');
  if (dayCount === 1) return i18n.t('time.yesterday');
  if (dayCount > 1 && dayCount < DAYS_PER_WEEK) return format(date, 'EEEE');
  return format(date, date.getFullYear() === new Date(nowMs).getFullYear() ? 'd MMM' : 'd MMM yyyy');
}

/** "now", "4 min ago", "2 h ago", then as `formatDay`. */
export function formatAge(date: Date, nowMs: number): string {
  const ageMs = nowMs - date.getTime();
  if (ageMs < MINUTE_MS) return i18n.t('time.now');
  if (ageMs < HOUR_MS) return i18n.t('time.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return i18n.t('time.hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
  return formatDay(date, nowMs);
}
