import { waitUntil } from '@/dev/simulated/waitUntil';
import { createRouteIndex } from '@/domain/guidance/routeIndex';
import { planRoutes } from '@/lib/api/routing';
import { createGroupPhones, joinTeamTrip, planDrive, startTeamTrip } from '@/tests/support/team';

import { getGuidance, getRoutePoint, isOnRoute, waitForSpeech } from './routeQueries';

async function planAlternative(phone) {
  const trip = await planDrive(phone);
  const request = { origin: trip.route.origin, headingDeg: null, plan: trip.plan, units: 'metric' };
  const { routes } = await planRoutes(phone.services.backend, { ...request, includesAlternatives: true });
  return { ...trip, route: routes[1] };
}

test('a member takes the alternative that the leader chose', async () => {
  const {
    chatId,
    phones: [theo, mara],
  } = await createGroupPhones();
  await theo.session.team.startTeam(chatId, await planAlternative(theo));

  await joinTeamTrip(mara);

  expect(getGuidance(mara).routeIndex.line.vertices.filter((vertex) => !isOnRoute(theo, vertex))).toEqual([]);
});

test('a member who joins halfway is not sent back', async () => {
  const {
    chatId,
    phones: [theo, mara],
  } = await createGroupPhones();
  await theo.session.team.startTeam(chatId, await planDrive(theo));
  const halfLengthM = getGuidance(theo).trip.route.lengthM / 2;
  await mara.gps.setPosition(getRoutePoint(theo, halfLengthM));

  await joinTeamTrip(mara);

  expect(getGuidance(mara).trip.route.lengthM).toBeLessThan(halfLengthM * 1.05);
});

test('a member behind follows the leader’s detour', async () => {
  const {
    phones: [theo, mara],
  } = await startTeamTrip();
  const { vertices } = createRouteIndex((await planAlternative(theo)).route).line;
  const detourVertices = vertices.filter((vertex) => !isOnRoute(mara, vertex));
  const detourMidpoint = detourVertices[Math.floor(detourVertices.length / 2)];

  await theo.gps.travelAlong(vertices.slice(0, vertices.indexOf(detourVertices.at(-1))), 12);

  await waitUntil(() => expect(isOnRoute(mara, detourMidpoint)).toBe(true));
});

test('a new destination reaches every phone', async () => {
  const { phones } = await startTeamTrip();
  const { destination } = (await planDrive(phones[0], 'Summit Viewpoint')).plan;

  await phones[0].session.team.changeDestination(destination);

  for (const phone of phones) {
    await waitUntil(() => expect(getGuidance(phone).trip.route.destination).toEqual(destination));
  }
  await waitForSpeech(phones[1], 'The team’s new destination is Summit Viewpoint.');
});

test('a member who was offline gets the new destination on reconnecting', async () => {
  const {
    phones: [theo, mara],
  } = await startTeamTrip();
  const { destination } = (await planDrive(theo, 'Summit Viewpoint')).plan;
  await mara.setOnline(false);
  await theo.session.team.changeDestination(destination);

  await mara.setOnline(true);

  await waitUntil(() => expect(getGuidance(mara).trip.route.destination).toEqual(destination));
});

test('a teammate who stops for 2 minutes is announced with the screen locked', async () => {
  const {
    phones: [theo, mara],
  } = await startTeamTrip();
  theo.setForeground(false);
  await theo.movement.skipAhead(300);

  await mara.gps.remainStationary(125);

  await waitForSpeech(theo, 'Mara has stopped.');
});
