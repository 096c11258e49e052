import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { setDoc } from 'firebase/firestore';

import {
  MAX_AUDIO_DURATION_S,
  MAX_IMAGE_COUNT,
  MAX_SIZE_BYTES,
  MAX_VIDEO_DURATION_S,
  WAVEFORM_BAR_COUNT,
} from '@/domain/media/limits';
import { createMediaRef } from '@/tests/support/media';
import { getReferenceAs, seedDocuments } from '@/tests/support/rules';

import { PLACE, TRACK } from './documents';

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

/** A track's place represents every document that holds media. */
function writeMedia(media) {
  return setDoc(getReferenceAs('owner', 'tracks/track/places/place'), { ...PLACE, media });
}

beforeEach(() => seedDocuments({ 'tracks/track': TRACK }));

test('nine images and an audio clip at their limits are allowed', () =>
  assertSucceeds(writeMedia(FULL_LIST)));

test('an empty list is allowed', () => assertSucceeds(writeMedia([])));

test('a video at its limits is allowed', () => assertSucceeds(writeMedia([VIDEO])));

test.each([IMAGE, AUDIO, VIDEO])('an oversize $kind is denied', (mediaRef) =>
  assertFails(writeMedia([{ ...mediaRef, sizeBytes: mediaRef.sizeBytes + 1 }])),
);

test.each([IMAGE, AUDIO, VIDEO])('an overlong $kind is denied', (mediaRef) =>
  assertFails(writeMedia([{ ...mediaRef, durationS: mediaRef.durationS + 1 }])),
);

test.each([
  ['an extra key', { path: 'users/owner/photo.jpg' }],
  ['an id that is a number', { id: 1 }],
  ['an unknown kind', { kind: 'document' }],
  ['an oversize URL', { url: 'u'.repeat(1001) }],
  ['a size of -Infinity', { sizeBytes: -Infinity }],
  ['a size of NaN', { sizeBytes: NaN }],
  ['a duration of -Infinity', { kind: 'audio', durationS: -Infinity }],
  ['an oversize waveform', { waveform: '9'.repeat(WAVEFORM_BAR_COUNT + 1) }],
])('media with %s is denied', (_description, overrides) =>
  assertFails(writeMedia([{ ...IMAGE, ...overrides }])),
);

test.each([...FULL_LIST.keys()])('a malformed item at index %d is denied', (index) =>
  assertFails(writeMedia(FULL_LIST.with(index, {}))),
);

test('an eleventh item is denied', () => assertFails(writeMedia([...FULL_LIST, IMAGE])));

test('media that is not a list is denied', () => assertFails(writeMedia({})));
