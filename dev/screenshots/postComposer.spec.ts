import { expect, type Page } from '@playwright/test';

import { getSeedVideo } from '@/dev/seed/seedMedia';
import { SEED_USERS } from '@/dev/seed/testLogins';
import { openFeed, openLink } from '@/tests/browser/communityScreens';
import { getButton, pressButton } from '@/tests/browser/controls';

import { captureContent, captureState } from './capture';
import { test } from './communityFixtures';
import { LONG_TITLE } from './longText';

async function openComposer(page: Page) {
  await openFeed(page, 'Travel notes');
  await pressButton(page, 'New post');
}

async function addPhoto(page: Page, position: number) {
  await pressButton(page, 'Add media');
  await pressButton(page, 'Choose photos');
  await expect(page.getByLabel(`Remove photo ${position}`)).toBeVisible();
  await expect(page.getByLabel('Uploading')).toBeHidden();
}

test('Composer', async ({ openPhone, author }) => {
  const page = await openPhone(author);
  await openComposer(page);
  await captureState(page, 'community/composer-empty');

  await pressButton(page, 'Publish post');
  await expect(page.getByLabel('Title')).toBeFocused();
  await captureState(page, 'community/composer-invalid');

  await page.getByLabel('Title').fill(LONG_TITLE);
  await page.getByLabel('Story').fill('We met at the stadium in the dark and reached the top at sunrise.');
  await captureContent(page, 'community/composer');

  await page.evaluate(() => window.phone.setOnline(false));
  await captureState(page, 'community/composer-offline');

  await pressButton(page, 'Discard draft');
  await captureContent(page, 'community/composer-discard');
});

test('Composer with a failed upload', async ({ openPhone, author }) => {
  const page = await openPhone(author);
  await openComposer(page);
  await page.getByLabel('Title').fill(LONG_TITLE);
  await addPhoto(page, 1);
  await page.evaluate(() => window.phone.uploadFaults.setState({ shouldFail: true }));
  await addPhoto(page, 2);
  await pressButton(page, 'Publish post');
  await expect(page.getByText(/^A photo or video didn’t upload/)).toBeVisible();
  await captureContent(page, 'community/composer-error', getButton(page, 'Add media'));
});

test('Attaching a track', async ({ openPhone }) => {
  const page = await openPhone(SEED_USERS.theo);
  await openComposer(page);
  await pressButton(page, 'Attach a track');
  await expect(getButton(page, /^The coast road/)).toBeVisible();
  await captureContent(page, 'community/composer-track-picker');

  await pressButton(page, /^The coast road/);
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(getButton(page, /^The coast road/)).toBeVisible();
  await captureContent(page, 'community/composer-track', getButton(page, 'Remove the track'));
});

test('Attaching a track without having one', async ({ openPhone, author }) => {
  const page = await openPhone(author);
  await openComposer(page);
  await pressButton(page, 'Attach a track');
  await captureState(page, 'community/composer-track-picker-empty');
});

test('Editing a post with a video', async ({ openPhone, adminContext, author, post }) => {
  await adminContext.firestore.doc(post.path).update({ media: [getSeedVideo()] });
  const page = await openPhone(author);
  await openLink(page, { kind: 'post', postId: post.id });
  await pressButton(page, 'More options');
  await pressButton(page, 'Edit post');
  await captureState(page, 'community/composer-edit', getButton(page, 'Remove video'));
});
