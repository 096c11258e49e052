import type { LocationFix } from '@/domain/geo/fix';
import { getBearingDeg, getDistanceM, offsetCoordinate } from '@/domain/geo/spherical';
import { SECOND_MS } from '@/domain/time';
import type { TravelMode } from '@/domain/travelMode';

const MIN_WINDOW_M = 5;
const MAX_WINDOW_M = 10;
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

  // Advancing by the measured velocity keeps the average from lagging behind and cutting corners.
  const prediction =
    fix.headingDeg === null
      ? previous
      : offsetCoordinate(previous, fix.headingDeg, (fix.speedMps ?? 0) * elapsedS);
  const correctionM = getDistanceM(prediction, fix) * fixWeight;
  return { ...fix, ...offsetCoordinate(prediction, getBearingDeg(prediction, fix), correctionM) };
}
