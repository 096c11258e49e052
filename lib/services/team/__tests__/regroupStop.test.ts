import { waitUntil } from '@/dev/simulated/waitUntil';
import { getDistanceM } from '@/domain/geo/spherical';
import { createRouteIndex } from '@/domain/guidance/routeIndex';
import { createDirectPlan } from '@/domain/routing/routePlan';
import { findRegionPlace } from '@/tests/support/routePlanning';
import { createGroupPhones, getTeamState, planDrive, startTeamTrip } from '@/tests/support/team';

import { getGuidance, getRoutePoint, isOnRoute, waitForSpeech } from './routeQueries';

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

  test('is not treated as a detour of the leader', async () => {
    const { theo } = await regroupBehindMember();

    await theo.movement.skipAhead(300);

    expect(getTeamState(theo).session.planRevision).toBe(0);
  });
});
