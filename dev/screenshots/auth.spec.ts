import { expect } from '@playwright/test';

import { seedUser } from '@/dev/seed/seedUsers';
import { defineSeedUser } from '@/dev/seed/testLogins';
import { fetchSentCodes } from '@/dev/server/inboxClient';
import { getButton, pressButton } from '@/tests/browser/controls';
import { test } from '@/tests/browser/fixtures';

import { captureContent, captureState } from './capture';
import { LONG_NICKNAME } from './longText';

test('Sign-in', async ({ openPhone }) => {
  const email = `maximiliane.wanderer.${Date.now() % 10_000}@example.com`;
  const page = await openPhone(null);
  await page.getByLabel('Phone number').fill('06 39');
  await pressButton(page, 'Send code');
  await captureState(page, 'auth/sign-in-error');

  await page.getByLabel('Phone number').fill('+33 6 39 98 12 34');
  await captureContent(page, 'auth/sign-in');

  await page.evaluate(() => window.phone.setOnline(false));
  await page.getByRole('radio', { name: 'E-mail' }).click();
  await page.getByLabel('E-mail address').fill(email);
  await pressButton(page, 'Send code');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'auth/sign-in-offline');

  await page.evaluate(() => window.phone.setOnline(true));
  await pressButton(page, 'Retry');
  await page.getByLabel('Six-digit code').fill('481');
  await captureContent(page, 'auth/code');

  const { code } = (await fetchSentCodes()).find(({ to }) => to === email);
  await page.getByLabel('Six-digit code').fill(`${(Number(code[0]) + 1) % 10}${code.slice(1)}`);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'auth/code-error');
});

test('Profile loading', async ({ context, openPhone, users }) => {
  await context.route(/firestore/i, () => {});
  const page = await openPhone(users.theo);
  await expect(page.getByText('Signing you in…')).toBeVisible();
  await captureState(page, 'auth/profile-loading');

  await page.evaluate(() => window.phone.setOnline(false));
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureContent(page, 'auth/profile-offline');
});

test('Profile setup', async ({ adminContext, openPhone }) => {
  const user = defineSeedUser('', crypto.randomUUID());
  await seedUser(adminContext, user);
  const page = await openPhone(user);
  await pressButton(page, 'Continue');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'auth/profile-setup-error');

  await page.getByLabel('Nickname').fill(LONG_NICKNAME);
  await pressButton(page, 'Add a photo');
  await pressButton(page, 'Choose a photo');
  await expect(getButton(page, 'Change photo')).toBeVisible();
  await captureContent(page, 'auth/profile-setup');

  await pressButton(page, 'Change photo');
  await captureContent(page, 'auth/profile-photo');
});
