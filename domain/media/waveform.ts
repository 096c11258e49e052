import { WAVEFORM_BAR_COUNT } from './limits';

const MAX_DIGIT = 9;

/** Resamples `levels` (0 to 1) to one digit per bar, scaled so that the loudest bar has the full height. */
export function encodeWaveform(levels: readonly number[]): string {
  const peaks = Array.from({ length: WAVEFORM_BAR_COUNT }, (_, barIndex) => {
    const startIndex = Math.floor((barIndex * levels.length) / WAVEFORM_BAR_COUNT);
    const endIndex = Math.ceil(((barIndex + 1) * levels.length) / WAVEFORM_BAR_COUNT);
    return Math.max(0, ...levels.slice(startIndex, endIndex));
  });
  const maxPeak = Math.max(...peaks);
  return peaks.map((peak) => (maxPeak === 0 ? 0 : Math.round((peak / maxPeak) * MAX_DIGIT))).join('');
}

/** Returns one level from 0 to 1 per bar. A missing digit is silence. */
export function decodeWaveform(waveform: string | null): number[] {
  return Array.from(
    { length: WAVEFORM_BAR_COUNT },
    (_, index) => (Number(waveform?.[index]) || 0) / MAX_DIGIT,
  );
}
