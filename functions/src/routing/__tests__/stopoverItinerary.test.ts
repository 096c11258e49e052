import { MINUTE_MS } from '@/domain/time';

import { fetchStopoverItinerary } from '../stopoverItinerary';

const JOURNEY = {
  origin: { lat: 48.1, lon: 11.5 },
  stopover: { lat: 48.2, lon: 11.5 },
  destination: { lat: 48.3, lon: 11.5 },
  departureAt: new Date(0),
};

function createItinerary(departureMinute: number, arrivalMinute: number) {
  const departureAt = new Date(departureMinute * MINUTE_MS);
  return { legs: [{ departureAt, arrivalAt: new Date(arrivalMinute * MINUTE_MS), to: { name: '' } }] };
}

function createPlanner(firstHalves = [createItinerary(0, 10)], secondHalves = [createItinerary(15, 30)]) {
  return {
    fetchItineraries: jest.fn().mockResolvedValueOnce(firstHalves).mockResolvedValueOnce(secondHalves),
  };
}

test('continues from the stopover at the earliest arrival there', async () => {
  const planner = createPlanner([createItinerary(0, 12), createItinerary(2, 9)]);

  await fetchStopoverItinerary(planner, JOURNEY);

  expect(planner.fetchItineraries).toHaveBeenLastCalledWith(
    JOURNEY.stopover,
    JOURNEY.destination,
    new Date(9 * MINUTE_MS),
  );
});

test('includes the wait at the stopover in the duration', async () => {
  expect((await fetchStopoverItinerary(createPlanner(), JOURNEY)).durationS).toBe(1800);
});

test('names the stopover', async () => {
  const { legs } = await fetchStopoverItinerary(createPlanner(), JOURNEY);

  expect(legs.map(({ to }) => to.name)).toEqual(['your stopover', '']);
});

test.each([
  ['to', createPlanner([])],
  ['from', createPlanner(undefined, [])],
])('returns null without a connection %s the stopover', async (_direction, planner) => {
  expect(await fetchStopoverItinerary(planner, JOURNEY)).toBeNull();
});
