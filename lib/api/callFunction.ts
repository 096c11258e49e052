import { httpsCallable } from 'firebase/functions';

import type { CallableContract } from '@/domain/callable';
import { SECOND_MS } from '@/domain/time';

import type { Backend } from './backend';
import { toAppError } from './firebaseErrors';

const DEFAULT_TIMEOUT_MS = 20 * SECOND_MS;

/** Calls a Cloud Function and validates its response. Rejects only with an AppError. */
export async function callFunction<Request, Response>(
  backend: Backend,
  contract: CallableContract<Request, Response>,
  request: NoInfer<Request>,
  timeoutMs: number = DEFAULT_TIMEOUT_MS,
): Promise<Response> {
  try {
    const { data } = await httpsCallable(backend.functions, contract.name, { timeout: timeoutMs })(request);
    return contract.responseSchema.parse(data);
  } catch (error) {
    throw toAppError(error);
  }
}
