import { expect } from '@playwright/test';

import { seedUser } from '@/dev/seed/seedUsers';
import { defineSeedUser } from '@/dev/seed/testLogins';
import { blockUser } from '@/functions/src/friends/endFriendship';
import { sendFriendRequest } from '@/functions/src/friends/friendRequests';
import { updateSearchIndex } from '@/functions/src/friends/userSearch';
import { openChatList } from '@/tests/browser/chatScreens';
import { getButton, pressButton } from '@/tests/browser/controls';
import { test } from '@/tests/browser/fixtures';

import { captureContent, captureState } from './capture';
import { LONG_NICKNAME, setLongNickname } from './longText';

async function createUser(adminContext, nickname) {
  const user = defineSeedUser(nickname, crypto.randomUUID());
  await seedUser(adminContext, user);
  return user;
}

async function openFriends(page) {
  await openChatList(page);
  await pressButton(page, /^Friends/);
}

async function openBlockedUsers(page) {
  await page.getByRole('tab', { name: 'Me', exact: true }).click();
  await pressButton(page, 'Blocked people');
}

async function captureLoadingAndError(page, name) {
  await page.evaluate(() => window.phone.session.friends.store.setState({ isLoaded: false }));
  await captureState(page, `${name}-loading`);

  await page.evaluate(() =>
    window.phone.session.friends.store.setState({ error: new Error('Listener failed') }),
  );
  await captureState(page, `${name}-error`);
}

test('Friends', async ({ adminContext, users, openPhone }) => {
  const sender = await createUser(adminContext, LONG_NICKNAME);
  const recipient = await createUser(adminContext, '山田 健二');
  await sendFriendRequest(adminContext, { userId: sender.id }, { userId: users.theo.id });
  await sendFriendRequest(adminContext, { userId: users.theo.id }, { userId: recipient.id });
  const page = await openPhone(users.theo);
  await openFriends(page);
  await expect(page.getByText(LONG_NICKNAME)).toBeVisible();
  await captureContent(page, 'friends/friends');

  await page.evaluate(() => window.phone.setOnline(false));
  await captureState(page, 'friends/friends-offline');
});

test('Menu of a friend', async ({ adminContext, users, openPhone }) => {
  await setLongNickname(adminContext, users.jonas);
  const page = await openPhone(users.theo);
  await openFriends(page);
  const row = getButton(page, `${LONG_NICKNAME}, Sharing with you`);
  await row.click();
  await captureContent(page, 'friends/friend-menu');

  await pressButton(page, /^Block /);
  await captureContent(page, 'friends/block-dialog');

  await pressButton(page, 'Cancel');
  await row.click();
  await pressButton(page, 'Remove friend');
  await captureState(page, 'friends/remove-dialog');
});

test('Search for users', async ({ adminContext, users, openPhone }) => {
  const { id } = await createUser(adminContext, 'Marathon Wanderer 山田');
  await updateSearchIndex(adminContext, id);
  const page = await openPhone(users.theo);
  await openFriends(page);
  const searchField = page.getByLabel('Search by nickname or ID');
  await searchField.fill('marathon');
  await expect(getButton(page, /^Add friend/).first()).toBeVisible();
  await captureContent(page, 'friends/search');

  await searchField.fill('Zebedee');
  await expect(page.getByText('Nobody by that name')).toBeVisible();
  await captureState(page, 'friends/search-empty');

  await page.route('**/searchUsers', () => {}, { times: 1 });
  await searchField.fill('Zeb');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureState(page, 'friends/search-loading');

  await page.evaluate(() => window.phone.setOnline(false));
  await searchField.fill('Mara');
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureState(page, 'friends/search-error');
});

test('Friends of a new user', async ({ adminContext, openPhone }) => {
  const page = await openPhone(await createUser(adminContext, 'Sam'));
  await openFriends(page);
  await expect(page.getByText('Trips are better together')).toBeVisible();
  await captureState(page, 'friends/friends-empty');
  await captureLoadingAndError(page, 'friends/friends');
});

test('Blocked people', async ({ adminContext, users, openPhone }) => {
  await setLongNickname(adminContext, users.noor);
  await blockUser(adminContext, { userId: users.theo.id }, { userId: users.noor.id });
  const page = await openPhone(users.theo);
  await openBlockedUsers(page);
  await expect(page.getByText(LONG_NICKNAME)).toBeVisible();
  await captureContent(page, 'friends/blocked');

  await page.evaluate(() => window.phone.setOnline(false));
  await captureState(page, 'friends/blocked-offline');
});

test('Blocked people of a new user', async ({ adminContext, openPhone }) => {
  const page = await openPhone(await createUser(adminContext, 'Sam'));
  await openBlockedUsers(page);
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await captureState(page, 'friends/blocked-empty');
  await captureLoadingAndError(page, 'friends/blocked');
});
