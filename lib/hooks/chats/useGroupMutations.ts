import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAppServices } from '@/contexts/RuntimeContext';
import type { GroupForm } from '@/domain/chats/chat';
import { addGroupMembers, createGroup, leaveGroup, removeGroupMember, updateGroup } from '@/lib/api/chats';

type GroupMutation<Variables> = UseMutationResult<null, Error, Variables>;

/** Repeating it with one `chatId` creates one group. */
export function useCreateGroup(chatId: string): GroupMutation<GroupForm & { friendIds: string[] }> {
  const { backend } = useAppServices();
  return useMutation({ mutationFn: (group) => createGroup(backend, { ...group, chatId }) });
}

export function useUpdateGroup(chatId: string): GroupMutation<GroupForm> {
  const { backend } = useAppServices();
  return useMutation({ mutationFn: (form) => updateGroup(backend, { ...form, chatId }) });
}

export function useAddGroupMembers(chatId: string): GroupMutation<string[]> {
  const { backend } = useAppServices();
  return useMutation({ mutationFn: (friendIds) => addGroupMembers(backend, { chatId, friendIds }) });
}

export function useRemoveGroupMember(chatId: string): GroupMutation<string> {
  const { backend } = useAppServices();
  return useMutation({ mutationFn: (memberId) => removeGroupMember(backend, { chatId, memberId }) });
}

export function useLeaveGroup(chatId: string): GroupMutation<void> {
  const { backend } = useAppServices();
  return useMutation({ mutationFn: () => leaveGroup(backend, chatId) });
}
