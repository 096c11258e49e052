export const AUTH_ERROR_CODES = [
  'auth/CODE_INCORRECT',
  'auth/CODE_EXPIRED',
  'auth/ATTEMPTS_EXHAUSTED',
  'auth/RESEND_TOO_EARLY',
  'auth/DELIVERY_FAILED',
  'auth/ACCOUNT_DISABLED',
] as const;
