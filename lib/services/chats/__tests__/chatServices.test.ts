import { waitUntil } from '@/dev/simulated/waitUntil';
import { MESSAGE_PAGE_SIZE } from '@/domain/chats/limits';
import { addGroupMembers, removeGroupMember } from '@/functions/src/chats/groups';
import { leaveGroup } from '@/lib/api/chats';
import { createDirectChat, createGroup, readStoredMessages, storeMessages } from '@/tests/support/chats';
import { createMessage, createTextContent, getTexts } from '@/tests/support/messages';
import { restartPhone, startPhone } from '@/tests/support/phones';
import { createCaller } from '@/tests/support/serverContext';
import { adminContext } from '@/tests/support/users';

let theo, mara, chatId;

/** The messages share one `sentAt`, so only their ids order them. */
async function storeTexts(texts: string[], sender = mara) {
  const fields = { chatId, senderId: sender.id, sentAt: new Date() };
  await storeMessages(
    texts.map((text) => createMessage({ ...fields, id: text, ...createTextContent(text) })),
  );
  return fields.sentAt;
}

function getFeedTexts(phone) {
  return getTexts(phone.session.messages.getFeed(chatId).store.getState().history?.messages ?? []);
}

async function openFeed(phone) {
  const feed = phone.session.messages.getFeed(chatId);
  feed.addConsumer();
  await waitUntil(() => feed.store.getState().isLive);
  return feed;
}

function getUnreadCount(phone) {
  return phone.session.unreadCounts.store.getState()[chatId] ?? 0;
}

beforeEach(async () => {
  ({ theo, mara, chatId } = await createDirectChat());
});

describe('message feeds', () => {
  test('history loads 30 messages at a time, also across equal timestamps', async () => {
    const texts = Array.from({ length: MESSAGE_PAGE_SIZE + 2 }, (_, index) => String(100 + index));
    await storeTexts(texts);
    const phone = await startPhone(theo);
    const feed = await openFeed(phone);
    expect(getFeedTexts(phone)).toEqual(texts.slice(2));

    await feed.loadOlderMessages();

    expect(getFeedTexts(phone)).toEqual(texts);
    expect(feed.store.getState().history.olderCursor).toBeNull();
  });

  test('a new member sees messages only from joining', async () => {
    chatId = await createGroup([mara]);
    await storeTexts(['Before']);
    await addGroupMembers(adminContext, createCaller(mara.id), { chatId, friendIds: [theo.id] });
    await storeTexts(['After']);
    const phone = await startPhone(theo);

    await openFeed(phone);

    expect(getFeedTexts(phone)).toEqual(['After']);
  });

  test('a chat that was never opened has its messages after an offline restart', async () => {
    await storeTexts(['Hello']);
    const phone = await startPhone(theo);
    await waitUntil(() => getFeedTexts(phone).length === 1);

    const restartedPhone = await restartPhone(phone, { isOnline: false });

    expect(restartedPhone.session.chats.findChat(chatId).lastMessage.id).toBe('Hello');
    await waitUntil(() => expect(getFeedTexts(restartedPhone)).toEqual(['Hello']));
  });

  test('the stored messages of a group are deleted when the user is removed', async () => {
    chatId = await createGroup([mara, theo]);
    await storeTexts(['Private']);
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
    await storeTexts(['Earlier']);
    const phone = await startPhone(theo);
    await openFeed(phone);
    const receivedMessages = [];
    phone.session.messages.subscribeToIncomingMessages(chatId, (message) => receivedMessages.push(message));

    await storeTexts(['First']);
    await storeTexts(['Own'], theo);
    await storeTexts(['Second']);

    await waitUntil(() => expect(getTexts(receivedMessages)).toEqual(['First', 'Second']));
  });
});

describe('unread counts', () => {
  test('own messages are not counted', async () => {
    await storeTexts(['First', 'Second']);
    await storeTexts(['Own'], theo);

    const phone = await startPhone(theo);

    await waitUntil(() => expect(getUnreadCount(phone)).toBe(2));
  });

  test('the count survives an offline restart', async () => {
    await storeTexts(['Hello']);
    const phone = await startPhone(theo);
    await waitUntil(() => getUnreadCount(phone) === 1);

    const restartedPhone = await restartPhone(phone, { isOnline: false });

    expect(getUnreadCount(restartedPhone)).toBe(1);
  });

  test('reading on one phone clears the count on another', async () => {
    const sentAt = await storeTexts(['Hello']);
    const [phone, otherPhone] = [await startPhone(theo), await startPhone(theo)];
    await waitUntil(() => getUnreadCount(otherPhone) === 1);

    phone.session.chatStates.markRead(chatId, sentAt);

    await waitUntil(() => expect(getUnreadCount(otherPhone)).toBe(0));
  });
});

test('muting offline reaches the server after a restart', async () => {
  const phone = await startPhone(theo);
  await phone.setOnline(false);
  phone.session.chatStates.setMuted(chatId, true);

  await restartPhone(phone);

  const reference = adminContext.firestore.doc(`users/${theo.id}/chatStates/${chatId}`);
  await waitUntil(async () => expect((await reference.get()).data()).toEqual({ isMuted: true }));
});

test('the next user of the phone sees no chat or draft of the first', async () => {
  const phone = await startPhone(theo);
  await openFeed(phone);
  phone.session.messageDrafts.setDraft(chatId, 'Private');
  await phone.setOnline(false);

  await phone.signIn(mara.id);

  expect(phone.session.chats.store.getState().chats).toEqual([]);
  expect(phone.session.messageDrafts.store.getState()).toEqual({});
});

test('a retry of leaving a group succeeds and posts no second system line', async () => {
  chatId = await createGroup([mara, theo]);
  const { backend } = (await startPhone(theo)).services;
  await leaveGroup(backend, chatId);

  await leaveGroup(backend, chatId);

  expect((await readStoredMessages(chatId)).map(({ body }) => body.event)).toEqual([
    'groupCreated',
    'memberLeft',
  ]);
});

test('a draft survives a restart', async () => {
  const phone = await startPhone(theo);
  phone.session.messageDrafts.setDraft(chatId, 'See you at');

  const restartedPhone = await restartPhone(phone, { isOnline: false });

  expect(restartedPhone.session.messageDrafts.store.getState()).toEqual({ [chatId]: 'See you at' });
});
