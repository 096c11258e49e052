import { expect } from '@playwright/test';

import { test } from './fixtures';
import { openTracksTab } from './trackScreens';

test('dragging a place down the list reorders the track', async ({ openPhone, users }) => {
  const page = await openTracksTab(await openPhone(users.theo));
  await page.getByRole('button', { name: /^Old town evening,/ }).click();
  const place = page.getByRole('button', { name: /^Place 1, Town Hall/ });
  const { x, y, width, height } = await place.boundingBox();
  const handleX = x + width + 24;

  await page.mouse.move(handleX, y + height / 2);
  await page.mouse.down();
  // A card scales up when its drag starts.
  await expect.poll(async () => (await place.boundingBox()).width).toBeGreaterThan(width);
  await page.mouse.move(handleX, y + height * 2, { steps: 20 });
  await page.mouse.up();

  await expect(page.getByRole('button', { name: /^Place 2, Town Hall/ })).toBeVisible();
});
