import {
  acceptFriendRequestContract,
  blockUserContract,
  deleteFriendRequestContract,
  removeFriendContract,
  searchUsersContract,
  sendFriendRequestContract,
  unblockUserContract,
} from '@/domain/friends/contracts';
import { onDocumentWritten } from 'firebase-functions/firestore';

import { createCallable } from '@/functions/src/core/callable';
import type { FunctionGroup, GetServerContext } from '@/functions/src/serverContext';

import { blockUser, removeFriend, unblockUser } from './endFriendship';
import { acceptFriendRequest, deleteFriendRequest, sendFriendRequest } from './friendRequests';
import { searchUsers, updateSearchIndex } from './userSearch';

export function createFriendsFunctions(getContext: GetServerContext): FunctionGroup {
  return {
    searchUsers: createCallable(getContext, searchUsersContract, searchUsers),
    sendFriendRequest: createCallable(getContext, sendFriendRequestContract, sendFriendRequest),
    acceptFriendRequest: createCallable(getContext, acceptFriendRequestContract, acceptFriendRequest),
    deleteFriendRequest: createCallable(getContext, deleteFriendRequestContract, deleteFriendRequest),
    removeFriend: createCallable(getContext, removeFriendContract, removeFriend),
    blockUser: createCallable(getContext, blockUserContract, blockUser),
    unblockUser: createCallable(getContext, unblockUserContract, unblockUser),
    updateSearchIndex: onDocumentWritten({ document: 'users/{userId}', retry: true }, ({ params }) =>
      updateSearchIndex(getContext(), params.userId),
    ),
  };
}
