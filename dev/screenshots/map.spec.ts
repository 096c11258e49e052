import { expect } from '@playwright/test';

import { seedShare } from '@/dev/seed/seedSharing';
import { test } from '@/tests/browser/fixtures';

import { captureContent, captureState } from './capture';

test('Map', async ({ openPhone, users, adminContext }) => {
  await seedShare(adminContext, users.theo, users.mara);
  await seedShare(adminContext, users.theo, users.kenji, 'oneHour');
  const page = await openPhone(users.theo);
  const friendRow = page.getByRole('button', { name: /^Mara is on the way/ });
  await expect(friendRow).toBeVisible();
  await captureContent(page, 'map/map-content');

  await page.getByRole('button', { name: 'Friends on the map' }).click();
  await captureState(page, 'map/map-friend-list');

  await page.getByRole('dialog').getByRole('button', { name: /^Mara/ }).click();
  await expect(page.getByRole('button', { name: 'Navigate to Mara' })).toBeVisible();
  await captureContent(page, 'map/map-friend');

  await page.mouse.click(150, 420, { delay: 900 });
  await expect(page.getByRole('button', { name: 'Route here' })).toBeVisible();
  await expect(page.getByText('Finding this place…')).toBeHidden();
  await captureContent(page, 'map/map-place');

  await page.getByRole('button', { name: 'Map style' }).click();
  await captureState(page, 'map/map-style');
});

test('Map offline and without location', async ({ openPhone, users }) => {
  const page = await openPhone(users.kenji);
  await expect(page.getByRole('button', { name: 'No friends can see you' })).toBeVisible();

  await page.evaluate(() => window.phone.setOnline(false));
  await captureState(page, 'map/map-offline');

  await page.evaluate(async () => {
    await window.phone.setOnline(true);
    window.phone.gps.setPermission('denied');
    await window.phone.session.location.refreshPermission();
  });
  await captureState(page, 'map/map-denied');
});
