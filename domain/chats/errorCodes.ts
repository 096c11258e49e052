export const CHATS_ERROR_CODES = [
  'chats/NOT_MEMBER',
  'chats/NOT_OWNER',
  'chats/NOT_FRIENDS',
  'chats/GROUP_FULL',
  'chats/LINK_INVALID',
] as const;
