import { z } from 'zod';

import { AUTH_ERROR_CODES } from './auth/errorCodes';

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
export const ERROR_CODES = [...COMMON_ERROR_CODES, ...AUTH_ERROR_CODES] as const;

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
