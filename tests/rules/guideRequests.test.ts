import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  updateDoc,
  where,
  writeBatch,
} from 'firebase/firestore';

import { getDirectChatId } from '@/domain/chats/chat';
import { GUIDE_REQUEST_LIFETIME_MS } from '@/domain/sharing/guideRequest';
import { createShare } from '@/domain/sharing/locationShare';
import { MINUTE_MS } from '@/domain/time';
import { getFirestoreAs, seedDocuments } from '@/tests/support/rules';

const CHAT_ID = getDirectChatId('guide', 'recipient');
const CARD_PATH = `chats/${CHAT_ID}/messages/card`;
const REQUEST_PATH = 'guideRequests/card';
const SHARE_PATH = 'locationShares/recipient_guide';
const SHARE = createShare('recipient', 'guide', 'oneHour', Date.now());
const DESTINATION = { lat: 38.5, lon: -12.5, name: 'Alder Lighthouse' };
const CARD = {
  chatId: CHAT_ID,
  clientId: 'card',
  senderId: 'guide',
  sentAt: serverTimestamp(),
  kind: 'location',
  body: { place: DESTINATION, isGuide: true },
};
const OUTSIDERS = [
  ['a stranger', 'stranger', {}],
  ['a moderator', 'moderator', { moderator: true }],
  ['a signed-out user', null, {}],
];
const ALL_ROLES = [['the guide', 'guide', {}], ['the recipient', 'recipient', {}], ...OUTSIDERS];

function createRequest(changes = {}) {
  const users = { fromFriendId: 'guide', toUserId: 'recipient' };
  return {
    ...users,
    destination: DESTINATION,
    state: 'sent',
    queuedAt: new Date(),
    at: serverTimestamp(),
    ...changes,
  };
}

function sendRequest(changes = {}, { card = CARD, firestore = getFirestoreAs('guide') } = {}) {
  const batch = writeBatch(firestore);
  if (card) batch.set(doc(firestore, CARD_PATH), card);
  return batch.set(doc(firestore, REQUEST_PATH), createRequest(changes)).commit();
}

function listRecipientRequests(firestore) {
  return getDocs(query(collection(firestore, 'guideRequests'), where('toUserId', '==', 'recipient')));
}

describe('creating a guide request', () => {
  beforeEach(() =>
    seedDocuments({
      'friendships/guide_recipient': { status: 'accepted' },
      [`chats/${CHAT_ID}`]: { kind: 'direct', memberIds: ['guide', 'recipient'] },
      [SHARE_PATH]: SHARE,
    }),
  );

  it('allows a friend with whom the recipient shares, in one batch with the card', async () => {
    await assertSucceeds(sendRequest());
  });

  it('allows a request that was queued a minute short of its lifetime ago', async () => {
    await assertSucceeds(
      sendRequest({ queuedAt: new Date(Date.now() - GUIDE_REQUEST_LIFETIME_MS + MINUTE_MS) }),
    );
  });

  it.each([
    ['stopped', { active: false }],
    ['expired', { expiresAt: new Date(Date.now() - MINUTE_MS) }],
  ])('denies it once the recipient’s share has %s', async (_description, changes) => {
    await seedDocuments({ [SHARE_PATH]: { ...SHARE, ...changes } });
    await assertFails(sendRequest());
  });

  it.each(OUTSIDERS)('denies %s', async (_role, userId, claims) => {
    await assertFails(
      sendRequest({ fromFriendId: userId }, { card: null, firestore: getFirestoreAs(userId, claims) }),
    );
  });

  it('denies it without a card', async () => {
    await assertFails(sendRequest({}, { card: null }));
  });

  it('denies it for a card that was sent earlier', async () => {
    await seedDocuments({ [CARD_PATH]: { ...CARD, sentAt: new Date(0) } });
    await assertFails(sendRequest({}, { card: null }));
  });

  it('denies it for a card that is not marked as a guide', async () => {
    await assertFails(sendRequest({}, { card: { ...CARD, body: { place: DESTINATION, isGuide: false } } }));
  });

  it.each([
    ['an extra key', { note: 'hello' }],
    ['a forged sender', { fromFriendId: 'stranger' }],
    ['another place than that on the card', { destination: { ...DESTINATION, lat: 0 } }],
    ['an oversize name', { destination: { ...DESTINATION, name: 'a'.repeat(201) } }],
    ['the state started', { state: 'started' }],
    ['a time from the client', { at: new Date(0) }],
    ['a queue time of the wrong type', { queuedAt: 'now' }],
    ['a queue time a whole lifetime ago', { queuedAt: new Date(Date.now() - GUIDE_REQUEST_LIFETIME_MS) }],
  ])('denies %s', async (_description, changes) => {
    await assertFails(sendRequest(changes));
  });
});

describe('an existing guide request', () => {
  beforeEach(() => seedDocuments({ [REQUEST_PATH]: createRequest() }));

  it.each(['guide', 'recipient'])('can be read by the %s', async (userId) => {
    await assertSucceeds(getDoc(doc(getFirestoreAs(userId), REQUEST_PATH)));
  });

  it('can be listed by the recipient', async () => {
    await assertSucceeds(listRecipientRequests(getFirestoreAs('recipient')));
  });

  it.each(OUTSIDERS)('cannot be read by %s', async (_role, userId, claims) => {
    await assertFails(getDoc(doc(getFirestoreAs(userId, claims), REQUEST_PATH)));
  });

  it.each([['the guide', 'guide', {}], ...OUTSIDERS])(
    'does not let %s list the recipient’s requests',
    async (_role, userId, claims) => {
      await assertFails(listRecipientRequests(getFirestoreAs(userId, claims)));
    },
  );

  it.each(ALL_ROLES)('cannot be updated by %s', async (_role, userId, claims) => {
    await assertFails(updateDoc(doc(getFirestoreAs(userId, claims), REQUEST_PATH), { state: 'started' }));
  });

  it.each(ALL_ROLES)('cannot be deleted by %s', async (_role, userId, claims) => {
    await assertFails(deleteDoc(doc(getFirestoreAs(userId, claims), REQUEST_PATH)));
  });
});
