import { z } from 'zod';

import { defineContract } from '@/domain/callable';
import { groupChatIdSchema, groupNameSchema } from '@/domain/chats/chat';
import { MAX_GROUP_MEMBER_COUNT } from '@/domain/chats/limits';
import { coordinateSchema } from '@/domain/geo/coordinate';
import { idSchema } from '@/domain/id';
import { travelModeSchema } from '@/domain/travelMode';

export const MAX_NEARBY_USER_COUNT = MAX_GROUP_MEMBER_COUNT - 1;

const nearbyUserSchema = z.object({ userId: idSchema, distanceM: z.number() });
export type NearbyUser = z.infer<typeof nearbyUserSchema>;

/** A new `sessionId` starts the caller's five minutes on Radar; a repeated one renews only their presence. */
export const scanRadarContract = defineContract({
  name: 'scanRadar',
  requestSchema: z.object({ sessionId: idSchema, position: coordinateSchema }),
  responseSchema: z.object({ nearbyUsers: z.array(nearbyUserSchema) }),
});

export const leaveRadarContract = defineContract({
  name: 'leaveRadar',
  requestSchema: z.object({ sessionId: idSchema }),
  responseSchema: z.null(),
});

export const createRadarGroupContract = defineContract({
  name: 'createRadarGroup',
  requestSchema: z.object({
    chatId: groupChatIdSchema,
    name: groupNameSchema,
    mode: travelModeSchema.nullable().default(null),
    inviteeIds: z.array(idSchema).min(1).max(MAX_NEARBY_USER_COUNT),
  }),
  responseSchema: z.null(),
});

export const answerGroupInviteContract = defineContract({
  name: 'answerGroupInvite',
  requestSchema: z.object({ chatId: groupChatIdSchema, isAccepted: z.boolean() }),
  responseSchema: z.null(),
});
