import { createHmac, randomInt, timingSafeEqual } from 'node:crypto';

import {
  CODE_LENGTH,
  CODE_LIFETIME_MS,
  CODE_RESEND_INTERVAL_MS,
  MAX_CODE_ATTEMPT_COUNT,
} from '@/domain/auth/limits';
import type { SignInAddress } from '@/domain/auth/signInAddress';
import { AppError } from '@/domain/errors';
import { dateSchema, SECOND_MS } from '@/domain/time';
import type { DocumentReference } from 'firebase-admin/firestore';
import { z } from 'zod';

import { parseDocument } from '@/functions/src/core/documents';
import type { ServerContext } from '@/functions/src/serverContext';

const storedCodeSchema = z.object({
  codeHash: z.string(),
  attemptCount: z.number(),
  issuedAt: dateSchema,
  expiresAt: dateSchema,
});

/** The hash is keyed: an unkeyed one of a six-digit code or a phone number is reversed by enumeration. */
function computeKeyedHash({ signInCodeSecret }: ServerContext, ...values: string[]): string {
  return createHmac('sha256', signInCodeSecret).update(values.join('\n')).digest('hex');
}

export function hashAddress(context: ServerContext, address: SignInAddress): string {
  return computeKeyedHash(context, address.value);
}

function getCodeReference(context: ServerContext, address: SignInAddress): DocumentReference {
  return context.firestore.doc(`signInCodes/${hashAddress(context, address)}`);
}

/** Stores the hash of a new code for `address`, replacing any earlier one, and returns the code. */
export async function issueCode(context: ServerContext, address: SignInAddress): Promise<string> {
  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  const reference = getCodeReference(context, address);

  await context.firestore.runTransaction(async (transaction) => {
    const nowMs = context.getNowMs();
    const previousCode = parseDocument(await transaction.get(reference), storedCodeSchema);
    const remainingMs = previousCode ? previousCode.issuedAt.getTime() + CODE_RESEND_INTERVAL_MS - nowMs : 0;
    if (remainingMs > 0) {
      throw new AppError('auth/RESEND_TOO_EARLY', { count: Math.ceil(remainingMs / SECOND_MS) });
    }

    transaction.set(reference, {
      codeHash: computeKeyedHash(context, address.value, code),
      attemptCount: 0,
      issuedAt: new Date(nowMs),
      expiresAt: new Date(nowMs + CODE_LIFETIME_MS),
    });
  });
  return code;
}

export async function revokeCode(context: ServerContext, address: SignInAddress): Promise<void> {
  await getCodeReference(context, address).delete();
}

/** Deletes the stored code if `code` matches it. Otherwise counts the attempt and throws. */
export async function consumeCode(
  context: ServerContext,
  address: SignInAddress,
  code: string,
): Promise<void> {
  const reference = getCodeReference(context, address);
  const codeHash = computeKeyedHash(context, address.value, code);

  // The transaction returns its error: throwing would roll back the attempt count.
  const error = await context.firestore.runTransaction(async (transaction) => {
    const storedCode = parseDocument(await transaction.get(reference), storedCodeSchema);
    if (!storedCode || storedCode.expiresAt.getTime() <= context.getNowMs()) {
      return new AppError('auth/CODE_EXPIRED');
    }
    if (storedCode.attemptCount >= MAX_CODE_ATTEMPT_COUNT) return new AppError('auth/ATTEMPTS_EXHAUSTED');

    if (timingSafeEqual(Buffer.from(codeHash), Buffer.from(storedCode.codeHash))) {
      transaction.delete(reference);
      return null;
    }

    const attemptCount = storedCode.attemptCount + 1;
    transaction.update(reference, { attemptCount });
    return attemptCount < MAX_CODE_ATTEMPT_COUNT
      ? new AppError('auth/CODE_INCORRECT', { count: MAX_CODE_ATTEMPT_COUNT - attemptCount })
      : new AppError('auth/ATTEMPTS_EXHAUSTED');
  });
  if (error) throw error;
}
