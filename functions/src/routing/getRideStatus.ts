import type { RideStatus, TimetableEntry } from '@/domain/routing/transitLeg';
import { MINUTE_MS } from '@/domain/time';

import type { Caller } from '@/functions/src/core/callable';
import { enforceRateLimit, type RateLimit } from '@/functions/src/core/rateLimit';
import type { ServerContext } from '@/functions/src/serverContext';

const RATE_LIMIT: RateLimit = { name: 'getRideStatus', maxCount: 30, windowMs: MINUTE_MS };

export async function getRideStatus(
  context: ServerContext,
  caller: Caller,
  entry: TimetableEntry,
): Promise<RideStatus | null> {
  await enforceRateLimit(context, RATE_LIMIT, caller.userId);
  return context.transitPlanner.fetchRideStatus(entry);
}
