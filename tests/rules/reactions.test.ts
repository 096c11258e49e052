import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import {
  collection,
  collectionGroup,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  or,
  query,
  serverTimestamp,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import { MAX_COMMENT_LENGTH } from '@/domain/community/comment';
import { getFirestoreAs, seedDocuments } from '@/tests/support/rules';

const COMMENT = {
  authorId: 'reader',
  body: 'Well worth it.',
  status: 'visible',
  createdAt: serverTimestamp(),
};

function getReferenceAs(userId, path) {
  return doc(getFirestoreAs(userId, { moderator: userId === 'moderator' }), path);
}

function createComment(userId, itemPath, overrides = {}) {
  return setDoc(getReferenceAs(userId, `${itemPath}/comments/new`), { ...COMMENT, ...overrides });
}

function createLike(userId, itemPath, overrides = {}) {
  return setDoc(getReferenceAs(userId, `${itemPath}/likes/reader`), {
    userId: 'reader',
    itemPath,
    ...overrides,
  });
}

describe.each([
  ['posts', 'authorId'],
  ['works', 'ownerId'],
])('under %s', (collectionName, authorField) => {
  const itemPath = `${collectionName}/visible`;
  const hiddenItemPath = `${collectionName}/hidden`;
  const commentPath = `${itemPath}/comments/visible`;
  const hiddenCommentPath = `${itemPath}/comments/hidden`;

  function listCommentsAs(userId, ...constraints) {
    return getDocs(query(collection(getFirestoreAs(userId), `${itemPath}/comments`), ...constraints));
  }

  beforeEach(() =>
    seedDocuments({
      [itemPath]: { [authorField]: 'owner', status: 'visible' },
      [hiddenItemPath]: { [authorField]: 'owner', status: 'hidden' },
      [commentPath]: COMMENT,
      [hiddenCommentPath]: { ...COMMENT, status: 'hidden' },
      [`${hiddenItemPath}/comments/visible`]: COMMENT,
    }),
  );

  test('a user lists the comments that are visible or their own', () =>
    assertSucceeds(
      listCommentsAs('reader', or(where('status', '==', 'visible'), where('authorId', '==', 'reader'))),
    ));

  test('hidden comments cannot be listed', () => assertFails(listCommentsAs('owner')));

  test('a signed-out user cannot read a comment', () =>
    assertFails(getDoc(getReferenceAs(null, commentPath))));

  test('the owner reads the comments of their hidden item', () =>
    assertSucceeds(getDoc(getReferenceAs('owner', `${hiddenItemPath}/comments/visible`))));

  test('a stranger cannot read the comments of a hidden item', () =>
    assertFails(getDoc(getReferenceAs('stranger', `${hiddenItemPath}/comments/visible`))));

  test('a user writes a comment of the maximum length', () =>
    assertSucceeds(createComment('reader', itemPath, { body: 'b'.repeat(MAX_COMMENT_LENGTH) })));

  test.each([
    ['an empty body', { body: '' }],
    ['an oversize body', { body: 'b'.repeat(MAX_COMMENT_LENGTH + 1) }],
    ['a body that is a list', { body: ['b'] }],
    ['a status', { status: 'hidden' }],
    ['a forged time', { createdAt: new Date(0) }],
    ['an extra key', { isPinned: true }],
  ])('a comment cannot have %s', (_description, overrides) =>
    assertFails(createComment('reader', itemPath, overrides)),
  );

  test('its author deletes a comment', () =>
    assertSucceeds(deleteDoc(getReferenceAs('reader', commentPath))));

  test('its author cannot delete a hidden comment', () =>
    assertFails(deleteDoc(getReferenceAs('reader', hiddenCommentPath))));

  test('its author cannot unhide a comment', () =>
    assertFails(updateDoc(getReferenceAs('reader', hiddenCommentPath), { status: 'visible' })));

  test('a like can be replayed', async () => {
    await createLike('reader', itemPath);

    await assertSucceeds(createLike('reader', itemPath));
  });

  test('a user removes their like', () =>
    assertSucceeds(deleteDoc(getReferenceAs('reader', `${itemPath}/likes/reader`))));

  test.each([
    ['a forged user', { userId: 'stranger' }],
    ['another item’s path', { itemPath: hiddenItemPath }],
    ['an extra key', { weight: 2 }],
  ])('a like cannot have %s', (_description, overrides) =>
    assertFails(createLike('reader', itemPath, overrides)),
  );

  describe.each(['hidden', 'absent'])('an item that is %s', (itemId) => {
    test('takes no comment', () => assertFails(createComment('reader', `${collectionName}/${itemId}`)));

    test('takes no like', () => assertFails(createLike('reader', `${collectionName}/${itemId}`)));
  });

  describe.each(['owner', 'stranger', 'moderator', null])('the user %s', (userId) => {
    test('cannot read another’s hidden comment', () =>
      assertFails(getDoc(getReferenceAs(userId, hiddenCommentPath))));

    test('cannot comment as another', () => assertFails(createComment(userId, itemPath)));

    test('cannot edit another’s comment', () =>
      assertFails(updateDoc(getReferenceAs(userId, commentPath), { body: 'No' })));

    test('cannot delete another’s comment', () =>
      assertFails(deleteDoc(getReferenceAs(userId, commentPath))));

    test('cannot like as another', () => assertFails(createLike(userId, itemPath)));

    test('cannot remove another’s like', () =>
      assertFails(deleteDoc(getReferenceAs(userId, `${itemPath}/likes/reader`))));
  });
});

test('a document of another collection takes no comment', async () => {
  await seedDocuments({ 'tracks/track': { status: 'visible' } });

  await assertFails(createComment('reader', 'tracks/track'));
});

describe('listing likes', () => {
  function listReaderLikesAs(userId) {
    return getDocs(query(collectionGroup(getFirestoreAs(userId), 'likes'), where('userId', '==', 'reader')));
  }

  test('a user lists their own', () => assertSucceeds(listReaderLikesAs('reader')));

  test.each(['stranger', null])('the user %s cannot list another’s', (userId) =>
    assertFails(listReaderLikesAs(userId)),
  );
});
