import type { verifyCodeContract } from '@/domain/auth/contracts';
import type { RequestOf, ResponseOf } from '@/domain/callable';
import { AppError } from '@/domain/errors';
import { HOUR_MS } from '@/domain/time';

import type { AnonymousCaller } from '@/functions/src/core/callable';
import { enforceRateLimit, type RateLimit } from '@/functions/src/core/rateLimit';
import type { ServerContext } from '@/functions/src/serverContext';

import { ensureUserDocument, getOrCreateAccount } from './accounts';
import { consumeCode } from './signInCodes';

const CALLER_RATE_LIMIT: RateLimit = { name: 'verifyCodeByCaller', maxCount: 150, windowMs: HOUR_MS };

/** Exchanges a one-time code for a custom token, creating the account on first use. */
export async function verifyCode(
  context: ServerContext,
  caller: AnonymousCaller,
  { address, code }: RequestOf<typeof verifyCodeContract>,
): Promise<ResponseOf<typeof verifyCodeContract>> {
  await enforceRateLimit(context, CALLER_RATE_LIMIT, caller.ipAddress);
  await consumeCode(context, address, code);

  const account = await getOrCreateAccount(context, address);
  if (account.disabled) throw new AppError('auth/ACCOUNT_DISABLED');

  await ensureUserDocument(context, account.uid);
  return { customToken: await context.auth.createCustomToken(account.uid) };
}
