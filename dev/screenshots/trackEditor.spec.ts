import { expect } from '@playwright/test';

import { getSeedTrackId } from '@/dev/seed/seedTracks';
import { hideWork } from '@/functions/src/tracks/hideWork';
import { publishTrack } from '@/functions/src/tracks/publishTrack';
import { getButton, pressButton } from '@/tests/browser/controls';
import { test } from '@/tests/browser/fixtures';
import { editTrack, openTracksTab } from '@/tests/browser/trackScreens';

import { captureContent, captureState } from './capture';
import { LONG_TITLE } from './longText';

test('Track editor', async ({ openPhone, users }) => {
  const page = await openTracksTab(await openPhone(users.theo));
  await pressButton(page, /^Harbour walk,/);
  await captureContent(page, 'tracks/editor');

  await pressButton(page, /^Place 2,/);
  await captureContent(page, 'tracks/editor-place', getButton(page, /^Add media/));

  await page.evaluate(() => window.phone.uploadFaults.setState({ shouldFail: true }));
  await pressButton(page, /^Add media/);
  await pressButton(page, 'Choose photos');
  await expect(page.getByText(/· Upload failed/)).toBeAttached();
  await captureState(page, 'tracks/editor-upload-failed');
});

test('Track options', async ({ openPhone, users }) => {
  const page = await openTracksTab(await openPhone(users.theo));
  await pressButton(page, /^Harbour walk,/);
  await captureContent(page, 'tracks/editor-options', page.getByRole('radio', { name: 'Walk' }));

  await pressButton(page, 'Share');
  await captureState(page, 'tracks/editor-share-draft');
});

test('Edit track', async ({ openPhone, users }) => {
  const page = await openTracksTab(await openPhone(users.theo));
  const introduction = page.getByRole('textbox', { name: 'Introduction' });
  await pressButton(page, /^Harbour walk,/);
  await pressButton(page, 'Harbour walk');
  await page.getByRole('textbox', { name: 'Title' }).fill(LONG_TITLE);
  await introduction.fill('Along the quays to the lighthouse. Bring a jacket.');
  await captureContent(page, 'tracks/texts');

  await introduction.fill('Along the quays to the lighthouse. '.repeat(60));
  await captureState(page, 'tracks/texts-error');

  await pressButton(page, 'Back');
  await captureState(page, 'tracks/texts-discard');
});

test('Track editor after publishing', async ({ adminContext, openPhone, users }) => {
  const trackId = getSeedTrackId(users.theo.id, 'river-ride');
  await publishTrack(adminContext, { userId: users.theo.id }, { trackId, revision: 1 });
  const page = await openTracksTab(await openPhone(users.theo));
  await pressButton(page, /^Mill and river,/);
  await editTrack(page, trackId, { title: LONG_TITLE });
  await captureContent(page, 'tracks/editor-update');

  await pressButton(page, 'More options');
  await captureContent(page, 'tracks/editor-menu');

  await pressButton(page, 'Delete track');
  await captureState(page, 'tracks/editor-delete');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'More options');
  await pressButton(page, 'Unpublish');
  await captureState(page, 'tracks/editor-unpublish');
  // The feed is shared with the other tests.
  await pressButton(page, 'Unpublish track');
  await expect(getButton(page, 'Publish')).toBeVisible();
});

test('Track editor of an unavailable track', async ({ adminContext, openPhone, users }) => {
  const trackId = getSeedTrackId(users.theo.id, 'river-ride');
  const page = await openTracksTab(await openPhone(users.theo));
  await pressButton(page, /^Mill and river,/);
  await hideWork(adminContext, trackId);
  await expect(page.getByText(/^A moderator hid this track/)).toBeVisible();
  await captureState(page, 'tracks/editor-hidden');

  await page.evaluate((id) => window.phone.session.tracks.deleteTrack(id), trackId);
  await expect(page.getByText('This track is gone')).toBeVisible();
  await captureState(page, 'tracks/editor-missing');
});
