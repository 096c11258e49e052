import { z } from 'zod';

import { idSchema } from '@/domain/id';

import type { Friendship } from './friendship';

/** `users/{blockerId}/blocks/{blockedId}`. */
export const blockSchema = z.object({ blockerId: idSchema, blockedId: idSchema });
export type Block = z.infer<typeof blockSchema>;

/** One user's friendships and blocks, as the ids of the other users. */
export const relationshipsSchema = z.object({
  friendIds: z.array(idSchema),
  /** The senders of pending requests to this user. */
  requestSenderIds: z.array(idSchema),
  /** The recipients of this user's pending requests. */
  requestRecipientIds: z.array(idSchema),
  blockedUserIds: z.array(idSchema),
});
export type Relationships = z.infer<typeof relationshipsSchema>;

export type RelationshipStatus = 'friend' | 'requestReceived' | 'requestSent' | 'blocked' | 'none';

export function groupFriendships(
  friendships: readonly Friendship[],
  userId: string,
): Omit<Relationships, 'blockedUserIds'> {
  const getOtherUserId = ({ userA, userB }: Friendship): string => (userA === userId ? userB : userA);
  const requests = friendships.filter(({ status }) => status === 'pending');
  return {
    friendIds: friendships.filter(({ status }) => status === 'accepted').map(getOtherUserId),
    requestSenderIds: requests.filter(({ requestedBy }) => requestedBy !== userId).map(getOtherUserId),
    requestRecipientIds: requests.filter(({ requestedBy }) => requestedBy === userId).map(getOtherUserId),
  };
}

export function getRelationshipStatus(relationships: Relationships, otherUserId: string): RelationshipStatus {
  if (relationships.blockedUserIds.includes(otherUserId)) return 'blocked';
  if (relationships.friendIds.includes(otherUserId)) return 'friend';
  if (relationships.requestSenderIds.includes(otherUserId)) return 'requestReceived';
  if (relationships.requestRecipientIds.includes(otherUserId)) return 'requestSent';
  return 'none';
}
