import { decode, encode } from '@googlemaps/polyline-codec';

import type { Coordinate } from './coordinate';

/** Decimal digits of every line that Flockway stores or sends. */
const POLYLINE_PRECISION = 6;

export function encodePolyline(line: readonly Coordinate[]): string {
  return encode(
    line.map(({ lat, lon }) => [lat, lon]),
    POLYLINE_PRECISION,
  );
}

export function decodePolyline(polyline: string, precision: number = POLYLINE_PRECISION): Coordinate[] {
  return decode(polyline, precision).map(([lat, lon]) => ({ lat, lon }));
}
