export const FRIENDS_ERROR_CODES = [
  'friends/USER_NOT_FOUND',
  'friends/USER_BLOCKED',
  'friends/REQUEST_NOT_FOUND',
] as const;
