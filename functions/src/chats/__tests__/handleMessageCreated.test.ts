import { getDirectChatId } from '@/domain/chats/chat';
import { createGroup, readStoredChat, storeMessages } from '@/tests/support/chats';
import { createFriendship } from '@/tests/support/friends';
import { createMessage } from '@/tests/support/messages';
import { createCaller, createIsolatedContext } from '@/tests/support/serverContext';

import { registerPushToken } from '@/functions/src/push/pushTokens';

import { addGroupMembers } from '../groups';
import { handleMessageCreated } from '../handleMessageCreated';

const [THEO, MARA, JONAS] = [{ id: 'theo' }, { id: 'mara' }, { id: 'jonas' }];

let context;
let pushes;

async function storeMessage(chatId: string, delayMs = 1) {
  const message = createMessage({ chatId, senderId: 'theo', sentAt: new Date(context.getNowMs() + delayMs) });
  await storeMessages([message], context);
  return message;
}

beforeEach(async () => {
  pushes = [];
  async function sendNotifications(notifications) {
    pushes.push(...notifications);
    return [];
  }
  context = createIsolatedContext({ pushGateway: { sendNotifications } });
  await context.firestore.doc('users/theo').set({ publicId: '48K27QPM', nickname: 'Theo', avatarUrl: null });
  for (const { id } of [THEO, MARA, JONAS]) {
    await registerPushToken(context, createCaller(id), { platform: 'ios', token: id });
  }
});

test('an event that arrives late does not replace a newer last message', async () => {
  const chatId = await createGroup([THEO, MARA], 'Coast weekend', context);
  const olderMessage = await storeMessage(chatId, 1);
  const newerMessage = await storeMessage(chatId, 2);
  await handleMessageCreated(context, newerMessage);

  await handleMessageCreated(context, olderMessage);

  expect((await readStoredChat(chatId, context)).lastMessage).toEqual(newerMessage);
});

test('a group push names the group and the sender, and skips the sender', async () => {
  const chatId = await createGroup([THEO, MARA], 'Coast weekend', context);

  await handleMessageCreated(context, await storeMessage(chatId));

  expect(pushes).toMatchObject([
    {
      token: 'mara',
      title: 'Coast weekend',
      body: 'Theo: Hello',
      data: { target: { kind: 'chat', chatId } },
    },
  ]);
});

test('a direct push has the sender as its title', async () => {
  await createFriendship(THEO, MARA, context);

  await handleMessageCreated(context, await storeMessage(getDirectChatId('theo', 'mara')));

  expect(pushes).toMatchObject([{ token: 'mara', title: 'Theo', body: 'Hello' }]);
});

test('a member who muted the chat gets no push', async () => {
  const chatId = await createGroup([THEO, MARA, JONAS], 'Coast weekend', context);
  await context.firestore.doc(`users/mara/chatStates/${chatId}`).set({ isMuted: true });

  await handleMessageCreated(context, await storeMessage(chatId));

  expect(pushes).toMatchObject([{ token: 'jonas' }]);
});

test('a repeated event sends one push', async () => {
  const message = await storeMessage(await createGroup([THEO, MARA], 'Coast weekend', context));
  await handleMessageCreated(context, message);

  await handleMessageCreated(context, message);

  expect(pushes).toHaveLength(1);
});

test('a member who was added after a message gets no push for it', async () => {
  const chatId = await createGroup([THEO], 'Coast weekend', context);
  const message = await storeMessage(chatId);
  context.advanceClock(10);
  await createFriendship(THEO, MARA, context);
  await addGroupMembers(context, createCaller('theo'), { chatId, friendIds: ['mara'] });

  await handleMessageCreated(context, message);

  expect(pushes).toMatchObject([{ token: 'mara', body: 'Theo added you' }]);
});
