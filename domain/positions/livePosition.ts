import { z } from 'zod';

import { coordinateSchema, namedCoordinateSchema } from '@/domain/geo/coordinate';
import { idSchema } from '@/domain/id';
import { dateSchema, MINUTE_MS, SECOND_MS } from '@/domain/time';
import { travelModeSchema } from '@/domain/travelMode';

export const NAVIGATING_POSITION_INTERVAL_MS = 3 * SECOND_MS;
export const IDLE_POSITION_INTERVAL_MS = 30 * SECOND_MS;
const OFFLINE_POSITION_AGE_MS = 2 * MINUTE_MS;

/** `livePositions/{userId}`. One document serves the user's friends and their team. */
export const livePositionSchema = coordinateSchema.extend({
  userId: idSchema,
  /** Degrees clockwise from north. */
  heading: z.number().nullable(),
  speedMps: z.number().nullable(),
  status: z.enum(['moving', 'stopped', 'arrived']),
  /** How long `status` had lasted at `at`. A duration does not depend on the sender's clock being right. */
  statusDurationS: z.number(),
  /** This and the next two fields are null unless the user is navigating. */
  routeId: z.string().nullable(),
  remainingDistanceM: z.number().nullable(),
  estimatedArrivalAt: dateSchema.nullable(),
  teamSessionId: idSchema.nullable(),
  /** The last regroup stop of that team that the user reached. */
  reachedStopId: z.string().nullable(),
  deviceId: z.string(),
  /** When that phone last started to share or navigate. The rules let only a later claim replace it. */
  claimedAt: dateSchema,
  /** The server time of the write. */
  at: dateSchema,
});
export type LivePosition = z.infer<typeof livePositionSchema>;

/** `liveRoutes/{userId}`. It is current while `routeId` equals that of the user's position. */
export const liveRouteSchema = z.object({
  routeId: z.string(),
  mode: travelModeSchema,
  polyline: z.string(),
  destination: namedCoordinateSchema,
  at: dateSchema,
});
export type LiveRoute = z.infer<typeof liveRouteSchema>;

export type DisplayedStatus = LivePosition['status'] | 'offline';

/** A phone cannot report that it is offline, so the viewer derives that from the age of `position`. */
export function getDisplayedStatus(
  position: Pick<LivePosition, 'status' | 'at'>,
  nowMs: number,
): DisplayedStatus {
  return nowMs - position.at.getTime() > OFFLINE_POSITION_AGE_MS ? 'offline' : position.status;
}
