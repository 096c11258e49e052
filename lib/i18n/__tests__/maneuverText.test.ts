import { createGuidanceState } from '@/domain/guidance/guidanceState';
import { mergeRideStatuses } from '@/domain/guidance/rideRefresh';
import { createRouteIndex } from '@/domain/guidance/routeIndex';
import { getTripProgress } from '@/domain/guidance/tripProgress';
import { createBusRoute, createBusStatus } from '@/tests/support/guidance';
import { createRoute } from '@/tests/support/routes';

import { getNextManeuverText } from '../maneuverText';

function getText(route, progressM) {
  const index = createRouteIndex(route);
  return getNextManeuverText(
    index,
    getTripProgress(index, createGuidanceState(index, progressM), 0),
    'metric',
  );
}

test.each([
  [{ roadName: 'Pier Road' }, 'Pier Road'],
  [{ roadName: 'Pier Road', maneuver: { type: 'roundabout', exitNumber: 2 } }, '2nd exit · Pier Road'],
  [{ roadName: '', maneuver: { type: 'roundabout', exitNumber: 3 } }, '3rd exit'],
  [{ roadName: '', maneuver: { instruction: 'Take the stairs.' } }, 'Take the stairs'],
])('the step %j has the title "%s"', (step, expectedTitle) => {
  expect(getText(createRoute({ turns: [{ startIndex: 10, ...step }] }), 0).title).toBe(expectedTitle);
});

test.each([
  [
    'walking to the stop',
    50,
    {
      value: '150',
      unit: 'm',
      title: 'Board at Quay',
      transitDetail: expect.stringMatching(/^Take bus 2 towards Harbour at/),
    },
  ],
  ['waiting just before the stop', 195, { unit: 'departure', title: 'Board at Quay' }],
  ['waiting just past the stop', 205, { unit: 'departure', title: 'Board at Quay' }],
  [
    'riding',
    400,
    { value: '3', unit: 'stops', title: 'Get off at Market', transitDetail: 'On bus 2 towards Harbour' },
  ],
  ['approaching the last stop', 1300, { value: '1', unit: 'stop' }],
])('the public transport banner describes %s', (_description, progressM, expectedText) => {
  expect(getText(createBusRoute(), progressM)).toMatchObject(expectedText);
});

test.each([
  ['4 min late', createBusStatus(4)],
  ['cancelled', createBusStatus(0, { isCancelled: true })],
])('the public transport banner marks a ride as %s', (expectedSuffix, status) => {
  const route = mergeRideStatuses(createBusRoute(), [null, status]);

  expect(getText(route, 400).transitDetail).toBe(`On bus 2 towards Harbour · ${expectedSuffix}`);
});
