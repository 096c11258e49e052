import { fitBounds, getBounds, type Size } from '@/domain/geo/bounds';
import type { Coordinate } from '@/domain/geo/coordinate';
import { type CameraMove, INTERPOLATION_DURATION_MS, type MapPadding } from '@/lib/platform/map/mapProvider';

const CENTER_ZOOM = 14.5;
const FOLLOW_ZOOM = 16.5;
const MAX_FIT_ZOOM = 16;
const FOLLOW_PITCH_DEG = 50;
const MOVE_DURATION_MS = 600;
/** The space around fitted coordinates for their markers, and below them for a label and the attribution. */
const FIT_MARGINS = { top: 52, side: 52, bottom: 72 };
const MIN_UNCOVERED_HEIGHT = 80;
/** The share of the uncovered height that lies ahead of a followed coordinate. */
const FOLLOW_LOOK_AHEAD_RATIO = 0.72;

export type Camera =
  /** `bottomInset` adds to the map's padding, for a control beside the attribution. */
  | { mode: 'fit'; coordinates: readonly Coordinate[]; maxZoom?: number; bottomInset?: number }
  | { mode: 'center'; coordinate: Coordinate; zoom?: number }
  /** As `center`, at the zoom that the user has chosen. */
  | { mode: 'pan'; coordinate: Coordinate }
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

function getInnerSize({ width, height }: Size, { top, right, bottom, left }: MapPadding): Size {
  return { width: Math.max(1, width - left - right), height: Math.max(1, height - top - bottom) };
}

/** In a small `uncoveredSize` the margins shrink, the bottom one last. */
function addFitMargins(padding: MapPadding, uncoveredSize: Size): MapPadding {
  const sideMargin = Math.min(FIT_MARGINS.side, uncoveredSize.width / 4);
  return {
    top: padding.top + Math.min(FIT_MARGINS.top, uncoveredSize.height / 6),
    right: padding.right + sideMargin,
    bottom: padding.bottom + Math.min(FIT_MARGINS.bottom, uncoveredSize.height / 2),
    left: padding.left + sideMargin,
  };
}

/** Returns null if `camera` names no position. */
export function getCameraMove(camera: Camera, layout: MapLayout): CameraMove | null {
  if (camera.mode === 'free') return null;

  const bottom = layout.padding.bottom + (camera.mode === 'fit' ? (camera.bottomInset ?? 0) : 0);
  const padding = limitPadding({ ...layout.padding, bottom }, layout.height);
  const uncoveredSize = getInnerSize(layout, padding);
  const northUp = { headingDeg: 0, pitchDeg: 0, easing: 'easeInOut', durationMs: MOVE_DURATION_MS } as const;

  if (camera.mode === 'fit') {
    const bounds = getBounds(camera.coordinates);
    if (!bounds) return null;
    const fitPadding = addFitMargins(padding, uncoveredSize);
    const viewport = fitBounds(bounds, getInnerSize(layout, fitPadding), camera.maxZoom ?? MAX_FIT_ZOOM);
    return { ...northUp, ...viewport, padding: fitPadding };
  }

  const center = { lat: camera.coordinate.lat, lon: camera.coordinate.lon };
  if (camera.mode === 'pan') return { ...northUp, center, padding };
  if (camera.mode === 'center') return { ...northUp, center, padding, zoom: camera.zoom ?? CENTER_ZOOM };
  return {
    center,
    zoom: camera.zoom ?? FOLLOW_ZOOM,
    headingDeg: camera.headingDeg,
    pitchDeg: camera.pitchDeg ?? FOLLOW_PITCH_DEG,
    padding: { ...padding, top: padding.top + uncoveredSize.height * (2 * FOLLOW_LOOK_AHEAD_RATIO - 1) },
    easing: 'linear',
    durationMs: INTERPOLATION_DURATION_MS,
  };
}
