import type { RequestOf } from '@/domain/callable';
import type {
  addGroupMembersContract,
  createGroupContract,
  leaveGroupContract,
  removeGroupMemberContract,
  updateGroupContract,
} from '@/domain/chats/contracts';
import { AppError } from '@/domain/errors';

import type { Caller } from '@/functions/src/core/callable';
import { areFriends } from '@/functions/src/friends/relationships';
import type { ServerContext } from '@/functions/src/serverContext';
import { removeFromChatTeam } from '@/functions/src/team/removeTeamMember';

import { getChatReference, readChat, readChatAsMember } from './chatDocuments';
import { addChatMembers, createGroupChat, removeChatMember } from './membership';
import { pushAddedToGroup } from './messagePush';
import { writeSystemMessage } from './systemMessages';

async function assertFriends(
  { firestore }: ServerContext,
  userId: string,
  friendIds: string[],
): Promise<void> {
  const results = await Promise.all(friendIds.map((friendId) => areFriends(firestore, userId, friendId)));
  if (results.includes(false)) throw new AppError('chats/NOT_FRIENDS');
}

export async function createGroup(
  context: ServerContext,
  { userId }: Caller,
  { chatId, name, mode, friendIds }: RequestOf<typeof createGroupContract>,
): Promise<null> {
  await assertFriends(context, userId, friendIds);
  const isCreated = await context.firestore.runTransaction(async (transaction) => {
    const existingChat = await readChat(context, transaction, chatId);
    if (existingChat && !existingChat.memberIds.includes(userId)) throw new AppError('chats/NOT_MEMBER');
    if (existingChat) return false;
    createGroupChat(context, transaction, { chatId, name, mode, ownerId: userId, memberIds: friendIds });
    return true;
  });
  if (isCreated) {
    await pushAddedToGroup(context, { id: chatId, name }, { actorId: userId, userIds: friendIds });
  }
  return null;
}

export async function updateGroup(
  context: ServerContext,
  { userId }: Caller,
  { chatId, name, mode }: RequestOf<typeof updateGroupContract>,
): Promise<null> {
  await context.firestore.runTransaction(async (transaction) => {
    const chat = await readChatAsMember(context, transaction, chatId, userId);
    transaction.update(getChatReference(context, chatId), { name, mode });
    if (name !== chat.name) {
      writeSystemMessage(context, transaction, chat, {
        event: 'groupRenamed',
        actorId: userId,
        groupName: name,
      });
    }
  });
  return null;
}

/** Any member can add their own friends. */
export async function addGroupMembers(
  context: ServerContext,
  { userId: actorId }: Caller,
  { chatId, friendIds }: RequestOf<typeof addGroupMembersContract>,
): Promise<null> {
  await assertFriends(context, actorId, friendIds);
  const { group, userIds } = await context.firestore.runTransaction(async (transaction) => {
    const chat = await readChatAsMember(context, transaction, chatId, actorId);
    return {
      group: chat,
      userIds: addChatMembers(context, transaction, chat, { userIds: friendIds, actorId }),
    };
  });
  await pushAddedToGroup(context, group, { actorId, userIds });
  return null;
}

export async function removeGroupMember(
  context: ServerContext,
  { userId: actorId }: Caller,
  { chatId, memberId }: RequestOf<typeof removeGroupMemberContract>,
): Promise<null> {
  if (memberId === actorId) throw new AppError('common/INVALID_REQUEST');
  await context.firestore.runTransaction(async (transaction) => {
    const chat = await readChatAsMember(context, transaction, chatId, actorId);
    if (chat.ownerId !== actorId) throw new AppError('chats/NOT_OWNER');
    if (!chat.memberIds.includes(memberId)) return;
    removeChatMember(context, transaction, chat, memberId);
    writeSystemMessage(context, transaction, chat, { event: 'memberRemoved', actorId, userIds: [memberId] });
  });
  await removeFromChatTeam(context, chatId, memberId);
  return null;
}

/** Deletes the group if the caller is its last member. */
export async function leaveGroup(
  context: ServerContext,
  { userId }: Caller,
  { chatId }: RequestOf<typeof leaveGroupContract>,
): Promise<null> {
  const { wasMember, isEmpty } = await context.firestore.runTransaction(async (transaction) => {
    const chat = await readChat(context, transaction, chatId);
    if (!chat?.memberIds.includes(userId)) return { wasMember: false, isEmpty: chat?.memberIds.length === 0 };
    writeSystemMessage(context, transaction, chat, { event: 'memberLeft', actorId: userId });
    return { wasMember: true, isEmpty: removeChatMember(context, transaction, chat, userId) };
  });
  // These also run for a former member, so that a retry completes a call that failed after its transaction.
  await removeFromChatTeam(context, chatId, userId);
  if (isEmpty) await context.firestore.recursiveDelete(getChatReference(context, chatId));
  if (!wasMember) throw new AppError('chats/NOT_MEMBER');
  return null;
}
