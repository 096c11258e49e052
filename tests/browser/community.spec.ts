import { expect } from '@playwright/test';

import { SEED_USERS } from '@/dev/seed/testLogins';
import { deleteUserCommunityData } from '@/functions/src/community/deleteUserData';

import { openFeed } from './communityScreens';
import { getButton, pressButton } from './controls';
import { test } from './fixtures';

test('a photo that one user posts loads on another user’s phone', async ({
  openPhone,
  users,
  adminContext,
}) => {
  const authorPage = await openPhone(users.mara);
  await openFeed(authorPage, 'Tips');
  await pressButton(authorPage, 'New post');
  await authorPage.getByLabel('Title').fill('The view from the sea wall');
  await pressButton(authorPage, 'Add media');
  await pressButton(authorPage, 'Choose photos');
  await authorPage.getByLabel('Remove photo 1').waitFor();
  await pressButton(authorPage, 'Publish post');
  await authorPage.getByText('Your post is published').waitFor();

  const readerPage = await openPhone(users.theo);
  await openFeed(readerPage, 'Tips');

  await expect(readerPage.locator(`img[src*="/media/${users.mara.id}/"]`)).toHaveJSProperty(
    'naturalWidth',
    1200,
  );
  await deleteUserCommunityData(adminContext, users.mara.id);
});

test('a new post is in view once it is published', async ({ openPhone, users, adminContext }) => {
  const page = await openPhone(users.mara);
  await openFeed(page, 'Sights and food');
  await getButton(page, 'Share').last().scrollIntoViewIfNeeded();
  await pressButton(page, 'New post');
  await page.getByLabel('Title').fill('Lunch on the sea wall');

  await pressButton(page, 'Publish post');

  await expect(getButton(page, 'Lunch on the sea wall')).toBeInViewport();
  await deleteUserCommunityData(adminContext, users.mara.id);
});

test('a tab preserves its scroll position', async ({ openPhone }) => {
  const page = await openPhone(SEED_USERS.noor);
  await openFeed(page, 'Travel notes');
  const lastPost = page.getByRole('button', { name: 'Two nights at Dune Campsite' });
  await lastPost.scrollIntoViewIfNeeded();

  await page.getByRole('tab', { name: 'Moto touring' }).click();
  await page.getByRole('tab', { name: 'Travel notes' }).click();

  await expect(lastPost).toBeInViewport();
});

test('the comment button of a card opens the post at its comments', async ({ openPhone }) => {
  const page = await openPhone(SEED_USERS.noor);
  await openFeed(page, 'Moto touring');

  await getButton(page, '2 comments').first().click();

  await expect(page.getByText(/^Saving it for the next/)).toBeInViewport();
});

test('pressing the selected Community tab scrolls to the top', async ({ openPhone }) => {
  const page = await openPhone(SEED_USERS.noor);
  await openFeed(page, 'Moto touring');
  const firstByline = page.getByRole('link', { name: /^Jonas/ });
  await getButton(page, 'My first group ride').scrollIntoViewIfNeeded();
  await expect(firstByline).not.toBeInViewport();

  await page.getByRole('tab', { name: 'Community' }).click();

  await expect(firstByline).toBeInViewport();
});

test('the audio clip of a published track plays', async ({ openPhone }) => {
  const page = await openPhone(SEED_USERS.noor);
  await openFeed(page, 'Travel notes');
  await pressButton(page, /^A slow morning/);

  await pressButton(page, 'Play audio, 0:30');

  await expect(page.getByRole('button', { name: 'Pause audio' })).toContainText(/0:[0-2]\d/);
});
