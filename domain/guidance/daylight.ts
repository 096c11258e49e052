import { getPosition } from 'suncalc';

import type { Coordinate } from '@/domain/geo/coordinate';

export function isNight({ lat, lon }: Coordinate, nowMs: number): boolean {
  return getPosition(new Date(nowMs), lat, lon).altitude < 0;
}
