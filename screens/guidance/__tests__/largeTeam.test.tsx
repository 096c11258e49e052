import { Profiler } from 'react';

import * as bannerModule from '@/components/guidance/ManeuverBanner';
import * as stripModule from '@/components/team/talk/ChatStrip';
import { waitUntil } from '@/dev/simulated/waitUntil';
import { ScriptedMembers } from '@/dev/team/ScriptedMembers';
import { getMapFeatures } from '@/tests/support/map';
import { renderApps } from '@/tests/support/renderApps';
import { getTeamState, startTeamTrip } from '@/tests/support/team';
import { adminContext } from '@/tests/support/users';

const TEAMMATE_COUNT = 49;

afterEach(() => jest.restoreAllMocks());

/** Returns a mock that is called whenever the component or anything inside it renders. */
function spyOnRenders(module, componentName) {
  const Component = module[componentName];
  const onRender = jest.fn();
  jest.spyOn(module, componentName).mockImplementation((props) => (
    <Profiler id={componentName} onRender={onRender}>
      <Component {...props} />
    </Profiler>
  ));
  return onRender;
}

async function openLargeTeam() {
  const {
    users,
    teamSessionId,
    phones: [phone],
  } = await startTeamTrip(['Theo']);
  const { line } = phone.session.guidance.store.getState().routeIndex;
  const members = new ScriptedMembers(adminContext.firestore, teamSessionId, line);
  const teammateIds = Array.from({ length: TEAMMATE_COUNT }, () => crypto.randomUUID());

  async function moveTeammates(progressM) {
    await members.moveMembers(teammateIds, progressM);
    const hasMoved = ({ isSelf, gap }) => !isSelf && Math.abs(gap?.distanceM - progressM) < 2;
    await waitUntil(() => getTeamState(phone).roster.filter(hasMoved).length === TEAMMATE_COUNT);
  }

  await members.setMemberIds([users[0].id, ...teammateIds]);
  await Promise.all(teammateIds.map((id) => phone.session.profiles.getProfile(id)));
  const [app] = renderApps(phone);
  await app.pressControl('Return to navigation');
  await moveTeammates(5);
  return { app, moveTeammates };
}

test('49 teammates within 10 m of the user are all drawn, from one source', async () => {
  const { app } = await openLargeTeam();

  await waitUntil(() => expect(getMapFeatures(app, 'peopleMarkers')).toHaveLength(TEAMMATE_COUNT));
  expect(app.getAllByTestId('peopleMarkers')).toHaveLength(1);
});

test.each([
  ['ManeuverBanner', bannerModule],
  ['ChatStrip', stripModule],
])('%s does not render with each of their positions', async (componentName, module) => {
  const onRender = spyOnRenders(module, componentName);
  const { moveTeammates } = await openLargeTeam();
  const initialCount = onRender.mock.calls.length;
  const progressesM = [200, 300, 400];

  for (const progressM of progressesM) await moveTeammates(progressM);

  expect(initialCount).toBeGreaterThan(0);
  expect(onRender.mock.calls.length - initialCount).toBeLessThan(progressesM.length);
});
