import { waitUntil } from '@/dev/simulated/waitUntil';
import { createDirectChat } from '@/tests/support/chats';
import { restartPhone, startPhone } from '@/tests/support/phones';
import { adminContext } from '@/tests/support/users';

test('muting offline reaches the server after a restart', async () => {
  const { theo, chatId } = await createDirectChat();
  const phone = await startPhone(theo);
  await phone.setOnline(false);
  phone.session.chatStates.setMuted(chatId, true);

  await restartPhone(phone);

  const reference = adminContext.firestore.doc(`users/${theo.id}/chatStates/${chatId}`);
  await waitUntil(async () => expect((await reference.get()).data()).toEqual({ isMuted: true }));
});
