import { expect, type Page } from '@playwright/test';

import { seedCommunity } from '@/dev/seed/seedCommunity';
import { SEED_USERS } from '@/dev/seed/testLogins';
import { setModeratorRole } from '@/functions/src/moderation/moderatorRole';
import { getButton, pressButton } from '@/tests/browser/controls';
import { storeReport } from '@/tests/support/community';

import { captureContent, captureState } from './capture';
import { test } from './communityFixtures';
import { LONG_NICKNAME, LONG_TITLE } from './longText';

async function findQueueButton(page: Page) {
  await page.getByRole('tab', { name: /^Me\b/ }).click();
  const button = getButton(page, /^Moderation queue/);
  await button.waitFor();
  return button;
}

test('Moderation queue', async ({ openPhone, adminContext, post }) => {
  await storeReport(adminContext, post.path, SEED_USERS.theo.id, 'dangerous');
  await storeReport(adminContext, post.path, SEED_USERS.mara.id, 'dangerous');
  await storeReport(adminContext, post.path, SEED_USERS.kenji.id, 'privacy');
  const page = await openPhone(SEED_USERS.lena);
  await (await findQueueButton(page)).click();
  await expect(page.getByText('Post · 3 reports')).toBeVisible();
  await expect(page.getByText(LONG_NICKNAME)).toBeVisible();
  await captureContent(page, 'community/moderation');

  await pressButton(page, `Hide: ${LONG_TITLE}`);
  await captureContent(page, 'community/moderation-confirm');
});

test('Moderation queue offline, and empty', async ({ openPhone, adminContext }) => {
  const page = await openPhone(SEED_USERS.lena);
  await (await findQueueButton(page)).click();
  await expect(page.getByText('Spam or advertising × 2')).toBeVisible();
  await page.evaluate(() => window.phone.setOnline(false));
  await captureContent(page, 'community/moderation-offline', getButton(page, /^Keep: /));

  await page.evaluate(() => window.phone.setOnline(true));
  await pressButton(page, /^Keep: /);
  await expect(page.getByText('All clear')).toBeVisible();
  await captureState(page, 'community/moderation-empty');
  // Reopens the sample reports.
  await seedCommunity(adminContext, SEED_USERS);
});

test('Moderation queue while the role is revoked', async ({ openPhone, adminContext, author }) => {
  await setModeratorRole(adminContext, author.id, true);
  const page = await openPhone(author);
  const queueButton = await findQueueButton(page);
  await page.evaluate(() => window.phone.setOnline(false));
  await queueButton.click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureState(page, 'community/moderation-error');

  await page.evaluate(() => window.phone.deviceStatus.setState({ isOnline: true }));
  await captureState(page, 'community/moderation-loading');

  await setModeratorRole(adminContext, author.id, false);
  await page.evaluate(() => window.phone.setOnline(true));
  await expect(page.getByText('For moderators only')).toBeVisible();
  await captureState(page, 'community/moderation-denied');
});
