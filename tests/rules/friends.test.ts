import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { createFriendRequest } from '@/domain/friends/friendship';
import { getFirestoreAs, seedDocuments } from '@/tests/support/rules';

const ROLES = ['theo', 'mara', 'stranger', 'moderator', 'signedOut'];

/** Documents that only the server writes. Each concerns Theo, and some also Mara. */
const DOCUMENTS = [
  {
    path: 'friendships/mara_theo',
    fields: createFriendRequest('theo', 'mara', new Date()),
    readers: ['theo', 'mara'],
  },
  { path: 'users/theo/blocks/mara', fields: { blockerId: 'theo', blockedId: 'mara' }, readers: ['theo'] },
  {
    path: 'groupInvites/group_mara',
    fields: { inviterId: 'theo', inviteeId: 'mara' },
    readers: ['theo', 'mara'],
  },
  { path: 'radarSessions/theo', fields: { userId: 'theo' }, readers: [] },
  { path: 'pushTokens/theo', fields: { userId: 'theo' }, readers: [] },
  { path: 'userSearch/theo', fields: { nickname: 'Theo' }, readers: [] },
  { path: 'accountDeletions/theo', fields: { dueAt: new Date() }, readers: [] },
];

function getFirestoreOf(role) {
  return getFirestoreAs(role === 'signedOut' ? null : role, { moderator: role === 'moderator' });
}

function listDocuments(role, path, ...filters) {
  return getDocs(query(collection(getFirestoreOf(role), path), ...filters));
}

/** Returns the roles for which `operation` is allowed. */
async function listAllowedRoles(operation) {
  const results = await Promise.allSettled(ROLES.map((role) => operation(getFirestoreOf(role))));
  return ROLES.filter((_role, index) => results[index].reason?.code !== 'permission-denied');
}

describe.each(DOCUMENTS)('$path', ({ path, fields, readers }) => {
  test('cannot be created', async () => {
    expect(await listAllowedRoles((firestore) => setDoc(doc(firestore, path), fields))).toEqual([]);
  });

  describe('once it exists', () => {
    beforeEach(() => seedDocuments({ [path]: fields }));

    test(`is read by [${readers}] only`, async () => {
      expect(await listAllowedRoles((firestore) => getDoc(doc(firestore, path)))).toEqual(readers);
    });

    test('cannot be updated', async () => {
      expect(
        await listAllowedRoles((firestore) => updateDoc(doc(firestore, path), { status: 'accepted' })),
      ).toEqual([]);
    });

    test('cannot be deleted', async () => {
      expect(await listAllowedRoles((firestore) => deleteDoc(doc(firestore, path)))).toEqual([]);
    });
  });
});

test.each(['friendships', 'groupInvites', 'radarSessions', 'pushTokens', 'userSearch', 'accountDeletions'])(
  'nobody lists all of %s',
  async (path) => {
    expect(await listAllowedRoles((firestore) => getDocs(collection(firestore, path)))).toEqual([]);
  },
);

describe.each([
  ['friendships', 'friendships', [where('memberIds', 'array-contains', 'theo')]],
  ['blocks', 'users/theo/blocks', []],
  ['received invitations', 'groupInvites', [where('inviteeId', '==', 'theo')]],
  ['sent invitations', 'groupInvites', [where('inviterId', '==', 'theo')]],
])('the %s of a user', (_description, path, filters) => {
  test('are listed by that user', () => assertSucceeds(listDocuments('theo', path, ...filters)));

  test.each(ROLES.slice(1))('are not listed by %s', (role) =>
    assertFails(listDocuments(role, path, ...filters)),
  );
});

test('a user cannot query who has blocked them', () =>
  assertFails(
    getDocs(query(collectionGroup(getFirestoreOf('mara'), 'blocks'), where('blockedId', '==', 'mara'))),
  ));
