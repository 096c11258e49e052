import { expect } from '@playwright/test';

import { sendTeammateCommand } from '@/dev/team/teammateClient';

import { test } from './fixtures';
import { openRoutePreview } from './routePlanning';

/** TEAM_DESTINATION names a place of the region that DEV_OSM_EXTRACT selects. */
const NEAR_DESTINATION = process.env.TEAM_DESTINATION ?? 'Botanic Garden';
const FAR_DESTINATION = process.env.TEAM_DESTINATION ?? 'Alder Lighthouse';
const DRIVE_TIMEOUT_MS = 120_000;

test.use({ viewport: { width: 1400, height: 760 } });

test.afterEach(({ users }) => sendTeammateCommand(users.jonas.id, { name: 'switchOff' }));

function getButton(container, name) {
  return container.getByRole('button', { name, exact: true });
}

/** Signs `user` in on one phone of the preview page, and returns that phone and its panel. */
async function openStation(page, side, user) {
  const panel = page.getByRole('complementary', { name: `${side} panel` });
  await getButton(panel, 'Restart').waitFor();
  const phone = page.frame({ url: new RegExp(`phone=${side}`) });
  await phone.evaluate((userId) => window.phone.signIn(userId), user.id);
  return { phone, panel };
}

/** Theo starts a trip on the left phone, and a simulated Jonas joins it. */
async function startTripWithJonas(page, users, destinationName) {
  await page.goto('/');
  const theo = await openStation(page, 'left', users.theo);
  await getButton(theo.panel, 'Simulate Jonas').click();
  await openRoutePreview(theo.phone, destinationName);
  await getButton(theo.phone, 'Start with team').click();
  await getButton(theo.phone, /^Coast weekend/).click();
  await getButton(theo.phone, 'Got it').click();
  await getButton(theo.phone, 'Team, 2 members').waitFor();
  return { ...theo, jonasControls: theo.panel.getByRole('region', { name: 'Teammate Jonas' }) };
}

test('a team of three drives, exchanges a message and arrives', async ({ page, users }) => {
  const theo = await startTripWithJonas(page, users, NEAR_DESTINATION);
  const mara = await openStation(page, 'right', users.mara);
  await getButton(mara.phone, /^Join the team trip/).click();
  for (const { panel } of [theo, mara]) await getButton(panel, '6×').click();

  await getButton(mara.phone, 'Reply').click();
  await getButton(mara.phone, 'Need fuel').click();
  await expect(getButton(theo.phone, 'Reply')).toContainText('Need fuel');
  await getButton(theo.jonasControls, 'Voice').click();
  await expect(getButton(mara.phone, 'Reply')).toContainText('Voice note');

  await getButton(theo.phone, 'Team, 3 members').click();
  await expect(theo.phone.getByText('Everyone has arrived')).toBeVisible({ timeout: DRIVE_TIMEOUT_MS });
});

test('a stopped teammate raises the alert, and a regroup brings the team together', async ({
  page,
  users,
}) => {
  const { phone, panel, jonasControls } = await startTripWithJonas(page, users, FAR_DESTINATION);

  await getButton(jonasControls, 'Pull over').click();
  await getButton(panel, '3×').click();
  await phone.getByText(/^Jonas stopped · .+ back$/).click();
  await getButton(panel, 'Stop').click();
  await getButton(phone, 'Regroup').click();
  await getButton(phone, 'Where I am now').click();

  await expect(phone.getByText('2 of 2 there')).toBeVisible({ timeout: DRIVE_TIMEOUT_MS });
});
