import { AppError } from '@/domain/errors';
import type { RouteRequest } from '@/domain/routing/contracts';
import type { RoutePath } from '@/domain/routing/route';
import { createDirectPlan } from '@/domain/routing/routePlan';
import type { UnitSystem } from '@/domain/settings';

import type { ServerContext } from '@/functions/src/serverContext';

import { createTransitPath } from './paths/transitPath';
import type { Itinerary, ItineraryLeg } from './providers/motisItineraries';
import type { StreetRouter } from './providers/streetRouter';
import { fetchStopoverItinerary } from './stopoverItinerary';
import { createStreetRequest } from './streetRequest';

const MAX_WALK_DETOUR_RATIO = 1.3;
const WALK_DETOUR_ALLOWANCE_M = 50;

/** MOTIS gives no turns, so the street router plans each walk again. Null means that the leg's own line applies. */
async function fetchWalkPath(
  streetRouter: StreetRouter,
  leg: ItineraryLeg,
  units: UnitSystem,
): Promise<RoutePath | null> {
  if (leg.mode !== 'walk') return null;
  const plan = createDirectPlan(leg.to, 'walk');
  const request = { origin: leg.from, headingDeg: null, plan, units, includesAlternatives: false };
  const [path] = await streetRouter.fetchPaths(createStreetRequest(request, 'walk')).catch(() => []);

  // A longer walk, such as one around a station instead of through it, could miss the connection.
  const maxLengthM = leg.distanceM * MAX_WALK_DETOUR_RATIO + WALK_DETOUR_ALLOWANCE_M;
  return path && path.lengthM <= maxLengthM ? path : null;
}

/** Public transport passes at most one via point, which has to be a place rather than a point on a road. */
async function fetchItineraries(
  { transitPlanner, getNowMs }: ServerContext,
  { origin, plan: { destination, viaPoints } }: RouteRequest,
): Promise<Itinerary[]> {
  const departureAt = new Date(getNowMs());
  const [stopover] = viaPoints;
  if (!stopover) return transitPlanner.fetchItineraries(origin, destination, departureAt);
  if (viaPoints.length > 1 || stopover.headingDeg !== null) return [];
  const itinerary = await fetchStopoverItinerary(transitPlanner, {
    origin,
    stopover,
    destination,
    departureAt,
  });
  return itinerary ? [itinerary] : [];
}

export async function fetchTransitPaths(context: ServerContext, request: RouteRequest): Promise<RoutePath[]> {
  const itineraries = await fetchItineraries(context, request);
  if (itineraries.length === 0) throw new AppError('routing/NO_CONNECTION');

  return Promise.all(
    itineraries.map(async (itinerary) => {
      const walkPaths = await Promise.all(
        itinerary.legs.map((leg) => fetchWalkPath(context.streetRouter, leg, request.units)),
      );
      return createTransitPath(itinerary, walkPaths, request.plan.destination.name);
    }),
  );
}
