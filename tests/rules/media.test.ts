import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { doc, setDoc } from 'firebase/firestore';

import {
  MAX_AUDIO_DURATION_S,
  MAX_IMAGE_COUNT,
  MAX_SIZE_BYTES,
  MAX_VIDEO_DURATION_S,
  WAVEFORM_BAR_COUNT,
} from '@/domain/media/limits';
import { createMediaRef } from '@/tests/support/media';
import { getFirestoreAs, seedDocuments } from '@/tests/support/rules';

const IMAGE = createMediaRef({ sizeBytes: MAX_SIZE_BYTES.image });
const VIDEO = createMediaRef({
  kind: 'video',
  sizeBytes: MAX_SIZE_BYTES.video,
  durationS: MAX_VIDEO_DURATION_S,
});
const AUDIO = createMediaRef({
  kind: 'audio',
  sizeBytes: MAX_SIZE_BYTES.audio,
  durationS: MAX_AUDIO_DURATION_S,
  waveform: '9'.repeat(WAVEFORM_BAR_COUNT),
});
const FULL_LIST = [...Array(MAX_IMAGE_COUNT).fill(IMAGE), AUDIO];

/** A track's place stands for every document that holds media. */
function writeMedia(media) {
  const place = { order: 0, name: 'Marina', lat: 47.1, lon: 9.5, text: '', media };
  return setDoc(doc(getFirestoreAs('owner'), 'tracks/track/places/place'), place);
}

beforeEach(() => seedDocuments({ 'tracks/track': { ownerId: 'owner', deletedAt: null } }));

test('nine images and an audio clip at their limits are accepted', () =>
  assertSucceeds(writeMedia(FULL_LIST)));

test('a video at its limits is accepted', () => assertSucceeds(writeMedia([VIDEO])));

test.each([IMAGE, AUDIO, VIDEO])('an oversize $kind is refused', (mediaRef) =>
  assertFails(writeMedia([{ ...mediaRef, sizeBytes: mediaRef.sizeBytes + 1 }])),
);

test.each([IMAGE, AUDIO, VIDEO])('an overlong $kind is refused', (mediaRef) =>
  assertFails(writeMedia([{ ...mediaRef, durationS: mediaRef.durationS + 1 }])),
);

test.each([
  ['an extra key', { path: 'users/owner/photo.jpg' }],
  ['an id that is a number', { id: 1 }],
  ['an unknown kind', { kind: 'document' }],
  ['an oversize URL', { url: 'u'.repeat(1001) }],
  ['an oversize waveform', { waveform: '9'.repeat(WAVEFORM_BAR_COUNT + 1) }],
])('media with %s is refused', (_description, overrides) =>
  assertFails(writeMedia([{ ...IMAGE, ...overrides }])),
);

test.each([...FULL_LIST.keys()])('a malformed item at index %d is refused', (index) =>
  assertFails(writeMedia(FULL_LIST.with(index, {}))),
);

test('an eleventh item is refused', () => assertFails(writeMedia([...FULL_LIST, IMAGE])));

test('media that is not a list is refused', () => assertFails(writeMedia({})));
