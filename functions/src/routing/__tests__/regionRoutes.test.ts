import { createDevProviders } from '@/dev/functions/devProviders';
import { fetchRegionInfo } from '@/dev/region/regionClient';
import { decodePolyline } from '@/domain/geo/polyline';
import { getDistanceM, offsetCoordinate } from '@/domain/geo/spherical';
import { createLineIndex, projectWithinRadius } from '@/domain/guidance/lineIndex';
import { MAX_VIA_POINT_COUNT } from '@/domain/routing/limits';
import { getPointAlongLine, measureLine } from '@/domain/routing/measuredLine';
import { routeSchema } from '@/domain/routing/route';
import { getLineViaPoints, getPlaceViaPoints, getRouteViaPoints } from '@/domain/routing/viaPoints';
import { TRAVEL_MODES } from '@/domain/travelMode';
import { createRegionRouteRequest, findRegionPlace } from '@/tests/support/routePlanning';

import { findRoutes } from '../findRoutes';

const context = { ...createDevProviders(), getNowMs: Date.now };

async function planRegionRoutes(plan = {}) {
  return (await findRoutes(context, await createRegionRouteRequest(plan))).routes;
}

/** Plans a route from the region's start through `viaPoints` and back. */
async function planLoop(mode, viaPoints) {
  const [route] = await planRegionRoutes({ mode, viaPoints, destination: (await fetchRegionInfo()).start });
  return route;
}

/** Returns `count` evenly spaced points on a loop of about 15 km of roads. */
async function sampleRoadLoop(mode, count) {
  const places = await Promise.all(['Dune Campsite', 'Town Hall', 'Summit Viewpoint'].map(findRegionPlace));
  const line = measureLine(decodePolyline((await planLoop(mode, getPlaceViaPoints(places))).polyline));
  const points = Array.from({ length: count }, (_, index) =>
    getPointAlongLine(line, (line.lengthM * index) / count),
  );
  return { points, lengthM: line.lengthM };
}

/** Moves each point by up to 6 m, in a direction that varies from point to point. */
function addGpsNoise(points) {
  return points.map((point, index) => offsetCoordinate(point, (index * 137) % 360, index % 7));
}

function getFractionWithin50M(points, route) {
  const line = createLineIndex(decodePolyline(route.polyline));
  return points.filter((point) => projectWithinRadius(line, point, 50).length > 0).length / points.length;
}

test.each(TRAVEL_MODES)('%s gives a valid route that ends near the destination', async (mode) => {
  const route = routeSchema.parse((await planRegionRoutes({ mode }))[0]);

  expect(getDistanceM(decodePolyline(route.polyline).at(-1), route.destination)).toBeLessThan(300);
});

test.each(['drive', 'moto', 'cycle'])('via points reproduce each %s alternative', async (mode) => {
  const alternatives = await planRegionRoutes({ mode });

  const copies = await Promise.all(
    alternatives.map((route) => planRegionRoutes({ mode, viaPoints: getRouteViaPoints(route) })),
  );

  const lengthRatios = copies.map(([copy], index) => copy.lengthM / alternatives[index].lengthM);
  expect(lengthRatios).toEqual(Array(3).fill(expect.closeTo(1, 2)));
});

test('prompts are in British English', async () => {
  const [{ steps }] = await planRegionRoutes({ mode: 'cycle' });

  const texts = steps.flatMap((step) => step.voicePrompts.map(({ text }) => text));
  expect(texts).toContainEqual(expect.stringContaining('metres'));
});

test('a destination outside the region has no road nearby', async () => {
  const destination = { lat: 39, lon: -12.5, name: 'Open sea' };

  await expect(planRegionRoutes({ destination })).rejects.toThrow('routing/NO_SEGMENT');
});

describe('Follow track', () => {
  test.each(['drive', 'moto', 'cycle', 'walk'])(
    'stays on a recorded %s loop without detours',
    async (mode) => {
      const { points, lengthM } = await sampleRoadLoop(mode, 1200);

      const route = await planLoop(mode, getLineViaPoints(addGpsNoise(points)));

      expect(getFractionWithin50M(points, route)).toBeGreaterThanOrEqual(0.95);
      expect(route.lengthM).toBeLessThan(1.1 * lengthM);
    },
  );

  test('passes every place of a 50-place track', async () => {
    const { points } = await sampleRoadLoop('drive', 49);

    const route = await planLoop('drive', getPlaceViaPoints(points));

    expect(getFractionWithin50M([...points, route.destination], route)).toBe(1);
  });

  test('announces no arrival between the sections of 200 via points', async () => {
    const { points } = await sampleRoadLoop('drive', MAX_VIA_POINT_COUNT);

    const { steps } = await planLoop('drive', points);

    const texts = steps
      .slice(0, -3)
      .flatMap((step) => [step.maneuver.instruction, ...step.voicePrompts.map(({ text }) => text)]);
    expect(texts.length).toBeGreaterThan(20);
    expect(texts.filter((text) => /arriv|destination/i.test(text))).toEqual([]);
  });
});
