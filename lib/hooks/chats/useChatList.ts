import { useStore } from 'zustand';

import { useSessionServices } from '@/contexts/RuntimeContext';
import { AppError } from '@/domain/errors';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import type { ChatListState } from '@/lib/services/chats/ChatList';

/** Being offline before the first load counts as an error. */
export function useChatList(): ChatListState & { reloadChats: () => void } {
  const { chats } = useSessionServices();
  const state = useStore(chats.store);
  const isUnreachable = !useIsOnline() && !state.isLoaded;
  return {
    ...state,
    error: isUnreachable ? new AppError('common/UNREACHABLE') : state.error,
    reloadChats: () => chats.reloadChats(),
  };
}
