import { expect } from '@playwright/test';

import { seedUser } from '@/dev/seed/seedUsers';
import { defineSeedUser } from '@/dev/seed/testLogins';
import { offsetCoordinate } from '@/domain/geo/spherical';
import { RADAR_DURATION_MS } from '@/domain/radar/limits';
import { sendFriendRequest } from '@/functions/src/friends/friendRequests';
import { createRadarGroup } from '@/functions/src/radar/groupInvites';
import { scanRadar } from '@/functions/src/radar/radarSessions';
import { pressButton } from '@/tests/browser/controls';
import { test } from '@/tests/browser/fixtures';
import { pickRemoteCoordinate } from '@/tests/support/radar';

import { captureContent, captureState } from './capture';

async function createUser(adminContext, nickname) {
  const user = defineSeedUser(nickname, crypto.randomUUID());
  await seedUser(adminContext, user);
  return user;
}

async function openFromChats(page, name) {
  await page.getByRole('tab', { name: 'Chats' }).click();
  await page.getByRole('button', { name }).click();
}

test('Friends', async ({ adminContext, users, openPhone }) => {
  const sender = await createUser(adminContext, 'Maximiliane Wanderer');
  const recipient = await createUser(adminContext, '山田 健二');
  await sendFriendRequest(adminContext, { userId: sender.id }, { userId: users.theo.id });
  await sendFriendRequest(adminContext, { userId: users.theo.id }, { userId: recipient.id });
  await createUser(adminContext, 'Wanda Kowalska');
  const page = await openPhone(users.theo);
  await openFromChats(page, /^Friends/);
  await expect(page.getByText(sender.nickname)).toBeVisible();
  await captureContent(page, 'friends/friends');

  await page.getByRole('button', { name: /^Jonas, / }).click();
  await captureContent(page, 'friends/friend-menu');
  await page.getByRole('button', { name: 'Block Jonas' }).click();
  await captureState(page, 'friends/block-dialog');
  await pressButton(page, 'Cancel');

  const searchField = page.getByLabel('Search by nickname or ID');
  await searchField.fill('wand');
  await expect(page.getByRole('button', { name: /^Add friend/ }).first()).toBeVisible();
  await captureContent(page, 'friends/search');
  await searchField.fill('Zebedee');
  await expect(page.getByText('Nobody by that name')).toBeVisible();
  await captureState(page, 'friends/search-empty');
  await page.route('**/searchUsers', () => {}, { times: 1 });
  await searchField.fill('Zeb');
  await expect(page.getByRole('progressbar')).toBeVisible();
  await captureState(page, 'friends/search-loading');

  await page.evaluate(() => window.phone.setOnline(false));
  await searchField.fill('Noor');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureState(page, 'friends/search-error');
  await searchField.fill('');
  await captureState(page, 'friends/friends-offline');
});

test('Friends and Invitations of a new user', async ({ adminContext, openPhone }) => {
  const user = await createUser(adminContext, 'Sam');
  const page = await openPhone(user);
  await openFromChats(page, /^Friends/);
  await expect(page.getByText('Trips are better together')).toBeVisible();
  await captureState(page, 'friends/friends-empty');

  await page.evaluate(() => window.phone.session.friends.store.setState({ isLoaded: false }));
  await captureState(page, 'friends/friends-loading');
  await page.evaluate(() =>
    window.phone.session.friends.store.setState({ error: new Error('Listener failed') }),
  );
  await captureState(page, 'friends/friends-error');

  await page.evaluate(
    (recipientId) =>
      window.phone.pushService.openNotification({ recipientId, target: { kind: 'groupInvite' } }),
    user.id,
  );
  await expect(page.getByText('No invitations waiting')).toBeVisible();
  await captureState(page, 'friends/invitations-empty');
});

test('Radar', async ({ adminContext, users, openPhone }) => {
  const origin = pickRemoteCoordinate();
  const page = await openPhone(users.theo);
  await page.evaluate((position) => window.phone.gps.setPosition(position), origin);
  await openFromChats(page, 'Radar');
  await expect(page.getByText(/^Visible nearby/)).toBeVisible();
  await captureState(page, 'radar/radar-empty');

  // A scan dated in the future keeps its user listed without being repeated.
  const futureContext = { ...adminContext, getNowMs: () => Date.now() + RADAR_DURATION_MS };
  for (const [user, distanceM] of [
    [users.kenji, 200],
    [users.lena, 500],
    [users.noor, 900],
  ]) {
    const position = offsetCoordinate(origin, 0, distanceM);
    await scanRadar(futureContext, { userId: user.id }, { sessionId: 'session', position });
  }
  await page.getByRole('checkbox', { name: /^Kenji/ }).click();
  await page.getByRole('checkbox', { name: /^Lena/ }).click();
  await captureContent(page, 'radar/radar');

  const name = 'Sunday morning ride to the lighthouse and back along the bay';
  await createRadarGroup(
    adminContext,
    { userId: users.noor.id },
    { chatId: crypto.randomUUID(), name, inviteeIds: [users.theo.id] },
  );
  await expect(page.getByRole('button', { name: /^Accept invitation/ })).toBeVisible();
  await captureContent(page, 'radar/invitation');
  await page.getByRole('button', { name: /^Decline invitation/ }).click();
  await expect(page.getByText(name)).toHaveCount(0);

  await page.getByRole('button', { name: 'Invite 2 to a group' }).click();
  await captureContent(page, 'radar/name-group');

  await adminContext.firestore.doc(`radarSessions/${users.theo.id}`).update({ expiresAt: new Date() });
  await expect(page.getByText('Your 5 minutes are up')).toBeVisible();
  await captureState(page, 'radar/radar-expired');

  await page.evaluate(() => window.phone.setOnline(false));
  await page.getByRole('button', { name: 'Search again' }).click();
  await expect(page.getByText('Radar can’t search right now')).toBeVisible();
  await captureState(page, 'radar/radar-offline');

  await page.evaluate(() => {
    window.phone.gps.setPermission('denied');
    return window.phone.session.location.refreshPermission();
  });
  await captureState(page, 'radar/radar-denied');
});
