import { expect, type Page } from '@playwright/test';

import { fetchSentCodes } from '@/dev/server/inboxClient';

import { openChatList } from './chatScreens';
import { openFeed } from './communityScreens';
import { getButton, pressButton } from './controls';
import { test } from './fixtures';
import { selectSearchResult } from './routePlanning';

async function signUp(page: Page, nickname: string) {
  const email = `${crypto.randomUUID()}@example.com`;
  await page.getByRole('radio', { name: 'E-mail' }).click();
  await page.getByLabel('E-mail address').fill(email);
  await pressButton(page, 'Send code');
  await page.getByText('Enter your code').waitFor();
  await page.getByLabel('Six-digit code').fill((await fetchSentCodes()).find(({ to }) => to === email).code);
  await page.getByLabel('Nickname').fill(nickname);
  await pressButton(page, 'Continue');
  await openChatList(page);
}

test('two new accounts become friends, travel together and post about it', async ({ openPhone }) => {
  test.slow();
  const suffix = crypto.randomUUID().slice(0, 4);
  const [zoe, sam] = [await openPhone(null), await openPhone(null)];
  await signUp(zoe, `Zoë ${suffix}`);
  await signUp(sam, `Sam ${suffix}`);

  await test.step('find a friend', async () => {
    await pressButton(sam, 'Add friends');
    await sam.getByLabel('Search by nickname or ID').fill(`zoe ${suffix}`);
    await pressButton(sam, /^Add friend Zoë/);
    await pressButton(sam, 'Back');
    await pressButton(zoe, 'Friends, 1 request');
    await pressButton(zoe, /^Accept Sam/);
    await pressButton(zoe, 'Back');
  });

  await test.step('make a group', async () => {
    await pressButton(zoe, 'New group');
    await zoe.getByLabel('Group name').fill('First ride');
    await zoe.getByRole('checkbox', { name: 'Sam' }).click();
    await pressButton(zoe, 'Create group');
  });

  await test.step('drive together', async () => {
    await pressButton(zoe, 'Team trip');
    await selectSearchResult(zoe, 'Botanic Garden');
    await pressButton(zoe, 'Start with team');
    await pressButton(zoe, 'Got it');
    await pressButton(sam, /^Join the team trip/);
    await expect(getButton(zoe, 'Team, 2 members')).toBeVisible();
  });

  await test.step('send a voice note without a connection', async () => {
    await zoe.evaluate(() => window.phone.setOnline(false));
    await pressButton(zoe, 'Record a voice note');
    await zoe.getByText(/^0:(?!0[01])\d\d/).waitFor();
    await pressButton(zoe, 'Send voice note');
    await expect(getButton(zoe, 'Reply')).toContainText('Sending');
    await zoe.evaluate(() => window.phone.setOnline(true));
    await expect(getButton(sam, 'Reply')).toContainText('Voice note');
  });

  await test.step('save and publish the track', async () => {
    await zoe.evaluate(() => window.phone.movement.skipAhead());
    await pressButton(zoe, 'Done');
    await pressButton(zoe, 'End for all');
    await pressButton(zoe, 'Save track');
    await pressButton(zoe, 'Publish');
    await expect(zoe.getByText('Published to Community')).toBeVisible();
    await pressButton(zoe, 'Back');
    await pressButton(zoe, 'Back');
  });

  await test.step('post about it', async () => {
    await openFeed(zoe, 'Travel notes');
    await pressButton(zoe, 'New post');
    await zoe.getByLabel('Title').fill(`Our first ride ${suffix}`);
    await pressButton(zoe, /^Attach a track/);
    await pressButton(zoe.getByRole('dialog'), /drive/);
    await pressButton(zoe, 'Publish post');
    await expect(zoe.getByText('Your post is published')).toBeVisible();
    await expect(zoe.getByText(`Our first ride ${suffix}`).last()).toBeInViewport();
  });
});
