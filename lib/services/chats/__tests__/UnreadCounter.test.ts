import { waitUntil } from '@/dev/simulated/waitUntil';
import { createDirectChat, storeTexts } from '@/tests/support/chats';
import { restartPhone, startPhone } from '@/tests/support/phones';

let theo, mara, chatId;

function getUnreadCount(phone) {
  return phone.session.unreadCounts.store.getState()[chatId] ?? 0;
}

beforeEach(async () => {
  ({ theo, mara, chatId } = await createDirectChat());
});

test('own messages are not counted', async () => {
  await storeTexts(chatId, mara, ['First', 'Second']);
  await storeTexts(chatId, theo, ['Own']);

  const phone = await startPhone(theo);

  await waitUntil(() => expect(getUnreadCount(phone)).toBe(2));
});

test('the count persists across an offline restart', async () => {
  await storeTexts(chatId, mara, ['Hello']);
  const phone = await startPhone(theo);
  await waitUntil(() => getUnreadCount(phone) === 1);

  const restartedPhone = await restartPhone(phone, { isOnline: false });

  expect(getUnreadCount(restartedPhone)).toBe(1);
});

test('reading on one phone clears the count on another', async () => {
  const sentAt = await storeTexts(chatId, mara, ['Hello']);
  const [phone, otherPhone] = [await startPhone(theo), await startPhone(theo)];
  await waitUntil(() => getUnreadCount(otherPhone) === 1);

  phone.session.chatStates.markRead(chatId, sentAt);

  await waitUntil(() => expect(getUnreadCount(otherPhone)).toBe(0));
});
