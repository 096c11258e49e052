import { decodePolyline, encodePolyline } from '@/domain/geo/polyline';
import {
  createDirectionsResponse,
  createMotisItinerary,
  createMotisLeg,
  SAMPLE_LINE,
} from '@/tests/support/providerResponses';
import { createRouteRequest, startProviders } from '@/tests/support/providerServers';
import { createLine } from '@/tests/support/routes';

import { findRoutes } from '../findRoutes';

jest.mock('firebase-functions/logger');

const RIDE_LINE = createLine([[180, 300]], { origin: SAMPLE_LINE[4] });
const WALK = createMotisLeg({ mode: 'WALK', distance: 200, displayName: '', intermediateStops: null });
const RIDE = createMotisLeg({
  from: { ...RIDE_LINE[0], name: 'Castle' },
  intermediateStops: [{ ...RIDE_LINE[2], name: 'Mill' }],
  to: { ...RIDE_LINE[6], name: 'Pier' },
  legGeometry: { points: encodePolyline(RIDE_LINE), precision: 6 },
});

async function planTransit(body, { valhalla = undefined, plan = {} } = {}) {
  const { context } = await startProviders({ motis: { body }, valhalla });
  return findRoutes(context, createRouteRequest({ mode: 'transit', ...plan }));
}

async function planRouteWithLegs(legs, options = {}) {
  return (await planTransit({ itineraries: [createMotisItinerary(...legs)] }, options)).routes[0];
}

function getManeuverTypes(route) {
  return route.steps.map((step) => step.maneuver.type);
}

test('indexes legs and stops on the line of the whole route', async () => {
  const { legs } = await planRouteWithLegs([WALK, RIDE]);

  expect(legs).toMatchObject([
    { mode: 'walk', startIndex: 0, endIndex: 4 },
    { mode: 'bus', startIndex: 4, endIndex: 10, intermediateStops: [{ name: 'Mill', vertexIndex: 6 }] },
  ]);
});

test('has an instruction for each leg when the street router fails', async () => {
  const { steps } = await planRouteWithLegs([WALK, RIDE]);

  expect(steps.map((step) => step.maneuver.instruction)).toEqual([
    'Walk to Castle.',
    'Take bus 6 towards Harbour.',
    'Get off at Pier.',
    'You have arrived at Pier.',
  ]);
});

test('takes the turns of a walk from the street router', async () => {
  const route = await planRouteWithLegs([WALK, RIDE], { valhalla: { body: createDirectionsResponse() } });

  expect(getManeuverTypes(route)).toEqual(['depart', 'turn', 'board', 'alight', 'arrive']);
});

test('retains the planned walk when the street router finds only a much longer one', async () => {
  const valhalla = { body: createDirectionsResponse({ distance: 900 }) };

  const route = await planRouteWithLegs([WALK, RIDE], { valhalla });

  expect(getManeuverTypes(route)).toEqual(['depart', 'board', 'alight', 'arrive']);
});

test('names the end of the last walk after the destination', async () => {
  const { legs } = await planRouteWithLegs([{ ...WALK, to: { ...WALK.to, name: 'END' } }]);

  expect(legs[0].to.name).toBe('Old Mill');
});

test('draws a ride without a shape through its stops', async () => {
  const route = await planRouteWithLegs([{ ...RIDE, legGeometry: { points: '', precision: 6 } }]);

  expect(decodePolyline(route.polyline)).toHaveLength(3);
  expect(route.lengthM).toBe(300);
});

test.each([
  [true, 120],
  [false, null],
])('with realTime %s, lateness is %s', async (realTime, latenessS) => {
  const { legs } = await planRouteWithLegs([{ ...RIDE, realTime, scheduledEndTime: '2027-01-09T10:03:00Z' }]);

  expect(legs[0].latenessS).toBe(latenessS);
});

test('identifies a late ride by its scheduled times', async () => {
  const schedule = { scheduledStartTime: '2027-01-09T09:58:00Z', scheduledEndTime: '2027-01-09T10:03:00Z' };

  const { legs } = await planRouteWithLegs([{ ...RIDE, ...schedule, tripId: 'trip-6' }]);

  expect(legs[0].timetableEntry).toEqual({
    tripId: 'trip-6',
    fromName: 'Castle',
    toName: 'Pier',
    departureMs: Date.parse(schedule.scheduledStartTime),
    arrivalMs: Date.parse(schedule.scheduledEndTime),
  });
});

test('accepts an unknown vehicle mode', async () => {
  expect((await planRouteWithLegs([{ ...RIDE, mode: 'MONORAIL' }])).legs[0].mode).toBe('other');
});

test('drops cancelled itineraries before keeping three', async () => {
  const itineraries = ['1', '2', '3', '4', '5'].map((displayName) =>
    createMotisItinerary({ ...RIDE, displayName, cancelled: displayName === '1' }),
  );

  const { routes } = await planTransit({ itineraries });

  expect(routes.map((route) => route.summary)).toEqual(['2', '3', '4']);
});

test('offers the direct walk when there is no connection', async () => {
  const { routes } = await planTransit({ itineraries: [], direct: [createMotisItinerary(WALK)] });

  expect(routes).toMatchObject([{ legs: [{ mode: 'walk' }] }]);
});

test('reports that there is no connection', async () => {
  await expect(planTransit({ itineraries: [], direct: [] })).rejects.toThrow('routing/NO_CONNECTION');
});

test('reports that it passes no point on a road', async () => {
  const plan = { viaPoints: [{ lat: 48.25, lon: 11.5, headingDeg: 90 }] };

  const { didDropViaPoints } = await planTransit({ itineraries: [createMotisItinerary(RIDE)] }, { plan });

  expect(didDropViaPoints).toBe(true);
});
