import type { CallableContract } from '@/domain/callable';
import { AppError, type ErrorCode } from '@/domain/errors';
import {
  type CallableOptions,
  type CallableRequest,
  type FunctionsErrorCode,
  HttpsError,
  onCall,
} from 'firebase-functions/https';

import type { GetServerContext, ServerContext } from '@/functions/src/serverContext';

import { logError } from './logError';

export interface Caller {
  userId: string;
}

export interface AnonymousCaller {
  ipAddress: string;
}

type Handler<Identity, Request, Response> = (
  context: ServerContext,
  caller: Identity,
  request: Request,
) => Promise<Response>;

type CallableFactory<Identity> = <Request, Response>(
  getContext: GetServerContext,
  contract: CallableContract<Request, Response>,
  handler: Handler<Identity, Request, NoInfer<Response>>,
  options?: CallableOptions,
) => CallableFunction;

/** The app reads `details.code`; the status serves request metrics. The default is `failed-precondition`. */
const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, FunctionsErrorCode>> = {
  'common/UNAUTHENTICATED': 'unauthenticated',
  'common/FORBIDDEN': 'permission-denied',
  'common/NOT_FOUND': 'not-found',
  'common/INVALID_REQUEST': 'invalid-argument',
  'common/RATE_LIMITED': 'resource-exhausted',
  'common/UNKNOWN': 'internal',
};

function toHttpsError({ code, values }: AppError): HttpsError {
  return new HttpsError(STATUS_BY_ERROR_CODE[code] ?? 'failed-precondition', code, { code, values });
}

function identifyUser({ auth }: CallableRequest): Caller {
  if (!auth) throw new AppError('common/UNAUTHENTICATED');
  return { userId: auth.uid };
}

function identifyAnonymousCaller({ rawRequest }: CallableRequest): AnonymousCaller {
  // The platform's proxy appends the peer address; earlier entries come from the client and can be forged.
  const forwardedAddresses = String(rawRequest.headers['x-forwarded-for'] ?? '').split(',');
  return { ipAddress: forwardedAddresses.at(-1)?.trim() ?? '' };
}

function createCallableFactory<Identity>(
  identifyCaller: (call: CallableRequest) => Identity,
): CallableFactory<Identity> {
  return (getContext, contract, handler, options = {}) =>
    onCall(options, async (call) => {
      try {
        const caller = identifyCaller(call);
        const request = contract.requestSchema.safeParse(call.data);
        if (!request.success) throw new AppError('common/INVALID_REQUEST');
        const response = await handler(getContext(), caller, request.data);
        // The callable encoder ignores `toJSON`, and would send a Date as an empty object.
        return JSON.parse(JSON.stringify(response)) as unknown;
      } catch (error) {
        if (error instanceof AppError) throw toHttpsError(error);
        logError(contract.name, error);
        throw toHttpsError(new AppError('common/UNKNOWN'));
      }
    });
}

/** Defines a callable that requires a signed-in caller and a request that satisfies its contract. */
export const createCallable = createCallableFactory(identifyUser);

/** Defines a callable that is available before sign-in. */
export const createAnonymousCallable = createCallableFactory(identifyAnonymousCaller);
