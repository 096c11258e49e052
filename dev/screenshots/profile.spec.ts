import { expect, type Page } from '@playwright/test';

import { seedShare } from '@/dev/seed/seedSharing';
import { getSeedTrackId } from '@/dev/seed/seedTracks';
import { getButton, pressButton } from '@/tests/browser/controls';
import { test } from '@/tests/browser/fixtures';
import { editTrack } from '@/tests/browser/trackScreens';

import { captureContent, captureState } from './capture';
import { LONG_NICKNAME } from './longText';

async function openMeTab(page: Page) {
  await page.getByRole('tab', { name: /^Me/ }).click();
  await expect(page.getByLabel(/^Posts, \d/)).toBeVisible();
  await page.waitForFunction(() => window.phone.session.trackSync.store.getState().isUpToDate);
  return page;
}

test('Me', async ({ adminContext, users, openPhone }) => {
  await seedShare(adminContext, users.theo, users.mara);
  const page = await openMeTab(await openPhone(users.theo));
  await captureContent(page, 'profile/me');
  await captureContent(page, 'profile/me-settings', getButton(page, 'Battery use'));
  await captureContent(page, 'profile/me-account', getButton(page, 'Delete account'));
});

test('Edit profile', async ({ users, openPhone }) => {
  const page = await openMeTab(await openPhone(users.theo));
  await pressButton(page, 'Edit profile');
  await page.getByLabel('Nickname').fill(LONG_NICKNAME);
  await captureContent(page, 'profile/edit-profile');

  await pressButton(page, 'Back');
  await captureState(page, 'profile/edit-profile-discard');
  await pressButton(page, 'Keep editing');

  await pressButton(page, 'Save');
  await expect(getButton(page, 'Edit profile')).toBeVisible();
  await expect(page.getByText(LONG_NICKNAME)).toBeVisible();
  await page.evaluate(() => window.phone.setOnline(false));
  await captureContent(page, 'profile/me-offline');

  await pressButton(page, 'Edit profile');
  await pressButton(page, 'Save');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'profile/edit-profile-offline');
});

test('Setting sheets', async ({ users, openPhone }) => {
  const page = await openMeTab(await openPhone(users.theo));
  for (const [name, title, value] of [
    ['units', 'Units', 'Kilometres'],
    ['default-mode', 'Default mode', 'Drive'],
    ['appearance', 'Appearance', 'Match phone'],
  ]) {
    await pressButton(page, `${title}, ${value}`);
    await captureContent(page, `profile/${name}`);
    await page.getByRole('radio', { name: value }).click();
  }
});

test('Sign out', async ({ adminContext, users, openPhone }) => {
  await seedShare(adminContext, users.theo, users.mara);
  const page = await openMeTab(await openPhone(users.theo));
  await pressButton(page, 'Sign out');
  await captureState(page, 'profile/sign-out');
  await pressButton(page, 'Cancel');

  await page.evaluate(() => window.phone.setOnline(false));
  await editTrack(page, getSeedTrackId(users.theo.id, 'harbour-walk'), { intro: 'Bring a jacket.' });
  await pressButton(page, 'Sign out');
  await captureContent(page, 'profile/sign-out-offline');
});

test('Delete account', async ({ users, openPhone }) => {
  const page = await openMeTab(await openPhone(users.theo));
  await page.evaluate(() => window.phone.setOnline(false));
  await pressButton(page, 'Delete account');
  await captureContent(page, 'profile/delete-account');

  await pressButton(page, 'Delete my account');
  await captureState(page, 'profile/delete-account-confirm');

  await pressButton(page, 'Delete for good');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'profile/delete-account-error');
});

test('Permissions', async ({ users, openPhone }) => {
  const page = await openMeTab(await openPhone(users.theo));
  await page.evaluate(() => {
    window.phone.permissions.store.setState({ notifications: 'denied', camera: 'undetermined' });
    window.phone.gps.setPermission('approximate');
    return window.phone.session.location.refreshPermission();
  });
  await pressButton(page, 'Permissions');
  await captureContent(page, 'profile/permissions');
});

test('Data credits', async ({ users, openPhone }) => {
  const page = await openMeTab(await openPhone(users.theo));
  await pressButton(page, 'Data credits');
  await captureContent(page, 'profile/data-credits');
});
