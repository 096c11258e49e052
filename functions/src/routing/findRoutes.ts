import { randomUUID } from 'node:crypto';

import { hasErrorCode } from '@/domain/errors';
import type { PlannedRoutes, RouteRequest } from '@/domain/routing/contracts';
import type { Route } from '@/domain/routing/route';

import type { ServerContext } from '@/functions/src/serverContext';

import { fetchStreetPaths } from './streetPaths';
import { createStreetRequest } from './streetRequest';
import { fetchTransitPaths } from './transitPaths';

async function fetchRoutes(context: ServerContext, request: RouteRequest): Promise<Route[]> {
  const { mode, destination } = request.plan;
  const paths =
    mode === 'transit'
      ? await fetchTransitPaths(context, request)
      : await fetchStreetPaths(context, createStreetRequest(request, mode));
  return paths.map((path) => ({ ...path, id: randomUUID(), mode, origin: request.origin, destination }));
}

/** Returns null if no route passes the via points. */
async function fetchRoutesThroughViaPoints(
  context: ServerContext,
  request: RouteRequest,
): Promise<Route[] | null> {
  try {
    return await fetchRoutes(context, request);
  } catch (error) {
    if (hasErrorCode(error, 'routing/NO_ROUTE', 'routing/NO_SEGMENT', 'routing/NO_CONNECTION')) return null;
    throw error;
  }
}

/** Plans routes through the plan's via points or, failing that, straight to its destination. */
export async function findRoutes(context: ServerContext, request: RouteRequest): Promise<PlannedRoutes> {
  const hasViaPoints = request.plan.viaPoints.length > 0;
  const viaRoutes = hasViaPoints ? await fetchRoutesThroughViaPoints(context, request) : null;
  if (viaRoutes) return { routes: viaRoutes, didDropViaPoints: false };

  const routes = await fetchRoutes(context, { ...request, plan: { ...request.plan, viaPoints: [] } });
  return { routes, didDropViaPoints: hasViaPoints };
}
