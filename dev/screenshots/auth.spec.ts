import { expect } from '@playwright/test';

import { fetchSentCodes } from '@/dev/server/inboxClient';
import { test } from '@/tests/browser/fixtures';

import { captureContent, captureState } from './capture';

test('Sign-in and Profile setup', async ({ openPhone }) => {
  const email = `new.traveller.${Date.now() % 10_000}@example.com`;
  const page = await openPhone(null);
  await page.getByLabel('Phone number').fill('+33 6 39 98 12 34');
  await captureContent(page, 'auth/sign-in');

  await page.evaluate(() => window.phone.setOnline(false));
  await page.getByRole('radio', { name: 'E-mail' }).click();
  await page.getByLabel('E-mail address').fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'auth/sign-in-offline');

  await page.evaluate(() => window.phone.setOnline(true));
  await page.getByRole('button', { name: 'Retry' }).click();
  await page.getByLabel('Six-digit code').fill('481');
  await captureContent(page, 'auth/code');

  const { code } = (await fetchSentCodes()).find(({ to }) => to === email);
  await page.getByLabel('Six-digit code').fill(`${(Number(code[0]) + 1) % 10}${code.slice(1)}`);
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'auth/code-error');

  await page.getByLabel('Six-digit code').fill(code);
  await page.getByRole('button', { name: 'Continue' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'auth/profile-setup-error');

  await page.getByLabel('Nickname').fill('Maximiliane Wanderer');
  await captureContent(page, 'auth/profile-setup');
});
