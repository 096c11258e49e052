import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { decodePolyline } from '@/domain/geo/polyline';
import { getDistanceM } from '@/domain/geo/spherical';
import { getRides, hasDetailedShape } from '@/domain/guidance/transitRide';
import { planRoutesContract, searchPlacesContract } from '@/domain/routing/contracts';
import { findRoutes } from '@/functions/src/routing/findRoutes';
import { parseRideStatus } from '@/functions/src/routing/providers/motisTrips';
import { createRouteRequest, startProviders } from '@/tests/support/providerServers';

jest.mock('firebase-functions/logger');

const CORPUS_DIRECTORY = process.env.CORPUS_DIRECTORY;
const MODE_BY_PROVIDER = { mapbox: 'drive', valhalla: 'walk', motis: 'transit' };

const ERROR_RECORDINGS = [
  { file: 'mapbox/error-no-route.json', status: 200, code: 'routing/NO_ROUTE' },
  { file: 'mapbox/error-no-segment.json', status: 200, code: 'routing/NO_SEGMENT' },
  { file: 'mapbox/error-401.json', status: 401, code: 'routing/UNAUTHORIZED' },
  { file: 'motis/error-404.json', status: 404, code: 'routing/INVALID_REQUEST' },
];

function readCorpusFile(file: string) {
  return readFileSync(join(CORPUS_DIRECTORY, 'routing', file), 'utf8');
}

function listRecordings(pattern: RegExp) {
  return Object.keys(MODE_BY_PROVIDER)
    .flatMap((provider) =>
      readdirSync(join(CORPUS_DIRECTORY, 'routing', provider)).map((name) => `${provider}/${name}`),
    )
    .filter((file) => file.endsWith('.json') && pattern.test(file));
}

/** Returns the numbers of each match of `pattern` in the row of SOURCES.md that describes `file`. */
function readDocumentedNumbers(file: string, pattern: RegExp) {
  const row = readCorpusFile('SOURCES.md')
    .split('\n')
    .find((line) => line.startsWith(`| \`${file}\``));
  return [...row.matchAll(pattern)].map((match) => match.slice(1).map(Number));
}

async function serveRecording(file: string, status = 200) {
  const [provider] = file.split('/');
  const { context } = await startProviders({ [provider]: { status, body: readCorpusFile(file) } });
  return { context, mode: MODE_BY_PROVIDER[provider] };
}

/** Returns the routes as the app receives them. */
async function planFromRecording(file: string, status?: number) {
  const { context, mode } = await serveRecording(file, status);
  const response = await findRoutes(context, createRouteRequest({ mode }));
  return planRoutesContract.responseSchema.parse(JSON.parse(JSON.stringify(response))).routes;
}

function defineStreetTests(file: string) {
  test('has the documented length, duration and vertex count', async () => {
    const routes = await planFromRecording(file);

    const totals = routes.map((route) => [
      route.lengthM,
      route.durationS,
      decodePolyline(route.polyline).length,
    ]);
    expect(totals).toEqual(
      readDocumentedNumbers(file, /(\d+) m \/ (\d+) s(?: \/ typical \d+ s)? \/ (\d+) points/g),
    );
  });

  test('has each step at the location of its manoeuvre', async () => {
    const [[precision]] = readDocumentedNumbers(file, /precision \*\*(\d)\*\*/g);
    const recordedRoutes = JSON.parse(readCorpusFile(file)).routes;

    const routes = await planFromRecording(file);

    const errorsM = routes.flatMap(({ polyline, steps }, routeIndex) => {
      const line = decodePolyline(polyline, precision);
      return steps.map(({ startIndex }, stepIndex) => {
        const [lon, lat] = recordedRoutes[routeIndex].legs[0].steps[stepIndex].maneuver.location;
        return getDistanceM(line[startIndex], { lat, lon });
      });
    });
    expect(Math.max(...errorsM)).toBeLessThan(2);
  });
}

function defineTransitTests(file: string) {
  test('gives the documented itineraries that are running, or else the direct walk', async () => {
    const [[itineraryCount, directCount]] = readDocumentedNumbers(file, /(\d+) itineraries, (\d+) direct/g);
    const { itineraries } = JSON.parse(readCorpusFile(file));
    const cancelledCount = itineraries.filter(({ legs }) => legs.some((leg) => leg.cancelled)).length;

    expect(await planFromRecording(file)).toHaveLength(itineraryCount - cancelledCount || directCount);
  });

  test('has each stop near its vertex', async () => {
    const routes = await planFromRecording(file);

    const errorsM = routes.flatMap(({ polyline, legs }) =>
      legs
        .flatMap((leg) => [leg.from, ...leg.intermediateStops, leg.to])
        .map((stop) => getDistanceM(decodePolyline(polyline)[stop.vertexIndex], stop)),
    );
    expect(Math.max(...errorsM)).toBeLessThan(100);
  });
}

function defineCorpusTests() {
  describe.each(listRecordings(/^(mapbox|valhalla)\/(?!error)/))('%s', defineStreetTests);
  describe.each(listRecordings(/^motis\/plan/))('%s', defineTransitTests);

  test.each(listRecordings(/^motis\/(?!plan|error)/))('%s gives every place that it names', async (file) => {
    const { geocoder } = (await serveRecording(file)).context;
    const recordedNames = JSON.parse(readCorpusFile(file)).map(({ name }) => name);

    const response = await (file.includes('reverse')
      ? geocoder.fetchNearbyPlaces({ lat: 48, lon: 11 })
      : geocoder.searchPlaces({ query: 'Station', near: null }));

    const names = searchPlacesContract.responseSchema.parse(response).map(({ name }) => name);
    expect(readDocumentedNumbers(file, /(\d+) results/g)).toEqual([[recordedNames.length]]);
    expect(new Set(names)).toEqual(new Set(recordedNames));
  });

  test.each(ERROR_RECORDINGS)('$file gives $code', async ({ file, status, code }) => {
    await expect(planFromRecording(file, status)).rejects.toThrow(code);
  });

  test.each([
    ['motis/plan-angers-bus.json', true],
    ['motis/plan-paris-transfer-v1-precision7.json', false],
  ])('for the rides of %s, hasDetailedShape is %s', async (file, expected) => {
    const rides = (await planFromRecording(file)).flatMap(getRides);

    expect(new Set(rides.map(hasDetailedShape))).toEqual(new Set([expected]));
  });

  test('the timetable entry of a ride selects its stops in the recorded itinerary', async () => {
    const file = 'motis/plan-angers-bus.json';
    const [itinerary] = JSON.parse(readCorpusFile(file)).itineraries;
    const [{ timetableEntry, departureAt, arrivalAt }] = (await planFromRecording(file)).flatMap(getRides);

    expect(parseRideStatus(itinerary, timetableEntry)).toMatchObject({ departureAt, arrivalAt });
  });

  test('every recorded error has an expected code', () => {
    expect(listRecordings(/\/error/).sort()).toEqual(ERROR_RECORDINGS.map(({ file }) => file).sort());
  });

  test('a recording without congestion still gives its traffic delay', async () => {
    const file = 'mapbox/drive-delay-incidents-bavaria.json';
    const [[durationS, typicalDurationS]] = readDocumentedNumbers(file, /(\d+) s \/ typical (\d+) s/g);

    const [route] = await planFromRecording(file);

    expect(route.trafficDelayS).toBe(durationS - typicalDurationS);
  });
}

if (CORPUS_DIRECTORY) defineCorpusTests();
else test.skip('recorded routing responses (CORPUS_DIRECTORY is not set)', () => {});
