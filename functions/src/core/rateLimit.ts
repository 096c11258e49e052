import { createHash } from 'node:crypto';

import { AppError } from '@/domain/errors';
import { dateSchema, MINUTE_MS } from '@/domain/time';
import { z } from 'zod';

import type { ServerContext } from '@/functions/src/serverContext';

import { parseDocument } from './documents';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

const windowSchema = z.object({ count: z.number(), expiresAt: dateSchema });

/** Counts one request by `subject` in a fixed window, and throws `common/RATE_LIMITED` past `limit.maxCount`. */
export async function enforceRateLimit(
  { firestore, getNowMs }: ServerContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const subjectHash = createHash('sha256').update(subject).digest('hex');
  const reference = firestore.doc(`rateLimits/${limit.name}_${subjectHash}`);

  await firestore.runTransaction(async (transaction) => {
    const nowMs = getNowMs();
    const window = parseDocument(await transaction.get(reference), windowSchema);
    if (window === null || window.expiresAt.getTime() <= nowMs) {
      transaction.set(reference, { count: 1, expiresAt: new Date(nowMs + limit.windowMs) });
    } else if (window.count < limit.maxCount) {
      transaction.update(reference, { count: window.count + 1 });
    } else {
      const retryAfterMinutes = Math.ceil((window.expiresAt.getTime() - nowMs) / MINUTE_MS);
      throw new AppError('common/RATE_LIMITED', { count: retryAfterMinutes });
    }
  });
}
