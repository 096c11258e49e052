import { expect } from '@playwright/test';

import { removeGroupMember } from '@/functions/src/chats/groups';
import { openChat, openChatList } from '@/tests/browser/chatScreens';
import { getButton, pressButton } from '@/tests/browser/controls';
import { test } from '@/tests/browser/fixtures';

import { captureContent, captureState } from './capture';
import { LONG_NICKNAME, LONG_TITLE, setLongGroupName, setLongNickname } from './longText';

test('Group chat', async ({ openPhone, users }) => {
  const page = await openPhone(users.theo);
  await openChat(page, 'Coast weekend');
  await expect(page.getByText('Bringing coffee for everyone')).toBeVisible();
  await page
    .getByLabel('Message', { exact: true })
    .fill('No rush, Jonas. We will wait at the lighthouse and keep a space for you');
  await captureContent(page, 'chats/group', getButton(page, /^Jonas: Fuel stop/));
});

test('Route card, Send to and a former member', async ({
  adminContext,
  openPhone,
  users: { theo, jonas },
}) => {
  const page = await openPhone(theo);
  await openChat(page, 'Sunday riders');
  await pressButton(page, /^Share Route to/);
  await expect(getButton(page, 'Copy link')).toBeVisible();
  await captureContent(page, 'chats/send-to');

  await pressButton(page, 'Lena');
  await expect(page.getByText('Sent to Lena')).toBeVisible();
  await removeGroupMember(
    adminContext,
    { userId: jonas.id },
    { chatId: `sunday-riders-${theo.id}`, memberId: theo.id },
  );
  await expect(page.getByText(/no longer in this group/)).toBeVisible();
  await expect(page.getByText('Sent to Lena')).toBeHidden();
  await captureContent(page, 'chats/former-member', getButton(page, /^Open route/));
});

test('New group', async ({ adminContext, openPhone, users: { theo, mara } }) => {
  await setLongNickname(adminContext, mara);
  const page = await openPhone(theo);
  await openChatList(page);
  await pressButton(page, 'New group');
  for (const name of ['Jonas', LONG_NICKNAME]) await page.getByRole('checkbox', { name }).click();
  await pressButton(page, 'Create group');
  await captureState(page, 'chats/new-group-error');

  await page.getByLabel('Group name').fill(LONG_TITLE);
  await page.getByRole('radio', { name: 'Moto icon' }).click();
  await captureContent(page, 'chats/new-group');

  await page.evaluate(() => window.phone.setOnline(false));
  await pressButton(page, 'Create group');
  await expect(page.getByRole('alert')).toBeVisible();
  await captureState(page, 'chats/new-group-offline');

  await pressButton(page, 'Back');
  await captureState(page, 'chats/new-group-discard-dialog');
});

test.describe('with long names', () => {
  async function openGroupDetails(page) {
    await openChat(page, LONG_TITLE);
    await pressButton(page, 'Group details');
    await expect(getButton(page, LONG_NICKNAME)).toBeVisible();
  }

  test.beforeEach(async ({ adminContext, users: { theo, kenji } }) => {
    await setLongNickname(adminContext, kenji);
    await setLongGroupName(adminContext, `coast-weekend-${theo.id}`);
  });

  test('Group details', async ({ openPhone, users }) => {
    const page = await openPhone(users.theo);
    await openGroupDetails(page);
    await captureContent(page, 'chats/group-details');

    await pressButton(page, 'Change name or icon');
    await captureContent(page, 'chats/group-edit');

    await pressButton(page, 'Save');
    await pressButton(page, 'Add friends');
    await page.getByRole('checkbox', { name: 'Lena' }).click();
    await captureContent(page, 'chats/group-add');
  });

  test('Member menu of the owner', async ({ openPhone, users }) => {
    const page = await openPhone(users.theo);
    await openGroupDetails(page);
    await pressButton(page, LONG_NICKNAME);
    await captureContent(page, 'chats/group-member');

    await pressButton(page, 'Remove from group');
    await captureState(page, 'chats/group-remove-dialog');

    await pressButton(page, 'Cancel');
    await pressButton(page, 'Leave group');
    await captureContent(page, 'chats/group-leave-dialog');
  });

  test('Menu of a member who is not a friend', async ({ openPhone, users }) => {
    const page = await openPhone(users.jonas);
    await openGroupDetails(page);
    await pressButton(page, LONG_NICKNAME);
    await captureContent(page, 'chats/group-member-not-friend');
  });
});
