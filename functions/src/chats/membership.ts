import { type Chat, getDirectChatId } from '@/domain/chats/chat';
import { MAX_GROUP_MEMBER_COUNT } from '@/domain/chats/limits';
import { AppError } from '@/domain/errors';
import type { TravelMode } from '@/domain/travelMode';
import type { Transaction } from 'firebase-admin/firestore';

import type { ServerContext } from '@/functions/src/serverContext';

import { getChatReference } from './chatDocuments';
import { getEventTime, writeSystemMessage } from './systemMessages';

// The functions of this module only write, so they can follow any reads of the caller's transaction.

interface NewGroup {
  chatId: string;
  name: string;
  ownerId: string;
  /** The members other than the owner. */
  memberIds: readonly string[];
  mode?: TravelMode | null;
}

function createJoinTimes(userIds: readonly string[], joinedAt: Date): Chat['joinedAt'] {
  return Object.fromEntries(userIds.map((userId) => [userId, joinedAt]));
}

/** Merges into an existing chat, so that a restored friendship has its whole message history. */
export function ensureDirectChat(
  context: ServerContext,
  transaction: Transaction,
  userA: string,
  userB: string,
): void {
  const memberIds = [userA, userB].sort();
  transaction.set(
    getChatReference(context, getDirectChatId(userA, userB)),
    {
      kind: 'direct',
      name: null,
      memberIds,
      ownerId: userA,
      createdAt: new Date(context.getNowMs()),
      joinedAt: createJoinTimes(memberIds, new Date(0)),
    },
    { merge: true },
  );
}

/** The transaction fails if a chat with `chatId` exists. */
export function createGroupChat(context: ServerContext, transaction: Transaction, group: NewGroup): void {
  const { chatId, name, ownerId, mode = null } = group;
  const memberIds = [...new Set([ownerId, ...group.memberIds])];
  const createdAt = new Date(context.getNowMs());
  transaction.create(getChatReference(context, chatId), {
    kind: 'group',
    name,
    mode,
    memberIds,
    ownerId,
    createdAt,
    joinedAt: createJoinTimes(memberIds, createdAt),
  });
  writeSystemMessage(
    context,
    transaction,
    { id: chatId, lastMessage: null },
    { event: 'groupCreated', actorId: ownerId, groupName: name },
  );
}

/**
 * Adds those of `userIds` who are not members of `chat`, which the same transaction has read, and returns
 * them. An actor who is among them is shown as having joined. Throws `chats/GROUP_FULL`.
 */
export function addChatMembers(
  context: ServerContext,
  transaction: Transaction,
  chat: Chat,
  { userIds, actorId }: { userIds: readonly string[]; actorId: string },
): string[] {
  const addedIds = [...new Set(userIds)].filter((userId) => !chat.memberIds.includes(userId));
  if (addedIds.length === 0) return [];
  if (chat.memberIds.length + addedIds.length > MAX_GROUP_MEMBER_COUNT) {
    throw new AppError('chats/GROUP_FULL', { max: MAX_GROUP_MEMBER_COUNT });
  }

  transaction.update(getChatReference(context, chat.id), {
    memberIds: [...chat.memberIds, ...addedIds],
    joinedAt: { ...chat.joinedAt, ...createJoinTimes(addedIds, getEventTime(context, chat)) },
  });
  writeSystemMessage(
    context,
    transaction,
    chat,
    addedIds.includes(actorId)
      ? { event: 'memberJoined', actorId }
      : { event: 'membersAdded', actorId, userIds: addedIds },
  );
  return addedIds;
}

/** Transfers ownership to the member who joined first. Returns whether the chat is left without members. */
export function removeChatMember(
  context: ServerContext,
  transaction: Transaction,
  chat: Chat,
  userId: string,
): boolean {
  const memberIds = chat.memberIds.filter((memberId) => memberId !== userId);
  transaction.update(getChatReference(context, chat.id), {
    memberIds,
    ownerId: chat.ownerId === userId ? (memberIds[0] ?? userId) : chat.ownerId,
    joinedAt: Object.fromEntries(Object.entries(chat.joinedAt).filter(([memberId]) => memberId !== userId)),
  });
  return memberIds.length === 0;
}
