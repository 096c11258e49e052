import { waitUntil } from '@/dev/simulated/waitUntil';
import { getDistanceM } from '@/domain/geo/spherical';
import { projectWithinRadius } from '@/domain/guidance/lineIndex';
import { createRouteIndex } from '@/domain/guidance/routeIndex';
import { getPointAlongLine } from '@/domain/routing/measuredLine';
import { createDirectPlan } from '@/domain/routing/routePlan';
import { planRoutes } from '@/lib/api/routing';
import { findRegionPlace } from '@/tests/support/routePlanning';
import {
  createGroupPhones,
  getTeamState,
  joinTeamTrip,
  planDrive,
  startTeamTrip,
} from '@/tests/support/team';

function getGuidance(phone) {
  return phone.session.guidance.store.getState();
}

function isOnRoute(phone, coordinate) {
  return projectWithinRadius(getGuidance(phone).routeIndex.line, coordinate, 20).length > 0;
}

function getRoutePoint(phone, offsetM) {
  return { ...getPointAlongLine(getGuidance(phone).routeIndex.line, offsetM), name: 'Harbour Fuel' };
}

function waitForSpeech(phone, text) {
  return waitUntil(() => expect(phone.audioOutput.spokenTexts).toContain(text));
}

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

describe('a regroup stop', () => {
  test('is complete when everyone has reached it', async () => {
    const {
      phones: [theo, mara],
    } = await startTeamTrip();
    await theo.movement.skipAhead(400);
    await theo.session.team.setRegroupStop(getRoutePoint(theo, 400));
    await waitUntil(() =>
      getGuidance(mara).trip.plan.viaPoints.some(({ headingDeg }) => headingDeg === null),
    );

    await mara.movement.skipAhead(400);

    await waitForSpeech(theo, 'Everyone has reached the regroup stop.');
  });

  test('enters a public transport route', async () => {
    const {
      chatId,
      phones: [theo],
    } = await createGroupPhones(['Theo']);
    const { guidance, team } = theo.session;
    const trip = await guidance.planRoute(
      createDirectPlan(await findRegionPlace('Harbour Market'), 'transit'),
    );
    await team.startTeam(chatId, { ...trip, isRecording: false });
    const stop = createRouteIndex((await planDrive(theo, 'Botanic Garden')).route).line.vertices.at(-1);
    expect(isOnRoute(theo, stop)).toBe(false);

    await team.setRegroupStop({ ...stop, name: 'Botanic Garden' });

    await waitUntil(() => expect(isOnRoute(theo, stop)).toBe(true));
  });

  test('is refused where no road leads', async () => {
    const {
      phones: [theo],
    } = await startTeamTrip(['Theo']);

    const result = theo.session.team.setRegroupStop({ lat: 0, lon: 0, name: 'Open sea' });

    await expect(result).rejects.toMatchObject({ code: expect.stringMatching(/^routing\//) });
  });

  async function regroupBehindMember() {
    const {
      phones: [theo, mara],
    } = await startTeamTrip();
    await mara.movement.skipAhead(600);
    const { remainingDistanceM } = getGuidance(mara).progress;
    const stop = getRoutePoint(theo, 200);
    await theo.session.team.setRegroupStop(stop);
    await waitUntil(() => getDistanceM(getGuidance(mara).trip.plan.viaPoints[0], stop) === 0);
    return { theo, mara, remainingDistanceM };
  }

  test('leads back a member who has passed it', async () => {
    const { mara, remainingDistanceM } = await regroupBehindMember();

    expect(getGuidance(mara).progress.remainingDistanceM).toBeGreaterThan(remainingDistanceM + 400);
  });

  test('leaves the route when the leader clears it', async () => {
    const { theo, mara, remainingDistanceM } = await regroupBehindMember();

    await theo.session.team.setRegroupStop(null);

    await waitUntil(() =>
      expect(getGuidance(mara).progress.remainingDistanceM).toBeCloseTo(remainingDistanceM, -2),
    );
  });

  test('is not taken for a detour of the leader', async () => {
    const { theo } = await regroupBehindMember();

    await theo.movement.skipAhead(300);

    expect(getTeamState(theo).session.planRevision).toBe(0);
  });
});
