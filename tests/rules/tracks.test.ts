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
  writeBatch,
} from 'firebase/firestore';

import { getFirestoreAs, seedDocuments } from '@/tests/support/rules';

const TRACK = {
  ownerId: 'owner',
  title: 'River loop',
  source: 'recorded',
  mode: 'walk',
  distanceM: 300,
  durationS: 200,
  polyline: 'abc',
  pointChunkCount: 1,
  hidesEnds: true,
  intro: '',
  media: [],
  createdAt: new Date(0),
  status: 'draft',
  publishedRevision: null,
  revision: 1,
  changeIds: ['change'],
  mediaUrls: [],
  deletedAt: null,
  updatedAt: serverTimestamp(),
};
const PLACE = { order: 0, name: 'Marina', lat: 47.1, lon: 9.5, text: '', media: [] };
const CHUNK = { polyline: 'abc', timeDeltas: '0,1000', segmentStarts: [0] };

const SIGNED_IN_OTHERS = [
  ['a friend', 'friend', {}],
  ['a stranger', 'stranger', {}],
  ['a moderator', 'moderator', { moderator: true }],
];
const OTHERS = [...SIGNED_IN_OTHERS, ['a signed-out user', null, {}]];

const INVALID_CONTENT = [
  ['an empty title', { title: '' }],
  ['a title of 61 characters', { title: 't'.repeat(61) }],
  ['an unknown mode', { mode: 'fly' }],
  ['a negative distance', { distanceM: -1 }],
  ['an oversize polyline', { polyline: 'p'.repeat(40_001) }],
  ['a textual hidesEnds', { hidesEnds: 'yes' }],
  ['an introduction of 2,001 characters', { intro: 'i'.repeat(2001) }],
  ['malformed media', { media: [{ url: 'file' }] }],
  ['textual change ids', { changeIds: 'change' }],
  ['51 change ids', { changeIds: Array(51).fill('change') }],
  ['textual media URLs', { mediaUrls: 'file' }],
  ['a client’s update time', { updatedAt: new Date(0) }],
  ['a forged owner', { ownerId: 'stranger' }],
  ['an extra key', { likeCount: 9 }],
  ['an unknown source', { source: 'drawn' }],
  ['a negative duration', { durationS: -1 }],
  ['a textual chunk count', { pointChunkCount: '1' }],
  ['a textual creation time', { createdAt: 'today' }],
  ['a skipped revision', { revision: 3 }],
  ['a status', { status: 'published' }],
  ['a published revision', { publishedRevision: 1 }],
  ['a deletion time', { deletedAt: new Date(0) }],
];

function getReferenceAs(userId, path, claims = {}) {
  return doc(getFirestoreAs(userId, claims), path);
}

function listAs(userId, path, constraints = [], claims = {}) {
  return getDocs(query(collection(getFirestoreAs(userId, claims), path), ...constraints));
}

beforeEach(() =>
  seedDocuments({
    'friendships/friend_owner': { status: 'accepted', memberIds: ['friend', 'owner'] },
    'tracks/track': TRACK,
    'tracks/track/places/0': PLACE,
    'tracks/track/pointChunks/0': CHUNK,
    'tracks/deleted': { ...TRACK, deletedAt: new Date(0) },
    'works/visible': { ownerId: 'owner', status: 'visible' },
    'works/visible/places/0': PLACE,
    'works/hidden': { ownerId: 'owner', status: 'hidden' },
    'works/hidden/places/0': PLACE,
  }),
);

describe('the owner of a track', () => {
  const createTrack = (changes) => setDoc(getReferenceAs('owner', 'tracks/new'), { ...TRACK, ...changes });
  const updateTrack = (changes, path = 'tracks/track') =>
    updateDoc(getReferenceAs('owner', path), { revision: 2, updatedAt: serverTimestamp(), ...changes });

  test('reads it', () => assertSucceeds(getDoc(getReferenceAs('owner', 'tracks/track'))));

  test('looks up an unused id', () => assertSucceeds(getDoc(getReferenceAs('owner', 'tracks/new'))));

  test('lists their tracks', () =>
    assertSucceeds(listAs('owner', 'tracks', [where('ownerId', '==', 'owner')])));

  test('creates it without a duration', () => assertSucceeds(createTrack({ durationS: null })));

  test('creates it together with a place', () =>
    assertSucceeds(
      writeBatch(getFirestoreAs('owner'))
        .set(getReferenceAs('owner', 'tracks/new'), TRACK)
        .set(getReferenceAs('owner', 'tracks/new/places/0'), PLACE)
        .commit(),
    ));

  test('updates it up to the limits', () =>
    assertSucceeds(
      updateTrack({ title: 't'.repeat(60), intro: 'i'.repeat(2000), changeIds: Array(50).fill('change') }),
    ));

  test.each(INVALID_CONTENT)('cannot create it with %s', (_description, changes) =>
    assertFails(createTrack(changes)),
  );

  test.each(INVALID_CONTENT)('cannot update it with %s', (_description, changes) =>
    assertFails(updateTrack(changes)),
  );

  test('cannot write the same revision twice', () => assertFails(updateTrack({ revision: 1 })));

  test('cannot update its tombstone', () => assertFails(updateTrack({}, 'tracks/deleted')));

  test('cannot delete its document', () => assertFails(deleteDoc(getReferenceAs('owner', 'tracks/track'))));
});

test('a signed-out user cannot look up an unused track id', () =>
  assertFails(getDoc(getReferenceAs(null, 'tracks/new'))));

describe.each(OTHERS)('%s', (_role, userId, claims) => {
  const getReference = (path) => getReferenceAs(userId, path, claims);

  test('cannot list a user’s tracks', () =>
    assertFails(listAs(userId, 'tracks', [where('ownerId', '==', 'owner')], claims)));

  test.each(['places', 'pointChunks'])('cannot list a track’s %s', (name) =>
    assertFails(listAs(userId, `tracks/track/${name}`, [], claims)),
  );

  describe.each([
    ['tracks/track', TRACK, { revision: 2, updatedAt: serverTimestamp() }],
    ['tracks/track/places/0', PLACE, PLACE],
    ['tracks/track/pointChunks/0', CHUNK, CHUNK],
  ])('at %s', (path, data, changes) => {
    test('cannot read', () => assertFails(getDoc(getReference(path))));

    test('cannot create', () => assertFails(setDoc(getReference(`${path}1`), data)));

    test('cannot update', () => assertFails(updateDoc(getReference(path), changes)));

    test('cannot delete', () => assertFails(deleteDoc(getReference(path))));
  });
});

describe.each([
  [
    'places',
    { ...PLACE, order: 49, name: 'n'.repeat(200), text: 't'.repeat(2000) },
    [
      ['an extra key', { note: '' }],
      ['a fractional order', { order: 0.5 }],
      ['the order of a 51st place', { order: 50 }],
      ['a latitude out of range', { lat: 91 }],
      ['a name of 201 characters', { name: 'n'.repeat(201) }],
      ['a text of 2,001 characters', { text: 't'.repeat(2001) }],
      ['malformed media', { media: [{ url: 'file' }] }],
    ],
  ],
  [
    'pointChunks',
    CHUNK,
    [
      ['an extra key', { note: '' }],
      ['an oversize polyline', { polyline: 'p'.repeat(60_001) }],
      ['oversize times', { timeDeltas: '1'.repeat(90_001) }],
      ['a number as its segment starts', { segmentStarts: 0 }],
    ],
  ],
])('in %s, the owner', (name, data, invalidChanges) => {
  const writeDocument = (path, changes = {}) =>
    setDoc(getReferenceAs('owner', path), { ...data, ...changes });

  test('reads a document', () => assertSucceeds(getDoc(getReferenceAs('owner', `tracks/track/${name}/0`))));

  test('lists the documents', () => assertSucceeds(listAs('owner', `tracks/track/${name}`)));

  test('creates a document', () => assertSucceeds(writeDocument(`tracks/track/${name}/1`)));

  test('replaces a document', () => assertSucceeds(writeDocument(`tracks/track/${name}/0`)));

  test('cannot write under a tombstone', () => assertFails(writeDocument(`tracks/deleted/${name}/0`)));

  test('cannot write under a track that does not exist', () =>
    assertFails(writeDocument(`tracks/new/${name}/0`)));

  test.each(invalidChanges)('cannot write %s', (_description, changes) =>
    assertFails(writeDocument(`tracks/track/${name}/1`, changes)),
  );
});

test('the owner deletes a place', () =>
  assertSucceeds(deleteDoc(getReferenceAs('owner', 'tracks/track/places/0'))));

test('the owner cannot delete points', () =>
  assertFails(deleteDoc(getReferenceAs('owner', 'tracks/track/pointChunks/0'))));

describe('works', () => {
  const isVisible = where('status', '==', 'visible');

  describe.each(SIGNED_IN_OTHERS)('%s', (_role, userId, claims) => {
    test('reads a visible work', () =>
      assertSucceeds(getDoc(getReferenceAs(userId, 'works/visible', claims))));

    test('lists visible works', () => assertSucceeds(listAs(userId, 'works', [isVisible], claims)));

    test('lists a visible work’s places', () =>
      assertSucceeds(listAs(userId, 'works/visible/places', [], claims)));

    test('cannot read a hidden work', () =>
      assertFails(getDoc(getReferenceAs(userId, 'works/hidden', claims))));

    test('cannot list all works', () => assertFails(listAs(userId, 'works', [], claims)));

    test('cannot list a hidden work’s places', () =>
      assertFails(listAs(userId, 'works/hidden/places', [], claims)));
  });

  test('the owner lists their works, hidden ones included', () =>
    assertSucceeds(listAs('owner', 'works', [where('ownerId', '==', 'owner')])));

  test('the owner lists a hidden work’s places', () =>
    assertSucceeds(listAs('owner', 'works/hidden/places')));

  describe.each(['works/visible', 'works/visible/places/0'])('at %s', (path) => {
    test('a signed-out user cannot read', () => assertFails(getDoc(getReferenceAs(null, path))));

    describe.each([['the owner', 'owner', {}], ...OTHERS])('%s', (_role, userId, claims) => {
      test('cannot create', () =>
        assertFails(
          setDoc(getReferenceAs(userId, `${path}1`, claims), { ownerId: userId, status: 'visible' }),
        ));

      test('cannot update', () =>
        assertFails(updateDoc(getReferenceAs(userId, path, claims), { likeCount: 9 })));

      test('cannot delete', () => assertFails(deleteDoc(getReferenceAs(userId, path, claims))));
    });
  });
});
