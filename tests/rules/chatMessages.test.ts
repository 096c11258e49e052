import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { MAX_MESSAGE_LENGTH } from '@/domain/chats/limits';
import { MAX_VIA_POINT_COUNT } from '@/domain/routing/limits';
import { createDirectPlan } from '@/domain/routing/routePlan';
import { createMediaRef } from '@/tests/support/media';
import { createTextContent } from '@/tests/support/messages';
import { getFirestoreAs, seedDocuments } from '@/tests/support/rules';

const CREATED_AT = new Date(1000);
const JOINED_AT = new Date(2000);
const PLACE = { lat: 43.7, lon: 7.4, name: 'Alder Lighthouse' };
const PLAN = createDirectPlan(PLACE, 'drive');
const IMAGE = createMediaRef({ kind: 'image' });
const AUDIO = createMediaRef({ kind: 'audio', durationS: 12 });
const TRACK = { trackId: 'track', title: 'River loop' };

const OUTSIDERS = [
  ['a former member', 'former', {}],
  ['a friend of the owner', 'friend', {}],
  ['a moderator', 'moderator', { moderator: true }],
  ['a signed-out user', null, {}],
];

function createViaPoints(count: number) {
  return Array.from({ length: count }, () => ({ lat: 43.7, lon: 7.4, headingDeg: null }));
}

function getMessagesAs(userId, claims = {}, chatId = 'group') {
  return collection(getFirestoreAs(userId, claims), 'chats', chatId, 'messages');
}

function listMessagesSince(since: Date, userId, claims = {}) {
  return getDocs(query(getMessagesAs(userId, claims), where('sentAt', '>=', since)));
}

function sendMessage({ userId = 'owner', claims = {}, chatId = 'group', id = 'new', fields = {} } = {}) {
  return setDoc(doc(getMessagesAs(userId, claims, chatId), id), {
    chatId,
    clientId: id,
    senderId: userId,
    sentAt: serverTimestamp(),
    ...createTextContent('Hello'),
    ...fields,
  });
}

beforeEach(() =>
  seedDocuments({
    'chats/group': {
      kind: 'group',
      memberIds: ['owner', 'member'],
      joinedAt: { owner: CREATED_AT, member: JOINED_AT },
    },
    'chats/group/messages/early': { senderId: 'former', sentAt: CREATED_AT },
    'chats/group/messages/late': { senderId: 'owner', sentAt: JOINED_AT },
    'chats/direct': { kind: 'direct', memberIds: ['friend', 'owner'], joinedAt: { owner: CREATED_AT } },
    'chats/ended': { kind: 'direct', memberIds: ['former', 'owner'], joinedAt: { owner: CREATED_AT } },
    'chats/ended/messages/old': { senderId: 'former', sentAt: JOINED_AT },
    'friendships/friend_owner': { status: 'accepted' },
  }),
);

describe('reading', () => {
  test('a member reads a message sent as they joined', () =>
    assertSucceeds(getDoc(doc(getMessagesAs('member'), 'late'))));

  test('a member cannot read an earlier message', () =>
    assertFails(getDoc(doc(getMessagesAs('member'), 'early'))));

  test('a member lists messages from their joining', () =>
    assertSucceeds(listMessagesSince(JOINED_AT, 'member')));

  test('a member cannot list from before their joining', () =>
    assertFails(listMessagesSince(CREATED_AT, 'member')));

  test('a member cannot list without a start time', () => assertFails(getDocs(getMessagesAs('member'))));

  test('a former friend still reads the direct chat', () =>
    assertSucceeds(getDoc(doc(getMessagesAs('owner', {}, 'ended'), 'old'))));

  test.each(OUTSIDERS)('%s cannot read a message', (_role, userId, claims) =>
    assertFails(getDoc(doc(getMessagesAs(userId, claims), 'late'))),
  );

  test.each(OUTSIDERS)('%s cannot list messages', (_role, userId, claims) =>
    assertFails(listMessagesSince(JOINED_AT, userId, claims)),
  );
});

describe('sending', () => {
  test('a member sends to the group', () => assertSucceeds(sendMessage({ userId: 'member' })));

  test('a friend sends to the direct chat', () => assertSucceeds(sendMessage({ chatId: 'direct' })));

  test('a former friend cannot send to the direct chat', () => assertFails(sendMessage({ chatId: 'ended' })));

  test.each(OUTSIDERS)('%s cannot send to the group', (_role, userId, claims) =>
    assertFails(sendMessage({ userId, claims })),
  );

  test('a member cannot take the id of a system message', () =>
    assertFails(sendMessage({ id: 'system_trip' })));

  test('the sender cannot send a message twice', () => assertFails(sendMessage({ id: 'late' })));

  test('the sender cannot edit a message', () =>
    assertFails(updateDoc(doc(getMessagesAs('owner'), 'late'), createTextContent('Edited'))));

  test('the sender cannot delete a message', () =>
    assertFails(deleteDoc(doc(getMessagesAs('owner'), 'late'))));

  test.each([
    ['a forged sender', { senderId: 'member' }],
    ['the id of another chat', { chatId: 'direct' }],
    ['a client id that is not its document id', { clientId: 'other' }],
    ['a time from the phone', { sentAt: new Date() }],
    ['an extra key', { isPinned: true }],
  ])('a message with %s is refused', (_description, fields) => assertFails(sendMessage({ fields })));
});

describe('content', () => {
  const VALID_BODIES = [
    ['text', { text: '🏍'.repeat(MAX_MESSAGE_LENGTH) }],
    ['image', { media: IMAGE }],
    ['voice', { media: AUDIO }],
    ['location', { place: PLACE, isGuide: false }],
    ['route', { plan: { ...PLAN, viaPoints: createViaPoints(MAX_VIA_POINT_COUNT) } }],
    ['track', TRACK],
    ['request', { topic: 'guideMe' }],
  ];

  test.each(VALID_BODIES)('a valid %s message is accepted', (kind, body) =>
    assertSucceeds(sendMessage({ fields: { kind, body } })),
  );

  test.each(VALID_BODIES)('a %s body with an extra key is refused', (kind, body) =>
    assertFails(sendMessage({ fields: { kind, body: { ...body, extra: 1 } } })),
  );

  test.each(VALID_BODIES)('a %s body is refused as a system message', (_kind, body) =>
    assertFails(sendMessage({ fields: { kind: 'system', body } })),
  );

  test.each([
    ['an empty text', 'text', { text: '' }],
    ['an oversize text', 'text', { text: 'a'.repeat(MAX_MESSAGE_LENGTH + 1) }],
    ['a text that is a list', 'text', { text: ['a'] }],
    ['an image without a URL', 'image', { media: { ...IMAGE, url: null } }],
    ['an image that is audio', 'image', { media: AUDIO }],
    ['a voice note that is an image', 'voice', { media: IMAGE }],
    ['a place beyond the pole', 'location', { place: { ...PLACE, lat: 91 }, isGuide: false }],
    ['a guide flag that is a string', 'location', { place: PLACE, isGuide: 'yes' }],
    ['a route with an extra key', 'route', { plan: { ...PLAN, extra: 1 } }],
    ['a route to an unnamed place', 'route', { plan: { ...PLAN, destination: { ...PLACE, name: '' } } }],
    ['a route with an unknown mode', 'route', { plan: { ...PLAN, mode: 'fly' } }],
    ['via points that are a string', 'route', { plan: { ...PLAN, viaPoints: 'none' } }],
    [
      'too many via points',
      'route',
      { plan: { ...PLAN, viaPoints: createViaPoints(MAX_VIA_POINT_COUNT + 1) } },
    ],
    ['a motorway option that is a number', 'route', { plan: { ...PLAN, avoidsMotorways: 1 } }],
    ['a toll option that is a number', 'route', { plan: { ...PLAN, avoidsTolls: 1 } }],
    ['a track without an id', 'track', { ...TRACK, trackId: '' }],
    ['a track with an oversize title', 'track', { ...TRACK, title: 'a'.repeat(201) }],
    ['a request with an unknown topic', 'request', { topic: 'payment' }],
  ])('%s is refused', (_description, kind, body) => assertFails(sendMessage({ fields: { kind, body } })));
});
