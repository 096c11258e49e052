import { getDistanceM } from '@/domain/geo/spherical';

import type { TeamAlert } from './alerts';
import type { TeamSession } from './teamSession';

/** Returns the alert for what the leader changed between two versions of a session, if any. */
export function getSessionAlert(
  previous: TeamSession,
  { routeDestination, regroupStop }: TeamSession,
): TeamAlert | null {
  if (getDistanceM(previous.routeDestination, routeDestination) > 0) {
    return { kind: 'destinationChanged', placeName: routeDestination.name };
  }
  if (previous.regroupStop?.id === regroupStop?.id) return null;
  return regroupStop ? { kind: 'regroupSet', placeName: regroupStop.name } : { kind: 'regroupCleared' };
}
