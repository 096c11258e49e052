import { getDistanceM } from '@/domain/geo/spherical';
import { createLine } from '@/tests/support/routes';

import { getLabelPositions } from '../labelPositions';

test('the label of a single line is at its middle', () => {
  const line = createLine([[90, 1000]]);

  expect(getDistanceM(line[0], getLabelPositions([line])[0])).toBeCloseTo(500);
});

test('the label of a detour is on the part that the other line does not share', () => {
  const directLine = createLine([[90, 4000]]);
  const detourLine = createLine([
    [90, 2800],
    [0, 400],
    [90, 400],
    [180, 400],
    [90, 800],
  ]);

  const [, detourPosition] = getLabelPositions([directLine, detourLine]);

  expect(Math.min(...directLine.map((vertex) => getDistanceM(vertex, detourPosition)))).toBeGreaterThan(350);
});
