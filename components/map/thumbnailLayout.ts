import simplify from 'simplify-js';

import { fitBounds, getBounds, type Size, unwrapLongitudes, type Viewport } from '@/domain/geo/bounds';
import type { Coordinate } from '@/domain/geo/coordinate';
import { getWorldSize, projectCoordinate, unprojectPoint } from '@/domain/geo/mercator';

const MAX_ZOOM = 15;
/** The margin around the line, as a share of the shorter side. */
const MARGIN_RATIO = 0.16;
const SIMPLIFICATION_TOLERANCE = 0.4;

interface ThumbnailLayout {
  viewport: Viewport;
  /** The simplified line, in points from the top left corner. */
  points: { x: number; y: number }[];
}

/** Fits `line` into the part of `size` below `topInset`. Returns null if either is empty. */
export function getThumbnailLayout(
  line: readonly Coordinate[],
  { width, height }: Size,
  topInset: number = 0,
): ThumbnailLayout | null {
  const bounds = getBounds(line);
  const fitHeight = height - topInset;
  if (!bounds || width <= 0 || fitHeight <= 0) return null;

  const margins = 2 * MARGIN_RATIO * Math.min(width, fitHeight);
  const fit = fitBounds(bounds, { width: width - margins, height: fitHeight - margins }, MAX_ZOOM);
  const worldSize = getWorldSize(fit.zoom);
  const lineCenter = projectCoordinate({ lat: fit.center.lat, lon: (bounds.west + bounds.east) / 2 });
  const center = { x: lineCenter.x, y: lineCenter.y - topInset / 2 / worldSize };
  const points = unwrapLongitudes(line)
    .map(projectCoordinate)
    .map(({ x, y }) => ({
      x: width / 2 + (x - center.x) * worldSize,
      y: height / 2 + (y - center.y) * worldSize,
    }));
  return {
    viewport: { center: unprojectPoint(center), zoom: fit.zoom },
    points: simplify(points, SIMPLIFICATION_TOLERANCE),
  };
}
