import { getDevMediaBaseUrl } from '@/dev/media/mediaAddresses';
import type { MediaRef } from '@/domain/media/media';

export const SEED_IMAGE_NAMES = [
  'coast-morning',
  'berry-tart',
  'pass-road',
  'coast-sunset',
  'pizza',
  'autumn-hills',
  'convoy-dusk',
  'forest-ridges',
  'night-drive',
] as const;
export type SeedImageName = (typeof SEED_IMAGE_NAMES)[number];

/** Nominal: nothing reads the size of a file that is already in the store. */
const SIZE_BYTES = 50_000;

function getSeedUrl(fileName: string): string {
  return `${getDevMediaBaseUrl()}/seed/${fileName}`;
}

export function getSeedImage(name: SeedImageName): MediaRef {
  const url = getSeedUrl(`${name}.jpg`);
  return { id: name, kind: 'image', url, sizeBytes: SIZE_BYTES, durationS: null, waveform: null };
}

/** The dev server synthesizes the clip when it is first requested. */
export function getSeedAudio(durationS = 12): MediaRef {
  const id = `audio-${durationS}`;
  const waveform = '38457594783562957486379458363742';
  return { id, kind: 'audio', url: getSeedUrl(`${id}.wav`), sizeBytes: SIZE_BYTES, durationS, waveform };
}

export function getSeedVideo(): MediaRef {
  const url = getSeedUrl('convoy.mp4');
  return { id: 'convoy', kind: 'video', url, sizeBytes: SIZE_BYTES, durationS: 6, waveform: null };
}
