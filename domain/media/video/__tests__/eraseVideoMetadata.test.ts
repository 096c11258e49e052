import { readFileSync } from 'node:fs';

import fc from 'fast-check';

import { PROPERTY_OPTIONS } from '@/tests/support/properties';

import { eraseVideoMetadata } from '../eraseVideoMetadata';

const LATITUDE = '43.7384';

/** The fixtures were muxed by FFmpeg, each with the location in a different structure. */
function readFixture(name) {
  return readFileSync(`tests/fixtures/media/${name}`);
}

function eraseCopy(original) {
  const bytes = Buffer.from(original);
  eraseVideoMetadata({
    sizeBytes: bytes.length,
    readBytes: (offset, length) => bytes.subarray(offset, offset + length),
    writeBytes: (offset, content) => bytes.set(content, offset),
  });
  return bytes;
}

function readBox(bytes, type) {
  const start = bytes.indexOf(type) - 4;
  return bytes.subarray(start, start + bytes.readUInt32BE(start));
}

test.each(['user-data-location.mov', 'metadata-key-location.mov', 'subtitle-track-location.mp4'])(
  'erases the location of %s',
  (name) => {
    const original = readFixture(name);

    expect([original.includes(LATITUDE), eraseCopy(original).includes(LATITUDE)]).toEqual([true, false]);
  },
);

test.each([
  ['frames', 'mdat'],
  ['sample tables', 'stbl'],
  ['rotation', 'tkhd'],
])('preserves the %s', (_description, boxType) => {
  const original = readFixture('user-data-location.mov');

  expect(readBox(eraseCopy(original), boxType)).toEqual(readBox(original, boxType));
});

test('erases a vendor box with a 64-bit size at the end of the file', () => {
  const vendorBox = Buffer.from(`\0\0\0\x01uuid\0\0\0\0\0\0\0\x17${LATITUDE}`, 'latin1');

  const erased = eraseCopy(Buffer.concat([readFixture('user-data-location.mov'), vendorBox]));

  expect(erased.includes(LATITUDE)).toBe(false);
});

test.each([
  ['an empty file', Buffer.alloc(0)],
  ['a WebM file', Buffer.from('1a45dfa39f4286810142f7810142f2810442f381', 'hex')],
  ['a truncated file', readFixture('user-data-location.mov').subarray(0, -10)],
])('refuses %s', (_description, bytes) => {
  expect(() => eraseCopy(bytes)).toThrow('media/UNSUPPORTED_FILE');
});

test('refuses a fragmented file with a subtitle track', () => {
  const bytes = readFixture('subtitle-track-location.mp4');
  // An `mvex` box among the movie's children declares fragments.
  bytes.write('mvex', bytes.indexOf('mvhd'));

  expect(() => eraseCopy(bytes)).toThrow('media/UNSUPPORTED_FILE');
});

test('a corrupted file is processed or refused with a typed error', () => {
  const original = readFixture('subtitle-track-location.mp4');
  const byteChanges = fc.array(fc.tuple(fc.nat(original.length - 1), fc.nat(255)), {
    maxLength: 40,
    size: 'max',
  });

  fc.assert(
    fc.property(byteChanges, (changes) => {
      const bytes = Buffer.from(original);
      changes.forEach(([offset, value]) => bytes.writeUInt8(value, offset));
      try {
        eraseCopy(bytes);
      } catch (error) {
        expect(error.code).toBe('media/UNSUPPORTED_FILE');
      }
    }),
    PROPERTY_OPTIONS,
  );
});
