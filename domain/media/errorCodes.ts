export const MEDIA_ERROR_CODES = [
  'media/TOO_LARGE',
  'media/AUDIO_TOO_LONG',
  'media/VIDEO_TOO_LONG',
  'media/UNSUPPORTED_FILE',
  'media/CAMERA_DENIED',
  'media/MICROPHONE_DENIED',
  'media/RECORDING_FAILED',
  'media/UPLOAD_FAILED',
] as const;
