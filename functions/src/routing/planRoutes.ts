import type { PlannedRoutes, RouteRequest } from '@/domain/routing/contracts';
import { MINUTE_MS } from '@/domain/time';

import type { Caller } from '@/functions/src/core/callable';
import { enforceRateLimit, type RateLimit } from '@/functions/src/core/rateLimit';
import type { ServerContext } from '@/functions/src/serverContext';

import { findRoutes } from './findRoutes';

const RATE_LIMIT: RateLimit = { name: 'planRoutes', maxCount: 30, windowMs: MINUTE_MS };

export async function planRoutes(
  context: ServerContext,
  caller: Caller,
  request: RouteRequest,
): Promise<PlannedRoutes> {
  await enforceRateLimit(context, RATE_LIMIT, caller.userId);
  return findRoutes(context, request);
}
