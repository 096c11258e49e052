import { expect } from '@playwright/test';

import { seedShare } from '@/dev/seed/seedSharing';
import { blockUser } from '@/functions/src/friends/endFriendship';
import { pressButton } from '@/tests/browser/controls';
import { test } from '@/tests/browser/fixtures';

import { captureContent, captureState } from './capture';

async function openMe(openPhone, user) {
  const page = await openPhone(user);
  await page.getByRole('tab', { name: /^Me/ }).click();
  await expect(page.getByLabel(/^Posts, \d/)).toBeVisible();
  return page;
}

test('Me', async ({ adminContext, users, openPhone }) => {
  await seedShare(adminContext, users.theo, users.mara);
  const page = await openMe(openPhone, users.theo);
  await expect(page.getByLabel(/^Travelled, [\d.]+\skm/)).toBeVisible();
  await captureContent(page, 'profile/me');

  await page.getByRole('button', { name: 'Delete account' }).scrollIntoViewIfNeeded();
  await captureState(page, 'profile/me-settings');

  await pressButton(page, 'Sign out');
  await captureState(page, 'profile/sign-out');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Edit profile');
  await page.getByLabel('Nickname').fill('Maximiliane Wanderer');
  await captureContent(page, 'profile/edit-profile');
  await pressButton(page, 'Save');
  await expect(page.getByRole('button', { name: 'Edit profile' })).toBeVisible();
  await page.evaluate(() => window.phone.setOnline(false));
  await captureContent(page, 'profile/me-offline');

  await pressButton(page, 'Default mode, Drive');
  await captureContent(page, 'profile/default-mode');
  await page.getByRole('radio', { name: 'Moto' }).click();

  await pressButton(page, 'Delete account');
  await captureContent(page, 'profile/delete-account');
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Delete for good');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'profile/delete-account-error');
  await pressButton(page, 'Back');

  await pressButton(page, 'Sign out');
  await captureContent(page, 'profile/sign-out-offline');
});

test('Permissions, Blocked people and Data credits', async ({ adminContext, users, openPhone }) => {
  const page = await openMe(openPhone, users.theo);
  await page.evaluate(() => {
    window.phone.permissions.store.setState({ notifications: 'denied', camera: 'undetermined' });
    window.phone.gps.setPermission('approximate');
    return window.phone.session.location.refreshPermission();
  });
  await pressButton(page, 'Permissions');
  await captureContent(page, 'profile/permissions');
  await pressButton(page, 'Back');

  await pressButton(page, 'Blocked people');
  await captureState(page, 'profile/blocked-empty');
  await blockUser(adminContext, { userId: users.theo.id }, { userId: users.noor.id });
  await expect(page.getByRole('button', { name: 'Unblock Noor' })).toBeVisible();
  await captureContent(page, 'profile/blocked');
  await pressButton(page, 'Back');

  await pressButton(page, 'Data credits');
  await captureContent(page, 'profile/data-credits');
});
