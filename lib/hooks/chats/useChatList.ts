import { useStore } from 'zustand';

import { useSessionServices } from '@/contexts/RuntimeContext';
import { useLoadError } from '@/lib/hooks/useLoadError';
import type { ChatListState } from '@/lib/services/chats/ChatList';

export function useChatList(): ChatListState & { reloadChats: () => void } {
  const { chats } = useSessionServices();
  const state = useStore(chats.store);
  return { ...state, error: useLoadError(state), reloadChats: () => chats.reloadChats() };
}
