import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { getFirestoreAs, seedDocuments } from '@/tests/support/rules';

const SESSION = { chatId: 'group', leaderId: 'leader', memberIds: ['leader', 'member'], state: 'active' };

function getSessionAs(userId, claims = {}) {
  return doc(getFirestoreAs(userId, claims), 'teamSessions/trip');
}

beforeEach(() =>
  seedDocuments({
    'chats/group': { kind: 'group', memberIds: ['leader', 'member', 'invitee'] },
    'teamSessions/trip': SESSION,
  }),
);

test.each(['leader', 'member', 'invitee'])('the %s reads the session of their chat', (userId) =>
  assertSucceeds(getDoc(getSessionAs(userId))),
);

test.each([
  ['a stranger', 'stranger', {}],
  ['a moderator', 'moderator', { moderator: true }],
  ['a signed-out user', null, {}],
])('%s cannot read a session', (_role, userId, claims) => assertFails(getDoc(getSessionAs(userId, claims))));

test('a former member of the chat cannot read its session', async () => {
  await seedDocuments({ 'chats/group': { kind: 'group', memberIds: ['leader'] } });

  await assertFails(getDoc(getSessionAs('member')));
});

describe.each([
  ['the leader', 'leader', {}],
  ['a member', 'member', {}],
  ['a moderator', 'moderator', { moderator: true }],
])('%s', (_role, userId, claims) => {
  const getSessions = () => collection(getFirestoreAs(userId, claims), 'teamSessions');

  test('cannot list sessions', () =>
    assertFails(getDocs(query(getSessions(), where('chatId', '==', 'group')))));

  test('cannot create a session', () => assertFails(setDoc(doc(getSessions(), 'other'), SESSION)));

  test('cannot update a session', () =>
    assertFails(updateDoc(getSessionAs(userId, claims), { state: 'ended' })));

  test('cannot delete a session', () => assertFails(deleteDoc(getSessionAs(userId, claims))));
});
