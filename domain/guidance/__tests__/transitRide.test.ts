import { MINUTE_MS } from '@/domain/time';
import { createBusRoute } from '@/tests/support/guidance';

import { createGuidanceState } from '../guidanceState';
import { createRouteIndex } from '../routeIndex';
import { hasDetailedShape, isNextRideUnavailable } from '../transitRide';

const index = createRouteIndex(createBusRoute());
const departureMs = index.route.legs[1].departureAt.getTime();

function isBusMissed({ progressM, elapsedMinutes, isGpsWeak = false }) {
  const state = { ...createGuidanceState(index, progressM), isGpsWeak };
  return isNextRideUnavailable(index, state, departureMs + elapsedMinutes * MINUTE_MS);
}

test.each([
  ['walking to the stop', 100],
  ['waiting at the stop', 210],
])('a user who is %s 4 min after the departure has missed the bus', (_description, progressM) => {
  expect(isBusMissed({ progressM, elapsedMinutes: 4 })).toBe(true);
});

test.each([
  ['2 min after its departure time', { progressM: 200, elapsedMinutes: 2 }],
  ['while the user rides it', { progressM: 500, elapsedMinutes: 10 }],
  ['after the user has got off', { progressM: 1800, elapsedMinutes: 40 }],
  ['while GPS is weak', { progressM: 200, elapsedMinutes: 10, isGpsWeak: true }],
])('the bus is not missed %s', (_description, options) => {
  expect(isBusMissed(options)).toBe(false);
});

test.each([
  { segmentCount: 30, distanceM: 1500, expected: true },
  { segmentCount: 3, distanceM: 450, expected: false },
  { segmentCount: 30, distanceM: 30_000, expected: false },
])(
  'hasDetailedShape is $expected for a three-stop ride of $distanceM m in $segmentCount segments',
  ({ segmentCount, distanceM, expected }) => {
    const ride = { ...index.route.legs[1], startIndex: 0, endIndex: segmentCount, distanceM };

    expect(hasDetailedShape(ride)).toBe(expected);
  },
);
