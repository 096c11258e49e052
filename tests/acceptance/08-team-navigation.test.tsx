import { renderApps } from '@/tests/support/renderApps';
import { openRoutePreview } from '@/tests/support/routePlanning';
import { createGroupPhones } from '@/tests/support/team';

/** Theo starts a trip for a group of three, and the other two join from their banners. */
async function startTeamNavigation() {
  const { phones } = await createGroupPhones(['Theo', 'Mara', 'Jonas']);
  const [theo, mara, jonas] = renderApps(...phones);

  await openRoutePreview(theo, 'Alder Lighthouse');
  await theo.pressControl('Start with team');
  await theo.pressControl(/^Coast weekend/);
  for (const member of [mara, jonas]) {
    await member.pressControl('Join the team trip to Alder Lighthouse');
    await member.findByLabelText('End navigation');
  }
  return { theo, mara, jonas };
}

function findMarker(app, nickname) {
  return app.findByText(new RegExp(`^${nickname}( · (lead|stopped))?$`));
}

test('all three see each other’s markers and the chat strip', async () => {
  const { theo, mara, jonas } = await startTeamNavigation();

  for (const [app, nicknames] of [
    [theo, ['Mara', 'Jonas']],
    [mara, ['Theo', 'Jonas']],
    [jonas, ['Theo', 'Mara']],
  ]) {
    for (const nickname of nicknames) expect(await findMarker(app, nickname)).toBeOnTheScreen();
    expect(await app.findByText('Message Coast weekend')).toBeOnTheScreen();
  }
});

test('a message sent from navigation appears in the others’ strips and in the group chat', async () => {
  const { theo, mara, jonas } = await startTeamNavigation();

  await mara.pressControl('Reply');
  await mara.enterText('Message', 'Fuel stop, two minutes');
  await mara.pressControl('Send');
  await jonas.pressControl('Reply');
  await jonas.pressControl('Open chat');

  expect(await theo.findByText('Fuel stop, two minutes')).toBeOnTheScreen();
  await jonas.findByRole('button', { name: 'Share location' });
  expect(await jonas.findByText('Fuel stop, two minutes')).toBeOnTheScreen();
});
