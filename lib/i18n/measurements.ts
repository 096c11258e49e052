import type { UnitSystem } from '@/domain/settings';
import { i18n } from '@/locales';

const METRES_PER_FOOT = 0.3048;
const METRES_PER_MILE = 1609.344;

/** The large unit takes over at `smallUnitLimit` small units. */
const SCALES = {
  metric: { smallUnit: 'm', smallUnitM: 1, smallUnitLimit: 1000, largeUnit: 'km', largeUnitM: 1000 },
  imperial: {
    smallUnit: 'ft',
    smallUnitM: METRES_PER_FOOT,
    smallUnitLimit: 1000,
    largeUnit: 'mi',
    largeUnitM: METRES_PER_MILE,
  },
} as const;

const integerFormat = new Intl.NumberFormat('en', { maximumFractionDigits: 0 });

/** Returns the rounded number and its unit separately, for layouts that style them differently. */
export function formatDistanceParts(distanceM: number, units: UnitSystem): { value: string; unit: string } {
  const scale = SCALES[units];
  const smallValue = Math.round(distanceM / scale.smallUnitM / 10) * 10;
  if (smallValue < scale.smallUnitLimit) {
    return { value: String(smallValue), unit: i18n.t(`units.${scale.smallUnit}`) };
  }

  const largeValue = Math.round((distanceM / scale.largeUnitM) * 10) / 10;
  const value = largeValue < 100 ? largeValue.toFixed(1) : integerFormat.format(largeValue);
  return { value, unit: i18n.t(`units.${scale.largeUnit}`) };
}

/** "120 m", "2.2 km", "412 km". */
export function formatDistance(distanceM: number, units: UnitSystem): string {
  return i18n.t('units.distance', formatDistanceParts(distanceM, units));
}

/** "7 min", "2 h", "1 h 5 min"; never less than one minute. */
export function formatDuration(durationS: number): string {
  const totalMinutes = Math.max(1, Math.round(durationS / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  if (hours === 0) return i18n.t('units.minutes', { minutes });
  return minutes === 0
    ? i18n.t('units.hours', { hours })
    : i18n.t('units.hoursAndMinutes', { hours, minutes });
}

/** "0:08", "4:32": for countdowns and media lengths. */
export function formatMinutesAndSeconds(durationS: number): string {
  const totalSeconds = Math.max(0, Math.round(durationS));
  return `${Math.floor(totalSeconds / 60)}:${String(totalSeconds % 60).padStart(2, '0')}`;
}
