import type { MapAppearance } from '@/lib/platform/map/mapProvider';

const DAY_PALETTE = {
  land: '#F3F1EC',
  water: '#A9D6EA',
  green: '#CDE6C4',
  sand: '#F3E9CD',
  building: '#E5E1D8',
  road: '#FFFFFF',
  majorRoad: '#FFFFFF',
  roadCasing: '#DAD5CA',
  path: '#DDD8CC',
  roadLabel: '#6B7478',
  districtLabel: '#566166',
};

export type Palette = typeof DAY_PALETTE;

const NIGHT_PALETTE: Palette = {
  land: '#1B2226',
  water: '#0E2F3F',
  green: '#1C3329',
  sand: '#2C2F2A',
  building: '#2A3338',
  road: '#3B464D',
  majorRoad: '#46525A',
  roadCasing: '#161C1F',
  path: '#333D43',
  roadLabel: '#A3AFB2',
  districtLabel: '#B4BFC2',
};

const OUTDOORS_PALETTE: Palette = {
  ...DAY_PALETTE,
  land: '#E9EEDC',
  water: '#96CBE6',
  green: '#B3D9A2',
  building: '#DCDFCC',
  majorRoad: '#FFF3CF',
  roadCasing: '#C9CDB6',
  path: '#A9713B',
};

/** The preview has no imagery, so it draws the same features in the colours of an aerial photo. */
const SATELLITE_PALETTE: Palette = {
  land: '#59604A',
  water: '#173F55',
  green: '#2F4B2C',
  sand: '#B7A983',
  building: '#93796A',
  road: '#8D8F88',
  majorRoad: '#B9B5A4',
  roadCasing: '#454A3C',
  path: '#8A8468',
  roadLabel: '#FFFFFF',
  districtLabel: '#FFFFFF',
};

export function getPalette({ mapStyle, isDark }: MapAppearance): Palette {
  if (mapStyle === 'outdoors') return OUTDOORS_PALETTE;
  if (mapStyle === 'satellite') return SATELLITE_PALETTE;
  return isDark ? NIGHT_PALETTE : DAY_PALETTE;
}
