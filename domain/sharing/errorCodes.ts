export const SHARING_ERROR_CODES = ['sharing/GUIDE_REQUEST_EXPIRED'] as const;
