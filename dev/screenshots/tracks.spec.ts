import { expect, type Page } from '@playwright/test';

import { test } from '@/tests/browser/fixtures';
import { openRoutePreview, pickPlace } from '@/tests/browser/routePlanning';

import { captureContent, captureState } from './capture';

const LONG_TITLE = 'Harbour walk with everyone from the 港町ツーリング weekend, day 2';

function pressButton(page: Page, name: string | RegExp) {
  return page.getByRole('button', { name, exact: true }).click();
}

async function openTracks(page: Page) {
  await page.getByRole('tab', { name: 'Tracks' }).click();
  return page;
}

test('Tracks list and New track', async ({ openPhone, users }) => {
  const page = await openTracks(await openPhone(users.noor));
  await expect(page.getByText('No tracks yet')).toBeVisible();
  await captureContent(page, 'tracks/list-empty');

  await pressButton(page, 'New track');
  await captureState(page, 'tracks/new-track-empty');
  for (const name of ['Old Mill', 'Town Hall', 'Alder Lighthouse']) {
    await pressButton(page, 'Add place');
    await pickPlace(page, name, 'Add to track');
  }
  await captureContent(page, 'tracks/new-track');

  await pressButton(page, 'Continue');
  await pressButton(page, 'Save track');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'tracks/new-track-error');
});

test('Tracks list while loading', async ({ context, openPhone, users }) => {
  const page = await openTracks(await openPhone(users.noor));
  await expect(page.getByText('No tracks yet')).toBeVisible();

  await context.route(/firestore/i, () => {});
  await page.reload();
  await openTracks(page);
  await captureState(page, 'tracks/list-loading');
});

test('Tracks list that fails to load', async ({ openPhone, users }) => {
  const page = await openPhone(null);
  await page.evaluate((userId) => {
    window.phone.services.errorReporter.reportError = () => {};
    window.phone.services.fileStore.writeText = () => Promise.reject(new Error('No space left on device'));
    return window.phone.signIn(userId);
  }, users.theo.id);
  await openTracks(page);
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureState(page, 'tracks/list-error');
});

test('Track editor', async ({ openPhone, users }) => {
  const page = await openTracks(await openPhone(users.theo));
  await page.waitForFunction(() => window.phone.session.trackSync.store.getState().isUpToDate);
  await captureContent(page, 'tracks/list');

  await pressButton(page, /^Harbour walk,/);
  await pressButton(page, /^Place 2,/);
  await captureContent(page, 'tracks/editor');

  await page.getByRole('radio', { name: 'Walk' }).scrollIntoViewIfNeeded();
  await captureContent(page, 'tracks/editor-options');

  await page.evaluate(() => window.phone.setOnline(false));
  await pressButton(page, 'Harbour walk');
  await page.getByRole('textbox', { name: 'Title' }).fill(LONG_TITLE);
  await page
    .getByRole('textbox', { name: 'Introduction' })
    .fill('Along the quays to the lighthouse. Bring a jacket.');
  await captureContent(page, 'tracks/texts');

  await pressButton(page, 'Save');
  await pressButton(page, 'More options');
  await captureContent(page, 'tracks/editor-menu');

  await page.getByRole('button', { name: 'Close' }).click({ position: { x: 20, y: 200 } });
  await pressButton(page, 'Back');
  await captureContent(page, 'tracks/list-offline');
});

test('Track save', async ({ openPhone, users }) => {
  const page = await openPhone(users.noor);
  await openRoutePreview(page, 'Alder Lighthouse');
  await pressButton(page, 'Start');
  await expect(page.getByLabel('Recording your track')).toBeVisible();
  await page.evaluate(() => window.phone.movement.skipAhead(2500));
  await pressButton(page, 'End navigation');
  await expect(page.getByText('Save your track')).toBeVisible();
  await captureContent(page, 'tracks/save');
});
