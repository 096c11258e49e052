import { expect } from '@playwright/test';

import { SEED_USERS } from '@/dev/seed/testLogins';
import { openLink } from '@/tests/browser/communityScreens';
import { getButton, pressButton } from '@/tests/browser/controls';

import { captureContent, captureState } from './capture';
import { test } from './communityFixtures';
import { LONG_NICKNAME, LONG_TITLE } from './longText';

test('Author', async ({ openPhone, work }) => {
  const page = await openPhone(SEED_USERS.noor);
  await openLink(page, { kind: 'work', trackId: work.id });
  await page.getByRole('link', { name: LONG_NICKNAME }).click();
  await page.getByRole('radio', { name: /^Tracks/ }).click();
  await expect(getButton(page, LONG_TITLE)).toBeVisible();
  await captureContent(page, 'community/author');
  await captureContent(page, 'community/work-card', getButton(page, LONG_TITLE));
});

test('Blocked author', async ({ openPhone, users, post }) => {
  const page = await openPhone(users.noor);
  await openLink(page, { kind: 'post', postId: post.id });
  await page.getByRole('link', { name: LONG_NICKNAME }).first().click();
  await pressButton(page, `Block ${LONG_NICKNAME}`);
  await pressButton(page, 'Block');
  await expect(page.getByText(/is blocked\.$/)).toBeVisible();
  await expect(page.getByText(/is blocked\.$/)).toBeHidden();
  await captureState(page, 'community/author-blocked');

  await pressButton(page, 'Back');
  await captureState(page, 'community/post-blocked');
});

test('Own page without content', async ({ openPhone, author }) => {
  const page = await openPhone(author);
  await page.getByRole('tab', { name: /^Me\b/ }).click();
  await pressButton(page, /^My works/);
  await expect(page.getByText('No published tracks yet')).toBeVisible();
  await captureState(page, 'community/author-empty');

  await page.evaluate(() => window.phone.setOnline(false));
  await page.getByRole('radio', { name: /^Posts/ }).click();
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureState(page, 'community/author-error');

  await page.evaluate(() => {
    window.phone.session.reactions.loadReactions = () => new Promise(() => {});
    return window.phone.setOnline(true);
  });
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureState(page, 'community/author-loading');
});
