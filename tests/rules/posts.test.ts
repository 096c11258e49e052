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

import { createPostFields } from '@/dev/seed/postFields';
import { MAX_POST_BODY_LENGTH, MAX_POST_TITLE_LENGTH } from '@/domain/community/post';
import { MAX_IMAGE_COUNT } from '@/domain/media/limits';
import { createMediaRef } from '@/tests/support/media';
import { getFirestoreAs, seedDocuments } from '@/tests/support/rules';

const IMAGE = createMediaRef();
const VIDEO = createMediaRef({ kind: 'video' });
const OTHER_ROLES = [
  ['a stranger', 'stranger', {}],
  ['a moderator', 'moderator', { moderator: true }],
  ['a signed-out user', null, {}],
];

function getPostAs(userId, postId, claims = {}) {
  return doc(getFirestoreAs(userId, claims), 'posts', postId);
}

function listPostsAs(userId, ...constraints) {
  return getDocs(query(collection(getFirestoreAs(userId), 'posts'), ...constraints));
}

function createPost(overrides, reference = getPostAs('author', 'new')) {
  return setDoc(reference, createPostFields('author', { createdAt: serverTimestamp(), ...overrides }));
}

function editPost(changes, reference = getPostAs('author', 'visible')) {
  return updateDoc(reference, { title: 'Edited', editedAt: serverTimestamp(), ...changes });
}

beforeEach(() =>
  seedDocuments({
    'posts/visible': createPostFields('author'),
    'posts/hidden': createPostFields('author', { status: 'hidden' }),
    'deletedPosts/deleted': {},
  }),
);

describe('reading', () => {
  test('a stranger reads a visible post', () => assertSucceeds(getDoc(getPostAs('stranger', 'visible'))));

  test('the author reads their hidden post', () => assertSucceeds(getDoc(getPostAs('author', 'hidden'))));

  test('a signed-in user learns that a post is absent', () =>
    assertSucceeds(getDoc(getPostAs('author', 'new'))));

  test.each(['visible', 'new'])('a signed-out user cannot read the %s post', (postId) =>
    assertFails(getDoc(getPostAs(null, postId))),
  );

  test('a stranger lists visible posts', () =>
    assertSucceeds(listPostsAs('stranger', where('status', '==', 'visible'))));

  test('the author lists all their posts', () =>
    assertSucceeds(listPostsAs('author', where('authorId', '==', 'author'))));

  test('a stranger cannot list hidden posts', () =>
    assertFails(listPostsAs('stranger', where('authorId', '==', 'author'))));

  test('a signed-out user cannot list posts', () =>
    assertFails(listPostsAs(null, where('status', '==', 'visible'))));
});

describe.each([
  ['create', createPost],
  ['edit', editPost],
])('the author tries to %s a post', (_operation, writePost) => {
  test.each([
    ['one video', { media: [VIDEO] }],
    ['an empty body', { body: '' }],
    [
      'every field at its limit',
      {
        title: '🏍'.repeat(MAX_POST_TITLE_LENGTH),
        body: 'b'.repeat(MAX_POST_BODY_LENGTH),
        media: Array(MAX_IMAGE_COUNT).fill(IMAGE),
        trackId: 'track',
      },
    ],
  ])('with %s and succeeds', (_description, fields) => assertSucceeds(writePost(fields)));

  test.each([
    ['an unknown category', { category: 'works' }],
    ['an empty title', { title: '' }],
    ['an oversize title', { title: 't'.repeat(MAX_POST_TITLE_LENGTH + 1) }],
    ['an oversize body', { body: 'b'.repeat(MAX_POST_BODY_LENGTH + 1) }],
    ['a body that is a number', { body: 1 }],
    ['a track id that is a path', { trackId: 'track/places/place' }],
    ['too many images', { media: Array(MAX_IMAGE_COUNT + 1).fill(IMAGE) }],
    ['a malformed image', { media: [{ kind: 'image' }] }],
    ['an audio clip', { media: [createMediaRef({ kind: 'audio' })] }],
    ['a forged author', { authorId: 'stranger' }],
    ['a status', { status: 'hidden' }],
    ['a like count', { likeCount: 1 }],
    ['a comment count', { commentCount: 1 }],
    ['a forged creation time', { createdAt: new Date(0) }],
    ['a forged edit time', { editedAt: new Date(0) }],
    ['an extra key', { isPinned: true }],
  ])('with %s and fails', (_description, fields) => assertFails(writePost(fields)));
});

test.each([...Array(MAX_IMAGE_COUNT).keys()])('a video cannot be among images, at index %d', (index) =>
  assertFails(createPost({ media: Array(MAX_IMAGE_COUNT).fill(IMAGE).with(index, VIDEO) })),
);

test('a post cannot have an id that links cannot carry', () =>
  assertFails(createPost({}, getPostAs('author', 'a b'))));

test('the id of a deleted post cannot be reused', () =>
  assertFails(createPost({}, getPostAs('author', 'deleted'))));

test('a tombstone cannot be removed', () =>
  assertFails(deleteDoc(doc(getFirestoreAs('author'), 'deletedPosts/deleted'))));

test('the author cannot edit a hidden post', () => assertFails(editPost({}, getPostAs('author', 'hidden'))));

test('the author cannot overwrite a hidden post', () =>
  assertFails(createPost({}, getPostAs('author', 'hidden'))));

test('the author cannot delete a post without the server', () =>
  assertFails(deleteDoc(getPostAs('author', 'visible'))));

describe.each(OTHER_ROLES)('%s', (_role, userId, claims) => {
  test('cannot read a hidden post', () => assertFails(getDoc(getPostAs(userId, 'hidden', claims))));

  test('cannot post as the author', () => assertFails(createPost({}, getPostAs(userId, 'new', claims))));

  test('cannot edit a post', () => assertFails(editPost({}, getPostAs(userId, 'visible', claims))));

  test('cannot delete a post', () => assertFails(deleteDoc(getPostAs(userId, 'visible', claims))));
});
