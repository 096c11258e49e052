import { expect } from '@playwright/test';

import { getSeedTrackId } from '@/dev/seed/seedTracks';
import { getButton, pressButton } from '@/tests/browser/controls';
import { test } from '@/tests/browser/fixtures';
import { pickPlace } from '@/tests/browser/routePlanning';
import { editTrack, openTracksTab } from '@/tests/browser/trackScreens';

import { captureContent, captureState } from './capture';
import { LONG_TITLE } from './longText';

test('Tracks list', async ({ openPhone, users }) => {
  const page = await openTracksTab(await openPhone(users.theo));
  await page.waitForFunction(() => window.phone.session.trackSync.store.getState().isUpToDate);
  await captureContent(page, 'tracks/list');

  await page.evaluate(() => window.phone.setOnline(false));
  await editTrack(page, getSeedTrackId(users.theo.id, 'harbour-walk'), { title: LONG_TITLE });
  await captureContent(page, 'tracks/list-offline');
});

test('Tracks list without tracks', async ({ context, openPhone, users }) => {
  const page = await openTracksTab(await openPhone(users.noor));
  await expect(page.getByText('No tracks yet')).toBeVisible();
  await captureContent(page, 'tracks/list-empty');

  await context.route(/firestore/i, () => {});
  await page.reload();
  await openTracksTab(page);
  await captureState(page, 'tracks/list-loading');
});

test('Tracks list that fails to load', async ({ openPhone, users }) => {
  const page = await openPhone(null);
  await page.evaluate((userId) => {
    window.phone.services.errorReporter.reportError = () => {};
    window.phone.services.fileStore.writeText = () => Promise.reject(new Error('No space left on device'));
    return window.phone.signIn(userId);
  }, users.theo.id);
  await openTracksTab(page);
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureState(page, 'tracks/list-error');
});

test('Tracks list that fails to sync', async ({ context, openPhone, users }) => {
  const page = await openTracksTab(await openPhone(users.theo));
  await context.route(/documents:commit/, (route) =>
    route.fulfill({ status: 503, json: { error: { status: 'UNAVAILABLE', message: 'Unavailable' } } }),
  );
  await editTrack(page, getSeedTrackId(users.theo.id, 'coast-road'), { title: LONG_TITLE });
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureContent(page, 'tracks/list-sync-failed');
});

test('New track', async ({ openPhone, users }) => {
  const page = await openTracksTab(await openPhone(users.noor));
  await pressButton(page, 'New track');
  await captureState(page, 'tracks/new-track-empty');

  for (const name of ['Old Mill', 'Town Hall', 'Alder Lighthouse']) {
    await pressButton(page, 'Add place');
    await pickPlace(page, name, 'Add to track');
  }
  await captureContent(page, 'tracks/new-track');

  await pressButton(page, 'Back');
  await captureState(page, 'tracks/new-track-discard');
  await pressButton(page, 'Keep editing');

  await pressButton(page, 'Continue');
  await pressButton(page, 'Save track');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'tracks/new-track-error');

  await page.getByRole('textbox', { name: 'Title' }).fill(LONG_TITLE);
  await captureContent(page, 'tracks/new-track-title');
});

test('A partial import', async ({ openPhone, users }) => {
  const page = await openTracksTab(await openPhone(users.theo));
  const points = ['38.5', 'north', '38.51'].map((lat) => `<trkpt lat="${lat}" lon="-12.5"/>`).join('');
  const buffer = Buffer.from(`<gpx><trk><trkseg>${points}</trkseg></trk></gpx>`);
  page.once('filechooser', (chooser) => chooser.setFiles({ name: 'ride.gpx', mimeType: 'text/xml', buffer }));
  await pressButton(page, 'Import GPX');
  await expect(getButton(page, 'Import the rest')).toBeVisible();
  await captureContent(page, 'tracks/import-warning');
});
