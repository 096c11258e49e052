import { MINUTE_MS } from '@/domain/time';
import { createBusRoute, createBusStatus } from '@/tests/support/guidance';

import { mergeRideStatuses } from '../rideRefresh';

const route = createBusRoute();

function mergeBusStatus(status) {
  return mergeRideStatuses(route, [null, status, null]).legs;
}

test('a status replaces the times of its ride', () => {
  const status = createBusStatus(5);

  const [, ride] = mergeBusStatus(status);

  expect(ride).toMatchObject({
    departureAt: status.departureAt,
    arrivalAt: status.arrivalAt,
    latenessS: 300,
  });
});

test('a status replaces the boarding platform', () => {
  const [, ride] = mergeBusStatus(createBusStatus(0, { platform: 'B' }));

  expect(ride.from.platform).toBe('B');
});

test('the walk after a late ride ends later by the same delay', () => {
  const [, , walk] = mergeBusStatus(createBusStatus(5));

  expect(walk.arrivalAt - route.legs[2].arrivalAt).toBe(5 * MINUTE_MS);
});

test('without a status, the legs are unchanged', () => {
  expect(mergeBusStatus(null)).toEqual(route.legs);
});
