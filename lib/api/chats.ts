import { collection, type CollectionReference, doc, query, setDoc, where } from 'firebase/firestore';

import type { RequestOf } from '@/domain/callable';
import { type Chat, chatSchema } from '@/domain/chats/chat';
import { type ChatState, chatStateSchema } from '@/domain/chats/chatState';
import {
  addGroupMembersContract,
  createGroupContract,
  leaveGroupContract,
  removeGroupMemberContract,
  updateGroupContract,
} from '@/domain/chats/contracts';
import { hasErrorCode } from '@/domain/errors';
import { idSchema } from '@/domain/id';
import type { Unsubscribe } from '@/lib/utils/store';

import type { Backend } from './backend';
import { callFunction } from './callFunction';
import { throwAppError } from './firebaseErrors';
import { type Observer, subscribeToQuery } from './listeners';

export function subscribeToChats(backend: Backend, userId: string, observer: Observer<Chat[]>): Unsubscribe {
  const chats = query(collection(backend.firestore, 'chats'), where('memberIds', 'array-contains', userId));
  return subscribeToQuery(chats, chatSchema, observer);
}

function getChatStatesReference(backend: Backend, userId: string): CollectionReference {
  return collection(backend.firestore, 'users', userId, 'chatStates');
}

export function subscribeToChatStates(
  backend: Backend,
  userId: string,
  observer: Observer<Record<string, ChatState>>,
): Unsubscribe {
  return subscribeToQuery(getChatStatesReference(backend, userId), chatStateSchema.extend({ id: idSchema }), {
    onData: (states) => observer.onData(Object.fromEntries(states.map(({ id, ...state }) => [id, state]))),
    onError: observer.onError,
  });
}

/** Stays pending for as long as the server is unreachable. */
export function updateChatState(
  backend: Backend,
  userId: string,
  chatId: string,
  changes: ChatState,
): Promise<void> {
  const reference = doc(getChatStatesReference(backend, userId), chatId);
  return setDoc(reference, changes, { merge: true }).catch(throwAppError);
}

export function createGroup(backend: Backend, request: RequestOf<typeof createGroupContract>): Promise<null> {
  return callFunction(backend, createGroupContract, request);
}

export function updateGroup(backend: Backend, request: RequestOf<typeof updateGroupContract>): Promise<null> {
  return callFunction(backend, updateGroupContract, request);
}

export function addGroupMembers(
  backend: Backend,
  request: RequestOf<typeof addGroupMembersContract>,
): Promise<null> {
  return callFunction(backend, addGroupMembersContract, request);
}

export function removeGroupMember(
  backend: Backend,
  request: RequestOf<typeof removeGroupMemberContract>,
): Promise<null> {
  return callFunction(backend, removeGroupMemberContract, request);
}

/** Also succeeds for a user who has already left, as on a retry after a lost response. */
export function leaveGroup(backend: Backend, chatId: string): Promise<null> {
  return callFunction(backend, leaveGroupContract, { chatId }).catch((error: unknown) => {
    if (hasErrorCode(error, 'chats/NOT_MEMBER')) return null;
    throw error;
  });
}
