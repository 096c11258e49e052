import { expect } from '@playwright/test';

import { sendTeammateCommand } from '@/dev/team/teammateClient';

import { getButton, pressButton } from './controls';
import { test } from './fixtures';
import { openRoutePreview } from './routePlanning';

/** TEAM_DESTINATION names a place of the region that DEV_OSM_EXTRACT selects. */
const NEAR_DESTINATION = process.env.TEAM_DESTINATION ?? 'Botanic Garden';
const FAR_DESTINATION = process.env.TEAM_DESTINATION ?? 'Alder Lighthouse';
const DRIVE_TIMEOUT_MS = 120_000;

test.use({ viewport: { width: 1400, height: 760 } });

test.afterEach(({ users }) => sendTeammateCommand(users.jonas.id, { name: 'shutDown' }));

/** Signs `user` in on one phone of the preview page, and returns that phone and its panel. */
async function openPreviewPhone(page, side, user) {
  const panel = page.getByRole('complementary', { name: `${side} panel` });
  await getButton(panel, 'Restart').waitFor();
  const phone = page.frame({ url: new RegExp(`phone=${side}`) });
  await phone.evaluate((userId) => window.phone.signIn(userId), user.id);
  return { phone, panel };
}

/** Theo starts a trip on the left phone, and a simulated Jonas joins it. */
async function startTripWithJonas(page, users, destinationName) {
  await page.goto('/');
  const theo = await openPreviewPhone(page, 'left', users.theo);
  await pressButton(theo.panel, 'Simulate Jonas');
  await openRoutePreview(theo.phone, destinationName);
  await pressButton(theo.phone, 'Start with team');
  await pressButton(theo.phone, /^Coast weekend/);
  await pressButton(theo.phone, 'Got it');
  await getButton(theo.phone, 'Team, 2 members').waitFor();
  return { ...theo, jonasControls: theo.panel.getByRole('region', { name: 'Teammate Jonas' }) };
}

test('a teammate’s voice note appears in the chat strip', async ({ page, users }) => {
  const { phone, jonasControls } = await startTripWithJonas(page, users, FAR_DESTINATION);

  await pressButton(jonasControls, 'Voice');

  await expect(getButton(phone, 'Reply')).toContainText('Voice note');
});

test('a team of three drives to its destination', async ({ page, users }) => {
  const theo = await startTripWithJonas(page, users, NEAR_DESTINATION);
  const mara = await openPreviewPhone(page, 'right', users.mara);
  await pressButton(mara.phone, /^Join the team trip/);

  for (const { panel } of [theo, mara]) await pressButton(panel, '6×');
  await pressButton(theo.phone, 'Team, 3 members');

  await expect(theo.phone.getByText('Everyone has arrived')).toBeVisible({ timeout: DRIVE_TIMEOUT_MS });
});

test('a teammate who has stopped drives to the regroup stop', async ({ page, users }) => {
  const { phone, panel, jonasControls } = await startTripWithJonas(page, users, FAR_DESTINATION);

  await pressButton(jonasControls, 'Pull over');
  await pressButton(panel, '3×');
  await phone.getByText(/^Jonas stopped · .+ back$/).click();
  await pressButton(panel, 'Stop');
  await pressButton(phone, 'Regroup');
  await pressButton(phone, 'Where I am now');

  await expect(phone.getByText('2 of 2 there')).toBeVisible({ timeout: DRIVE_TIMEOUT_MS });
});
