import { z } from 'zod';

import { routeSchema } from '@/domain/routing/route';
import { routePlanSchema, viaPointSchema } from '@/domain/routing/routePlan';

export const tripSchema = z.object({
  /** Unchanged by a reroute, a change of plan and a resume. */
  id: z.string(),
  /** A refresh of traffic or rides preserves its `id` and `polyline`. */
  route: routeSchema,
  /** Its via points are those that `route` passes through. */
  plan: routePlanSchema,
  /** The via points that were behind the user when `route` was planned. */
  passedViaPoints: z.array(viaPointSchema),
  isRecording: z.boolean(),
  /** The chat that is shown on the navigation screen. */
  chatId: z.string().nullable(),
});
export type Trip = z.infer<typeof tripSchema>;

/** The part of a trip that a reroute replaces. */
export interface PlannedTrip extends Pick<Trip, 'route' | 'plan' | 'passedViaPoints'> {
  /** No route passes the requested via points, so this one goes straight to the destination. */
  didDropViaPoints?: boolean;
}

export type TripOptions = Pick<Trip, 'route' | 'plan' | 'isRecording'> &
  Partial<PlannedTrip & Pick<Trip, 'chatId'>>;
