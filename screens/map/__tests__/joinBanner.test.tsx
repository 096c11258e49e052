import { renderApps } from '@/tests/support/renderApps';
import { createGroupPhones, getTeamState, planDrive } from '@/tests/support/team';

async function openInvitation() {
  const {
    chatId,
    phones: [theo, mara],
  } = await createGroupPhones();
  await theo.session.team.startTeam(chatId, await planDrive(theo));
  const [app] = renderApps(mara);
  await app.findByText('Theo started a team trip');
  return { app, mara };
}

test('offers Settings instead of joining while location is denied', async () => {
  const { app, mara } = await openInvitation();
  mara.gps.setPermission('denied');

  await app.pressControl(/^Join the team trip/);

  expect(await app.findByRole('button', { name: 'Not now' })).toBeOnTheScreen();
  expect(getTeamState(mara).session).toBeNull();
});

test('explains why joining fails offline', async () => {
  const { app, mara } = await openInvitation();
  await mara.setOnline(false);

  await app.pressControl(/^Join the team trip/);

  expect(await app.findByText(/^Can’t reach Flockway/)).toBeOnTheScreen();
});
