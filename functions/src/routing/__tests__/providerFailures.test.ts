import { AppError } from '@/domain/errors';
import { startHttpServer } from '@/tests/support/httpServer';
import { createDirectionsResponse } from '@/tests/support/providerResponses';
import { createRouteRequest, startProviders } from '@/tests/support/providerServers';
import { createRoute } from '@/tests/support/routes';
import * as logger from 'firebase-functions/logger';

import { findRoutes } from '../findRoutes';
import { createMapboxRouter } from '../providers/mapbox';

jest.mock('firebase-functions/logger');

const DIRECTIONS = { body: createDirectionsResponse() };

test.each([
  ['NO_ROUTE', 200, { code: 'NoRoute' }],
  ['NO_ROUTE', 200, { code: 'Ok', routes: [] }],
  ['NO_SEGMENT', 200, { code: 'NoSegment' }],
  ['DISTANCE_EXCEEDED', 422, { code: 'InvalidInput', message: 'Route exceeds maximum distance limitation' }],
  ['INVALID_REQUEST', 422, { code: 'InvalidInput' }],
  ['INVALID_REQUEST', 404, { code: 'ProfileNotFound' }],
  ['INVALID_REQUEST', 413, ''],
  ['UNAUTHORIZED', 401, { message: 'Not Authorized' }],
  ['UNAUTHORIZED', 403, { message: 'Forbidden' }],
  ['RATE_LIMITED', 429, { message: 'Too Many Requests' }],
  ['UNAVAILABLE', 502, '<html>Bad Gateway</html>'],
  ['UNAVAILABLE', 200, '<html>Maintenance</html>'],
])('reports %s when Mapbox responds %d with %j', async (name, status, body) => {
  const { context } = await startProviders({ mapbox: { status, body } });

  await expect(findRoutes(context, createRouteRequest())).rejects.toThrow(`routing/${name}`);
});

test.each([
  ['NO_ROUTE', 400, 'NoRoute'],
  ['NO_SEGMENT', 400, 'NoSegment'],
  ['DISTANCE_EXCEEDED', 400, 'DistanceExceeded'],
  ['INVALID_REQUEST', 400, 'InvalidOptions'],
  ['UNAVAILABLE', 503, 'ServiceUnavailable'],
  ['UNAVAILABLE', 500, 'InvalidUrl'],
])('reports %s when Valhalla responds %d with %s', async (name, status, code) => {
  const { context } = await startProviders({ valhalla: { status, body: { code } } });

  await expect(findRoutes(context, createRouteRequest({ mode: 'walk' }))).rejects.toThrow(`routing/${name}`);
});

describe('driving', () => {
  test.each([503, 401, 429])('falls back to Valhalla, with unknown traffic, on status %d', async (status) => {
    const { context } = await startProviders({ mapbox: { status }, valhalla: DIRECTIONS });

    const { routes } = await findRoutes(context, createRouteRequest());

    expect(routes).toMatchObject([{ mode: 'drive', trafficDelayS: null }]);
  });

  test('falls back to Valhalla when the Mapbox request times out', async () => {
    const { context } = await startProviders({ valhalla: DIRECTIONS });
    const { url } = await startHttpServer(() => {});
    const trafficRouter = createMapboxRouter({ url, token: 'pk.test-token', timeoutMs: 20 });

    expect((await findRoutes({ ...context, trafficRouter }, createRouteRequest())).routes).toHaveLength(1);
  });

  test('sends nothing to Mapbox without a token', async () => {
    const { context, mapbox } = await startProviders({ valhalla: DIRECTIONS }, { mapboxToken: 'none' });

    await findRoutes(context, createRouteRequest());

    expect(mapbox.requests).toEqual([]);
  });
});

test('a motorcycle route has unknown traffic when Mapbox fails', async () => {
  const { context } = await startProviders({ valhalla: DIRECTIONS });

  const { routes } = await findRoutes(context, createRouteRequest({ mode: 'moto' }));

  expect(routes).toMatchObject([{ trafficDelayS: null, congestionSpans: [] }]);
});

describe('via points', () => {
  const request = createRouteRequest({
    mode: 'cycle',
    viaPoints: [{ lat: 48.25, lon: 11.5, headingDeg: 90 }],
  });

  function createContextThatFailsOnce(code) {
    const fetchPaths = jest.fn().mockRejectedValueOnce(new AppError(code)).mockResolvedValue([createRoute()]);
    return { streetRouter: { fetchPaths } };
  }

  test.each(['routing/NO_ROUTE', 'routing/NO_SEGMENT'])('are dropped after %s', async (code) => {
    const context = createContextThatFailsOnce(code);

    const { didDropViaPoints } = await findRoutes(context, request);

    expect(didDropViaPoints).toBe(true);
    expect(context.streetRouter.fetchPaths.mock.lastCall[0].waypoints).toHaveLength(2);
  });

  test('are not dropped because a provider is unavailable', async () => {
    const context = createContextThatFailsOnce('routing/UNAVAILABLE');

    await expect(findRoutes(context, request)).rejects.toThrow('routing/UNAVAILABLE');
  });
});

describe('the log of a failed request', () => {
  const SENSITIVE_TEXT = /test-token|48\.[16]25|11\.[38]75|Old Mill/;
  const ECHO = { status: 500, body: { message: 'pk.test-token 48.125,11.375 Old Mill' } };

  beforeEach(() => {
    jest.mocked(logger.write).mockClear();
  });

  function getLogEntries() {
    return jest.mocked(logger.write).mock.calls.flat();
  }

  test('names each provider that failed', async () => {
    const { context } = await startProviders({ mapbox: { status: 401 } });

    await expect(findRoutes(context, createRouteRequest())).rejects.toThrow();

    expect(getLogEntries()).toMatchObject([
      { message: 'Mapbox directions request failed', errorCode: 'routing/UNAUTHORIZED' },
      { message: 'Valhalla route request failed', errorCode: 'routing/UNAVAILABLE' },
    ]);
  });

  test.each(['drive', 'walk', 'transit'])('holds no token, coordinate or name for %s', async (mode) => {
    const { context } = await startProviders({ mapbox: ECHO, valhalla: ECHO, motis: ECHO });

    await expect(findRoutes(context, createRouteRequest({ mode }))).rejects.toThrow();

    expect(getLogEntries()).not.toEqual([]);
    expect(JSON.stringify(getLogEntries())).not.toMatch(SENSITIVE_TEXT);
  });

  test('holds no coordinate when the configured URL is malformed', async () => {
    const { context } = await startProviders({});
    const trafficRouter = createMapboxRouter({ url: 'not a URL', token: 'pk.test-token' });

    await expect(findRoutes({ ...context, trafficRouter }, createRouteRequest())).rejects.toThrow();

    expect(getLogEntries()).toHaveLength(2);
    expect(JSON.stringify(getLogEntries())).not.toMatch(SENSITIVE_TEXT);
  });
});
