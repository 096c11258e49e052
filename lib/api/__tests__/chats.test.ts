import { createGroup, readStoredMessages } from '@/tests/support/chats';
import { startPhone } from '@/tests/support/phones';
import { createUser } from '@/tests/support/users';

import { leaveGroup } from '../chats';

test('leaveGroup is idempotent', async () => {
  const theo = await createUser('Theo');
  const chatId = await createGroup([{ id: 'mara' }, theo]);
  const { backend } = (await startPhone(theo)).services;
  await leaveGroup(backend, chatId);

  await leaveGroup(backend, chatId);

  expect((await readStoredMessages(chatId)).map(({ body }) => body.event)).toEqual([
    'groupCreated',
    'memberLeft',
  ]);
});
