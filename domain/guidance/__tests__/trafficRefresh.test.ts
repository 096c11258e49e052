import { createCoordinate, createTurnRoute } from '@/tests/support/guidance';
import { createLine, createRoute } from '@/tests/support/routes';

import { createRouteIndex, getRemainingTravelTimeS } from '../routeIndex';
import { getRefreshViaPoints, mergeTraffic } from '../trafficRefresh';

const PROGRESS_M = 500;
const index = createRouteIndex(createTurnRoute());
const origin = createCoordinate(PROGRESS_M);

const refreshedRoute = createRoute({
  line: createLine(
    [
      [90, 500],
      [0, 1000],
    ],
    { origin, intervalM: 100 },
  ),
  departure: { durationS: 200 },
  turns: [{ startIndex: 5, durationS: 150 }],
  trafficDelayS: 200,
  congestionSpans: [{ startIndex: 1, endIndex: 5, level: 'heavy' }],
});

test('congestion moves to the vertices of the route being followed', () => {
  expect(mergeTraffic(index, PROGRESS_M, refreshedRoute).congestionSpans).toEqual([
    { startIndex: 12, endIndex: 20, level: 'heavy' },
  ]);
});

test('the remaining time becomes that of the refreshed route', () => {
  const mergedIndex = createRouteIndex(mergeTraffic(index, PROGRESS_M, refreshedRoute));

  expect(getRemainingTravelTimeS(mergedIndex, PROGRESS_M)).toBeCloseTo(350, 0);
});

test('the id and the line are unchanged', () => {
  const { id, polyline } = index.route;

  expect(mergeTraffic(index, PROGRESS_M, refreshedRoute)).toMatchObject({ id, polyline });
});

test('a refreshed route of the same length on other roads is rejected', () => {
  const otherRoute = createRoute({
    line: createLine(
      [
        [0, 1000],
        [90, 500],
      ],
      { origin },
    ),
    turns: [{ startIndex: 20 }],
  });

  expect(mergeTraffic(index, PROGRESS_M, otherRoute)).toBeNull();
});

test('the request passes through the middle of each step ahead', () => {
  const { lat, lon } = createCoordinate(1000, 500);

  expect(getRefreshViaPoints(index, [], PROGRESS_M)).toMatchObject([
    { lat: expect.closeTo(lat, 4), lon: expect.closeTo(lon, 4) },
  ]);
});
