import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { getDoc, serverTimestamp, setDoc, updateDoc, writeBatch } from 'firebase/firestore';

import { MAX_PLACE_NAME_LENGTH } from '@/domain/geo/coordinate';
import { MAX_IMAGE_COUNT } from '@/domain/media/limits';
import { MAX_INTRODUCTION_LENGTH, MAX_PLACE_COUNT, MAX_TRACK_TITLE_LENGTH } from '@/domain/tracks/limits';
import { createMediaRef } from '@/tests/support/media';
import {
  expectAllowedOnlyFor,
  getFirestoreAs,
  getReferenceAs,
  seedDocuments,
  SIGNED_IN_ROLES,
} from '@/tests/support/rules';

import { PLACE, POINT_CHUNK, TRACK } from './documents';

const FULL_MEDIA = [
  ...Array(MAX_IMAGE_COUNT).fill(createMediaRef()),
  createMediaRef({ kind: 'audio', waveform: '9' }),
];

function createTrack(overrides, path = 'tracks/new') {
  return setDoc(getReferenceAs('owner', path), { ...TRACK, ...overrides });
}

function updateTrack(changes, path = 'tracks/track') {
  return updateDoc(getReferenceAs('owner', path), { revision: 2, updatedAt: serverTimestamp(), ...changes });
}

beforeEach(() =>
  seedDocuments({ 'tracks/track': TRACK, 'tracks/deleted': { ...TRACK, deletedAt: new Date(0) } }),
);

test('a new track with all of its places stays within the look-up limit of one commit', () => {
  const batch = writeBatch(getFirestoreAs('owner')).set(getReferenceAs('owner', 'tracks/new'), TRACK);
  for (let order = 0; order < MAX_PLACE_COUNT; order += 1) {
    batch.set(getReferenceAs('owner', `tracks/new/places/${order}`), { ...PLACE, order });
  }

  return assertSucceeds(batch.commit());
});

test('only a signed-in user looks up an unused track id', () =>
  expectAllowedOnlyFor(SIGNED_IN_ROLES, (role) => getDoc(getReferenceAs(role, 'tracks/new'))));

test.each(['manual', 'imported'])('a track with the source %s needs no duration', (source) =>
  assertSucceeds(createTrack({ source, durationS: null })),
);

test('a track cannot have a malformed id', () => assertFails(createTrack({}, 'tracks/a b')));

test('a revision cannot be written twice', () => assertFails(updateTrack({ revision: 1 })));

test('a tombstone cannot be updated', () => assertFails(updateTrack({}, 'tracks/deleted')));

describe.each([
  ['creating', createTrack],
  ['updating', updateTrack],
])('%s a track', (_operation, writeTrack) => {
  test('is allowed with every field at its limit', () =>
    assertSucceeds(
      writeTrack({
        title: 't'.repeat(MAX_TRACK_TITLE_LENGTH),
        polyline: 'p'.repeat(40_000),
        intro: 'i'.repeat(MAX_INTRODUCTION_LENGTH),
        changeIds: Array(50).fill('change'),
        media: FULL_MEDIA,
      }),
    ));

  test.each([
    ['an empty title', { title: '' }],
    ['an oversize title', { title: 't'.repeat(MAX_TRACK_TITLE_LENGTH + 1) }],
    ['an unknown mode', { mode: 'fly' }],
    ['a negative distance', { distanceM: -1 }],
    ['an oversize polyline', { polyline: 'p'.repeat(40_001) }],
    ['a hidesEnds flag that is a string', { hidesEnds: 'yes' }],
    ['an oversize introduction', { intro: 'i'.repeat(MAX_INTRODUCTION_LENGTH + 1) }],
    ['malformed media', { media: [{ url: 'file' }] }],
    ['change ids that are a string', { changeIds: 'change' }],
    ['too many change ids', { changeIds: Array(51).fill('change') }],
    ['media URLs that are a string', { mediaUrls: 'file' }],
    ['an update time from the client', { updatedAt: new Date(0) }],
    ['a forged owner', { ownerId: 'stranger' }],
    ['an extra key', { likeCount: 9 }],
    ['an unknown source', { source: 'drawn' }],
    ['a negative duration', { durationS: -1 }],
    ['a chunk count that is a string', { pointChunkCount: '1' }],
    ['hidden zones that are a string', { hiddenZones: 'zone' }],
    ['too many hidden zones', { hiddenZones: Array(5).fill({}) }],
    ['a creation time that is a string', { createdAt: 'today' }],
    ['a skipped revision', { revision: 3 }],
    ['a status', { status: 'published' }],
    ['a published revision', { publishedRevision: 1 }],
    ['a deletion time', { deletedAt: new Date(0) }],
  ])('is denied with %s', (_description, fields) => assertFails(writeTrack(fields)));
});

describe.each([
  [
    'places',
    { ...PLACE, name: 'n'.repeat(MAX_PLACE_NAME_LENGTH), text: 't'.repeat(MAX_INTRODUCTION_LENGTH) },
    [
      ['an extra key', { note: '' }],
      ['a fractional order', { order: 0.5 }],
      ['a negative order', { order: -1 }],
      ['an order beyond the last place', { order: MAX_PLACE_COUNT }],
      ['a latitude over 90', { lat: 91 }],
      ['an oversize name', { name: 'n'.repeat(MAX_PLACE_NAME_LENGTH + 1) }],
      ['an oversize text', { text: 't'.repeat(MAX_INTRODUCTION_LENGTH + 1) }],
      ['malformed media', { media: [{ url: 'file' }] }],
    ],
  ],
  [
    'pointChunks',
    {
      ...POINT_CHUNK,
      polyline: 'p'.repeat(60_000),
      timeDeltas: '1'.repeat(90_000),
      elevations: '1'.repeat(45_000),
    },
    [
      ['an extra key', { note: '' }],
      ['an oversize polyline', { polyline: 'p'.repeat(60_001) }],
      ['oversize time deltas', { timeDeltas: '1'.repeat(90_001) }],
      ['oversize elevations', { elevations: '1'.repeat(45_001) }],
      ['segment starts that are a number', { segmentStarts: 0 }],
    ],
  ],
])('a document in %s', (collectionName, fields, invalidOverrides) => {
  const writeDocument = (overrides, { trackId = 'track', id = '0' } = {}) =>
    setDoc(getReferenceAs('owner', `tracks/${trackId}/${collectionName}/${id}`), { ...fields, ...overrides });

  test('is allowed with every field at its limit', () => assertSucceeds(writeDocument({})));

  test('is denied under a tombstone', () => assertFails(writeDocument({}, { trackId: 'deleted' })));

  test('is denied under a missing track', () => assertFails(writeDocument({}, { trackId: 'new' })));

  test('is denied with a malformed id', () => assertFails(writeDocument({}, { id: 'a b' })));

  test.each(invalidOverrides)('is denied with %s', (_description, overrides) =>
    assertFails(writeDocument(overrides)),
  );
});
