import { z } from 'zod';

import { defineContract } from '@/domain/callable';
import { idSchema } from '@/domain/id';

import { groupChatIdSchema, groupFormSchema } from './chat';
import { MAX_GROUP_MEMBER_COUNT } from './limits';

const friendIdsSchema = z
  .array(idSchema)
  .min(1)
  .max(MAX_GROUP_MEMBER_COUNT - 1);

export const createGroupContract = defineContract({
  name: 'createGroup',
  requestSchema: groupFormSchema.extend({ chatId: groupChatIdSchema, friendIds: friendIdsSchema }),
  responseSchema: z.null(),
});

export const updateGroupContract = defineContract({
  name: 'updateGroup',
  requestSchema: groupFormSchema.extend({ chatId: groupChatIdSchema }),
  responseSchema: z.null(),
});

export const addGroupMembersContract = defineContract({
  name: 'addGroupMembers',
  requestSchema: z.object({ chatId: groupChatIdSchema, friendIds: friendIdsSchema }),
  responseSchema: z.null(),
});

export const removeGroupMemberContract = defineContract({
  name: 'removeGroupMember',
  requestSchema: z.object({ chatId: groupChatIdSchema, memberId: idSchema }),
  responseSchema: z.null(),
});

export const leaveGroupContract = defineContract({
  name: 'leaveGroup',
  requestSchema: z.object({ chatId: groupChatIdSchema }),
  responseSchema: z.null(),
});
