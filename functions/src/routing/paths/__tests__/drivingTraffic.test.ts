import { offsetCoordinate } from '@/domain/geo/spherical';
import { createLine, createRoute } from '@/tests/support/routes';

import { addDrivingTraffic } from '../drivingTraffic';

const ROAD = createLine([[90, 1000]]);
const CONGESTED_DRIVE = createRoute({
  line: ROAD,
  trafficDelayS: 240,
  congestionSpans: [{ startIndex: 0, endIndex: 20, level: 'heavy' }],
});
const CLEAR_DRIVE = createRoute({
  line: ROAD,
  trafficDelayS: 0,
  congestionSpans: [{ startIndex: 0, endIndex: 20, level: 'low' }],
});
const HALF_SHARED_LINE = createLine([
  [90, 500],
  [0, 500],
]);

function addTrafficToLine(line, drivingPath) {
  return addDrivingTraffic([createRoute({ line })], [drivingPath])[0];
}

test('the same road, drawn with other vertices, receives the full delay', () => {
  const line = createLine([[90, 1000]], { origin: offsetCoordinate(ROAD[0], 0, 5), intervalM: 130 });

  expect(addTrafficToLine(line, CONGESTED_DRIVE)).toMatchObject({ trafficDelayS: 240, durationS: 340 });
});

test('traffic applies only to the shared stretch', () => {
  expect(addTrafficToLine(HALF_SHARED_LINE, CONGESTED_DRIVE)).toMatchObject({
    trafficDelayS: 120,
    congestionSpans: [{ startIndex: 0, endIndex: 10, level: 'heavy' }],
  });
});

test('traffic in the opposite direction does not apply', () => {
  expect(addTrafficToLine(ROAD.toReversed(), CONGESTED_DRIVE)).toMatchObject({
    trafficDelayS: null,
    congestionSpans: [],
  });
});

test('a clear road that is fully shared has no delay', () => {
  expect(addTrafficToLine(ROAD, CLEAR_DRIVE).trafficDelayS).toBe(0);
});

test('a clear road that is only half shared leaves the delay unknown', () => {
  expect(addTrafficToLine(HALF_SHARED_LINE, CLEAR_DRIVE).trafficDelayS).toBeNull();
});
