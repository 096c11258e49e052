import type { Coordinate } from '@/domain/geo/coordinate';
import type { LocationFix } from '@/domain/geo/fix';
import { getDistanceM } from '@/domain/geo/spherical';
import { MINUTE_MS, SECOND_MS } from '@/domain/time';
import type { TravelMode } from '@/domain/travelMode';

import { smoothFix } from './smoothFix';

const POINT_DISTANCE_M = 10;
const POINT_INTERVAL_MS = 5 * SECOND_MS;
const MAX_ACCURACY_M = 50;

const MIN_MOVING_SPEED_MPS = 0.5;
/** The position of a stationary phone drifts within this radius. */
const DRIFT_RADIUS_M = 30;
/** After this interval without movement, a reported speed or a short displacement alone is treated as drift. */
const STATIONARY_DELAY_MS = 20 * SECOND_MS;

/** A first fix that precedes the second by more than this came from the system's cache. */
const MAX_FIRST_FIX_AGE_MS = 2 * MINUTE_MS;
const MAX_SPEED_MPS: Record<TravelMode, number> = { walk: 7, cycle: 30, drive: 75, moto: 75, transit: 140 };
/** After this many consecutive outliers the `transit` limit applies, because the user may be in a faster vehicle. */
const MAX_OUTLIER_COUNT = 5;

export interface RecordedPoint extends Coordinate {
  timestampMs: number;
  /** True for a filter's first point. After an interruption, recording continues with a new filter. */
  startsSegment: boolean;
}

export interface PointFilterState {
  mode: TravelMode;
  /** The latest plausible fix. While `lastPoint` is null it is a first fix that awaits confirmation. */
  lastFix: LocationFix | null;
  /** `lastFix` at its smoothed position, from which points are taken. */
  smoothedFix: LocationFix | null;
  lastPoint: RecordedPoint | null;
  lastMovedAtMs: number;
  outlierCount: number;
}

interface FilterResult {
  state: PointFilterState;
  /** The points to append to the recording. */
  points: RecordedPoint[];
}

export function createPointFilter(mode: TravelMode): PointFilterState {
  return { mode, lastFix: null, smoothedFix: null, lastPoint: null, lastMovedAtMs: 0, outlierCount: 0 };
}

function isUsable(fix: LocationFix): boolean {
  const isOnGlobe = Math.abs(fix.lat) <= 90 && Math.abs(fix.lon) <= 180;
  // Some receivers report (0, 0) while they have no position.
  const hasPosition = fix.lat !== 0 || fix.lon !== 0;
  return isOnGlobe && hasPosition && fix.accuracyM <= MAX_ACCURACY_M && Number.isFinite(fix.timestampMs);
}

function isReachable(state: PointFilterState, from: LocationFix, to: LocationFix): boolean {
  const modeSpeedMps = MAX_SPEED_MPS[state.outlierCount < MAX_OUTLIER_COUNT ? state.mode : 'transit'];
  const elapsedS = (to.timestampMs - from.timestampMs) / SECOND_MS;
  const rangeM = Math.max(modeSpeedMps, from.speedMps ?? 0) * elapsedS;
  return getDistanceM(from, to) <= rangeM + from.accuracyM + to.accuracyM;
}

function isMoving(state: PointFilterState, fix: LocationFix, displacementM: number): boolean {
  if (displacementM >= Math.max(DRIFT_RADIUS_M, fix.accuracyM)) return true;

  const wasMoving = fix.timestampMs - state.lastMovedAtMs <= STATIONARY_DELAY_MS;
  const isDisplaced = displacementM >= POINT_DISTANCE_M;
  // Android reports an unknown speed as 0.
  if (!fix.speedMps) return wasMoving && isDisplaced;
  return fix.speedMps >= MIN_MOVING_SPEED_MPS && (wasMoving || isDisplaced);
}

function createPoint({ lat, lon }: Coordinate, timestampMs: number): RecordedPoint {
  return { lat, lon, timestampMs, startsSegment: false };
}

function acceptFix(previous: PointFilterState, lastPoint: RecordedPoint, rawFix: LocationFix): FilterResult {
  const fix = previous.smoothedFix ? smoothFix(previous.smoothedFix, rawFix, previous.mode) : rawFix;
  const state = { ...previous, lastFix: rawFix, smoothedFix: fix, lastPoint, outlierCount: 0 };
  const displacementM = getDistanceM(lastPoint, fix);
  const hasMoved = isMoving(state, fix, displacementM);
  const isPointDue =
    (hasMoved && displacementM >= POINT_DISTANCE_M) ||
    fix.timestampMs - lastPoint.timestampMs >= POINT_INTERVAL_MS;
  if (!isPointDue) return { state, points: [] };

  // A stationary phone repeats its coordinates, so that drift adds no distance.
  const point = createPoint(hasMoved ? fix : lastPoint, fix.timestampMs);
  const lastMovedAtMs = hasMoved ? fix.timestampMs : state.lastMovedAtMs;
  return { state: { ...state, lastPoint: point, lastMovedAtMs }, points: [point] };
}

function confirmFirstFix(state: PointFilterState, firstFix: LocationFix, fix: LocationFix): FilterResult {
  const isRecent = fix.timestampMs - firstFix.timestampMs <= MAX_FIRST_FIX_AGE_MS;
  if (!isRecent || !isReachable(state, firstFix, fix)) {
    return { state: { ...state, lastFix: fix }, points: [] };
  }

  const firstPoint = { ...createPoint(firstFix, firstFix.timestampMs), startsSegment: true };
  const result = acceptFix({ ...state, lastMovedAtMs: firstFix.timestampMs }, firstPoint, fix);
  return { state: result.state, points: [firstPoint, ...result.points] };
}

/** Emits a point after `POINT_DISTANCE_M` or `POINT_INTERVAL_MS`, and drops inaccurate, late and impossible fixes. */
export function filterFix(state: PointFilterState, fix: LocationFix): FilterResult {
  const { lastFix, lastPoint } = state;
  if (!isUsable(fix)) return { state, points: [] };
  if (lastFix === null) return { state: { ...state, lastFix: fix }, points: [] };
  if (fix.timestampMs <= lastFix.timestampMs) return { state, points: [] };
  if (lastPoint === null) return confirmFirstFix(state, lastFix, fix);
  if (!isReachable(state, lastFix, fix)) {
    return { state: { ...state, outlierCount: state.outlierCount + 1 }, points: [] };
  }
  return acceptFix(state, lastPoint, fix);
}
