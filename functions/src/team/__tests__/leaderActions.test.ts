import { changeTeamDestination, setRegroupStop, updateTeamViaPoints } from '../leaderActions';
import { createActiveTeamFixture, PLAN } from './teamFixture';

const STOP = { id: 'stop', name: 'Harbour Fuel', lat: 48, lon: 11.006 };
const VIA_POINTS = [{ lat: 48.01, lon: 11, headingDeg: 0 }];
const NEW_ROUTE = { destination: { name: 'Summit Viewpoint', lat: 48.1, lon: 11 }, viaPoints: VIA_POINTS };

describe.each([
  ['updateTeamViaPoints', updateTeamViaPoints],
  ['changeTeamDestination', changeTeamDestination],
  ['setRegroupStop', setRegroupStop],
])('%s', (_name, handler) => {
  test.each([
    ['a member who is not the leader', 'mara'],
    ['someone outside the chat', 'stranger'],
  ])('refuses %s', async (_description, userId) => {
    const { callAs } = await createActiveTeamFixture();

    const result = callAs(userId, handler, { ...NEW_ROUTE, stop: STOP });

    await expect(result).rejects.toMatchObject({ code: 'team/NOT_LEADER' });
  });
});

test('new via points raise the plan’s revision', async () => {
  const { callAs, readSession } = await createActiveTeamFixture();

  await callAs('theo', updateTeamViaPoints, { destination: PLAN.destination, viaPoints: VIA_POINTS });

  expect(await readSession()).toMatchObject({ viaPoints: VIA_POINTS, planRevision: 1 });
});

test('delayed via points for the previous destination are ignored', async () => {
  const { callAs, readSession } = await createActiveTeamFixture();
  await callAs('theo', changeTeamDestination, NEW_ROUTE);

  await callAs('theo', updateTeamViaPoints, { destination: PLAN.destination, viaPoints: [] });

  expect((await readSession()).viaPoints).toEqual(VIA_POINTS);
});

test('a new destination clears the regroup stop', async () => {
  const { callAs, readSession } = await createActiveTeamFixture();
  await callAs('theo', setRegroupStop, { stop: STOP });

  await callAs('theo', changeTeamDestination, NEW_ROUTE);

  expect(await readSession()).toMatchObject({ routeDestination: NEW_ROUTE.destination, regroupStop: null });
});

test.each([
  ['destinationChanged', changeTeamDestination, NEW_ROUTE],
  ['regroupStopSet', setRegroupStop, { stop: STOP }],
])('a retried call posts %s once', async (event, handler, request) => {
  const { callAs, readEvents } = await createActiveTeamFixture();

  await callAs('theo', handler, request);
  await callAs('theo', handler, request);

  expect(await readEvents()).toEqual(['teamStarted', event]);
});
