import type { GpxImport } from '@/domain/gpx/importGpx';
import type { Attachment } from '@/domain/media/media';
import type { UnitSystem } from '@/domain/settings';
import { MAX_PLACE_COUNT } from '@/domain/tracks/limits';
import type { TravelMode } from '@/domain/travelMode';
import { i18n } from '@/locales';

import { formatDistance } from './measurements';

/** Describes what an import omits; empty if it omits nothing. */
export function getImportWarning({ omittedPlaceCount, invalidPointCount }: GpxImport): string {
  const sentences = [
    omittedPlaceCount > 0 &&
      i18n.t('tracks:import.omittedPlaces', { count: omittedPlaceCount, max: MAX_PLACE_COUNT }),
    invalidPointCount > 0 && i18n.t('tracks:import.invalidPoints', { count: invalidPointCount }),
  ];
  return sentences.filter(Boolean).join(' ');
}

/** "2.2 km · 3 places". */
export function formatTrackSize(distanceM: number, placeCount: number, units: UnitSystem): string {
  return `${formatDistance(distanceM, units)} · ${i18n.t('tracks:placeCount', { count: placeCount })}`;
}

/** "2 photos · Audio"; empty without attachments. */
export function formatAttachments(attachments: readonly Attachment[]): string {
  const imageCount = attachments.filter(({ kind }) => kind === 'image').length;
  const images = imageCount > 0 ? [i18n.t('tracks:summary.image', { count: imageCount })] : [];
  const clips = attachments.flatMap(({ kind }) =>
    kind === 'image' ? [] : [i18n.t(`tracks:summary.${kind}`)],
  );
  return [...images, ...clips].join(' · ');
}

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' | 'night' {
  if (hour < 5 || hour >= 22) return 'night';
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

/** "Morning walk". It names no place, because a published title would reveal the hidden ends. */
export function getDefaultTrackTitle(mode: TravelMode, startedAt: Date): string {
  return i18n.t('tracks:save.defaultTitle', {
    dayPeriod: i18n.t(`tracks:save.dayPeriods.${getDayPeriod(startedAt.getHours())}`),
    activity: i18n.t(`tracks:save.activities.${mode}`),
  });
}
