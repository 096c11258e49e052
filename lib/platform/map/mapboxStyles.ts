import type { MapAppearance } from './mapProvider';

/** Mapbox has no night variant of its outdoors style, and imagery is the same by day and by night. */
const STYLE_NAMES = {
  standard: { day: 'streets-v12', night: 'dark-v11' },
  outdoors: { day: 'outdoors-v12', night: 'outdoors-v12' },
  satellite: { day: 'satellite-streets-v12', night: 'satellite-streets-v12' },
};

export function getMapboxStyleUrl({ mapStyle, isDark }: MapAppearance): string {
  return `mapbox://styles/mapbox/${STYLE_NAMES[mapStyle][isDark ? 'night' : 'day']}`;
}
