import { MINUTE_MS, SECOND_MS } from '@/domain/time';

export const CODE_LENGTH = 6;
export const CODE_LIFETIME_MS = 10 * MINUTE_MS;
export const MAX_CODE_ATTEMPT_COUNT = 5;
export const CODE_RESEND_INTERVAL_MS = 30 * SECOND_MS;
