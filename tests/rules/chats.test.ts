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

const CHAT = { kind: 'group', name: 'Coast weekend', ownerId: 'owner', memberIds: ['owner', 'member'] };
const STATE_PATH = 'users/owner/chatStates/group';

const OUTSIDERS = [
  ['a former member', 'former', {}],
  ['a moderator', 'moderator', { moderator: true }],
  ['a signed-out user', null, {}],
];

beforeEach(() => seedDocuments({ 'chats/group': CHAT, [STATE_PATH]: { isMuted: false } }));

describe('chats', () => {
  function listChatsOf(memberId, firestore) {
    return getDocs(query(collection(firestore, 'chats'), where('memberIds', 'array-contains', memberId)));
  }

  test('a member reads the chat', () => assertSucceeds(getDoc(doc(getFirestoreAs('member'), 'chats/group'))));

  test('a member lists their chats', () => assertSucceeds(listChatsOf('member', getFirestoreAs('member'))));

  test.each(OUTSIDERS)('%s cannot read the chat', (_role, userId, claims) =>
    assertFails(getDoc(doc(getFirestoreAs(userId, claims), 'chats/group'))),
  );

  test.each(OUTSIDERS)('%s cannot list the chats of a member', (_role, userId, claims) =>
    assertFails(listChatsOf('member', getFirestoreAs(userId, claims))),
  );

  test('a user cannot create a chat', () =>
    assertFails(setDoc(doc(getFirestoreAs('owner'), 'chats/new'), CHAT)));

  test('the owner cannot update the chat', () =>
    assertFails(updateDoc(doc(getFirestoreAs('owner'), 'chats/group'), { name: 'Renamed' })));

  test('the owner cannot delete the chat', () =>
    assertFails(deleteDoc(doc(getFirestoreAs('owner'), 'chats/group'))));
});

describe('chat states', () => {
  const OTHER_USERS = [['another member', 'member', {}], ...OUTSIDERS];
  const getStateAs = (userId, claims = {}) => doc(getFirestoreAs(userId, claims), STATE_PATH);

  test('the owner lists their states', () => assertSucceeds(getDocs(getStateAs('owner').parent)));

  test('the owner creates a state with only a read marker', () =>
    assertSucceeds(setDoc(doc(getStateAs('owner').parent, 'other'), { lastReadAt: new Date() })));

  test('the owner mutes a chat', () => assertSucceeds(updateDoc(getStateAs('owner'), { isMuted: true })));

  test.each([
    ['an extra key', { isPinned: true }],
    ['a read marker that is a number', { lastReadAt: 1 }],
    ['a mute setting that is a string', { isMuted: 'yes' }],
  ])('the owner cannot set %s', (_description, changes) =>
    assertFails(updateDoc(getStateAs('owner'), changes)),
  );

  test('the owner cannot delete a state', () => assertFails(deleteDoc(getStateAs('owner'))));

  test.each(OTHER_USERS)('%s cannot read a state', (_role, userId, claims) =>
    assertFails(getDoc(getStateAs(userId, claims))),
  );

  test.each(OTHER_USERS)('%s cannot write a state', (_role, userId, claims) =>
    assertFails(setDoc(getStateAs(userId, claims), { isMuted: true })),
  );
});
