import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collection, deleteDoc, doc, getDoc, getDocs, setDoc, updateDoc } from 'firebase/firestore';

import { getFirestoreAs, seedDocuments } from '@/tests/support/rules';

const PROFILE = { authSubject: 'owner', publicId: '48K27QPM', nickname: 'Theo', avatarUrl: null };

function getProfileAs(userId, claims = {}) {
  return doc(getFirestoreAs(userId, claims), 'users/owner');
}

beforeEach(() => seedDocuments({ 'users/owner': PROFILE }));

test('a signed-in stranger reads a profile by id', () => assertSucceeds(getDoc(getProfileAs('stranger'))));

test('a signed-out user cannot read a profile', () => assertFails(getDoc(getProfileAs(null))));

test('profiles cannot be listed', () => assertFails(getDocs(collection(getFirestoreAs('owner'), 'users'))));

test('a user cannot create their profile', () =>
  assertFails(setDoc(doc(getFirestoreAs('new'), 'users/new'), PROFILE)));

test('the owner cannot delete their profile', () => assertFails(deleteDoc(getProfileAs('owner'))));

test.each([
  ['a nickname of 2 characters', { nickname: '健二' }],
  ['a nickname of 20 characters', { nickname: 'n'.repeat(20) }],
  ['a nickname of 20 characters outside the basic plane', { nickname: '𠮷'.repeat(20) }],
  ['an avatar URL', { avatarUrl: 'https://media.example.com/owner/avatar.jpg' }],
])('the owner sets %s', (_description, changes) => assertSucceeds(updateDoc(getProfileAs('owner'), changes)));

test.each([
  ['a nickname of 1 character', { nickname: 'n' }],
  ['a nickname of 21 characters', { nickname: 'n'.repeat(21) }],
  ['a nickname that is a list', { nickname: ['a', 'b'] }],
  ['an avatar URL that is a list', { avatarUrl: ['a'] }],
  ['an oversize avatar URL', { avatarUrl: 'u'.repeat(1001) }],
  ['their public ID', { publicId: 'AAAAAAAA' }],
  ['a role', { moderator: true }],
])('the owner cannot set %s', (_description, changes) =>
  assertFails(updateDoc(getProfileAs('owner'), changes)),
);

test.each([
  ['a stranger', 'stranger', {}],
  ['a moderator', 'moderator', { moderator: true }],
  ['a signed-out user', null, {}],
])('%s cannot update a profile', (_role, userId, claims) =>
  assertFails(updateDoc(getProfileAs(userId, claims), { nickname: 'Mara' })),
);

describe.each(['signInCodes', 'rateLimits'])('%s', (collectionName) => {
  const getReference = () => doc(getFirestoreAs('owner', { moderator: true }), collectionName, 'owner');

  test('cannot be read', () => assertFails(getDoc(getReference())));

  test('cannot be listed', () => assertFails(getDocs(getReference().parent)));

  test('cannot be written', () => assertFails(setDoc(getReference(), { count: 0 })));

  test('cannot be deleted', () => assertFails(deleteDoc(getReference())));
});
