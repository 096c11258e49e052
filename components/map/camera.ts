import { fitBounds, getBounds, type Size } from '@/domain/geo/bounds';
import type { Coordinate } from '@/domain/geo/coordinate';
import { type CameraMove, INTERPOLATION_DURATION_MS, type MapPadding } from '@/lib/platform/map/mapProvider';

const CENTER_ZOOM = 14.5;
const FOLLOW_ZOOM = 16.5;
const MAX_FIT_ZOOM = 16;
const FOLLOW_PITCH_DEG = 50;
const MOVE_DURATION_MS = 600;
/** Keeps the marker and label of a fitted coordinate inside the uncovered area. */
const FIT_MARGIN = 52;
/** Added below a fit, because a label is drawn under its marker. */
const LABEL_MARGIN = 20;
const MIN_UNCOVERED_HEIGHT = 80;
/** The share of the uncovered height that lies ahead of a followed coordinate. */
const FOLLOW_LOOK_AHEAD_RATIO = 0.72;

export type Camera =
  | { mode: 'fit'; coordinates: readonly Coordinate[]; maxZoom?: number }
  | { mode: 'center'; coordinate: Coordinate; zoom?: number }
  | { mode: 'follow'; coordinate: Coordinate; headingDeg: number; pitchDeg?: number; zoom?: number }
  /** Leaves the map where it is. */
  | { mode: 'free' };

export interface MapLayout extends Size {
  /** The edges that controls and panels cover. */
  padding: MapPadding;
}

/** Scales down vertical padding that would cover the whole map, as at large text on a small phone. */
function limitPadding(padding: MapPadding, height: number): MapPadding {
  const maxCoveredHeight = Math.max(0, height - MIN_UNCOVERED_HEIGHT);
  const coveredHeight = padding.top + padding.bottom;
  if (coveredHeight <= maxCoveredHeight) return padding;
  const scale = maxCoveredHeight / coveredHeight;
  return { ...padding, top: padding.top * scale, bottom: padding.bottom * scale };
}

function subtractFitMargin(length: number): number {
  return Math.max(length - 2 * FIT_MARGIN, length / 2, 1);
}

/** Returns null if `camera` names no position. */
export function getCameraMove(camera: Camera, layout: MapLayout): CameraMove | null {
  if (camera.mode === 'free') return null;

  const bottom = layout.padding.bottom + (camera.mode === 'fit' ? LABEL_MARGIN : 0);
  const padding = limitPadding({ ...layout.padding, bottom }, layout.height);
  const uncoveredWidth = layout.width - padding.left - padding.right;
  const uncoveredHeight = layout.height - padding.top - padding.bottom;
  const northUp = {
    headingDeg: 0,
    pitchDeg: 0,
    padding,
    easing: 'easeInOut',
    durationMs: MOVE_DURATION_MS,
  } as const;

  if (camera.mode === 'fit') {
    const bounds = getBounds(camera.coordinates);
    const size = { width: subtractFitMargin(uncoveredWidth), height: subtractFitMargin(uncoveredHeight) };
    return bounds && { ...northUp, ...fitBounds(bounds, size, camera.maxZoom ?? MAX_FIT_ZOOM) };
  }

  const center = { lat: camera.coordinate.lat, lon: camera.coordinate.lon };
  if (camera.mode === 'center') return { ...northUp, center, zoom: camera.zoom ?? CENTER_ZOOM };
  return {
    center,
    zoom: camera.zoom ?? FOLLOW_ZOOM,
    headingDeg: camera.headingDeg,
    pitchDeg: camera.pitchDeg ?? FOLLOW_PITCH_DEG,
    padding: { ...padding, top: padding.top + uncoveredHeight * (2 * FOLLOW_LOOK_AHEAD_RATIO - 1) },
    easing: 'linear',
    durationMs: INTERPOLATION_DURATION_MS,
  };
}
