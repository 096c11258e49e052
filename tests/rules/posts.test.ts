import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { getDoc, serverTimestamp, setDoc, updateDoc } from 'firebase/firestore';

import { POST_CATEGORIES } from '@/domain/community/feedTab';
import { MAX_POST_BODY_LENGTH, MAX_POST_TITLE_LENGTH } from '@/domain/community/post';
import { MAX_IMAGE_COUNT } from '@/domain/media/limits';
import { createMediaRef } from '@/tests/support/media';
import { expectAllowedOnlyFor, getReferenceAs, seedDocuments, SIGNED_IN_ROLES } from '@/tests/support/rules';

import { POST } from './documents';

const IMAGE = createMediaRef();
const VIDEO = createMediaRef({ kind: 'video' });

function createPost(overrides, path = 'posts/new') {
  return setDoc(getReferenceAs('owner', path), { ...POST, ...overrides });
}

function editPost(changes) {
  return updateDoc(getReferenceAs('owner', 'posts/visible'), { editedAt: serverTimestamp(), ...changes });
}

beforeEach(() =>
  seedDocuments({
    'posts/visible': POST,
    'posts/hidden': { ...POST, status: 'hidden' },
    'deletedPosts/deleted': {},
  }),
);

describe.each([
  ['creating', createPost],
  ['editing', editPost],
])('%s a post', (_operation, writePost) => {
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
  ])('is allowed with %s', (_description, fields) => assertSucceeds(writePost(fields)));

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
    ['a creation time from the client', { createdAt: new Date(0) }],
    ['an edit time from the client', { editedAt: new Date(0) }],
    ['an extra key', { isPinned: true }],
  ])('is denied with %s', (_description, fields) => assertFails(writePost(fields)));
});

test.each(POST_CATEGORIES)('a post is allowed in the category %s', (category) =>
  assertSucceeds(createPost({ category })),
);

test.each([...Array(MAX_IMAGE_COUNT).keys()])('a video among images is denied at index %d', (index) =>
  assertFails(createPost({ media: Array(MAX_IMAGE_COUNT).fill(IMAGE).with(index, VIDEO) })),
);

test('a post cannot have a malformed id', () => assertFails(createPost({}, 'posts/a b')));

test.each(['deleted', 'hidden'])('the id of a %s post cannot be reused', (postId) =>
  assertFails(createPost({}, `posts/${postId}`)),
);

test('only a signed-in user looks up an unused post id', () =>
  expectAllowedOnlyFor(SIGNED_IN_ROLES, (role) => getDoc(getReferenceAs(role, 'posts/new'))));
