import { type Coordinate, wrapDegrees } from '@/domain/geo/coordinate';

import { type LineIndex, type LineProjection, projectWithinRadius } from './lineIndex';

/** Penalties are in metres, so that they add to a projection's distance from the line. */
const OPPOSITE_HEADING_PENALTY_M = 40;
const JUMP_PENALTY_SCALE_M = 10;

const MAX_ALIGNED_ERROR_DEG = 60;

/** The largest is how far a routing provider moves a point to reach a road. */
const SEARCH_RADII_M = [50, 500, 5000];

function getHeadingErrorDeg(projection: LineProjection, headingDeg: number | null): number {
  return headingDeg === null ? 0 : Math.abs(wrapDegrees(projection.headingDeg - headingDeg));
}

/** Whether a user with `headingDeg` can be travelling along the projection's segment. */
export function isAligned(projection: LineProjection, headingDeg: number | null): boolean {
  return getHeadingErrorDeg(projection, headingDeg) <= MAX_ALIGNED_ERROR_DEG;
}

/**
 * Returns the most plausible of `projections`. A route can pass one point several times, so the nearest
 * is not enough: travelling against a segment and jumping along the line are penalized too. The jump
 * penalty is logarithmic, so that heading still decides between two distant passes.
 */
export function selectProjection(
  projections: readonly LineProjection[],
  expectedProgressM: number,
  headingDeg: number | null,
): LineProjection | null {
  let bestProjection: LineProjection | null = null;
  let bestCostM = Infinity;
  for (const projection of projections) {
    if (projection.distanceM >= bestCostM) continue;
    const jumpM = Math.abs(projection.progressM - expectedProgressM);
    const costM =
      projection.distanceM +
      (OPPOSITE_HEADING_PENALTY_M * getHeadingErrorDeg(projection, headingDeg)) / 180 +
      JUMP_PENALTY_SCALE_M * Math.log1p(jumpM / JUMP_PENALTY_SCALE_M);
    if (costM < bestCostM) {
      bestProjection = projection;
      bestCostM = costM;
    }
  }
  return bestProjection;
}

interface ProjectionHints {
  minProgressM?: number;
  maxProgressM?: number;
  /** Selects between several passes of one point. The default selects the first. */
  expectedProgressM?: number;
  headingDeg?: number | null;
}

/** Locates any coordinate on `line`. Returns null if it is more than 5 km from the permitted part. */
export function projectOnLine(
  line: LineIndex,
  coordinate: Coordinate,
  {
    minProgressM = 0,
    maxProgressM = Infinity,
    expectedProgressM = minProgressM,
    headingDeg = null,
  }: ProjectionHints = {},
): LineProjection | null {
  for (const radiusM of SEARCH_RADII_M) {
    const projections = projectWithinRadius(line, coordinate, radiusM).filter(
      ({ progressM }) => progressM >= minProgressM && progressM <= maxProgressM,
    );
    const alignedProjections = projections.filter((projection) => isAligned(projection, headingDeg));
    const candidates = alignedProjections.length > 0 ? alignedProjections : projections;
    if (candidates.length > 0) return selectProjection(candidates, expectedProgressM, headingDeg);
  }
  return null;
}
