import { getDisplayedStatus, type LivePosition, type LiveRoute } from '@/domain/positions/livePosition';

/** What a friend who shares with the user last published. */
export interface FriendLocation {
  position: LivePosition;
  route: LiveRoute | null;
}

/** Returns the route that the friend is following now: not an earlier one, nor that of an offline phone. */
export function getCurrentRoute({ position, route }: FriendLocation, nowMs: number): LiveRoute | null {
  const isCurrent = route?.routeId === position.routeId && getDisplayedStatus(position, nowMs) !== 'offline';
  return isCurrent ? route : null;
}
