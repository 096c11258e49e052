import { expect, type Page } from '@playwright/test';

import { getSeedTrackId } from '@/dev/seed/seedTracks';
import { hideWork } from '@/functions/src/tracks/hideWork';
import { getButton, pressButton } from '@/tests/browser/controls';
import { test } from '@/tests/browser/fixtures';
import { openRoutePreview, pickPlace } from '@/tests/browser/routePlanning';

import { captureContent, captureState } from './capture';

const LONG_TITLE = 'Harbour walk with everyone from the 港町ツーリング weekend, day 2';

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

test('Track editor after publishing', async ({ adminContext, openPhone, users }) => {
  const trackId = getSeedTrackId(users.theo.id, 'river-ride');
  const page = await openTracks(await openPhone(users.theo));
  await pressButton(page, /^Mill and river,/);
  await pressButton(page, 'Publish');
  await expect(getButton(page, 'View work')).toBeVisible();
  await page.evaluate(
    (id) =>
      window.phone.session.tracks.editTrack(id, (content) => ({ ...content, intro: 'Flat all the way.' })),
    trackId,
  );
  await expect(page.getByText('Published to Community')).toBeHidden();
  await captureContent(page, 'tracks/editor-update');

  await hideWork(adminContext, trackId);
  await expect(page.getByText(/^A moderator hid this track/)).toBeVisible();
  await captureState(page, 'tracks/editor-hidden');

  await page.evaluate((id) => window.phone.session.tracks.deleteTrack(id), trackId);
  await expect(page.getByText('This track is gone')).toBeVisible();
  await captureState(page, 'tracks/editor-missing');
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

  await page.reload();
  await expect(page.getByText('We kept your track')).toBeVisible();
  await captureState(page, 'tracks/save-recovered');
});

test('A partial import and a failed upload', async ({ openPhone, users }) => {
  const page = await openTracks(await openPhone(users.theo));
  const points = ['38.5', 'north', '38.51'].map((lat) => `<trkpt lat="${lat}" lon="-12.5"/>`).join('');
  const buffer = Buffer.from(`<gpx><trk><trkseg>${points}</trkseg></trk></gpx>`);
  page.once('filechooser', (chooser) => chooser.setFiles({ name: 'ride.gpx', mimeType: 'text/xml', buffer }));
  await pressButton(page, /^Import/);
  await expect(getButton(page, 'Import the rest')).toBeVisible();
  await captureState(page, 'tracks/import-warning');
  await pressButton(page, 'Cancel');

  await page.evaluate(() => window.phone.uploadFaults.setState({ shouldFail: true }));
  for (const name of [/^Harbour walk,/, /^Place 2,/, 'Add media', 'Choose photos']) {
    await pressButton(page, name);
  }
  await expect(page.getByText(/· Upload failed/)).toBeVisible();
  await captureState(page, 'tracks/editor-upload-failed');
});
