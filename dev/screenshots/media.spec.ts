import { expect, type Page } from '@playwright/test';

import { SEED_USERS } from '@/dev/seed/testLogins';
import { openFeed, openLink } from '@/tests/browser/communityScreens';
import { getButton, pressButton } from '@/tests/browser/controls';
import { test } from '@/tests/browser/fixtures';

import { captureContent, captureState } from './capture';

const VIDEO_POST_LINK = { kind: 'post', postId: `${SEED_USERS.ines.id}-electric` } as const;

async function openAddMediaSheet(page: Page) {
  await page.getByRole('tab', { name: 'Tracks' }).click();
  for (const name of [/^Harbour walk,/, /^Place 1,/, 'Add media']) await pressButton(page, name);
}

test('Photo viewer', async ({ openPhone }) => {
  const page = await openPhone(SEED_USERS.noor);
  await openFeed(page, 'Moto touring');
  await pressButton(page, 'Photo 1 of 4');
  await captureContent(page, 'media/photo-viewer');
});

test('Video', async ({ openPhone }) => {
  const page = await openPhone(SEED_USERS.noor);
  await openLink(page, VIDEO_POST_LINK);
  await expect(page.getByText(/^And you can hear/)).toBeAttached();
  await captureState(page, 'media/video');
});

test('Media that fails to load', async ({ context, openPhone }) => {
  await context.route('**/media/seed/*', (route) => route.abort());
  const page = await openPhone(SEED_USERS.noor);
  await openFeed(page, 'Cars');
  await expect(getButton(page, /places$/)).toBeVisible();
  await captureState(page, 'media/photo-error');

  await openLink(page, VIDEO_POST_LINK);
  await expect(page.getByText(/^And you can hear/)).toBeAttached();
  await captureContent(page, 'media/video-error');
});

test('Adding and removing a photo', async ({ openPhone, users }) => {
  const page = await openPhone(users.theo);
  await page.evaluate(() => window.phone.uploadFaults.setState({ delayMs: 60_000 }));
  await openAddMediaSheet(page);
  await captureContent(page, 'media/add');

  await pressButton(page, 'Choose photos');
  await captureState(page, 'media/uploading', page.getByLabel('Uploading'));

  await pressButton(page, /^Remove photo/);
  await captureContent(page, 'media/remove');
});

test('Camera denied', async ({ openPhone }) => {
  const page = await openPhone(SEED_USERS.theo);
  await page.evaluate(() => (window.phone.mediaPicker.isCameraDenied = true));
  await openAddMediaSheet(page);
  await pressButton(page, 'Take a photo');
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await captureState(page, 'media/camera-denied');
});

test('Microphone denied', async ({ openPhone }) => {
  const page = await openPhone(SEED_USERS.theo);
  await page.evaluate(() => (window.phone.microphone.isDenied = true));
  await openAddMediaSheet(page);
  await pressButton(page, 'Record audio');
  await captureState(page, 'media/recorder-idle');

  await pressButton(page, 'Start recording');
  await expect(getButton(page, 'Open settings')).toBeVisible();
  await captureContent(page, 'media/recorder-denied');
});

test('Audio recorder', async ({ openPhone, users }) => {
  const page = await openPhone(users.theo);
  await page.evaluate(() => window.phone.uploadFaults.setState({ shouldFail: true }));
  await openAddMediaSheet(page);
  await pressButton(page, 'Record audio');
  await pressButton(page, 'Start recording');
  await expect(page.getByRole('timer', { name: /0:(0[3-9]|[1-5]\d)/ })).toBeVisible();
  await captureContent(page, 'media/recorder');

  await pressButton(page, 'Discard');
  await captureState(page, 'media/recorder-discard');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Stop and save');
  await captureState(page, 'media/clip-retry', getButton(page, 'Upload failed. Retry'));
});
