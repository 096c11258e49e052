import { collection, doc, query, serverTimestamp, where, writeBatch } from 'firebase/firestore';

import {
  type LivePosition,
  livePositionSchema,
  type LiveRoute,
  liveRouteSchema,
} from '@/domain/positions/livePosition';
import type { FriendLocation } from '@/domain/sharing/friendLocation';
import type { Unsubscribe } from '@/lib/utils/store';

import type { Backend } from './backend';
import { throwAppError } from './firebaseErrors';
import { type Observer, subscribeToDocument, subscribeToQuery } from './listeners';

const POSITIONS_PATH = 'livePositions';
const ROUTES_PATH = 'liveRoutes';

/**
 * Emits the position of `ownerId` with their route, or null without a position. The route is read only
 * while the position refers to one. The subscription fails with `common/FORBIDDEN` when the share ends.
 */
export function subscribeToFriendLocation(
  backend: Backend,
  ownerId: string,
  { onData, onError }: Observer<FriendLocation | null>,
): Unsubscribe {
  const positionReference = doc(backend.firestore, POSITIONS_PATH, ownerId);
  const routeReference = doc(backend.firestore, ROUTES_PATH, ownerId);
  let position: LivePosition | null = null;
  /** Undefined until the route's listener has emitted. */
  let route: LiveRoute | null | undefined = null;
  let unsubscribeFromRoute: Unsubscribe | null = null;

  function emitLocation(): void {
    if (route !== undefined) onData(position && { position, route });
  }

  function handleRoute(newRoute: LiveRoute | null): void {
    route = newRoute;
    emitLocation();
  }

  function handlePosition(newPosition: LivePosition | null): void {
    position = newPosition;
    if (!position?.routeId) {
      unsubscribeFromRoute?.();
      unsubscribeFromRoute = null;
      route = null;
    } else if (unsubscribeFromRoute === null) {
      route = undefined;
      unsubscribeFromRoute = subscribeToDocument(routeReference, liveRouteSchema, {
        onData: handleRoute,
        onError,
      });
    }
    emitLocation();
  }

  const unsubscribeFromPosition = subscribeToDocument(positionReference, livePositionSchema, {
    onData: handlePosition,
    onError,
  });
  return () => {
    unsubscribeFromPosition();
    unsubscribeFromRoute?.();
  };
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
