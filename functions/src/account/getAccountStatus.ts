import type { RequestOf, ResponseOf } from '@/domain/callable';
import { HOUR_MS } from '@/domain/time';
import type { getAccountStatusContract } from '@/domain/users/contracts';

import type { AnonymousCaller } from '@/functions/src/core/callable';
import { enforceRateLimit, type RateLimit } from '@/functions/src/core/rateLimit';
import type { ServerContext } from '@/functions/src/serverContext';

/** The app calls without a user action, and the phones of a mobile network share IP addresses. */
const CALLER_RATE_LIMIT: RateLimit = { name: 'getAccountStatusByCaller', maxCount: 600, windowMs: HOUR_MS };

/** A profile is created before its account's first token and deleted last, so its absence proves the deletion. */
export async function getAccountStatus(
  context: ServerContext,
  caller: AnonymousCaller,
  { userId }: RequestOf<typeof getAccountStatusContract>,
): Promise<ResponseOf<typeof getAccountStatusContract>> {
  await enforceRateLimit(context, CALLER_RATE_LIMIT, caller.ipAddress);
  const profile = await context.firestore.doc(`users/${userId}`).get();
  return { isDeleted: !profile.exists };
}
