import { z } from 'zod';

import { idSchema } from '@/domain/id';
import { dateSchema } from '@/domain/time';

/** `friendships/{userA_userB}`. A declined request or an ended friendship is deleted. */
export const friendshipSchema = z.object({
  id: idSchema,
  userA: idSchema,
  userB: idSchema,
  /** Both users, so that one query finds a user's friendships. */
  memberIds: z.array(idSchema),
  status: z.enum(['pending', 'accepted']),
  requestedBy: idSchema,
  createdAt: dateSchema,
});
export type Friendship = z.infer<typeof friendshipSchema>;

/** The ids are sorted, so two crossing requests address one document. */
export function getFriendshipId(userA: string, userB: string): string {
  return [userA, userB].sort().join('_');
}

export function createFriendRequest(
  senderId: string,
  recipientId: string,
  createdAt: Date,
): Omit<Friendship, 'id'> {
  const [userA, userB] = senderId < recipientId ? [senderId, recipientId] : [recipientId, senderId];
  return { userA, userB, memberIds: [userA, userB], status: 'pending', requestedBy: senderId, createdAt };
}
