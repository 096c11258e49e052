import { expect } from '@playwright/test';

import { seedShare } from '@/dev/seed/seedSharing';
import { createGroupChat } from '@/functions/src/chats/membership';
import { openChat } from '@/tests/browser/chatScreens';
import { getButton, pressButton } from '@/tests/browser/controls';
import { test } from '@/tests/browser/fixtures';

import { captureContent, captureState } from './capture';
import { LONG_NICKNAME, setLongNickname } from './longText';

test('Who can see me', async ({ openPhone, users, adminContext }) => {
  await setLongNickname(adminContext, users.lena);
  const page = await openPhone(users.theo);
  await pressButton(page, 'No friends can see you');
  await expect(getButton(page, 'Kenji')).toBeVisible();
  await captureState(page, 'sharing/viewers-empty');

  await seedShare(adminContext, users.theo, users.mara);
  await seedShare(adminContext, users.theo, users.lena, 'oneHour');
  await expect(getButton(page, `Stop sharing with ${LONG_NICKNAME}`)).toBeVisible();
  await captureContent(page, 'sharing/viewers-content');

  await page.evaluate(() => {
    window.phone.gps.setPermission('denied');
    return Promise.all([window.phone.session.location.refreshPermission(), window.phone.setOnline(false)]);
  });
  await pressButton(page, 'Stop sharing with Mara');
  await captureState(page, 'sharing/viewers-offline-denied');
});

test('Who can see me before the server answers', async ({ openPhone, users }) => {
  const page = await openPhone(users.theo);
  await pressButton(page, 'No friends can see you');

  await page.evaluate(() => window.phone.session.sharing.store.setState({ isLoaded: false }));
  await captureState(page, 'sharing/viewers-loading');

  await page.evaluate(() =>
    window.phone.session.sharing.store.setState({ error: new Error('Listener failed') }),
  );
  await captureState(page, 'sharing/viewers-error');
});

test('The sharing sheet', async ({ openPhone, users, adminContext }) => {
  await setLongNickname(adminContext, users.lena);
  const page = await openPhone(users.theo);
  const shareSwitch = page.getByRole('switch', { name: 'Share my location' });
  await pressButton(page, 'No friends can see you');
  await pressButton(page, LONG_NICKNAME);
  await captureState(page, 'sharing/sheet-off');

  await shareSwitch.click();
  await expect(page.getByRole('dialog').getByText(/ left$/)).toBeVisible();
  await captureContent(page, 'sharing/sheet-not-mutual');

  await seedShare(adminContext, users.lena, users.theo);
  await expect(page.getByText('Mutual', { exact: true })).toBeVisible();
  await captureState(page, 'sharing/sheet-mutual');

  await page.evaluate(() => window.phone.setOnline(false));
  await shareSwitch.click();
  await captureState(page, 'sharing/sheet-offline');
});

test('Sharing in a group', async ({ openPhone, users, adminContext }) => {
  await setLongNickname(adminContext, users.mara);
  await seedShare(adminContext, users.theo, users.mara);
  const page = await openPhone(users.theo);
  await openChat(page, 'Coast weekend');
  await pressButton(page, 'Share location');
  await expect(page.getByRole('switch', { name: /Kenji|Inês|Wolff/ })).toHaveCount(3);
  await captureContent(page, 'sharing/group-sheet');
});

test('Sharing without friends', async ({ openPhone, users, adminContext }) => {
  const group = {
    chatId: crypto.randomUUID(),
    name: 'Ferry queue',
    ownerId: users.noor.id,
    memberIds: [users.lena.id],
  };
  await adminContext.firestore.runTransaction(async (transaction) =>
    createGroupChat(adminContext, transaction, group),
  );
  const page = await openPhone(users.noor);
  await pressButton(page, 'No friends can see you');
  await expect(getButton(page, 'Find friends')).toBeVisible();
  await captureState(page, 'sharing/viewers-no-friends');

  await pressButton(page, 'Back');
  await openChat(page, group.name);
  await pressButton(page, 'Share location');
  await captureState(page, 'sharing/group-sheet-empty');
});
