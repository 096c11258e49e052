import type { LocationFix } from '@/domain/geo/fix';
import { decodePolyline, encodePolyline } from '@/domain/geo/polyline';
import { simplifyToVertexCount } from '@/domain/geo/simplify';
import type { Route } from '@/domain/routing/route';
import { SECOND_MS } from '@/domain/time';

import type { LivePosition, LiveRoute } from './livePosition';
import type { Motion } from './motion';

/** A vertex takes at most 12 characters, and the rules accept a line of 100,000. */
const MAX_LIVE_ROUTE_VERTEX_COUNT = 4000;

/** The server sets `at`. */
export type OutgoingPosition = Omit<LivePosition, 'at'>;

interface PositionSources extends Pick<
  LivePosition,
  'userId' | 'teamSessionId' | 'reachedStopId' | 'deviceId' | 'claimedAt' | 'routeId'
> {
  fix: LocationFix;
  motion: Motion;
  progress: { remainingDistanceM: number; remainingDurationS: number } | null;
}

export function createOutgoingPosition(
  { fix, motion, progress, ...fields }: PositionSources,
  nowMs: number,
): OutgoingPosition {
  return {
    ...fields,
    lat: fix.lat,
    lon: fix.lon,
    heading: fix.headingDeg,
    speedMps: fix.speedMps,
    status: motion.status,
    statusDurationS: Math.max(0, Math.round((fix.timestampMs - motion.sinceMs) / SECOND_MS)),
    remainingDistanceM: progress && Math.round(progress.remainingDistanceM),
    estimatedArrivalAt: progress && new Date(nowMs + progress.remainingDurationS * SECOND_MS),
  };
}

export function createOutgoingRoute({ id, mode, polyline, destination }: Route): Omit<LiveRoute, 'at'> {
  return {
    routeId: id,
    mode,
    polyline: encodePolyline(simplifyToVertexCount(decodePolyline(polyline), MAX_LIVE_ROUTE_VERTEX_COUNT)),
    destination: { lat: destination.lat, lon: destination.lon, name: destination.name },
  };
}
