export const RADAR_ERROR_CODES = [
  'radar/SESSION_EXPIRED',
  'radar/USER_NOT_NEARBY',
  'radar/INVITE_UNAVAILABLE',
] as const;
