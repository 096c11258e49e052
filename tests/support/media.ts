import type { SimulatedPhone } from '@/dev/simulated/SimulatedPhone';
import type { LocalMedia, MediaKind, MediaRef } from '@/domain/media/media';
import type { CapturedFile } from '@/lib/platform/media/mediaServices';
import { importMedia } from '@/lib/services/media/importMedia';

export const SAMPLE_FILES: Record<MediaKind, CapturedFile> = {
  image: { uri: 'file:///cache/photo.jpg', contentType: 'image/jpeg', durationS: null },
  audio: { uri: 'file:///cache/clip.m4a', contentType: 'audio/mp4', durationS: 30 },
  video: { uri: 'file:///cache/clip.mp4', contentType: 'video/mp4', durationS: 20 },
};

function createMediaFields(kind: MediaKind = 'image') {
  return {
    id: crypto.randomUUID(),
    kind,
    sizeBytes: 1000,
    durationS: SAMPLE_FILES[kind].durationS,
    waveform: null,
  };
}

export function createMediaRef(overrides: Partial<MediaRef> = {}): MediaRef {
  const fields = createMediaFields(overrides.kind);
  return { ...fields, url: `file:///media-store/${fields.kind}/${fields.id}.bin`, ...overrides };
}

/** Describes a file that does not exist. */
export function createLocalMedia(overrides: Partial<LocalMedia> = {}): LocalMedia {
  const fields = createMediaFields(overrides.kind);
  const { contentType } = SAMPLE_FILES[fields.kind];
  return { ...fields, path: `media/${fields.id}`, contentType, ...overrides };
}

/** Stores a file on `phone` as picking or recording would. */
export function importSampleMedia(phone: SimulatedPhone, kind: MediaKind): Promise<LocalMedia> {
  return importMedia(phone.runtime.store.getState().session.context, SAMPLE_FILES[kind]);
}
