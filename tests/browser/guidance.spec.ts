import { expect } from '@playwright/test';

import { getButton, pressButton } from './controls';
import { test } from './fixtures';
import { openRoutePreview } from './routePlanning';

test('a drive from the dev panel arrives after a detour', async ({ page, users }) => {
  await page.setViewportSize({ width: 1440, height: 920 });
  await page.goto('/');
  const panel = page.getByRole('complementary', { name: 'left panel' });
  await panel.getByRole('button', { name: '6×' }).click();
  const phone = page.frame({ url: /phone=left/ });
  await phone.evaluate((userId) => window.phone.signIn(userId), users.theo.id);
  await openRoutePreview(phone, 'Alder Lighthouse');
  await phone.getByRole('button', { name: 'Start', exact: true }).click();

  await panel.getByRole('button', { name: 'Detour' }).click();
  await phone.waitForFunction(() => window.phone.audioOutput.spokenTexts.includes('Finding a new route.'));
  await expect(panel.getByRole('button', { name: 'Detour', pressed: false })).toBeVisible();
  await phone.evaluate(() => window.phone.movement.setSpeedFactor(30));

  await expect(phone.getByText('You’ve arrived')).toBeVisible({ timeout: 90_000 });
});

for (const modeLabel of ['Moto', 'Transit', 'Cycle', 'Walk']) {
  test(`a trip in ${modeLabel} mode ends on Track save`, async ({ openPhone, users }) => {
    const page = await openPhone(users.theo);
    await openRoutePreview(page, 'Town Hall', modeLabel);
    await pressButton(page, 'Start');
    await pressButton(page, 'Got it');

    await page.evaluate(() => window.phone.movement.skipAhead());
    await pressButton(page, 'Done');

    await expect(getButton(page, /^Save/)).toBeVisible();
  });
}
