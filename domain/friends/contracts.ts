import { z } from 'zod';

import { type CallableContract, defineContract } from '@/domain/callable';
import { idSchema } from '@/domain/id';
import { userProfileSchema } from '@/domain/users/userProfile';

import { MAX_USER_QUERY_LENGTH } from './userSearch';

/** Names the other user of a relationship. */
export interface RelationshipRequest {
  userId: string;
}

function defineRelationshipContract(name: string): CallableContract<RelationshipRequest, null> {
  return defineContract({ name, requestSchema: z.object({ userId: idSchema }), responseSchema: z.null() });
}

export const sendFriendRequestContract = defineRelationshipContract('sendFriendRequest');
export const acceptFriendRequestContract = defineRelationshipContract('acceptFriendRequest');
/** Declines a received request or cancels a sent one. */
export const deleteFriendRequestContract = defineRelationshipContract('deleteFriendRequest');
export const removeFriendContract = defineRelationshipContract('removeFriend');
export const blockUserContract = defineRelationshipContract('blockUser');
export const unblockUserContract = defineRelationshipContract('unblockUser');

export const searchUsersContract = defineContract({
  name: 'searchUsers',
  requestSchema: z.object({ query: z.string().max(MAX_USER_QUERY_LENGTH) }),
  responseSchema: z.object({ users: z.array(userProfileSchema) }),
});
