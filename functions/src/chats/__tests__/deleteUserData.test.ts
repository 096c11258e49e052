import { getDirectChatId } from '@/domain/chats/chat';
import { createGroup, readStoredChat, readStoredMessages, storeMessages } from '@/tests/support/chats';
import { createFriendship } from '@/tests/support/friends';
import { createMessage } from '@/tests/support/messages';
import { createCaller, createIsolatedContext } from '@/tests/support/serverContext';

import { deleteUserChatsData } from '../deleteUserData';
import { removeGroupMember } from '../groups';
import { handleMessageCreated } from '../handleMessageCreated';

const [THEO, MARA] = [{ id: 'theo' }, { id: 'mara' }];

let context;

async function sendMessage(chatId: string, senderId: string) {
  context.advanceClock(10);
  const message = createMessage({ chatId, senderId, sentAt: new Date(context.getNowMs()) });
  await storeMessages([message], context);
  await handleMessageCreated(context, message);
  return message;
}

beforeEach(() => {
  context = createIsolatedContext();
});

test('the direct chats of the user are deleted', async () => {
  await createFriendship(THEO, MARA, context);

  await deleteUserChatsData(context, 'theo');

  expect(await readStoredChat(getDirectChatId('theo', 'mara'), context)).toBeNull();
});

test('a group of the user continues with the remaining member and their last message', async () => {
  const chatId = await createGroup([THEO, MARA], 'Coast weekend', context);
  const lastMessage = await sendMessage(chatId, 'mara');
  await sendMessage(chatId, 'theo');

  await deleteUserChatsData(context, 'theo');

  expect(await readStoredChat(chatId, context)).toMatchObject({
    ownerId: 'mara',
    memberIds: ['mara'],
    lastMessage,
  });
});

test('a group that the user left earlier no longer mentions them', async () => {
  const chatId = await createGroup([MARA, THEO], 'Coast weekend', context);
  await sendMessage(chatId, 'theo');
  await removeGroupMember(context, createCaller('mara'), { chatId, memberId: 'theo' });

  await deleteUserChatsData(context, 'theo');

  const documents = [await readStoredChat(chatId, context), await readStoredMessages(chatId, context)];
  expect(JSON.stringify(documents)).not.toContain('theo');
});
