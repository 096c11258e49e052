import { useStore } from 'zustand';

import { useSessionServices } from '@/contexts/RuntimeContext';
import type { Chat } from '@/domain/chats/chat';

/** Returns null until the chats are loaded, and if the user is not a member. */
export function useChat(chatId: string): Chat | null {
  const { chats } = useSessionServices();
  return useStore(chats.store, () => chats.findChat(chatId));
}
