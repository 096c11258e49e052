import {
  addGroupMembersContract,
  createGroupContract,
  leaveGroupContract,
  removeGroupMemberContract,
  updateGroupContract,
} from '@/domain/chats/contracts';
import { messageSchema } from '@/domain/chats/message';
import { onDocumentCreated } from 'firebase-functions/firestore';

import { createCallable } from '@/functions/src/core/callable';
import { logError } from '@/functions/src/core/logError';
import type { FunctionGroup, GetServerContext } from '@/functions/src/serverContext';

import { addGroupMembers, createGroup, leaveGroup, removeGroupMember, updateGroup } from './groups';
import { handleMessageCreated } from './handleMessageCreated';

export function createChatsFunctions(getContext: GetServerContext): FunctionGroup {
  return {
    createGroup: createCallable(getContext, createGroupContract, createGroup),
    updateGroup: createCallable(getContext, updateGroupContract, updateGroup),
    addGroupMembers: createCallable(getContext, addGroupMembersContract, addGroupMembers),
    removeGroupMember: createCallable(getContext, removeGroupMemberContract, removeGroupMember),
    leaveGroup: createCallable(getContext, leaveGroupContract, leaveGroup),
    handleMessageCreated: onDocumentCreated('chats/{chatId}/messages/{messageId}', async ({ data }) => {
      try {
        await handleMessageCreated(getContext(), messageSchema.parse({ ...data?.data(), id: data?.id }));
      } catch (error) {
        logError('handleMessageCreated', error);
      }
    }),
  };
}
