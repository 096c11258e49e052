import {
  createDirectionsResponse,
  createMotisItinerary,
  createMotisLeg,
} from '@/tests/support/providerResponses';
import { createRouteRequest, parseFirstRequest, startProviders } from '@/tests/support/providerServers';

import { findRoutes } from '../findRoutes';

const ROAD_POINT = { lat: 48.25, lon: 11.5, headingDeg: 90.4 };
const PLACE_POINT = { lat: 48.5, lon: 11.75, headingDeg: null };

async function sendRequest(plan = {}, overrides = {}) {
  const directions = { body: createDirectionsResponse() };
  const motis = { body: { itineraries: [createMotisItinerary(createMotisLeg())] } };
  const { context, ...servers } = await startProviders({ mapbox: directions, valhalla: directions, motis });
  const getNowMs = () => Date.parse('2027-01-09T10:00:00.500Z');
  await findRoutes({ ...context, getNowMs }, createRouteRequest(plan, overrides));
  return servers;
}

describe('the Mapbox request', () => {
  async function captureRequest(plan = {}, overrides = {}) {
    return parseFirstRequest((await sendRequest(plan, overrides)).mapbox);
  }

  test('has the documented path and parameters', async () => {
    expect(await captureRequest()).toEqual({
      path: '/directions/v5/mapbox/driving-traffic/11.375000,48.125000;11.875000,48.625000',
      query: {
        alternatives: 'true',
        steps: 'true',
        overview: 'full',
        geometries: 'polyline6',
        annotations: 'distance,duration,congestion_numeric,maxspeed',
        voice_instructions: 'true',
        banner_instructions: 'true',
        roundabout_exits: 'true',
        language: 'en',
        voice_units: 'metric',
        radiuses: '1000;5000',
        access_token: 'pk.test-token',
      },
    });
  });

  test('carries the heading of a reroute', async () => {
    const { query } = await captureRequest({}, { headingDeg: 0, includesAlternatives: false });

    expect(query).toMatchObject({ bearings: '0,45;', alternatives: 'false' });
  });

  test('passes via points without an arrival', async () => {
    const { query } = await captureRequest({ viaPoints: [ROAD_POINT] });

    expect(query).toMatchObject({ waypoints: '0;2', bearings: ';90,45;', continue_straight: 'true' });
  });

  test('allows a U-turn at a place', async () => {
    expect((await captureRequest({ viaPoints: [PLACE_POINT] })).query.continue_straight).toBe('false');
  });

  test('excludes the roads to avoid', async () => {
    expect((await captureRequest({ avoidsMotorways: true, avoidsTolls: true })).query.exclude).toBe(
      'motorway,toll',
    );
  });
});

describe('the Valhalla request', () => {
  async function captureBody(plan = {}, overrides = {}) {
    const { valhalla } = await sendRequest({ mode: 'moto', ...plan }, overrides);
    return JSON.parse(valhalla.requests[0].body);
  }

  test.each([
    ['moto', 'motorcycle'],
    ['cycle', 'bicycle'],
    ['walk', 'pedestrian'],
  ])('uses for %s the costing %s', async (mode, costing) => {
    expect(await captureBody({ mode })).toMatchObject({ costing, alternates: 2, format: 'osrm' });
  });

  test('limits how far the ends move to reach a road', async () => {
    expect((await captureBody()).locations).toEqual([
      { lat: 48.125, lon: 11.375, search_cutoff: 1000 },
      { lat: 48.625, lon: 11.875, search_cutoff: 5000 },
    ]);
  });

  test('passes through a road point and may turn back at a place', async () => {
    const { locations } = await captureBody({ viaPoints: [ROAD_POINT, PLACE_POINT] });

    expect(locations.slice(1, -1)).toMatchObject([
      { type: 'through', heading: 90, node_snap_tolerance: 0 },
      { type: 'via' },
    ]);
  });

  test('requests no alternatives with via points', async () => {
    expect((await captureBody({ viaPoints: [ROAD_POINT] })).alternates).toBe(0);
  });

  test('omits a first place at which the user already is', async () => {
    const { locations } = await captureBody({ viaPoints: [{ lat: 48.1251, lon: 11.375, headingDeg: null }] });

    expect(locations).toHaveLength(2);
  });

  test('penalizes the roads to avoid', async () => {
    const body = await captureBody({ avoidsMotorways: true, avoidsTolls: true });

    expect(body.costing_options).toEqual({ motorcycle: { use_highways: 0, use_tolls: 0 } });
  });

  test('requests prompts in the units of the user', async () => {
    expect((await captureBody({}, { units: 'imperial' })).units).toBe('miles');
  });
});

describe('the MOTIS request', () => {
  test('for a plan lists coordinates latitude first, with the time in UTC', async () => {
    const { motis } = await sendRequest({ mode: 'transit' });

    expect(parseFirstRequest(motis)).toMatchObject({
      path: '/api/v6/plan',
      query: {
        fromPlace: '48.125000,11.375000',
        toPlace: '48.625000,11.875000',
        time: '2027-01-09T10:00:00Z',
      },
    });
  });

  test('for a search encodes the text as one parameter', async () => {
    const { context, motis } = await startProviders({ motis: { body: [] } });

    await context.geocoder.searchPlaces({ query: 'Fish & Chips #1 東京', near: null });

    expect(parseFirstRequest(motis).query).toEqual({
      text: 'Fish & Chips #1 東京',
      numResults: '10',
      language: 'en',
    });
  });

  test('for a search is biased towards the user', async () => {
    const { context, motis } = await startProviders({ motis: { body: [] } });

    await context.geocoder.searchPlaces({ query: 'Mill', near: { lat: 51.5, lon: 1e-7 } });

    expect(parseFirstRequest(motis).query.place).toBe('51.500000,0.000000');
  });
});

describe('a drive along a recording', () => {
  const plan = { viaPoints: [{ ...ROAD_POINT, isRecorded: true }] };

  test('lets Valhalla choose among the roads near each point', async () => {
    const { valhalla } = await sendRequest(plan);

    const { locations } = JSON.parse(valhalla.requests[0].body);
    expect(locations[1]).toMatchObject({ type: 'via', heading: 90, radius: 15, rank_candidates: false });
  });

  test('is planned by Mapbox outside Valhalla’s region', async () => {
    const { context } = await startProviders({
      mapbox: { body: createDirectionsResponse() },
      valhalla: { status: 400, body: { code: 'NoSegment' } },
    });

    expect(await findRoutes(context, createRouteRequest(plan))).toMatchObject({ didDropViaPoints: false });
  });
});

test('a walk can start against the user’s heading', async () => {
  const { valhalla } = await sendRequest({ mode: 'walk' }, { headingDeg: 90 });

  expect(JSON.parse(valhalla.requests[0].body).locations[0]).not.toHaveProperty('heading');
});
