import { expect } from '@playwright/test';

import { seedShare } from '@/dev/seed/seedSharing';
import { getDirectChatId } from '@/domain/chats/chat';
import { MAX_MESSAGE_LENGTH } from '@/domain/chats/limits';
import { removeFriend } from '@/functions/src/friends/endFriendship';
import { openChat, openChatList, sendTextMessage } from '@/tests/browser/chatScreens';
import { getButton, pressButton } from '@/tests/browser/controls';
import { test } from '@/tests/browser/fixtures';
import { openRoutePreview } from '@/tests/browser/routePlanning';

import { captureContent, captureState } from './capture';
import { LONG_NICKNAME, setLongGroupName, setLongNickname } from './longText';

const LONG_PRESS_DURATION_MS = 1500;

test('Chats list', async ({ openPhone, users }) => {
  const page = await openPhone(users.theo);
  await openChatList(page);
  await expect(getButton(page, /^Coast weekend, 4 unread/)).toBeVisible();
  await captureContent(page, 'chats/list');
});

test('Chats list offline, with long names', async ({ adminContext, openPhone, users }) => {
  await setLongNickname(adminContext, users.ines);
  await setLongGroupName(adminContext, `coast-weekend-${users.theo.id}`);
  await adminContext.firestore
    .doc(`users/${users.theo.id}/chatStates/coast-weekend-${users.theo.id}`)
    .update({ isMuted: true });
  const page = await openPhone(users.theo);
  await openChatList(page);
  await expect(getButton(page, /4 unread, Muted/)).toBeVisible();
  await expect(page.getByText(LONG_NICKNAME)).toBeVisible();
  await page.evaluate(() => window.phone.setOnline(false));
  await captureContent(page, 'chats/list-offline');
});

test('Chats list and New group without friends', async ({ openPhone, users }) => {
  const page = await openPhone(users.noor);
  await openChatList(page);
  await expect(page.getByText('Better with company')).toBeVisible();
  await captureState(page, 'chats/list-empty');

  await pressButton(page, 'New group');
  await expect(page.getByText('No friends to add')).toBeVisible();
  await captureState(page, 'chats/new-group-empty');
});

test('Chats list before the first load', async ({ openPhone, users }) => {
  const page = await openPhone(users.theo);
  await openChatList(page);
  await expect(page.getByText('Coast weekend')).toBeVisible();
  await page.evaluate(async ({ id }) => {
    await window.phone.setOnline(false);
    await window.phone.runtime.signOut();
    await window.phone.services.fileStore.deleteFile(`users/${id}/chatList.json`);
    await window.phone.signIn(id);
  }, users.theo);
  await openChatList(page);
  await expect(page.getByText('This didn’t load')).toBeVisible();
  await captureState(page, 'chats/list-error');

  await page.evaluate(() => window.phone.deviceStatus.setState({ isOnline: true }));
  await captureState(page, 'chats/list-loading');
});

test('Direct chat', async ({ adminContext, openPhone, users: { theo, mara } }) => {
  await seedShare(adminContext, theo, mara);
  const page = await openPhone(theo);
  await openChat(page, 'Mara');
  await expect(page.getByText('Where shall I pick you up?')).toBeVisible();
  await captureContent(page, 'chats/direct', getButton(page, /^Navigate to/));

  await pressButton(page, 'Back');
  await openChat(page, 'Jonas');
  await expect(page.getByText(/\splaces$/)).toBeVisible();
  await captureContent(page, 'chats/direct-cards', getButton(page, 'Share my location'));
});

test('Menus of a direct chat', async ({ adminContext, openPhone, users: { theo, mara } }) => {
  await setLongNickname(adminContext, mara);
  const page = await openPhone(theo);
  await openChat(page, LONG_NICKNAME);
  await getButton(page, /View from the top/).click({ delay: LONG_PRESS_DURATION_MS });
  await expect(getButton(page, 'Forward')).toBeVisible();
  await captureContent(page, 'chats/message-menu');

  await pressButton(page, 'Forward');
  await pressButton(page, 'Lena');
  await expect(page.getByText('Sent to Lena')).toBeVisible();
  await expect(page.getByText('Sent to Lena')).toBeHidden();
  await pressButton(page, 'More options');
  await captureContent(page, 'chats/direct-menu');

  await pressButton(page, 'Mute notifications');
  await pressButton(page, 'Attach');
  await captureContent(page, 'chats/attach');
});

test('Unsent messages', async ({ adminContext, openPhone, users: { theo, mara } }) => {
  await seedShare(adminContext, theo, mara);
  const page = await openPhone(theo);
  await openChat(page, 'Mara');
  await page.evaluate(() => window.phone.uploadFaults.setState({ shouldFail: true }));
  await pressButton(page, 'Attach');
  await pressButton(page, 'Take a photo');
  await expect(page.getByText('Not sent')).toBeVisible();
  await captureContent(page, 'chats/direct-not-sent', getButton(page, 'Delete message'));

  await pressButton(page, 'Delete message');
  await captureState(page, 'chats/delete-message-dialog');

  await pressButton(page, 'Delete');
  await page.evaluate(() => window.phone.setOnline(false));
  await pressButton(page, 'Guide me');
  await sendTextMessage(page, 'On my way');
  await pressButton(page, 'Record a voice note');
  await expect(getButton(page, 'Discard voice note')).toBeVisible();
  await captureContent(page, 'chats/direct-offline', page.getByText('Sending…'));
});

test('Holding the voice note button', async ({ openPhone, users }) => {
  const page = await openPhone(users.theo);
  await openChat(page, 'Mara');
  await getButton(page, 'Record a voice note').hover();
  await page.mouse.down();
  await expect(page.getByText(/slide.* to cancel/i)).toBeVisible();
  await captureContent(page, 'chats/hold-to-record');
});

test('Direct chat without messages', async ({ openPhone, users }) => {
  const page = await openPhone(users.mara);
  await openChatList(page);
  await expect(page.getByText('Jonas', { exact: true })).toBeVisible();
  await page.evaluate(() => window.phone.setOnline(false));
  await openChat(page, 'Jonas');
  await captureState(page, 'chats/chat-error');

  // `deviceStatus` is online while the backend remains unreachable.
  await page.evaluate(() => window.phone.deviceStatus.setState({ isOnline: true }));
  await captureState(page, 'chats/chat-loading');

  await page.evaluate(() => window.phone.setOnline(true));
  await expect(page.getByText('No messages yet')).toBeVisible();
  await captureState(page, 'chats/chat-empty');

  await page
    .getByLabel('Message', { exact: true })
    .fill('Next stop: the pier. '.repeat(MAX_MESSAGE_LENGTH / 20));
  await captureState(page, 'chats/message-too-long');
});

test('Chat with a former friend, and a missing chat', async ({ adminContext, openPhone, users }) => {
  const page = await openPhone(users.mara);
  await openChat(page, 'Jonas');
  await sendTextMessage(page, 'フェリーの時刻表です。https://example.com/ferry');
  await expect(page.getByText('Sending…')).toHaveCount(0);
  await removeFriend(adminContext, { userId: users.jonas.id }, { userId: users.mara.id });
  await expect(page.getByText('Add friend')).toBeVisible();
  await captureContent(page, 'chats/former-friend');

  await page.evaluate(
    (recipientId) =>
      window.phone.pushService.openNotification({ recipientId, target: { kind: 'chat', chatId: 'deleted' } }),
    users.mara.id,
  );
  await expect(page.getByText('This chat isn’t available')).toBeVisible();
  await captureState(page, 'chats/chat-unavailable');
});

test('A message history that failed to load in part', async ({ openPhone, users: { theo, ines } }) => {
  const page = await openPhone(theo);
  await openChat(page, ines.nickname);
  await sendTextMessage(page, 'See you at nine');
  await expect(page.getByText('Sending…')).toHaveCount(0);
  await page.evaluate(() => window.phone.setOnline(false));
  const feedStore = await page.evaluateHandle(
    (chatId) => window.phone.session.messages.getFeed(chatId).store,
    getDirectChatId(theo.id, ines.id),
  );

  await feedStore.evaluate((store) =>
    store.setState(({ history: { messages } }) => ({ history: { messages, olderCursor: messages[0] } })),
  );
  await pressButton(page, 'Earlier messages');
  await expect(page.getByText('Earlier messages didn’t load.')).toBeVisible();
  await captureState(page, 'chats/earlier-messages-error');

  await feedStore.evaluate((store) => store.setState({ error: new Error('Listener failed') }));
  await expect(page.getByText('Some messages didn’t load.')).toBeVisible();
  await captureState(page, 'chats/chat-incomplete');
});

test('Send to without chats', async ({ openPhone, users }) => {
  const page = await openPhone(users.noor);
  await openRoutePreview(page, 'Marina');
  await pressButton(page, 'Send route');
  await expect(page.getByText(/^You have no chats yet/)).toBeVisible();
  await captureState(page, 'chats/send-to-empty');
});
