import type { requestCodeContract } from '@/domain/auth/contracts';
import { CODE_LIFETIME_MS } from '@/domain/auth/limits';
import type { SignInAddress } from '@/domain/auth/signInAddress';
import type { RequestOf } from '@/domain/callable';
import { AppError } from '@/domain/errors';
import { HOUR_MS, MINUTE_MS } from '@/domain/time';
import { i18n } from '@/locales';

import type { AnonymousCaller } from '@/functions/src/core/callable';
import { logError } from '@/functions/src/core/logError';
import { enforceRateLimit, type RateLimit } from '@/functions/src/core/rateLimit';
import type { ServerContext } from '@/functions/src/serverContext';

import { hashAddress, issueCode, revokeCode } from './signInCodes';

const CALLER_RATE_LIMIT: RateLimit = { name: 'requestCodeByCaller', maxCount: 30, windowMs: HOUR_MS };
const ADDRESS_RATE_LIMIT: RateLimit = { name: 'requestCodeByAddress', maxCount: 5, windowMs: HOUR_MS };

function sendCode(
  { mailSender, smsSender }: ServerContext,
  address: SignInAddress,
  code: string,
): Promise<void> {
  const text = i18n.t('auth:codeMessage.text', { code, minutes: CODE_LIFETIME_MS / MINUTE_MS });
  return address.channel === 'phone'
    ? smsSender.sendSms({ to: address.value, text })
    : mailSender.sendMail({ to: address.value, subject: i18n.t('auth:codeMessage.subject'), text });
}

/** Sends a one-time code. It reads no account, so neither its result nor its timing reveals whether one exists. */
export async function requestCode(
  context: ServerContext,
  caller: AnonymousCaller,
  { address }: RequestOf<typeof requestCodeContract>,
): Promise<null> {
  await enforceRateLimit(context, CALLER_RATE_LIMIT, caller.ipAddress);
  await enforceRateLimit(context, ADDRESS_RATE_LIMIT, hashAddress(context, address));

  const code = await issueCode(context, address);
  try {
    await sendCode(context, address, code);
  } catch (error) {
    logError('sendCode', error);
    // Lets the user retry without waiting for the resend interval.
    await revokeCode(context, address);
    throw new AppError('auth/DELIVERY_FAILED');
  }
  return null;
}
