export const TEAM_ERROR_CODES = [
  'team/ALREADY_ACTIVE',
  'team/ENDED',
  'team/FULL',
  'team/JOIN_REFUSED',
  'team/NOT_FRIENDS',
  'team/NOT_LEADER',
  'team/NOT_MEMBER',
] as const;
