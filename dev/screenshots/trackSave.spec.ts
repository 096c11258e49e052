import { expect, type Page } from '@playwright/test';

import { pressButton } from '@/tests/browser/controls';
import { test } from '@/tests/browser/fixtures';
import { openRoutePreview } from '@/tests/browser/routePlanning';

import { captureContent, captureState } from './capture';

async function recordDrive(page: Page, distanceM: number) {
  await openRoutePreview(page, 'Alder Lighthouse');
  await pressButton(page, 'Start');
  await expect(page.getByLabel('Recording your track')).toBeVisible();
  await page.evaluate((lengthM) => window.phone.movement.skipAhead(lengthM), distanceM);
  await pressButton(page, 'End navigation');
  await expect(page.getByText('Save your track')).toBeVisible();
}

test('Track save', async ({ openPhone, users }) => {
  const page = await openPhone(users.noor);
  await recordDrive(page, 2500);
  await captureContent(page, 'tracks/save');

  await page.reload();
  await expect(page.getByText('We kept your track')).toBeVisible();
  await captureState(page, 'tracks/save-recovered');

  await page.evaluate(() => {
    window.phone.services.fileStore.writeText = () => Promise.reject(new Error('No space left on device'));
  });
  await pressButton(page, 'Save track');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'tracks/save-error');
});

test('Track save with a short recording', async ({ openPhone, users }) => {
  const page = await openPhone(users.noor);
  await recordDrive(page, 60);
  await pressButton(page, 'Save track');
  await captureState(page, 'tracks/save-short');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Discard');
  await captureState(page, 'tracks/save-discard');
});
