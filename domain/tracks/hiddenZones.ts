import { z } from 'zod';

import { getElementAt } from '@/domain/array';
import { type Coordinate, coordinateSchema, wrapDegrees } from '@/domain/geo/coordinate';
import { getDistanceM, offsetCoordinate } from '@/domain/geo/spherical';

const MAX_HIDDEN_DISTANCE_M = 200;
const SHORT_TRACK_HIDDEN_RATIO = 1 / 5;
/** An unrounded radius would disclose the full length of a short track. */
const HIDDEN_DISTANCE_STEP_M = 10;
/** Larger cells would leave nothing of a short track visible. */
const MAX_CELL_TO_HIDDEN_DISTANCE_RATIO = 2 / 3;

const MAX_OUTLIER_POINT_COUNT = 10;
const MIN_JUMP_M = 30;
/** A jump is this many times longer than each of the next `COMPARED_STEP_COUNT` steps. */
const JUMP_RATIO = 3;
const COMPARED_STEP_COUNT = 10;

/**
 * The centre of a grid cell, which represents any end within `cellSizeM` of it. A work is cut on a circle
 * around that centre, so any number of works from one home reveal the cell, but not the home's position in it.
 */
export const hiddenZoneSchema = coordinateSchema.extend({ cellSizeM: z.number().positive() });
export type HiddenZone = z.infer<typeof hiddenZoneSchema>;

/** Returns the minimum distance between an end of a track of `distanceM` and anything that its work shows. */
export function getHiddenDistanceM(distanceM: number): number {
  const stepCount = Math.ceil((Math.round(distanceM) * SHORT_TRACK_HIDDEN_RATIO) / HIDDEN_DISTANCE_STEP_M);
  return Math.min(MAX_HIDDEN_DISTANCE_M, Math.max(1, stepCount) * HIDDEN_DISTANCE_STEP_M);
}

function getCellCenter({ lat, lon }: Coordinate, cellSizeM: number): Coordinate {
  const snapDegrees = (degrees: number, cellSizeDeg: number): number =>
    (Math.floor(degrees / cellSizeDeg) + 0.5) * cellSizeDeg;
  const heightDeg = offsetCoordinate({ lat: 0, lon: 0 }, 0, cellSizeM).lat;
  // One width per degree of latitude aligns the cells of all sizes.
  const widthDeg = heightDeg / Math.cos(((Math.floor(lat) + 0.5) * Math.PI) / 180);
  return {
    lat: Math.max(-90, Math.min(90, snapDegrees(lat, heightDeg))),
    lon: wrapDegrees(snapDegrees(lon, widthDeg)),
  };
}

/**
 * Returns a zone for each of `ends`, from `knownZones` where one fits. Without that reuse, GPS noise would put
 * a home near the corner of a cell into several cells, and their intersection would locate it.
 */
export function selectHiddenZones(
  ends: readonly Coordinate[],
  distanceM: number,
  knownZones: readonly HiddenZone[],
): HiddenZone[] {
  // Cells whose sizes are powers of two are nested, so their intersection is a whole cell.
  const maxCellSizeM = getHiddenDistanceM(distanceM) * MAX_CELL_TO_HIDDEN_DISTANCE_RATIO;
  const cellSizeM = 2 ** Math.floor(Math.log2(maxCellSizeM));

  const zones = new Set<HiddenZone>();
  for (const end of ends) {
    const knownZone = [...zones, ...knownZones].find(
      (zone) => zone.cellSizeM === cellSizeM && getDistanceM(zone, end) <= cellSizeM,
    );
    zones.add(knownZone ?? { ...getCellCenter(end, cellSizeM), cellSizeM });
  }
  return [...zones];
}

/** Returns the first of `points` and, if they begin with outliers, the point after the last jump. */
function findStartPoints(points: readonly Coordinate[]): Coordinate[] {
  const stepsM = points.slice(1).map((point, index) => getDistanceM(getElementAt(points, index), point));
  const jumpIndex = stepsM.slice(0, MAX_OUTLIER_POINT_COUNT).findLastIndex((stepM, index) => {
    const nextStepsM = stepsM.slice(index + 1, index + 1 + COMPARED_STEP_COUNT);
    return nextStepsM.length > 0 && stepM > Math.max(MIN_JUMP_M, JUMP_RATIO * Math.max(...nextStepsM));
  });
  return points.filter((_, index) => index === 0 || index === jumpIndex + 1);
}

/** Returns up to four points at which a track may have started or finished: either end can have outliers. */
export function findEndPoints(points: readonly Coordinate[]): Coordinate[] {
  const pointCount = MAX_OUTLIER_POINT_COUNT + COMPARED_STEP_COUNT + 1;
  return [points.slice(0, pointCount), points.slice(-pointCount).reverse()].flatMap(findStartPoints);
}
