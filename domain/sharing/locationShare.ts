import { z } from 'zod';

import { idSchema } from '@/domain/id';
import { dateSchema, HOUR_MS } from '@/domain/time';

export const SHARE_DURATIONS = ['oneHour', 'eightHours', 'untilStopped'] as const;
const shareDurationSchema = z.enum(SHARE_DURATIONS);
export type ShareDuration = z.infer<typeof shareDurationSchema>;

const SHARE_DURATIONS_MS = { oneHour: HOUR_MS, eightHours: 8 * HOUR_MS };

/** `locationShares/{ownerId_viewerId}`: the owner's consent that the viewer reads their position and route. */
export const locationShareSchema = z.object({
  ownerId: idSchema,
  viewerId: idSchema,
  duration: shareDurationSchema,
  startedAt: dateSchema,
  expiresAt: dateSchema.nullable(),
  active: z.boolean(),
});
export type LocationShare = z.infer<typeof locationShareSchema>;

export function getShareId(ownerId: string, viewerId: string): string {
  return `${ownerId}_${viewerId}`;
}

export function createShare(
  ownerId: string,
  viewerId: string,
  duration: ShareDuration,
  nowMs: number,
): LocationShare {
  const expiresAt = duration === 'untilStopped' ? null : new Date(nowMs + SHARE_DURATIONS_MS[duration]);
  return { ownerId, viewerId, duration, startedAt: new Date(nowMs), expiresAt, active: true };
}

/** `active` stays true after `expiresAt` until the scheduled clean-up runs, so both are checked. */
export function isShareActive({ active, expiresAt }: LocationShare, nowMs: number): boolean {
  return active && (expiresAt === null || nowMs < expiresAt.getTime());
}
