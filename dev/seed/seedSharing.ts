import { fetchRegionInfo } from '@/dev/region/regionClient';
import { createLivePosition } from '@/dev/team/liveDocuments';
import { getElementAt } from '@/domain/array';
import type { Coordinate, NamedCoordinate } from '@/domain/geo/coordinate';
import { getDistanceM, offsetCoordinate } from '@/domain/geo/spherical';
import type { LivePosition, LiveRoute } from '@/domain/positions/livePosition';
import { createDirectPlan } from '@/domain/routing/routePlan';
import { createShare, getShareId, type ShareDuration } from '@/domain/sharing/locationShare';
import { SECOND_MS } from '@/domain/time';
import { findRoutes } from '@/functions/src/routing/findRoutes';
import type { ServerContext } from '@/functions/src/serverContext';

import type { SeedUsers } from './testLogins';

export async function seedShare(
  { firestore, getNowMs }: ServerContext,
  owner: { id: string },
  viewer: { id: string },
  duration: ShareDuration = 'untilStopped',
): Promise<void> {
  const share = createShare(owner.id, viewer.id, duration, getNowMs());
  await firestore.doc(`locationShares/${getShareId(owner.id, viewer.id)}`).set(share);
}

async function seedPosition(
  { firestore, getNowMs }: ServerContext,
  userId: string,
  { lat, lon }: Coordinate,
  tripFields: Partial<LivePosition> = {},
): Promise<void> {
  const position = createLivePosition(userId, {
    lat,
    lon,
    status: 'stopped',
    deviceId: 'seed',
    // Earlier than any phone's claim, so that a phone of this user takes over.
    claimedAt: new Date(-1),
    at: new Date(getNowMs()),
    ...tripFields,
  });
  await firestore.doc(`livePositions/${userId}`).set(position);
}

async function seedWalk(
  context: ServerContext,
  userId: string,
  origin: Coordinate,
  place: NamedCoordinate,
): Promise<void> {
  const plan = createDirectPlan(place, 'walk');
  const { routes } = await findRoutes(context, {
    origin,
    plan,
    headingDeg: null,
    units: 'metric',
    includesAlternatives: false,
  });
  const { id: routeId, mode, polyline, destination, lengthM, durationS } = getElementAt(routes, 0);
  const liveRoute: LiveRoute = { routeId, mode, polyline, destination, at: new Date(context.getNowMs()) };

  await context.firestore.doc(`liveRoutes/${userId}`).set(liveRoute);
  await seedPosition(context, userId, origin, {
    status: 'moving',
    routeId,
    remainingDistanceM: lengthM,
    estimatedArrivalAt: new Date(context.getNowMs() + durationS * SECOND_MS),
  });
}

/** Mara and Jonas share with Theo, near where his phone starts. They go offline unless a phone publishes for them. */
export async function seedSharing(context: ServerContext, { theo, mara, jonas }: SeedUsers): Promise<void> {
  const { start, places } = await fetchRegionInfo();

  function findPlaceNearStart(bearingDeg: number, distanceM: number): NamedCoordinate {
    const target = offsetCoordinate(start, bearingDeg, distanceM);
    const candidates = places.filter(({ name }) => name !== start.name);
    return getElementAt(
      candidates.toSorted((left, right) => getDistanceM(left, target) - getDistanceM(right, target)),
      0,
    );
  }

  await Promise.all([
    seedShare(context, mara, theo),
    seedShare(context, jonas, theo, 'eightHours'),
    seedWalk(context, mara.id, findPlaceNearStart(20, 600), findPlaceNearStart(50, 1400)),
    seedPosition(context, jonas.id, findPlaceNearStart(120, 800)),
  ]);
}
