export const COMMUNITY_ERROR_CODES = [
  'community/POST_HIDDEN',
  'community/UPLOADS_FAILED',
  'community/ALREADY_REPORTED',
] as const;
