import { z } from 'zod';

import { AUTH_ERROR_CODES } from './auth/errorCodes';
import { CHATS_ERROR_CODES } from './chats/errorCodes';
import { COMMUNITY_ERROR_CODES } from './community/errorCodes';
import { FRIENDS_ERROR_CODES } from './friends/errorCodes';
import { GUIDANCE_ERROR_CODES } from './guidance/errorCodes';
import { MEDIA_ERROR_CODES } from './media/errorCodes';
import { RADAR_ERROR_CODES } from './radar/errorCodes';
import { ROUTING_ERROR_CODES } from './routing/errorCodes';
import { SHARING_ERROR_CODES } from './sharing/errorCodes';
import { TEAM_ERROR_CODES } from './team/errorCodes';
import { TRACKS_ERROR_CODES } from './tracks/errorCodes';

const COMMON_ERROR_CODES = [
  'common/UNAUTHENTICATED',
  'common/FORBIDDEN',
  'common/NOT_FOUND',
  'common/INVALID_REQUEST',
  'common/RATE_LIMITED',
  'common/UNREACHABLE',
  'common/STORAGE_FAILED',
  'common/UNKNOWN',
] as const;

/** Each code is `<namespace>/<NAME>`; its message is `errors.<NAME>` in that locale namespace. */
export const ERROR_CODES = [
  ...COMMON_ERROR_CODES,
  ...AUTH_ERROR_CODES,
  ...CHATS_ERROR_CODES,
  ...COMMUNITY_ERROR_CODES,
  ...FRIENDS_ERROR_CODES,
  ...GUIDANCE_ERROR_CODES,
  ...MEDIA_ERROR_CODES,
  ...RADAR_ERROR_CODES,
  ...ROUTING_ERROR_CODES,
  ...SHARING_ERROR_CODES,
  ...TEAM_ERROR_CODES,
  ...TRACKS_ERROR_CODES,
] as const;

export const errorDetailsSchema = z.object({
  code: z.enum(ERROR_CODES),
  /** Values for the placeholders of the user-facing message. */
  values: z.record(z.string(), z.union([z.string(), z.number()])),
});

type ErrorDetails = z.infer<typeof errorDetailsSchema>;
export type ErrorCode = ErrorDetails['code'];

/** An expected failure, with a message for the user. It keeps `code` and `values` across a callable. */
export class AppError extends Error {
  override readonly name = 'AppError';

  constructor(
    readonly code: ErrorCode,
    readonly values: ErrorDetails['values'] = {},
    options?: ErrorOptions,
  ) {
    super(code, options);
  }
}

export function hasErrorCode(error: unknown, ...codes: ErrorCode[]): boolean {
  return error instanceof AppError && codes.includes(error.code);
}
