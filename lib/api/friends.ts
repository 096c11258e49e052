import { collection, query, where } from 'firebase/firestore';

import {
  acceptFriendRequestContract,
  blockUserContract,
  deleteFriendRequestContract,
  removeFriendContract,
  searchUsersContract,
  sendFriendRequestContract,
  unblockUserContract,
} from '@/domain/friends/contracts';
import { type Friendship, friendshipSchema } from '@/domain/friends/friendship';
import { type Block, blockSchema } from '@/domain/friends/relationships';
import type { UserProfile } from '@/domain/users/userProfile';
import type { Unsubscribe } from '@/lib/utils/store';

import type { Backend } from './backend';
import { callFunction } from './callFunction';
import { type Observer, subscribeToQuery } from './listeners';

const CONTRACTS_BY_ACTION = {
  sendRequest: sendFriendRequestContract,
  acceptRequest: acceptFriendRequestContract,
  deleteRequest: deleteFriendRequestContract,
  removeFriend: removeFriendContract,
  block: blockUserContract,
  unblock: unblockUserContract,
};

export type RelationshipAction = keyof typeof CONTRACTS_BY_ACTION;

export async function changeRelationship(
  backend: Backend,
  action: RelationshipAction,
  otherUserId: string,
): Promise<void> {
  await callFunction(backend, CONTRACTS_BY_ACTION[action], { userId: otherUserId });
}

export async function searchUsers(backend: Backend, text: string): Promise<UserProfile[]> {
  const { users } = await callFunction(backend, searchUsersContract, { query: text });
  return users;
}

export function subscribeToFriendships(
  backend: Backend,
  userId: string,
  observer: Observer<Friendship[]>,
): Unsubscribe {
  const friendships = collection(backend.firestore, 'friendships');
  return subscribeToQuery(
    query(friendships, where('memberIds', 'array-contains', userId)),
    friendshipSchema,
    observer,
  );
}

export function subscribeToBlocks(
  backend: Backend,
  userId: string,
  observer: Observer<Block[]>,
): Unsubscribe {
  return subscribeToQuery(collection(backend.firestore, 'users', userId, 'blocks'), blockSchema, observer);
}
