import { offsetCoordinate } from '@/domain/geo/spherical';
import { createDirectionsResponse, createMotisMatch } from '@/tests/support/providerResponses';
import { createRouteRequest, startProviders } from '@/tests/support/providerServers';
import { createCaller, createIsolatedContext } from '@/tests/support/serverContext';

import { reverseGeocode, searchPlaces } from '../geocoding';
import { getRideStatus } from '../getRideStatus';
import { planRoutes } from '../planRoutes';

const CALLER = createCaller('mara');
const SEARCH = { query: 'cafe', near: null };

async function createContext(matches = []) {
  const { context } = await startProviders({
    mapbox: { body: createDirectionsResponse() },
    motis: { body: matches },
  });
  return createIsolatedContext({
    trafficRouter: context.trafficRouter,
    geocoder: context.geocoder,
    transitPlanner: { fetchRideStatus: async () => null },
  });
}

async function searchWithMatches(...matches) {
  return searchPlaces(await createContext(matches), CALLER, SEARCH);
}

describe('searchPlaces', () => {
  test('lists a repeated row once', async () => {
    expect(await searchWithMatches(createMotisMatch(), createMotisMatch())).toHaveLength(1);
  });

  test('builds a subtitle from the street, the marked areas and the country', async () => {
    const areas = [{ name: 'Bavaria' }, { name: 'Munich', default: true }, { name: 'Au', unique: true }];

    const [place] = await searchWithMatches(
      createMotisMatch({ street: 'Mill Road', houseNumber: '5', areas, country: 'DE' }),
    );

    expect(place.subtitle).toBe('Mill Road 5, Au, Munich, DE');
  });

  test.each([
    [{ category: 'restaurant_14' }, 'food'],
    [{ category: 'parking_16' }, 'parking'],
    [{ category: 'public_bookcase_14' }, 'other'],
    [{ type: 'STOP' }, 'stop'],
  ])('categorizes %j as %s', async (fields, category) => {
    expect(await searchWithMatches(createMotisMatch(fields))).toMatchObject([{ category }]);
  });

  test('skips a row without a name', async () => {
    expect(await searchWithMatches(createMotisMatch({ name: '' }), createMotisMatch())).toMatchObject([
      { name: 'Café Élan' },
    ]);
  });
});

describe('reverseGeocode', () => {
  const match = createMotisMatch();

  test('returns the coordinate under the name of a place within 100 m', async () => {
    const coordinate = offsetCoordinate(match, 0, 95);

    const place = await reverseGeocode(await createContext([match]), CALLER, { coordinate });

    expect(place).toMatchObject({ ...coordinate, name: 'Café Élan' });
  });

  test('returns null when every place is farther away', async () => {
    const coordinate = offsetCoordinate(match, 0, 105);

    expect(await reverseGeocode(await createContext([match]), CALLER, { coordinate })).toBeNull();
  });
});

test.each([
  { handler: planRoutes, request: createRouteRequest(), maxCount: 30 },
  { handler: getRideStatus, request: {}, maxCount: 30 },
  { handler: searchPlaces, request: SEARCH, maxCount: 90 },
  { handler: reverseGeocode, request: { coordinate: { lat: 48, lon: 11 } }, maxCount: 90 },
])('$handler.name rejects more than $maxCount calls a minute', async ({ handler, request, maxCount }) => {
  const context = await createContext();
  for (let count = 0; count < maxCount; count += 1) await handler(context, CALLER, request);

  await expect(handler(context, CALLER, request)).rejects.toThrow('common/RATE_LIMITED');
});
