import { createMotisItinerary, createMotisLeg, SAMPLE_LINE } from '@/tests/support/providerResponses';
import { parseFirstRequest, startProviders } from '@/tests/support/providerServers';

import { parseRideStatus } from '../providers/motisTrips';

function createTime(minute) {
  return new Date(Date.UTC(2027, 0, 9, 10, minute));
}

/** Returns a stop that the vehicle is scheduled to reach at `minute`, and to leave a minute later. */
function createStop(name, minute, { delayMinutes = 0, ...overrides } = {}) {
  return {
    ...SAMPLE_LINE[0],
    name,
    scheduledArrival: createTime(minute).toISOString(),
    scheduledDeparture: createTime(minute + 1).toISOString(),
    arrival: createTime(minute + delayMinutes).toISOString(),
    departure: createTime(minute + delayMinutes + 1).toISOString(),
    ...overrides,
  };
}

function createTripResponse(...intermediateStops) {
  return createMotisItinerary(
    createMotisLeg({ from: createStop('Depot', 0), intermediateStops, to: createStop('Harbour', 50) }),
  );
}

const ENTRY = {
  tripId: '20270109_10:01_feed_6',
  fromName: 'Mill',
  toName: 'Castle',
  departureMs: createTime(21).getTime(),
  arrivalMs: createTime(30).getTime(),
};

function parseStatus({ from = {}, to = {} }) {
  return parseRideStatus(
    createTripResponse(createStop('Mill', 20, from), createStop('Castle', 30, to)),
    ENTRY,
  );
}

test('the request is for the vehicle’s trip without its geometry', async () => {
  const { context, motis } = await startProviders({ motis: { body: createTripResponse() } });

  await context.transitPlanner.fetchRideStatus(ENTRY);

  expect(parseFirstRequest(motis)).toEqual({
    path: '/api/v6/trip',
    query: { tripId: ENTRY.tripId, detailedLegs: 'false', language: 'en' },
  });
});

test('the times are those of the ride’s own stops', () => {
  expect(parseStatus({ from: { delayMinutes: 2 }, to: { delayMinutes: 4 } })).toMatchObject({
    departureAt: createTime(23),
    arrivalAt: createTime(34),
    latenessS: 240,
  });
});

test('lateness is unknown without real-time data', () => {
  expect(parseStatus({}).latenessS).toBeNull();
});

test('the platform is that of the boarding stop', () => {
  expect(parseStatus({ from: { track: '3' }, to: { track: '7' } }).platform).toBe('3');
});

test.each(['from', 'to'])('the ride is cancelled if its `%s` stop is', (stopKey) => {
  expect(parseStatus({ [stopKey]: { cancelled: true } }).isCancelled).toBe(true);
});

test('a stop that is served twice is identified by its scheduled time', () => {
  const body = createTripResponse(createStop('Mill', 5), createStop('Mill', 20), createStop('Castle', 30));

  expect(parseRideStatus(body, ENTRY).departureAt).toEqual(createTime(21));
});

test('a trip without one of the stops gives no status', () => {
  expect(parseRideStatus(createTripResponse(createStop('Mill', 20)), ENTRY)).toBeNull();
});
