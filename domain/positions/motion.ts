import type { LocationFix } from '@/domain/geo/fix';
import { getDistanceM } from '@/domain/geo/spherical';
import { SECOND_MS } from '@/domain/time';

import type { LivePosition } from './livePosition';

/** Larger than the drift of a stationary receiver, and covered on foot within `STOP_DELAY_MS`. */
const STATIONARY_RADIUS_M = 15;
const STOP_DELAY_MS = 15 * SECOND_MS;
const MIN_MOVING_SPEED_MPS = 0.5;

export interface Motion {
  status: LivePosition['status'];
  /** The fix time at which `status` began. */
  sinceMs: number;
  /** The fix that all later fixes have stayed close to. */
  anchorFix: LocationFix;
}

/** Derives the user's status from one more fix. `previous` is null for the first. */
export function updateMotion(previous: Motion | null, fix: LocationFix, hasArrived: boolean): Motion {
  const radiusM = Math.max(STATIONARY_RADIUS_M, fix.accuracyM);
  const isNearAnchor = previous !== null && getDistanceM(previous.anchorFix, fix) <= radiusM;
  const anchorFix = isNearAnchor ? previous.anchorFix : fix;

  const isSlow = (fix.speedMps ?? 0) < MIN_MOVING_SPEED_MPS;
  const isDelayOver = previous === null || fix.timestampMs - anchorFix.timestampMs >= STOP_DELAY_MS;
  // Only displacement ends a stop, because a stationary receiver reports spikes of speed.
  const isStopped = (isSlow && isDelayOver) || (isNearAnchor && previous.status === 'stopped');
  if (isStopped && !hasArrived) return { status: 'stopped', sinceMs: anchorFix.timestampMs, anchorFix };

  const status = hasArrived ? 'arrived' : 'moving';
  return { status, sinceMs: previous?.status === status ? previous.sinceMs : fix.timestampMs, anchorFix };
}
