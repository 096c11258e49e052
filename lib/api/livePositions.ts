import { collection, doc, query, serverTimestamp, where, writeBatch } from 'firebase/firestore';

import {
  type LivePosition,
  livePositionSchema,
  type LiveRoute,
  liveRouteSchema,
} from '@/domain/positions/livePosition';
import type { Unsubscribe } from '@/lib/utils/store';

import type { Backend } from './backend';
import { throwAppError } from './firebaseErrors';
import { type Observer, subscribeToDocument, subscribeToQuery } from './listeners';

const POSITIONS_PATH = 'livePositions';
const ROUTES_PATH = 'liveRoutes';

/** Requires an active share from `ownerId`; the listener ends with `common/FORBIDDEN` when the share does. */
export function subscribeToLivePosition(
  backend: Backend,
  ownerId: string,
  observer: Observer<LivePosition | null>,
): Unsubscribe {
  return subscribeToDocument(doc(backend.firestore, POSITIONS_PATH, ownerId), livePositionSchema, observer);
}

/** Emits null while `ownerId` is not navigating. Access is as for `subscribeToLivePosition`. */
export function subscribeToLiveRoute(
  backend: Backend,
  ownerId: string,
  observer: Observer<LiveRoute | null>,
): Unsubscribe {
  return subscribeToDocument(doc(backend.firestore, ROUTES_PATH, ownerId), liveRouteSchema, observer);
}

/** One listener serves the whole team. */
export function subscribeToTeamPositions(
  backend: Backend,
  teamSessionId: string,
  observer: Observer<LivePosition[]>,
): Unsubscribe {
  const positions = collection(backend.firestore, POSITIONS_PATH);
  const teamQuery = query(positions, where('teamSessionId', '==', teamSessionId));
  return subscribeToQuery(teamQuery, livePositionSchema, observer);
}

/**
 * Writes `position` and, in the same batch, replaces the live route with `route`: null deletes it and
 * undefined leaves it. There is no timeout, because the SDK replays every pending write on reconnection,
 * so the caller has to know that one is still pending.
 */
export function writeLiveDocuments(
  backend: Backend,
  position: Omit<LivePosition, 'at'>,
  route?: Omit<LiveRoute, 'at'> | null,
): Promise<void> {
  const batch = writeBatch(backend.firestore);
  batch.set(doc(backend.firestore, POSITIONS_PATH, position.userId), { ...position, at: serverTimestamp() });

  const routeReference = doc(backend.firestore, ROUTES_PATH, position.userId);
  if (route) batch.set(routeReference, { ...route, at: serverTimestamp() });
  if (route === null) batch.delete(routeReference);
  return batch.commit().catch(throwAppError);
}

export function deleteLiveDocuments(backend: Backend, userId: string): Promise<void> {
  return writeBatch(backend.firestore)
    .delete(doc(backend.firestore, POSITIONS_PATH, userId))
    .delete(doc(backend.firestore, ROUTES_PATH, userId))
    .commit()
    .catch(throwAppError);
}
