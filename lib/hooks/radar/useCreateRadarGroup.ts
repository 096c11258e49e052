import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useAppServices } from '@/contexts/RuntimeContext';
import type { GroupForm } from '@/domain/chats/chat';
import { createRadarGroup } from '@/lib/api/radar';

/** Resolves with the chat's id. A retry uses the same id, so it cannot create a second group. */
export function useCreateRadarGroup(): UseMutationResult<
  string,
  Error,
  GroupForm & { inviteeIds: string[] }
> {
  const { backend, createId } = useAppServices();
  const [chatId] = useState(createId);
  return useMutation({
    async mutationFn(group) {
      await createRadarGroup(backend, { ...group, chatId });
      return chatId;
    },
  });
}
