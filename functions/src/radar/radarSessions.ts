import type { RequestOf, ResponseOf } from '@/domain/callable';
import { AppError } from '@/domain/errors';
import { type Coordinate, coordinateSchema } from '@/domain/geo/coordinate';
import { getDistanceM } from '@/domain/geo/spherical';
import { idSchema } from '@/domain/id';
import {
  type leaveRadarContract,
  MAX_NEARBY_USER_COUNT,
  type NearbyUser,
  type scanRadarContract,
} from '@/domain/radar/contracts';
import { getCellCenter, roundRadarDistanceM } from '@/domain/radar/grid';
import {
  RADAR_CELL_SIZE_M,
  RADAR_DURATION_MS,
  RADAR_PRESENCE_TIMEOUT_MS,
  RADAR_RANGE_M,
} from '@/domain/radar/limits';
import { dateSchema, MINUTE_MS } from '@/domain/time';
import type { DocumentReference, Firestore } from 'firebase-admin/firestore';
import { geohashForLocation, geohashQueryBounds } from 'geofire-common';
import { z } from 'zod';

import { readCallerProfile } from '@/functions/src/account/profiles';
import type { Caller } from '@/functions/src/core/callable';
import { parseDocument, parseDocuments } from '@/functions/src/core/documents';
import { enforceRateLimit, type RateLimit } from '@/functions/src/core/rateLimit';
import { fetchUserIdsBlockedEitherWay } from '@/functions/src/friends/relationships';
import type { ServerContext } from '@/functions/src/serverContext';

const SCAN_RATE_LIMIT: RateLimit = { name: 'scanRadar', maxCount: 40, windowMs: MINUTE_MS };

/** `radarSessions/{uid}`. The coordinate is a cell's centre; the exact position is never stored. */
const radarSessionSchema = coordinateSchema.extend({
  userId: idSchema,
  sessionId: idSchema,
  geohash: z.string(),
  scannedAt: dateSchema,
  expiresAt: dateSchema,
});
type RadarSession = z.infer<typeof radarSessionSchema>;

export function getSessionReference(firestore: Firestore, userId: string): DocumentReference {
  return firestore.doc(`radarSessions/${userId}`);
}

function isSessionActive({ scannedAt, expiresAt }: RadarSession, nowMs: number): boolean {
  return nowMs < expiresAt.getTime() && nowMs < scannedAt.getTime() + RADAR_PRESENCE_TIMEOUT_MS;
}

/** Returns a superset of the sessions within `rangeM`, because geohash ranges are rectangles. */
async function fetchSessionsAround(
  firestore: Firestore,
  center: Coordinate,
  rangeM: number,
): Promise<RadarSession[]> {
  const snapshots = await Promise.all(
    geohashQueryBounds([center.lat, center.lon], rangeM).map(([start, end]) =>
      firestore.collection('radarSessions').orderBy('geohash').startAt(start).endAt(end).get(),
    ),
  );
  return snapshots.flatMap((snapshot) => parseDocuments(snapshot, radarSessionSchema));
}

async function findNearbyUsers(
  { firestore, getNowMs }: ServerContext,
  viewerId: string,
  position: Coordinate,
  rangeM: number,
): Promise<NearbyUser[]> {
  const [sessions, blockedUserIds] = await Promise.all([
    fetchSessionsAround(firestore, position, rangeM),
    fetchUserIdsBlockedEitherWay(firestore, viewerId),
  ]);
  const nearbyUsers = sessions
    .filter(({ userId }) => userId !== viewerId && !blockedUserIds.has(userId))
    .filter((session) => isSessionActive(session, getNowMs()) && getDistanceM(position, session) <= rangeM)
    .map((session) => ({
      userId: session.userId,
      distanceM: roundRadarDistanceM(getDistanceM(position, session)),
    }));
  // Ties are ordered by id, because the geohash order of the query would reveal direction.
  return nearbyUsers.sort(
    (left, right) => left.distanceM - right.distanceM || left.userId.localeCompare(right.userId),
  );
}

/** Returns the users on the Radar of `viewerId`. Throws `radar/SESSION_EXPIRED` if that Radar is not open. */
export async function findInvitableUserIds(context: ServerContext, viewerId: string): Promise<string[]> {
  const session = parseDocument(
    await getSessionReference(context.firestore, viewerId).get(),
    radarSessionSchema,
  );
  if (!session || !isSessionActive(session, context.getNowMs())) throw new AppError('radar/SESSION_EXPIRED');
  // A scan measures from the viewer's exact position, and this from the centre of their cell.
  const nearbyUsers = await findNearbyUsers(context, viewerId, session, RADAR_RANGE_M + RADAR_CELL_SIZE_M);
  return nearbyUsers.map(({ userId }) => userId);
}

/** Lists the caller on Radar, and returns the others nearby. A caller cannot scan without being listed. */
export async function scanRadar(
  context: ServerContext,
  caller: Caller,
  { sessionId, position }: RequestOf<typeof scanRadarContract>,
): Promise<ResponseOf<typeof scanRadarContract>> {
  const { firestore } = context;
  await enforceRateLimit(context, SCAN_RATE_LIMIT, caller.userId);

  const reference = getSessionReference(firestore, caller.userId);
  const cellCenter = getCellCenter(position);
  await firestore.runTransaction(async (transaction) => {
    const nowMs = context.getNowMs();
    const profile = await readCallerProfile(firestore, transaction, caller);
    const session = parseDocument(await transaction.get(reference), radarSessionSchema);
    const expiresAt =
      session?.sessionId === sessionId ? session.expiresAt : new Date(nowMs + RADAR_DURATION_MS);
    if (expiresAt.getTime() <= nowMs) throw new AppError('radar/SESSION_EXPIRED');

    transaction.set(reference, {
      ...cellCenter,
      userId: profile.id,
      sessionId,
      geohash: geohashForLocation([cellCenter.lat, cellCenter.lon]),
      scannedAt: new Date(nowMs),
      expiresAt,
    } satisfies RadarSession);
  });

  const nearbyUsers = await findNearbyUsers(context, caller.userId, position, RADAR_RANGE_M);
  return { nearbyUsers: nearbyUsers.slice(0, MAX_NEARBY_USER_COUNT) };
}

/** Ignores a `sessionId` that a newer session has replaced. */
export async function leaveRadar(
  { firestore }: ServerContext,
  caller: Caller,
  { sessionId }: RequestOf<typeof leaveRadarContract>,
): Promise<null> {
  const reference = getSessionReference(firestore, caller.userId);
  await firestore.runTransaction(async (transaction) => {
    const session = parseDocument(await transaction.get(reference), radarSessionSchema);
    if (session?.sessionId === sessionId) transaction.delete(reference);
  });
  return null;
}
