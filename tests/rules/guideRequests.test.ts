import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp, writeBatch } from 'firebase/firestore';

import { getDirectChatId } from '@/domain/chats/chat';
import { GUIDE_REQUEST_LIFETIME_MS } from '@/domain/sharing/guideRequest';
import { MINUTE_MS } from '@/domain/time';
import { expectAllowedOnlyFor, getFirestoreAs, getReferenceAs, seedDocuments } from '@/tests/support/rules';

import { createMessageFields, DESTINATION, FRIEND_CHAT_ID, ROLE_DOCUMENTS, SHARE } from './documents';

const CARD_BODY = { place: DESTINATION, isGuide: true };

/** Guides `owner`. A `cardBody` of null leaves the card out of the batch. */
function sendRequest(overrides, { userId = 'friend', cardBody = CARD_BODY } = {}) {
  const batch = writeBatch(getFirestoreAs(userId));
  if (cardBody) {
    const chatId = getDirectChatId(userId, 'owner');
    const card = createMessageFields(chatId, 'card', { senderId: userId, kind: 'location', body: cardBody });
    batch.set(getReferenceAs(userId, `chats/${chatId}/messages/card`), card);
  }
  batch.set(getReferenceAs(userId, 'guideRequests/card'), {
    fromFriendId: userId,
    toUserId: 'owner',
    destination: DESTINATION,
    state: 'sent',
    queuedAt: new Date(),
    at: serverTimestamp(),
    ...overrides,
  });
  return batch.commit();
}

beforeEach(() => seedDocuments(ROLE_DOCUMENTS));

describe('a guide request', () => {
  test('is allowed only for a friend with whom the recipient shares', () =>
    expectAllowedOnlyFor(['friend'], (userId) => sendRequest({}, { userId })));

  test('is allowed until the end of its lifetime', () =>
    assertSucceeds(sendRequest({ queuedAt: new Date(Date.now() - GUIDE_REQUEST_LIFETIME_MS + MINUTE_MS) })));

  test.each([
    ['stopped', { active: false }],
    ['expired', { expiresAt: new Date(Date.now() - MINUTE_MS) }],
  ])('is denied once the recipient’s share has %s', async (_description, changes) => {
    await seedDocuments({ 'locationShares/owner_friend': { ...SHARE, ...changes } });

    await assertFails(sendRequest({}));
  });

  test('is denied without a card', () => assertFails(sendRequest({}, { cardBody: null })));

  test('is denied with a card that was sent earlier', async () => {
    await seedDocuments({
      [`chats/${FRIEND_CHAT_ID}/messages/card`]: { body: CARD_BODY, sentAt: new Date(0) },
    });

    await assertFails(sendRequest({}, { cardBody: null }));
  });

  test('is denied with a card that is not marked as a guide', () =>
    assertFails(sendRequest({}, { cardBody: { ...CARD_BODY, isGuide: false } })));

  test.each([
    ['an extra key', { note: 'hello' }],
    ['a forged sender', { fromFriendId: 'stranger' }],
    ['another place than that on the card', { destination: { ...DESTINATION, lat: 0 } }],
    ['the state started', { state: 'started' }],
    ['a time from the client', { at: new Date(0) }],
    ['a queue time that is a string', { queuedAt: 'now' }],
    ['a queue time a whole lifetime ago', { queuedAt: new Date(Date.now() - GUIDE_REQUEST_LIFETIME_MS) }],
  ])('is denied with %s', (_description, overrides) => assertFails(sendRequest(overrides)));
});
