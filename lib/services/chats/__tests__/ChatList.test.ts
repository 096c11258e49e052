import { waitUntil } from '@/dev/simulated/waitUntil';
import { createDirectChat } from '@/tests/support/chats';
import { restartPhone, startPhone } from '@/tests/support/phones';

let theo, mara, chatId, phone;

beforeEach(async () => {
  ({ theo, mara, chatId } = await createDirectChat());
  phone = await startPhone(theo);
  await waitUntil(() => phone.session.chats.findChat(chatId) !== null);
});

test('the chats are listed after an offline restart', async () => {
  const restartedPhone = await restartPhone(phone, { isOnline: false });

  expect(restartedPhone.session.chats.store.getState().chats).toMatchObject([{ id: chatId }]);
});

test('the next user of the phone has no chat of the first', async () => {
  await phone.setOnline(false);

  await phone.signIn(mara.id);

  expect(phone.session.chats.store.getState().chats).toEqual([]);
});
