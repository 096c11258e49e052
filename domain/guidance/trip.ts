import { z } from 'zod';

import { routeSchema } from '@/domain/routing/route';
import { routePlanSchema, viaPointSchema } from '@/domain/routing/routePlan';

export const tripSchema = z.object({
  /** Unchanged by a reroute, a change of plan and a resume. */
  id: z.string(),
  /** A traffic refresh keeps its `id` and `polyline`. */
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

export type TripOptions = Pick<Trip, 'route' | 'plan' | 'isRecording'> &
  Partial<Pick<Trip, 'passedViaPoints' | 'chatId'>>;
