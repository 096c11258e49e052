import type { LocationFix } from '@/domain/geo/fix';
import { interpolateCoordinate, offsetCoordinate } from '@/domain/geo/spherical';
import { SECOND_MS } from '@/domain/time';
import type { TravelMode } from '@/domain/travelMode';

const MIN_WINDOW_M = 5;
const MAX_WINDOW_M = 10;
/** A receiver measures velocity independently of position, so a prediction from it needs less correction. */
const DEAD_RECKONING_WEIGHT_FACTOR = 1 / 3;
const ASSUMED_SPEED_MPS: Record<TravelMode, number> = {
  walk: 1.4,
  cycle: 5,
  drive: 10,
  moto: 10,
  transit: 10,
};

/**
 * Averages the position of `fix` with the `previous` result, over a window of the last few metres of travel.
 * At walking speed the noise is as long as the step between two points, and would inflate the distance.
 * At driving speed or after a gap, a fix lies beyond the window and is unchanged.
 */
export function smoothFix(previous: LocationFix, fix: LocationFix, mode: TravelMode): LocationFix {
  const elapsedS = (fix.timestampMs - previous.timestampMs) / SECOND_MS;
  // Android reports an unknown speed as 0.
  const speedMps = Math.max(fix.speedMps || ASSUMED_SPEED_MPS[mode], ASSUMED_SPEED_MPS.walk);
  const windowM = Math.min(MAX_WINDOW_M, Math.max(MIN_WINDOW_M, fix.accuracyM));
  const fixWeight = (speedMps * elapsedS) / windowM;
  if (fixWeight >= 1) return fix;

  if (fix.headingDeg === null || !fix.speedMps) {
    return { ...fix, ...interpolateCoordinate(previous, fix, fixWeight) };
  }
  // Dead reckoning removes the lag of the average, which would cut corners.
  const prediction = offsetCoordinate(previous, fix.headingDeg, fix.speedMps * elapsedS);
  return { ...fix, ...interpolateCoordinate(prediction, fix, fixWeight * DEAD_RECKONING_WEIGHT_FACTOR) };
}
