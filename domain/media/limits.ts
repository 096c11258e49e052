export const MEGABYTE = 1024 * 1024;

export const MAX_SIZE_BYTES = { image: 10 * MEGABYTE, audio: 10 * MEGABYTE, video: 100 * MEGABYTE } as const;
export const MAX_AUDIO_DURATION_S = 5 * 60;
export const MAX_VIDEO_DURATION_S = 60;

/** Per track, place or post. */
export const MAX_IMAGE_COUNT = 9;

export const WAVEFORM_BAR_COUNT = 32;
