import { decodeWaveform, encodeWaveform } from '../waveform';

test('scales the loudest part of a recording to the full height', () => {
  expect(encodeWaveform([0.1, 0.3])).toBe('3'.repeat(16) + '9'.repeat(16));
});

test('a recording without samples is silent', () => {
  expect(encodeWaveform([])).toBe('0'.repeat(32));
});

test('a short waveform is padded with silence', () => {
  expect(decodeWaveform('9')).toEqual([1, ...Array(31).fill(0)]);
});
