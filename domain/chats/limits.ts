/** Includes the owner. */
export const MAX_GROUP_MEMBER_COUNT = 200;
export const MAX_GROUP_NAME_LENGTH = 60;
export const MAX_MESSAGE_LENGTH = 2000;
export const MESSAGE_PAGE_SIZE = 30;

/** Counting stops here, and the badge shows "99+". */
export const MAX_UNREAD_COUNT = 100;
