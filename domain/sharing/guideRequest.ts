import { z } from 'zod';

import { namedCoordinateSchema } from '@/domain/geo/coordinate';
import { idSchema } from '@/domain/id';
import { dateSchema, MINUTE_MS } from '@/domain/time';

export const GUIDE_REQUEST_LIFETIME_MS = 10 * MINUTE_MS;

/** `guideRequests/{clientId}`. It has the id of the location card that it was sent with. */
export const guideRequestSchema = z.object({
  id: idSchema,
  fromFriendId: idSchema,
  toUserId: idSchema,
  destination: namedCoordinateSchema,
  state: z.enum(['sent', 'started', 'expired']),
  /** The server time of its creation. */
  at: dateSchema,
});
export type GuideRequest = z.infer<typeof guideRequestSchema>;

/** A request is expired from the end of its lifetime, which is before the scheduled clean-up says so. */
export function getGuideRequestState({ state, at }: GuideRequest, nowMs: number): GuideRequest['state'] {
  return state === 'sent' && nowMs - at.getTime() >= GUIDE_REQUEST_LIFETIME_MS ? 'expired' : state;
}
