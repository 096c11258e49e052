import { expect } from '@playwright/test';

import { SEED_USERS } from '@/dev/seed/testLogins';
import { getBlockReference } from '@/functions/src/friends/relationships';
import { openFeed } from '@/tests/browser/communityScreens';
import { getButton } from '@/tests/browser/controls';

import { captureContent, captureState } from './capture';
import { LONG_COMMENT, test } from './communityFixtures';

test('Feed of posts', async ({ openPhone }) => {
  const page = await openPhone(SEED_USERS.theo);
  await openFeed(page, 'Moto touring');
  await expect(getButton(page, /places$/)).toBeVisible();
  await captureContent(page, 'community/feed');

  await page.evaluate(() => window.phone.setOnline(false));
  await captureState(page, 'community/feed-offline');

  await page.getByRole('tab', { name: 'Tips' }).click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureState(page, 'community/feed-error');
});

test('Feed of works', async ({ openPhone }) => {
  const page = await openPhone(SEED_USERS.noor);
  await openFeed(page, 'Published tracks');
  await expect(page.getByRole('link', { name: /^Theo/ }).first()).toBeAttached();
  await captureContent(page, 'community/works');
});

test('Feed while loading', async ({ openPhone }) => {
  const page = await openPhone(SEED_USERS.noor);
  await page.evaluate(() => {
    window.phone.session.reactions.loadReactions = () => new Promise(() => {});
  });
  await openFeed(page, 'Cars');
  await captureState(page, 'community/feed-loading');
});

test('Empty feed', async ({ openPhone, author, adminContext }) => {
  for (const { id } of Object.values(SEED_USERS)) {
    await getBlockReference(adminContext.firestore, author.id, id).set({
      blockerId: author.id,
      blockedId: id,
    });
  }
  const page = await openPhone(author);
  await openFeed(page, 'Tips');
  await expect(page.getByRole('heading', { name: 'No posts yet' })).toBeVisible();
  await captureState(page, 'community/feed-empty');
});

test('Feed with a refused comment', async ({ openPhone }) => {
  const page = await openPhone(SEED_USERS.noor);
  await openFeed(page, 'Cars');
  await page.evaluate(
    (body) => window.phone.session.commentOutbox.enqueueComment('posts/deleted', body),
    LONG_COMMENT,
  );
  await expect(getButton(page, 'Copy text')).toBeVisible();
  await expect(page.getByText(/Its text is saved/)).toBeHidden();
  await captureContent(page, 'community/feed-refused-comment');
});
