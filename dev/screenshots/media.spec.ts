import { expect } from '@playwright/test';

import { seedUser } from '@/dev/seed/seedUsers';
import { defineSeedUser } from '@/dev/seed/testLogins';
import { test } from '@/tests/browser/fixtures';

import { captureContent, captureState } from './capture';

test('Profile setup with a photo', async ({ openPhone, adminContext }) => {
  const user = defineSeedUser('', crypto.randomUUID());
  await seedUser(adminContext, user);
  const page = await openPhone(user);
  await page.getByLabel('Nickname').fill('Mara');
  await page.getByRole('button', { name: 'Add a photo' }).click();
  await page.getByRole('button', { name: 'Choose a photo' }).click();
  await expect(page.getByRole('button', { name: 'Change photo' })).toBeVisible();
  await captureState(page, 'media/profile-photo');
});

test('Audio recorder', async ({ openPhone, users }) => {
  const page = await openPhone(users.theo);
  await page.evaluate(() => {
    window.phone.uploadFaults.setState({ shouldFail: true });
    window.phone.microphone.isDenied = true;
  });
  await page.getByRole('tab', { name: 'Tracks' }).click();
  for (const name of [/^Harbour walk,/, /^Place 1,/, 'Add media', 'Record audio', 'Start recording']) {
    await page.getByRole('button', { name }).click();
  }
  await expect(page.getByRole('button', { name: 'Open settings' })).toBeVisible();
  await captureState(page, 'media/recorder-denied');

  await page.evaluate(() => (window.phone.microphone.isDenied = false));
  await page.getByRole('button', { name: 'Start recording' }).click();
  await expect(page.getByRole('timer', { name: /0:(0[3-9]|[1-5]\d)/ })).toBeVisible();
  await captureContent(page, 'media/recorder');

  await page.getByRole('button', { name: 'Stop and save' }).click();
  await page.getByRole('button', { name: 'Upload failed. Retry' }).scrollIntoViewIfNeeded();
  await captureState(page, 'media/clip-retry');
});
