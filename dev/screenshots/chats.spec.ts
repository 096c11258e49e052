import { expect } from '@playwright/test';

import { seedShare } from '@/dev/seed/seedSharing';
import { getFriendshipId } from '@/domain/friends/friendship';
import { removeGroupMember } from '@/functions/src/chats/groups';
import { openChat, openChatList, sendTextMessage } from '@/tests/browser/chatScreens';
import { pressButton } from '@/tests/browser/controls';
import { test } from '@/tests/browser/fixtures';

import { captureContent, captureState } from './capture';

const LONG_GROUP_NAME = '海岸沿いツーリング and the long way home over the old mountain pass';

test('Chats list', async ({ openPhone, users }) => {
  const page = await openPhone(users.theo);
  await openChatList(page);
  await expect(page.getByRole('button', { name: /^Coast weekend, 4 unread/ })).toBeVisible();
  await captureContent(page, 'chats/list');

  await page.evaluate(() => window.phone.setOnline(false));
  await captureState(page, 'chats/list-offline');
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
  await seedShare(adminContext, mara, theo);
  const page = await openPhone(theo);
  await openChat(page, 'Mara');
  await expect(page.getByText('Where shall I pick you up?')).toBeVisible();
  await captureContent(page, 'chats/direct');

  await pressButton(page, 'Attach');
  await captureState(page, 'chats/attach');

  await page.evaluate(() => window.phone.uploadFaults.setState({ shouldFail: true }));
  await pressButton(page, 'Take a photo');
  await expect(page.getByText('Not sent')).toBeVisible();
  await page.evaluate(() => window.phone.setOnline(false));
  await pressButton(page, 'Guide me');
  await sendTextMessage(page, 'On my way');
  await pressButton(page, 'Record a voice note');
  await expect(page.getByText('0:02')).toBeVisible();
  await captureState(page, 'chats/direct-offline');

  await pressButton(page, 'Discard voice note');
  await page.evaluate(() => window.phone.setOnline(true));
  await expect(page.getByText('Sending…')).toHaveCount(0);
  await captureState(page, 'chats/direct-not-sent');
});

test('Direct chat without messages', async ({ adminContext, openPhone, users: { mara, jonas } }) => {
  const page = await openPhone(mara);
  await openChatList(page);
  await expect(page.getByText('Jonas', { exact: true })).toBeVisible();
  await page.evaluate(() => window.phone.setOnline(false));
  await openChat(page, 'Jonas');
  await captureState(page, 'chats/chat-error');

  // The phone reports a connection, over which the server does not answer.
  await page.evaluate(() => window.phone.deviceStatus.setState({ isOnline: true }));
  await captureState(page, 'chats/chat-loading');

  await page.evaluate(() => window.phone.setOnline(true));
  await expect(page.getByText('No messages yet')).toBeVisible();
  await captureState(page, 'chats/chat-empty');

  await sendTextMessage(page, 'Ferry times: https://example.com/ferry');
  await expect(page.getByText('Sending…')).toHaveCount(0);
  await adminContext.firestore.doc(`friendships/${getFriendshipId(mara.id, jonas.id)}`).delete();
  await expect(page.getByText('Add friend')).toBeVisible();
  await captureState(page, 'chats/former-friend');
});

test('Group chat', async ({ adminContext, openPhone, users: { theo, jonas } }) => {
  const page = await openPhone(theo);
  await openChat(page, 'Coast weekend');
  await page
    .getByLabel('Message', { exact: true })
    .fill('No rush, Jonas. We will wait at the lighthouse and keep a space for you');
  await captureContent(page, 'chats/group');

  await pressButton(page, 'Back');
  await openChat(page, 'Jonas');
  await expect(page.getByText(/ places$/)).toBeVisible();
  await captureState(page, 'chats/direct-cards');

  await pressButton(page, 'Back');
  await openChat(page, 'Sunday riders');
  await page.getByRole('button', { name: /^Share Route to/ }).click();
  await captureState(page, 'chats/message-options');

  await pressButton(page, 'Forward');
  await expect(page.getByText('Copy link')).toBeVisible();
  await captureContent(page, 'chats/send-to');

  await pressButton(page, 'Lena');
  await expect(page.getByText('Sent to Lena')).toBeVisible();
  await expect(page.getByText('Sent to Lena')).toBeHidden();
  await removeGroupMember(
    adminContext,
    { userId: jonas.id },
    { chatId: `sunday-riders-${theo.id}`, memberId: theo.id },
  );
  await expect(page.getByText(/no longer in this group/)).toBeVisible();
  await captureState(page, 'chats/former-member');

  await page.evaluate(
    (recipientId) =>
      window.phone.pushService.openNotification({ recipientId, target: { kind: 'chat', chatId: 'deleted' } }),
    theo.id,
  );
  await expect(page.getByText('This chat isn’t available')).toBeVisible();
  await captureState(page, 'chats/chat-unavailable');
});

test('New group and group details', async ({ adminContext, openPhone, users: { theo, mara } }) => {
  await adminContext.firestore.doc(`users/${mara.id}`).update({ nickname: 'Maximiliane Wanderer' });
  const page = await openPhone(theo);
  await openChatList(page);
  await pressButton(page, 'New group');
  for (const name of ['Jonas', 'Maximiliane Wanderer']) await page.getByRole('checkbox', { name }).click();
  await pressButton(page, 'Create group');
  await captureState(page, 'chats/new-group-error');

  await page.getByLabel('Group name').fill(LONG_GROUP_NAME);
  await page.getByRole('radio', { name: 'Moto icon' }).click();
  await captureContent(page, 'chats/new-group');

  await pressButton(page, 'Create group');
  await pressButton(page, 'Group details');
  await captureContent(page, 'chats/group-details');

  await pressButton(page, 'Change name or icon');
  await captureState(page, 'chats/group-edit');

  await pressButton(page, 'Save');
  await pressButton(page, 'Add friends');
  await page.getByRole('checkbox', { name: 'Lena' }).click();
  await captureState(page, 'chats/group-add');

  await pressButton(page, 'Add 1 friend');
  await pressButton(page, 'Lena');
  await captureState(page, 'chats/group-member');
});
