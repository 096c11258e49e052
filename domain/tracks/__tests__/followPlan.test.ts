import CheapRuler from 'cheap-ruler';

import { fetchRegionInfo } from '@/dev/region/regionClient';
import { sampleLine } from '@/dev/simulated/sampleLine';
import { decodePolyline } from '@/domain/geo/polyline';
import { getPlaceViaPoints } from '@/domain/routing/viaPoints';
import { findRoutes } from '@/functions/src/routing/findRoutes';
import { createRegionRouteRequest, findRegionPlace } from '@/tests/support/routePlanning';
import { createIsolatedContext } from '@/tests/support/serverContext';
import { createManualDraft, createPlaces, createRecordedDraft } from '@/tests/support/tracks';

import { createFollowPlan } from '../followPlan';

async function planLine(plan) {
  const { routes } = await findRoutes(createIsolatedContext(), await createRegionRouteRequest(plan));
  return decodePolyline(routes[0].polyline);
}

/** Returns the fraction of `coordinates` that lie within 50 m of `line`. */
function getCoveredRatio(coordinates, line) {
  const ruler = new CheapRuler(line[0].lat, 'meters');
  const vertices = line.map(({ lat, lon }) => [lon, lat]);
  const isCovered = ({ lat, lon }) =>
    ruler.distance(ruler.pointOnLine(vertices, [lon, lat]).point, [lon, lat]) <= 50;
  return coordinates.filter(isCovered).length / coordinates.length;
}

async function planLoop() {
  const stops = await Promise.all(['Dune Campsite', 'Alder Castle', 'Old Mill'].map(findRegionPlace));
  return planLine({ destination: (await fetchRegionInfo()).start, viaPoints: getPlaceViaPoints(stops) });
}

test('following a track of 50 roadside places passes within 50 m of each', async () => {
  const loop = await planLoop();
  const places = createPlaces(50).map((place, index) => ({
    ...place,
    ...loop[Math.floor((index * loop.length) / 50)],
  }));
  const { content } = createManualDraft({ places, mode: 'drive' });

  const line = await planLine(createFollowPlan({ ...content, hasRecordedLine: false }));

  expect(getCoveredRatio(places, line)).toBe(1);
});

test('following a recorded loop stays within 50 m of at least 95% of it', async () => {
  const loop = await planLoop();
  const { content } = createRecordedDraft({ mode: 'drive' }, loop);

  const line = await planLine(createFollowPlan({ ...content, hasRecordedLine: true }));

  expect(getCoveredRatio(sampleLine(loop, 20), line)).toBeGreaterThanOrEqual(0.95);
});
