import { waitFor } from '@testing-library/react-native';

import { createDirectChat, readStoredTexts } from '@/tests/support/chats';
import { openChat, sendTextMessage } from '@/tests/support/chatScreens';
import { startPhone } from '@/tests/support/phones';
import { renderApps } from '@/tests/support/renderApps';

test('a text sent in airplane mode shows as sending, and is delivered once when back online', async () => {
  const { theo, mara, chatId } = await createDirectChat();
  const senderPhone = await startPhone(theo);
  const [sender, recipient] = renderApps(senderPhone, await startPhone(mara));
  await openChat(sender, 'Mara');
  await openChat(recipient, 'Theo');
  await senderPhone.setOnline(false);

  await sendTextMessage(sender, 'On my way');

  expect(await sender.findByText('Sending…')).toBeOnTheScreen();
  expect(sender.getByText('On my way')).toBeOnTheScreen();
  expect(await readStoredTexts(chatId)).toEqual([]);

  await senderPhone.setOnline(true);

  await waitFor(() => expect(sender.queryByText('Sending…')).not.toBeOnTheScreen());
  expect(sender.getAllByText('On my way')).toHaveLength(1);
  expect(await recipient.findAllByText('On my way')).toHaveLength(1);
  expect(await readStoredTexts(chatId)).toEqual(['On my way']);
});
