import { expect, type Page } from '@playwright/test';

import { SEED_USERS } from '@/dev/seed/testLogins';
import { openFeed, openLink } from '@/tests/browser/communityScreens';
import { getButton, pressButton } from '@/tests/browser/controls';
import { storeComment } from '@/tests/support/community';

import { captureContent, captureState } from './capture';
import { test } from './communityFixtures';
import { LONG_NICKNAME } from './longText';

const COMMENT_MENU_LABEL = `Options for the comment by ${LONG_NICKNAME}`;

async function openPost(page: Page, postId: string) {
  await openLink(page, { kind: 'post', postId });
  await expect(getButton(page, COMMENT_MENU_LABEL)).toBeAttached();
}

test('Post', async ({ openPhone, post }) => {
  const page = await openPhone(SEED_USERS.theo);
  await openPost(page, post.id);
  await captureContent(page, 'community/post');

  await page.getByLabel('Add a comment').fill('They resurfaced it last week, so it is smooth all the way.');
  await captureState(page, 'community/comment-draft');

  await pressButton(page, 'Back');
  await captureContent(page, 'community/comment-discard');
});

test('Sharing a post', async ({ openPhone, post }) => {
  const page = await openPhone(SEED_USERS.theo);
  await openPost(page, post.id);
  await pressButton(page, 'Share');
  await expect(getButton(page, /^Coast weekend/)).toBeVisible();
  await captureContent(page, 'community/share');
});

test('Reporting a post', async ({ openPhone, post }) => {
  const page = await openPhone(SEED_USERS.theo);
  await openPost(page, post.id);
  await pressButton(page, 'More options');
  await captureContent(page, 'community/reader-menu');

  await pressButton(page, 'Report');
  await captureContent(page, 'community/report');
});

test('Deleting a post or comment', async ({ openPhone, author, post }) => {
  const page = await openPhone(author);
  await openPost(page, post.id);
  await pressButton(page, 'More options');
  await captureContent(page, 'community/author-menu');

  await pressButton(page, 'Delete post');
  await captureContent(page, 'community/post-delete');
  await pressButton(page, 'Cancel');

  await pressButton(page, COMMENT_MENU_LABEL);
  await pressButton(page, 'Delete comment');
  await captureState(page, 'community/comment-delete');
});

test('Hidden post', async ({ openPhone, adminContext, author, post }) => {
  await adminContext.firestore.doc(post.path).update({ status: 'hidden', media: [], trackId: 'unpublished' });
  await storeComment(adminContext, post.path, { authorId: author.id, status: 'hidden' });
  const page = await openPhone(author);
  await openPost(page, post.id);
  await captureContent(page, 'community/post-hidden');
  await captureContent(page, 'community/comment-hidden', page.getByText('Hidden by a moderator'));
});

test('Post offline', async ({ openPhone, author }) => {
  const page = await openPhone(author);
  await openFeed(page, 'Moto touring');
  await expect(getButton(page, /places$/)).toBeVisible();
  await expect(page.getByRole('link', { name: /^Jonas/ })).toBeVisible();
  await page.evaluate(() => window.phone.setOnline(false));
  await pressButton(page, 'The quiet way up to Summit Viewpoint');
  await page.getByLabel('Add a comment').fill('Just reached the top. No signal, but what a view.');
  await pressButton(page, 'Send comment');
  await expect(page.getByText('Sending…')).toBeInViewport();
  await captureState(page, 'community/post-offline');

  await page.evaluate(() => window.phone.deviceStatus.setState({ isOnline: true }));
  await captureState(page, 'community/comments-loading', page.getByRole('progressbar', { name: 'Loading' }));
});
