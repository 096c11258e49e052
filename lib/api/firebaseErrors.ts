import { z } from 'zod';

import { AppError, type ErrorCode, errorDetailsSchema } from '@/domain/errors';

const firebaseErrorSchema = z.object({ code: z.string(), details: z.unknown().optional() });

/** Firestore's codes have no prefix. */
const ERROR_CODE_BY_FIREBASE_CODE: Record<string, ErrorCode> = {
  'permission-denied': 'common/FORBIDDEN',
  'not-found': 'common/NOT_FOUND',
  unauthenticated: 'common/UNAUTHENTICATED',
  unavailable: 'common/UNREACHABLE',
  'deadline-exceeded': 'common/UNREACHABLE',
  'auth/network-request-failed': 'common/UNREACHABLE',
  'functions/unauthenticated': 'common/UNAUTHENTICATED',
  'functions/unavailable': 'common/UNREACHABLE',
  'functions/deadline-exceeded': 'common/UNREACHABLE',
  // The SDK reports a failed connection as `internal`. An internal error from our handlers has `details`.
  'functions/internal': 'common/UNREACHABLE',
};

export function toAppError(error: unknown): AppError {
  if (error instanceof AppError) return error;

  const firebaseError = firebaseErrorSchema.safeParse(error).data;
  const details = errorDetailsSchema.safeParse(firebaseError?.details).data;
  if (details) return new AppError(details.code, details.values);

  const code = ERROR_CODE_BY_FIREBASE_CODE[firebaseError?.code ?? ''] ?? 'common/UNKNOWN';
  return new AppError(code, {}, { cause: error });
}

/** A rejection handler that keeps Firebase's error types inside this directory. */
export function throwAppError(error: unknown): never {
  throw toAppError(error);
}
