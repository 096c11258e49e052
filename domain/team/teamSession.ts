import { z } from 'zod';

import { namedCoordinateSchema } from '@/domain/geo/coordinate';
import { idSchema } from '@/domain/id';
import { type RoutePlan, routePlanSchema } from '@/domain/routing/routePlan';
import { dateSchema, HOUR_MS } from '@/domain/time';

/** Includes the leader. */
export const MAX_TEAM_MEMBER_COUNT = 50;

/** A trip ends after this long without a position from any member. */
export const TEAM_IDLE_TIMEOUT_MS = 6 * HOUR_MS;

export const regroupStopSchema = namedCoordinateSchema.extend({ id: idSchema });
export type RegroupStop = z.infer<typeof regroupStopSchema>;

/** `teamSessions/{id}`. The `teamSessionId` of its chat refers to it while it is active. */
export const teamSessionSchema = routePlanSchema.omit({ destination: true }).extend({
  id: idSchema,
  chatId: idSchema,
  leaderId: idSchema,
  /** In order of joining. */
  memberIds: z.array(idSchema),
  state: z.enum(['active', 'ended']),
  routeDestination: namedCoordinateSchema,
  /** Rises with each change of `routeDestination` or `viaPoints`. */
  planRevision: z.int(),
  regroupStop: regroupStopSchema.nullable(),
  startedAt: dateSchema,
  /** The time of the newest position that the scheduled clean-up has seen. */
  lastActiveAt: dateSchema,
  endedAt: dateSchema.nullable(),
});
export type TeamSession = z.infer<typeof teamSessionSchema>;

export function getTeamPlan(session: TeamSession): RoutePlan {
  const { routeDestination, mode, viaPoints, avoidsMotorways, avoidsTolls } = session;
  return { destination: routeDestination, mode, viaPoints, avoidsMotorways, avoidsTolls };
}
