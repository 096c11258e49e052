import { type Coordinate, wrapDegrees } from '@/domain/geo/coordinate';
import { getDistanceM } from '@/domain/geo/spherical';

import { RADAR_CELL_SIZE_M, RADAR_DISTANCE_STEP_M } from './limits';

const MERIDIAN_LENGTH_M = getDistanceM({ lat: -90, lon: 0 }, { lat: 90, lon: 0 });
const ROW_COUNT = Math.floor(MERIDIAN_LENGTH_M / RADAR_CELL_SIZE_M);

/** Divides [-limitDeg, limitDeg] into `cellCount` cells, and returns the centre of the one with `angleDeg`. */
function snapAngle(angleDeg: number, limitDeg: number, cellCount: number): number {
  const cellSizeDeg = (2 * limitDeg) / cellCount;
  const cellIndex = Math.min(cellCount - 1, Math.floor((angleDeg + limitDeg) / cellSizeDeg));
  return (cellIndex + 0.5) * cellSizeDeg - limitDeg;
}

/**
 * Returns the centre of the grid cell that contains `coordinate`. Rounding a distance is not enough to hide
 * a position: an observer who moves can find exactly where the rounded value changes.
 */
export function getCellCenter(coordinate: Coordinate): Coordinate {
  const lat = snapAngle(coordinate.lat, 90, ROW_COUNT);
  // The columns depend on the snapped latitude, so that the longitude does not reveal the exact one.
  const columnCount = Math.floor(2 * ROW_COUNT * Math.cos((lat * Math.PI) / 180));
  return { lat, lon: snapAngle(wrapDegrees(coordinate.lon), 180, columnCount) };
}

/** Never returns less than one step. */
export function roundRadarDistanceM(distanceM: number): number {
  return Math.max(1, Math.round(distanceM / RADAR_DISTANCE_STEP_M)) * RADAR_DISTANCE_STEP_M;
}
