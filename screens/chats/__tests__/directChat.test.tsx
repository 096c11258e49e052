import { AccessibilityInfo } from 'react-native';

import { waitUntil } from '@/dev/simulated/waitUntil';
import { storeMessages } from '@/tests/support/chats';
import { openChat, startChatApp } from '@/tests/support/chatScreens';
import { deleteFriendship } from '@/tests/support/friends';
import { createMessage } from '@/tests/support/messages';

let theo, mara, chatId, phone, app;

function receiveMessage() {
  return storeMessages([createMessage({ chatId, senderId: mara.id })]);
}

beforeEach(async () => {
  ({ theo, mara, chatId, phone, app } = await startChatApp());
});

test('opening a chat clears its unread count', async () => {
  await receiveMessage();
  await app.pressControl('Chats, 1 new', 'tab');
  await app.pressControl(/^Mara, 1 unread, Hello/);
  await app.findByRole('button', { name: 'Mara: Hello' });

  await app.pressControl('Back');

  expect(await app.findByRole('tab', { name: 'Chats' })).toBeOnTheScreen();
});

test('the open chat shows no push banner', async () => {
  await openChat(app, 'Mara');

  await app.findByLabelText('Message');
  expect(phone.pushService.showsBanner({ recipientId: theo.id, target: { kind: 'chat', chatId } })).toBe(
    false,
  );
});

test('a chat that has never loaded is not shown as empty offline', async () => {
  await app.pressControl('Chats', 'tab');
  await app.findByText('Mara');
  await phone.setOnline(false);

  await openChat(app, 'Mara');

  expect(await app.findByText('This didn’t load')).toBeOnTheScreen();
  expect(app.queryByText('No messages yet')).toBeNull();
});

test('a chat becomes read-only when the friendship ends', async () => {
  await openChat(app, 'Mara');

  await deleteFriendship(theo, mara);

  expect(await app.findByText(/only while you and Mara are friends/)).toBeOnTheScreen();
  expect(app.queryByLabelText('Message')).toBeNull();
});

test('the open chat announces an incoming message to screen readers', async () => {
  await openChat(app, 'Mara');
  await app.findByText('No messages yet');

  await receiveMessage();

  await waitUntil(() =>
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Mara: Hello'),
  );
});

test('a chat that is muted from its menu is marked in the list', async () => {
  await openChat(app, 'Mara');
  await app.pressControl('More options');
  await app.pressControl('Mute notifications');

  await app.pressControl('Back');

  expect(await app.findByRole('button', { name: /^Mara, Muted/ })).toBeOnTheScreen();
});
