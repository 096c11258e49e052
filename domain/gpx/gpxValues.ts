import type { TrackPoint } from '@/domain/tracks/trackPoints';
import { TRAVEL_MODES, type TravelMode } from '@/domain/travelMode';

const MAX_ELEVATION_M = 50_000;
const TIME_PATTERN =
  /^(\d{4}-\d\d-\d\d)[T ](\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(?:Z|UTC|([+-]\d\d):?(\d\d)?)?$/i;

/** GPX leaves `type` to the writer. `name` is what Flockway writes, and `pattern` covers other apps. */
export const ACTIVITY_TYPES: Record<TravelMode, { name: string; pattern: RegExp }> = {
  drive: { name: 'driving', pattern: /driv|\bcar\b/i },
  moto: { name: 'motorcycling', pattern: /moto/i },
  transit: { name: 'transit', pattern: /transit|\b(train|bus)\b/i },
  cycle: { name: 'cycling', pattern: /cycl|bik|ride|mtb/i },
  walk: { name: 'walking', pattern: /walk|hik|run/i },
};

export function parseTravelMode(activityType: string): TravelMode | null {
  return TRAVEL_MODES.find((mode) => ACTIVITY_TYPES[mode].pattern.test(activityType)) ?? null;
}

function parseDecimal(text = ''): number {
  // Writers that format numbers in the device's locale produce a decimal comma.
  return text.trim() === '' ? NaN : Number(text.replace(',', '.'));
}

/** Returns null unless the `lat` and `lon` attributes are numbers within range. */
export function parsePoint(attributes: Record<string, string>): TrackPoint | null {
  const lat = parseDecimal(attributes.lat);
  const lon = parseDecimal(attributes.lon);
  const isInRange = Math.abs(lat) <= 90 && Math.abs(lon) <= 180;
  return isInRange ? { lat, lon, timestampMs: null, elevationM: undefined } : null;
}

/** Returns undefined unless `text` is a plausible number of metres. */
export function parseElevationM(text: string): number | undefined {
  const elevationM = parseDecimal(text);
  return Math.abs(elevationM) <= MAX_ELEVATION_M ? elevationM : undefined;
}

/** Parses an ISO 8601 time, which in GPX is UTC unless it has an offset. Returns null for any other form. */
export function parseTimestampMs(text: string): number | null {
  const match = TIME_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, date, time, offsetHours = '+00', offsetMinutes = '00'] = match;
  const timestampMs = Date.parse(`${date}T${time}${offsetHours}:${offsetMinutes}`);
  return Number.isNaN(timestampMs) ? null : timestampMs;
}
