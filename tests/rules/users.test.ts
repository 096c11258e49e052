import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collectionGroup, getDocs, query, setDoc, updateDoc, where } from 'firebase/firestore';

import { MAX_NICKNAME_LENGTH, MIN_NICKNAME_LENGTH } from '@/domain/users/userProfile';
import { getFirestoreAs, getReferenceAs, seedDocuments } from '@/tests/support/rules';

import { PROFILE } from './documents';

describe('a profile', () => {
  const updateProfile = (changes) => updateDoc(getReferenceAs('owner', 'users/owner'), changes);

  beforeEach(() => seedDocuments({ 'users/owner': PROFILE }));

  test.each([
    ['the shortest nickname', { nickname: '健'.repeat(MIN_NICKNAME_LENGTH) }],
    ['the longest nickname', { nickname: 'n'.repeat(MAX_NICKNAME_LENGTH) }],
    ['the longest nickname in surrogate pairs', { nickname: '𠮷'.repeat(MAX_NICKNAME_LENGTH) }],
    ['the longest avatar URL', { avatarUrl: 'u'.repeat(1000) }],
  ])('is allowed with %s', (_description, changes) => assertSucceeds(updateProfile(changes)));

  test.each([
    ['an undersize nickname', { nickname: 'n'.repeat(MIN_NICKNAME_LENGTH - 1) }],
    ['an oversize nickname', { nickname: 'n'.repeat(MAX_NICKNAME_LENGTH + 1) }],
    ['a nickname that is a list', { nickname: ['a', 'b'] }],
    ['an avatar URL that is a list', { avatarUrl: ['a'] }],
    ['an oversize avatar URL', { avatarUrl: 'u'.repeat(1001) }],
    ['a changed public ID', { publicId: 'AAAAAAAA' }],
    ['a role', { moderator: true }],
  ])('is denied with %s', (_description, changes) => assertFails(updateProfile(changes)));
});

describe('a chat state', () => {
  const writeState = (fields) => setDoc(getReferenceAs('owner', 'users/owner/chatStates/group'), fields);

  test('is allowed with only a read marker', () => assertSucceeds(writeState({ lastReadAt: new Date() })));

  test.each([
    ['an extra key', { isPinned: true }],
    ['a read marker that is a number', { lastReadAt: 1 }],
    ['a mute setting that is a string', { isMuted: 'yes' }],
  ])('is denied with %s', (_description, fields) => assertFails(writeState(fields)));
});

test('a user cannot query who has blocked them', () =>
  assertFails(
    getDocs(query(collectionGroup(getFirestoreAs('owner'), 'blocks'), where('blockedId', '==', 'owner'))),
  ));
