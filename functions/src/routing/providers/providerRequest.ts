import { AppError, type ErrorCode, hasErrorCode } from '@/domain/errors';
import { SECOND_MS } from '@/domain/time';
import { z } from 'zod';

import { logError } from '@/functions/src/core/logError';

const DEFAULT_TIMEOUT_MS = 8 * SECOND_MS;

const ERROR_CODE_BY_PROVIDER_CODE = new Map<string, ErrorCode>([
  ['NoRoute', 'routing/NO_ROUTE'],
  ['NoSegment', 'routing/NO_SEGMENT'],
  ['DistanceExceeded', 'routing/DISTANCE_EXCEEDED'],
  ['ServiceUnavailable', 'routing/UNAVAILABLE'],
]);

const ERROR_CODE_BY_STATUS = new Map<number, ErrorCode>([
  [400, 'routing/INVALID_REQUEST'],
  [401, 'routing/UNAUTHORIZED'],
  [403, 'routing/UNAUTHORIZED'],
  [404, 'routing/INVALID_REQUEST'],
  [413, 'routing/INVALID_REQUEST'],
  [422, 'routing/INVALID_REQUEST'],
  [429, 'routing/RATE_LIMITED'],
]);

const outcomeSchema = z
  .object({ code: z.string().catch(''), message: z.string().catch('') })
  .catch({ code: '', message: '' });

export interface ProviderOptions {
  url: string;
  timeoutMs?: number;
}

interface ProviderRequest<Result> {
  /** Names the request in the log, which must not hold its URL. */
  operation: string;
  path: string;
  query?: Record<string, string>;
  /** Sent as JSON in a POST request. */
  body?: object;
  parseBody: (body: unknown) => Result;
}

/** Mapbox reports some failures with status 200, so the body's `code` is read before the status. */
function getErrorCode(response: Response, body: unknown): ErrorCode | null {
  const { code, message } = outcomeSchema.parse(body);
  // Mapbox has no code for this failure.
  if (/exceeds maximum distance/i.test(message)) return 'routing/DISTANCE_EXCEEDED';
  const errorCode = ERROR_CODE_BY_PROVIDER_CODE.get(code) ?? ERROR_CODE_BY_STATUS.get(response.status);
  return errorCode ?? (response.ok ? null : 'routing/UNAVAILABLE');
}

/** Sends one request to a routing provider. Rejects only with an AppError of the `routing` namespace. */
export async function requestProvider<Result>(
  { url, timeoutMs = DEFAULT_TIMEOUT_MS }: ProviderOptions,
  { operation, path, query, body, parseBody }: ProviderRequest<Result>,
): Promise<Result> {
  try {
    const requestUrl = new URL(url.replace(/\/$/, '') + path);
    requestUrl.search = new URLSearchParams(query).toString();
    const response = await fetch(requestUrl, {
      signal: AbortSignal.timeout(timeoutMs),
      ...(body && {
        method: 'POST',
        headers: { 'Content-Type': 'application/json' },
        body: JSON.stringify(body),
      }),
    });
    const responseBody: unknown = await response.json().catch(() => null);
    const errorCode = getErrorCode(response, responseBody);
    if (errorCode) throw new AppError(errorCode);
    return parseBody(responseBody);
  } catch (error) {
    if (!hasErrorCode(error, 'routing/NO_ROUTE', 'routing/NO_SEGMENT', 'routing/DISTANCE_EXCEEDED')) {
      logError(operation, error);
    }
    throw error instanceof AppError ? error : new AppError('routing/UNAVAILABLE');
  }
}

/** Formats degrees for a URL, to about 0.1 m and never in exponent notation. */
export function formatDegrees(degrees: number): string {
  return degrees.toFixed(6);
}
