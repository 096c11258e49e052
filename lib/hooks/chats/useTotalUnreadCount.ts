import { useStore } from 'zustand';

import { useSessionServices } from '@/contexts/RuntimeContext';

/** The number of unread messages in the chats that are not muted. */
export function useTotalUnreadCount(): number {
  const { unreadCounts, chatStates } = useSessionServices();
  const statesByChatId = useStore(chatStates.store, (state) => state.statesByChatId);
  return useStore(unreadCounts.store, (counts) =>
    Object.entries(counts)
      .filter(([chatId]) => !statesByChatId[chatId]?.isMuted)
      .reduce((total, [, count]) => total + count, 0),
  );
}
