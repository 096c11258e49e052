import { waitUntil } from '@/dev/simulated/waitUntil';
import { MESSAGE_PAGE_SIZE } from '@/domain/chats/limits';
import { addGroupMembers, removeGroupMember } from '@/functions/src/chats/groups';
import { createDirectChat, createGroup, storeTexts } from '@/tests/support/chats';
import { createTextContent, getTexts } from '@/tests/support/messages';
import { restartPhone, startPhone } from '@/tests/support/phones';
import { createCaller } from '@/tests/support/serverContext';
import { adminContext } from '@/tests/support/users';

let theo, mara, chatId;

function getFeedTexts(phone) {
  return getTexts(phone.session.messages.getFeed(chatId).store.getState().history?.messages ?? []);
}

async function openFeed(phone) {
  const feed = phone.session.messages.getFeed(chatId);
  feed.addConsumer();
  await waitUntil(() => feed.store.getState().isLive);
  return feed;
}

beforeEach(async () => {
  ({ theo, mara, chatId } = await createDirectChat());
});

test('history loads 30 messages at a time, also across equal timestamps', async () => {
  const texts = Array.from({ length: MESSAGE_PAGE_SIZE + 2 }, (_, index) => String(100 + index));
  await storeTexts(chatId, mara, texts);
  const phone = await startPhone(theo);
  const feed = await openFeed(phone);
  expect(getFeedTexts(phone)).toEqual(texts.slice(2));

  await feed.loadOlderMessages();

  expect(getFeedTexts(phone)).toEqual(texts);
  expect(feed.store.getState().history.olderCursor).toBeNull();
});

test('a new member sees messages only from joining', async () => {
  chatId = await createGroup([mara]);
  await storeTexts(chatId, mara, ['Before']);
  await addGroupMembers(adminContext, createCaller(mara.id), { chatId, friendIds: [theo.id] });
  await storeTexts(chatId, mara, ['After']);
  const phone = await startPhone(theo);

  await openFeed(phone);

  expect(getFeedTexts(phone)).toEqual(['After']);
});

test('a chat that was never opened has its messages after an offline restart', async () => {
  await storeTexts(chatId, mara, ['Hello']);
  const phone = await startPhone(theo);
  await waitUntil(() => getFeedTexts(phone).length === 1);

  const restartedPhone = await restartPhone(phone, { isOnline: false });

  await waitUntil(() => expect(getFeedTexts(restartedPhone)).toEqual(['Hello']));
});

test('the stored messages of a group are deleted when the user is removed', async () => {
  chatId = await createGroup([mara, theo]);
  await storeTexts(chatId, mara, ['Private']);
  const phone = await startPhone(theo);
  await openFeed(phone);

  await removeGroupMember(adminContext, createCaller(mara.id), { chatId, memberId: theo.id });

  await waitUntil(() =>
    expect([...phone.services.fileStore.files.values()].join()).not.toContain('"text":"Private"'),
  );
});

test('a sent message is in the feed by the time that it leaves the outbox', async () => {
  const phone = await startPhone(theo);
  const feed = await openFeed(phone);
  await phone.setOnline(false);
  await phone.session.outbox.enqueueMessage(chatId, createTextContent('Hello'));
  const stateAtDelivery = new Promise((resolve) =>
    phone.session.outbox.store.subscribe(() => resolve(feed.store.getState())),
  );

  await phone.setOnline(true);

  const { history, acknowledgedMessages } = await stateAtDelivery;
  expect(getTexts([...history.messages, ...acknowledgedMessages])).toEqual(['Hello']);
});

test('a subscriber receives only the new messages of others', async () => {
  await storeTexts(chatId, mara, ['Earlier']);
  const phone = await startPhone(theo);
  await openFeed(phone);
  const receivedMessages = [];
  phone.session.messages.subscribeToIncomingMessages(chatId, (message) => receivedMessages.push(message));

  await storeTexts(chatId, mara, ['First']);
  await storeTexts(chatId, theo, ['Own']);
  await storeTexts(chatId, mara, ['Second']);

  await waitUntil(() => expect(getTexts(receivedMessages)).toEqual(['First', 'Second']));
});
