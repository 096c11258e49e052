import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { getDoc, setDoc, where } from 'firebase/firestore';

import { MAX_MESSAGE_LENGTH } from '@/domain/chats/limits';
import { MAX_PLACE_NAME_LENGTH } from '@/domain/geo/coordinate';
import { MAX_VIA_POINT_COUNT } from '@/domain/routing/limits';
import { createDirectPlan } from '@/domain/routing/routePlan';
import { createMediaRef } from '@/tests/support/media';
import { expectAllowedOnlyFor, getReferenceAs, listDocumentsAs, seedDocuments } from '@/tests/support/rules';

import {
  createMessageFields,
  DESTINATION,
  FORMER_FRIEND_CHAT_ID,
  FRIEND_CHAT_ID,
  JOINED_AT,
  ROLE_DOCUMENTS,
} from './documents';

const PLAN = createDirectPlan(DESTINATION, 'drive');
const IMAGE = createMediaRef({ kind: 'image' });
const AUDIO = createMediaRef({ kind: 'audio' });
const TRACK_BODY = { trackId: 'track', title: 't'.repeat(MAX_PLACE_NAME_LENGTH) };

function createViaPoints(count: number) {
  return Array(count).fill({ lat: 43.7, lon: 7.4, headingDeg: null });
}

function sendMessage(overrides, { userId = 'owner', chatId = 'group', id = crypto.randomUUID() } = {}) {
  const fields = createMessageFields(chatId, id, { senderId: userId, ...overrides });
  return setDoc(getReferenceAs(userId, `chats/${chatId}/messages/${id}`), fields);
}

beforeEach(() => seedDocuments(ROLE_DOCUMENTS));

describe('reading', () => {
  const beforeJoining = new Date(JOINED_AT.getTime() - 1);

  test('a member cannot read a message from before their joining', async () => {
    await seedDocuments({ 'chats/group/messages/early': { sentAt: beforeJoining } });

    await assertFails(getDoc(getReferenceAs('member', 'chats/group/messages/early')));
  });

  test('a member cannot list messages from before their joining', () =>
    assertFails(listDocumentsAs('member', 'chats/group/messages', where('sentAt', '>=', beforeJoining))));

  test('a former member cannot read their own message', () =>
    assertFails(getDoc(getReferenceAs('formerMember', 'chats/group/messages/farewell'))));
});

describe('sending', () => {
  test.each([
    ['group', ['owner', 'member']],
    [FRIEND_CHAT_ID, ['owner', 'friend']],
    [FORMER_FRIEND_CHAT_ID, []],
  ])('to %s is allowed only for %j', (chatId, roles) =>
    expectAllowedOnlyFor(roles, (userId) => sendMessage({}, { userId, chatId })),
  );

  test('is denied with the id of a system message', () =>
    assertFails(sendMessage({}, { id: 'system_trip' })));

  test.each([
    ['a forged sender', { senderId: 'member' }],
    ['the id of another chat', { chatId: FRIEND_CHAT_ID }],
    ['a client id that is not the document id', { clientId: 'other' }],
    ['a time from the client', { sentAt: new Date() }],
    ['an extra key', { isPinned: true }],
  ])('is denied with %s', (_description, overrides) => assertFails(sendMessage(overrides)));
});

describe('content', () => {
  const VALID_BODIES = [
    ['text', { text: '🏍'.repeat(MAX_MESSAGE_LENGTH) }],
    ['image', { media: IMAGE }],
    ['voice', { media: AUDIO }],
    ['location', { place: DESTINATION, isGuide: false }],
    ['route', { plan: { ...PLAN, viaPoints: createViaPoints(MAX_VIA_POINT_COUNT) } }],
    ['track', TRACK_BODY],
    ['request', { topic: 'guideMe' }],
  ];

  test.each(VALID_BODIES)('a valid %s message is allowed', (kind, body) =>
    assertSucceeds(sendMessage({ kind, body })),
  );

  test('a request to share back is allowed', () =>
    assertSucceeds(sendMessage({ kind: 'request', body: { topic: 'shareBack' } })));

  test.each(VALID_BODIES)('a %s body with an extra key is denied', (kind, body) =>
    assertFails(sendMessage({ kind, body: { ...body, extra: 1 } })),
  );

  test.each(VALID_BODIES)('a %s body is denied as a system message', (_kind, body) =>
    assertFails(sendMessage({ kind: 'system', body })),
  );

  test.each([
    ['an empty text', 'text', { text: '' }],
    ['an oversize text', 'text', { text: 'a'.repeat(MAX_MESSAGE_LENGTH + 1) }],
    ['a text that is a list', 'text', { text: ['a'] }],
    ['an image without a URL', 'image', { media: { ...IMAGE, url: null } }],
    ['an image that is audio', 'image', { media: AUDIO }],
    ['a voice note that is an image', 'voice', { media: IMAGE }],
    ['a latitude over 90', 'location', { place: { ...DESTINATION, lat: 91 }, isGuide: false }],
    ['a guide flag that is a string', 'location', { place: DESTINATION, isGuide: 'yes' }],
    ['a track id that is a path', 'track', { ...TRACK_BODY, trackId: 'track/places/place' }],
    ['an oversize track title', 'track', { ...TRACK_BODY, title: `${TRACK_BODY.title}t` }],
    ['an unknown request topic', 'request', { topic: 'payment' }],
  ])('%s is denied', (_description, kind, body) => assertFails(sendMessage({ kind, body })));

  test.each([
    ['an extra key', { extra: 1 }],
    ['an unnamed destination', { destination: { ...DESTINATION, name: '' } }],
    ['an unknown mode', { mode: 'fly' }],
    ['via points that are a string', { viaPoints: 'none' }],
    ['too many via points', { viaPoints: createViaPoints(MAX_VIA_POINT_COUNT + 1) }],
    ['a motorway option that is a number', { avoidsMotorways: 1 }],
    ['a toll option that is a number', { avoidsTolls: 1 }],
  ])('a route plan with %s is denied', (_description, changes) =>
    assertFails(sendMessage({ kind: 'route', body: { plan: { ...PLAN, ...changes } } })),
  );
});
