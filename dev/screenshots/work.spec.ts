import { expect, type Page } from '@playwright/test';

import { getSeedTrackId } from '@/dev/seed/seedTracks';
import { SEED_USERS } from '@/dev/seed/testLogins';
import { openFeed, openLink } from '@/tests/browser/communityScreens';
import { getButton, pressButton } from '@/tests/browser/controls';

import { captureContent, captureState } from './capture';
import { LONG_COMMENT, test } from './communityFixtures';

async function openWork(page: Page, trackId: string) {
  await openLink(page, { kind: 'work', trackId });
  await expect(getButton(page, 'Follow track')).toBeEnabled();
}

test('Work', async ({ openPhone }) => {
  const page = await openPhone(SEED_USERS.noor);
  await openWork(page, getSeedTrackId(SEED_USERS.mara.id, 'slow-morning'));
  await captureState(page, 'community/work');
  await captureContent(page, 'community/work-places', getButton(page, /^Play audio/));
});

test('Work with long text', async ({ openPhone, work }) => {
  const page = await openPhone(SEED_USERS.noor);
  await openWork(page, work.id);
  await captureContent(page, 'community/work-long-text');

  await pressButton(page, /^\d+ comments?$/);
  await expect(page.getByText(LONG_COMMENT)).toBeVisible();
  await captureContent(page, 'community/work-comments');
});

test('Map of a work', async ({ openPhone, work }) => {
  const page = await openPhone(SEED_USERS.noor);
  await openWork(page, work.id);
  await pressButton(page, 'Show on the map');
  await captureContent(page, 'community/work-map');

  await pressButton(page, 'Places');
  await captureContent(page, 'community/work-map-places');
});

test('Work without a cover or comments', async ({ openPhone, adminContext: { firestore }, work }) => {
  await firestore.doc(work.path).update({ coverUrl: null, media: [] });
  await firestore.recursiveDelete(firestore.collection(`${work.path}/comments`));
  const page = await openPhone(SEED_USERS.noor);
  await openWork(page, work.id);
  await captureState(page, 'community/work-without-cover');

  await pressButton(page, /^\d+ comments?$/);
  await expect(page.getByText(/^No comments yet/)).toBeVisible();
  await captureState(page, 'community/work-comments-empty');
});

test('Work offline', async ({ openPhone }) => {
  const page = await openPhone(SEED_USERS.noor);
  await openFeed(page, 'Published tracks');
  await expect(page.getByRole('link', { name: /^Theo/ }).first()).toBeAttached();
  await page.evaluate(() => window.phone.setOnline(false));
  await pressButton(page, 'The coast road to Eastcliff');
  await expect(page.getByText('Couldn’t load the places.')).toBeVisible();
  await captureState(page, 'community/work-offline');

  await pressButton(page, /^\d+ comments?$/);
  await captureState(page, 'community/work-comments-offline');
});
