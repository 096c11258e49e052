import type { Coordinate } from '@/domain/geo/coordinate';
import { getDistanceM } from '@/domain/geo/spherical';

import { getPointAlongLine, measureLine } from './measuredLine';

const SAMPLE_COUNT = 50;
/** Prevents a label from overlapping the markers at both ends. */
const END_MARGIN_SAMPLE_COUNT = 10;

/** Returns for each line the point that is farthest from the other lines, so that its label is unambiguous. */
export function getLabelPositions(lines: readonly Coordinate[][]): Coordinate[] {
  const measuredLines = lines.map(measureLine);
  const samplesByLine = measuredLines.map((line) =>
    Array.from({ length: SAMPLE_COUNT }, (_, index) =>
      getPointAlongLine(line, (line.lengthM * index) / SAMPLE_COUNT),
    ),
  );
  if (lines.length === 1) return measuredLines.map((line) => getPointAlongLine(line, line.lengthM / 2));

  return samplesByLine.map((samples) => {
    const otherSamples = samplesByLine.filter((others) => others !== samples).flat();
    return samples
      .slice(END_MARGIN_SAMPLE_COUNT, -END_MARGIN_SAMPLE_COUNT)
      .map((point) => ({
        point,
        clearanceM: Math.min(...otherSamples.map((other) => getDistanceM(point, other))),
      }))
      .reduce((best, candidate) => (candidate.clearanceM > best.clearanceM ? candidate : best)).point;
  });
}
