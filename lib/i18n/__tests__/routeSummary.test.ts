import { createRoute } from '@/tests/support/routes';

import { formatRouteDetail, getRouteStatus } from '../routeSummary';

test.each([
  [null, 'No traffic data'],
  [0, 'No delay'],
  [59, 'No delay'],
  [170, '+3 min traffic'],
])('a traffic delay of %s s reads "%s"', (trafficDelayS, label) => {
  expect(getRouteStatus(createRoute({ trafficDelayS })).label).toBe(label);
});

test('queues without a delay read as usual traffic', () => {
  const route = createRoute({
    trafficDelayS: 0,
    congestionSpans: [{ startIndex: 0, endIndex: 5, level: 'heavy' }],
  });

  expect(getRouteStatus(route).label).toBe('Usual traffic');
});

test('a walk has no traffic status', () => {
  expect(getRouteStatus(createRoute({ mode: 'walk' }))).toBeNull();
});

test.each([
  [0, 'On time'],
  [240, '4 min late'],
  [null, undefined],
])('a ride with lateness %s s reads %s', (latenessS, label) => {
  const route = createRoute({ mode: 'transit', legs: [{ mode: 'bus', latenessS }] });

  expect(getRouteStatus(route)?.label).toBe(label);
});

test.each([
  ['Ring Road, Coast Road', '1.0 km · via Ring Road'],
  ['', '1.0 km'],
])('the summary "%s" reads "%s"', (summary, detail) => {
  expect(formatRouteDetail(createRoute({ summary }), 'metric')).toBe(detail);
});
