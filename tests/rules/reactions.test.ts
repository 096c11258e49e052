import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { collectionGroup, deleteDoc, getDoc, getDocs, or, query, setDoc, where } from 'firebase/firestore';

import { MAX_COMMENT_LENGTH } from '@/domain/community/comment';
import {
  expectAllowedOnlyFor,
  getFirestoreAs,
  getReferenceAs,
  listDocumentsAs,
  seedDocuments,
  SIGNED_IN_ROLES,
} from '@/tests/support/rules';

import { COMMENT } from './documents';

function createComment(userId, itemPath, overrides = {}) {
  return setDoc(getReferenceAs(userId, `${itemPath}/comments/${crypto.randomUUID()}`), {
    ...COMMENT,
    authorId: userId,
    ...overrides,
  });
}

function createLike(userId, itemPath, overrides = {}) {
  return setDoc(getReferenceAs(userId, `${itemPath}/likes/${userId}`), { userId, itemPath, ...overrides });
}

describe.each([
  ['posts', 'authorId'],
  ['works', 'ownerId'],
])('under %s', (collectionName, authorField) => {
  const itemPath = `${collectionName}/item`;
  const commentsPath = `${itemPath}/comments`;

  beforeEach(() =>
    seedDocuments({
      [itemPath]: { [authorField]: 'friend', status: 'visible' },
      [`${commentsPath}/visible`]: COMMENT,
      [`${commentsPath}/hidden`]: { ...COMMENT, status: 'hidden' },
    }),
  );

  test('a user lists the comments that are visible or their own', () =>
    assertSucceeds(
      listDocumentsAs(
        'owner',
        commentsPath,
        or(where('status', '==', 'visible'), where('authorId', '==', 'owner')),
      ),
    ));

  test('the item’s author cannot read another user’s hidden comment', () =>
    assertFails(getDoc(getReferenceAs('friend', `${commentsPath}/hidden`))));

  test('the item’s author cannot delete another user’s comment', () =>
    assertFails(deleteDoc(getReferenceAs('friend', `${commentsPath}/visible`))));

  describe.each([
    ['comment', createComment],
    ['like', createLike],
  ])('a %s', (_kind, createReaction) => {
    test('is allowed for every signed-in user', () =>
      expectAllowedOnlyFor(SIGNED_IN_ROLES, (role) => createReaction(role, itemPath)));

    test('is denied for a missing item', () =>
      assertFails(createReaction('owner', `${collectionName}/missing`)));
  });

  test('a comment of the maximum length is allowed', () =>
    assertSucceeds(createComment('owner', itemPath, { body: 'b'.repeat(MAX_COMMENT_LENGTH) })));

  test('a comment with a malformed id is denied', () =>
    assertFails(setDoc(getReferenceAs('owner', `${commentsPath}/a b`), COMMENT)));

  test.each([
    ['an empty body', { body: '' }],
    ['an oversize body', { body: 'b'.repeat(MAX_COMMENT_LENGTH + 1) }],
    ['a body that is a list', { body: ['b'] }],
    ['a status', { status: 'hidden' }],
    ['a time from the client', { createdAt: new Date(0) }],
    ['an extra key', { isPinned: true }],
  ])('a comment with %s is denied', (_description, overrides) =>
    assertFails(createComment('owner', itemPath, overrides)),
  );

  test.each([
    ['a forged user', { userId: 'stranger' }],
    ['another item’s path', { itemPath: 'posts/other' }],
    ['an extra key', { weight: 2 }],
  ])('a like with %s is denied', (_description, overrides) =>
    assertFails(createLike('owner', itemPath, overrides)),
  );
});

test('a comment under another collection is denied', async () => {
  await seedDocuments({ 'tracks/track': { status: 'visible' } });

  await assertFails(createComment('owner', 'tracks/track'));
});

test('only their author lists likes across items', () =>
  expectAllowedOnlyFor(['owner'], (role) =>
    getDocs(query(collectionGroup(getFirestoreAs(role), 'likes'), where('userId', '==', 'owner'))),
  ));
