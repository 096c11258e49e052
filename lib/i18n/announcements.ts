import type { Announcement } from '@/domain/guidance/announcement';
import type { TransitLeg } from '@/domain/routing/transitLeg';
import { i18n } from '@/locales';

import { formatClockTime } from './dates';

/** "bus 2 towards Harbour", "the ferry". */
export function formatVehicle({ mode, lineName, headsign }: TransitLeg): string {
  const type = i18n.t(`routing:vehicles.${mode === 'walk' ? 'other' : mode}`);
  const vehicle = lineName
    ? i18n.t('guidance:transit.namedVehicle', { type, lineName })
    : i18n.t('guidance:transit.unnamedVehicle', { type });
  return headsign ? i18n.t('guidance:transit.vehicleTowards', { vehicle, headsign }) : vehicle;
}

function formatAnnouncement(announcement: Announcement): string {
  switch (announcement.kind) {
    case 'instruction':
      return announcement.text;
    case 'offRoute':
    case 'rerouting':
      return i18n.t(`guidance:prompts.${announcement.kind}`);
    case 'board': {
      const { leg } = announcement;
      const values = {
        stop: leg.from.name,
        vehicle: formatVehicle(leg),
        time: formatClockTime(leg.departureAt),
      };
      return i18n.t('guidance:prompts.board', values);
    }
    case 'walk':
    case 'alightNext':
    case 'alight':
      return i18n.t(`guidance:prompts.${announcement.kind}`, { stop: announcement.leg.to.name });
  }
}

/** Returns the announcements of one fix as one utterance. */
export function formatAnnouncements(announcements: readonly Announcement[]): string {
  return announcements.map(formatAnnouncement).join(' ');
}
