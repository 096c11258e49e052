import { splitIntoChunks } from '@/domain/array';
import { TEAM_IDLE_TIMEOUT_MS } from '@/domain/team/teamSession';
import { dateSchema } from '@/domain/time';
import type { DocumentSnapshot } from 'firebase-admin/firestore';

import type { ServerContext } from '@/functions/src/serverContext';
import { getLiveRouteReference, getPositionReference } from '@/functions/src/team/teamDocuments';

/** A member's last position stays for as long as their trip can, which helps to find them. */
const POSITION_LIFETIME_MS = TEAM_IDLE_TIMEOUT_MS;
const PARALLEL_TRANSACTION_COUNT = 20;

function isStale(position: DocumentSnapshot, nowMs: number): boolean {
  return position.exists && nowMs - dateSchema.parse(position.get('at')).getTime() >= POSITION_LIFETIME_MS;
}

/** Checks again in a transaction, since the phone may have resumed publishing. */
function deleteIfStale(context: ServerContext, userId: string): Promise<void> {
  return context.firestore.runTransaction(async (transaction) => {
    const position = await transaction.get(getPositionReference(context, userId));
    const route = await transaction.get(getLiveRouteReference(context, userId));
    const isPositionStale = isStale(position, context.getNowMs());
    if (isPositionStale) transaction.delete(position.ref);
    if (isPositionStale || route.get('routeId') !== position.get('routeId')) transaction.delete(route.ref);
  });
}

/**
 * Deletes the stale positions and orphaned routes of offline phones. It scans both collections, which hold only
 * the users who are publishing: an index on `at` would cap the positions at 500 writes a second.
 */
export async function deleteStaleLiveDocuments(context: ServerContext): Promise<void> {
  const routes = await context.firestore.collection('liveRoutes').select('routeId').get();
  const positions = await context.firestore.collection('livePositions').select('routeId', 'at').get();
  const routeIdsByUserId = new Map<string, unknown>(
    positions.docs.map((position) => [position.id, position.get('routeId')]),
  );

  const candidates = [
    ...positions.docs.filter((position) => isStale(position, context.getNowMs())),
    ...routes.docs.filter((route) => route.get('routeId') !== routeIdsByUserId.get(route.id)),
  ];
  const userIds = [...new Set(candidates.map(({ id }) => id))];
  for (const chunk of splitIntoChunks(userIds, PARALLEL_TRANSACTION_COUNT)) {
    await Promise.all(chunk.map((userId) => deleteIfStale(context, userId)));
  }
}
