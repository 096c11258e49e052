import { expect, type Page } from '@playwright/test';

import { seedCommunity } from '@/dev/seed/seedCommunity';
import { getSeedImage } from '@/dev/seed/seedMedia';
import { SEED_USERS } from '@/dev/seed/testLogins';
import { formatLink } from '@/domain/links/appLink';
import { getBlockReference } from '@/functions/src/friends/relationships';
import { openFeed } from '@/tests/browser/communityScreens';
import { getButton, pressButton } from '@/tests/browser/controls';
import { test } from '@/tests/browser/fixtures';
import { storeComment, storePost } from '@/tests/support/community';

import { captureContent, captureState } from './capture';

async function scrollDown(page: Page, distance: number) {
  await page.mouse.move(8, 500);
  await page.mouse.wheel(0, distance);
}

test('Feed and post', async ({ openPhone }) => {
  const page = await openPhone(SEED_USERS.theo);
  await openFeed(page, 'Moto touring');
  await expect(page.getByRole('button', { name: /places$/ })).toBeVisible();
  await captureContent(page, 'community/feed');

  await getButton(page, 'Photo 1 of 4').first().click();
  await captureState(page, 'community/photo-viewer');
  await pressButton(page, 'Close');

  await pressButton(page, 'The quiet way up to Summit Viewpoint');
  await expect(page.getByText(/^Followed this on Sunday/)).toBeAttached();
  await captureContent(page, 'community/post');

  await scrollDown(page, 2000);
  await page
    .getByLabel('Add a comment')
    .fill('Is the top still gravel after the storm, or have they resurfaced it?');
  await captureState(page, 'community/post-comments');

  await pressButton(page, 'Options for the comment by Lena');
  await pressButton(page, 'Report');
  await captureState(page, 'community/report');
});

test('Comments offline', async ({ openPhone, users }) => {
  const page = await openPhone(users.theo);
  await openFeed(page, 'Moto touring');
  await getButton(page, '2 comments').first().click();
  await expect(page.getByText(/^Saving it for the next/)).toBeInViewport();
  await pressButton(page, 'Back');
  await page.evaluate(() => window.phone.setOnline(false));

  await pressButton(page, 'The quiet way up to Summit Viewpoint');
  await page.getByLabel('Add a comment').fill('Just reached the top. No signal, but what a view.');
  await pressButton(page, 'Send comment');
  await expect(page.getByText('Sending…')).toBeInViewport();
  await captureState(page, 'community/post-offline');
});

test('Work offline, and a blocked author', async ({ openPhone, users }) => {
  const page = await openPhone(users.noor);
  await openFeed(page, 'Published tracks');
  await expect(page.getByRole('link', { name: /^Mara/ })).toBeAttached();
  await page.evaluate(() => window.phone.setOnline(false));
  await pressButton(page, /^A slow morning/);
  await expect(page.getByText('Couldn’t load the places.')).toBeVisible();
  await captureState(page, 'community/work-offline');

  await page.evaluate(() => window.phone.setOnline(true));
  await page.getByRole('link', { name: /^Mara/ }).click();
  await pressButton(page, 'Block Mara');
  await pressButton(page, 'Block');
  await expect(page.getByText('Mara is blocked.')).toBeVisible();
  await expect(page.getByText('Mara is blocked.')).toBeHidden();
  await captureState(page, 'community/author-blocked');
});

test('Published tracks', async ({ openPhone }) => {
  const page = await openPhone(SEED_USERS.noor);
  await openFeed(page, 'Published tracks');
  await expect(page.getByRole('link', { name: /^Mara/ })).toBeAttached();
  await captureContent(page, 'community/works');

  await pressButton(page, /^A slow morning/);
  await expect(page.getByRole('button', { name: 'Follow track' })).toBeEnabled();
  await captureContent(page, 'community/work');

  await scrollDown(page, 700);
  await captureState(page, 'community/work-places');

  await pressButton(page, 'Show on the map');
  await captureState(page, 'community/work-map');

  await pressButton(page, /comments$/);
  await expect(page.getByText(/^Walked this/)).toBeVisible();
  await captureState(page, 'community/work-comments');

  await page.getByRole('link', { name: /^Inês/ }).click();
  await expect(page.getByRole('button', { name: /^The berry tart/ })).toBeAttached();
  await captureContent(page, 'community/author');
});

test('Composer', async ({ openPhone, users }) => {
  const page = await openPhone(users.theo);
  await openFeed(page, 'Travel notes');
  await pressButton(page, 'New post');
  await captureState(page, 'community/composer-empty');

  await page.getByLabel('Title').fill('Over the pass and down to the sea before the bakery opens');
  await page.getByLabel('Story').fill('We met at the stadium in the dark and reached the top at sunrise.');
  for (const [index, shouldFail] of [false, false, true].entries()) {
    await page.evaluate((faults) => window.phone.uploadFaults.setState(faults), { shouldFail });
    await pressButton(page, 'Add media');
    if (index === 0) await captureState(page, 'community/composer-add-media');
    await pressButton(page, 'Choose photos');
    await expect(page.getByLabel(`Remove photo ${index + 1}`)).toBeVisible();
    await expect(page.getByLabel('Uploading')).toBeHidden();
  }
  await captureContent(page, 'community/composer');

  await pressButton(page, 'Publish post');
  await expect(page.getByText(/^A photo or video didn’t upload/)).toBeVisible();
  await scrollDown(page, 600);
  await captureState(page, 'community/composer-error');

  await page.evaluate(() => window.phone.setOnline(false));
  await page.getByText(/^You’re offline. Your draft/).scrollIntoViewIfNeeded();
  await captureState(page, 'community/composer-offline');
});

test('Feed states', async ({ openPhone, users, adminContext }) => {
  const page = await openPhone(users.noor);
  await openFeed(page, 'Cars');
  await expect(page.getByRole('button', { name: /places$/ })).toBeVisible();
  await page.evaluate(() => window.phone.setOnline(false));
  await captureState(page, 'community/feed-offline');

  await page.getByRole('tab', { name: 'Tips' }).click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureState(page, 'community/feed-error');

  await page.evaluate(() => window.phone.setOnline(true));
  await page.getByRole('tab', { name: 'Cars' }).click();
  await scrollDown(page, 480);
  await captureState(page, 'community/feed-video');

  const post = await storePost(adminContext, users.noor.id, {
    status: 'hidden',
    title: '峠を越えて海へ: over the pass and down to the sea before breakfast',
    media: [getSeedImage('forest-ridges')],
    trackId: 'unpublished',
  });
  await storeComment(adminContext, post.path, { authorId: users.noor.id, status: 'hidden' });
  await page.getByRole('tab', { name: /^Me\b/ }).click();
  await pressButton(page, /^My works/);
  await expect(page.getByText('No published tracks yet')).toBeVisible();
  await captureState(page, 'community/author-empty');

  await page.getByRole('radio', { name: /^Posts/ }).click();
  await pressButton(page, post.title);
  await expect(page.getByText('Hidden by a moderator')).toBeAttached();
  await captureContent(page, 'community/post-hidden');

  await pressButton(page, 'Back');
  await adminContext.firestore.recursiveDelete(adminContext.firestore.doc(post.path));
  await pressButton(page, post.title);
  await expect(page.getByText('This post isn’t available')).toBeVisible();
  await captureState(page, 'community/post-unavailable');
});

test('Feed loading, and a link to an unpublished work', async ({ openPhone }) => {
  const page = await openPhone(SEED_USERS.noor);
  await page.evaluate(() => {
    window.phone.session.reactions.loadReactions = () => new Promise(() => {});
  });
  await openFeed(page, 'Cars');
  await captureState(page, 'community/feed-loading');

  await page.evaluate(
    async (url) => {
      await window.phone.setOnline(false);
      window.phone.openLink(url);
    },
    formatLink({ kind: 'work', trackId: 'unpublished' }),
  );
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureState(page, 'community/work-error');

  await page.evaluate(() => window.phone.setOnline(true));
  await expect(page.getByText('This track isn’t available')).toBeVisible();
  await captureState(page, 'community/work-unavailable');
});

test('Moderation queue', async ({ openPhone, adminContext }) => {
  const page = await openPhone(SEED_USERS.lena);
  await page.getByRole('tab', { name: /^Me\b/ }).click();
  await pressButton(page, /^Moderation queue/);
  await expect(page.getByText('Spam or advertising × 2')).toBeVisible();
  await captureContent(page, 'community/moderation');

  await page.evaluate(() => window.phone.setOnline(false));
  await captureState(page, 'community/moderation-offline');
  await page.evaluate(() => window.phone.setOnline(true));

  await pressButton(page, /^Hide: /);
  await captureState(page, 'community/moderation-confirm');

  await pressButton(page, 'Cancel');
  await pressButton(page, /^Keep: /);
  await expect(page.getByText('All clear')).toBeVisible();
  await captureState(page, 'community/moderation-empty');
  // Reopens the sample reports.
  await seedCommunity(adminContext, SEED_USERS);
});

test('Moderation queue while loading, and after the role is revoked', async ({ openPhone, adminContext }) => {
  const revocation = adminContext.firestore.doc(`revokedModerators/${SEED_USERS.lena.id}`);
  const page = await openPhone(SEED_USERS.lena);
  await page.getByRole('tab', { name: /^Me\b/ }).click();
  await getButton(page, /^Moderation queue/).waitFor();
  await page.evaluate(() => window.phone.setOnline(false));
  await page.evaluate(() => window.phone.deviceStatus.setState({ isOnline: true }));
  await pressButton(page, /^Moderation queue/);
  await captureState(page, 'community/moderation-loading');

  await revocation.set({});
  await page.evaluate(() => window.phone.setOnline(true));
  await expect(page.getByText('For moderators only')).toBeVisible();
  await revocation.delete();
  await captureState(page, 'community/moderation-denied');
});

test('A post and a work while loading', async ({ context, openPhone }) => {
  const page = await openPhone(SEED_USERS.noor);
  await page.getByRole('tab', { name: /^Me\b/ }).click();
  await context.route(/firestore/i, () => {});

  for (const link of [
    { kind: 'post', postId: 'any' },
    { kind: 'work', trackId: 'any' },
  ]) {
    await page.evaluate((url) => window.phone.openLink(url), formatLink(link));
    await expect(page.getByRole('progressbar')).toBeVisible();
    await captureState(page, `community/${link.kind}-loading`);
    await pressButton(page, 'Back');
  }
});

test('An empty feed', async ({ openPhone, users, adminContext }) => {
  for (const author of Object.values(SEED_USERS)) {
    await getBlockReference(adminContext.firestore, users.noor.id, author.id).set({
      blockerId: users.noor.id,
      blockedId: author.id,
    });
  }
  const page = await openPhone(users.noor);
  await openFeed(page, 'Tips');
  await expect(page.getByRole('heading', { name: 'No posts yet' })).toBeVisible();
  await captureState(page, 'community/feed-empty');
});
