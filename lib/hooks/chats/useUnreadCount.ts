import { useStore } from 'zustand';

import { useSessionServices } from '@/contexts/RuntimeContext';

export function useUnreadCount(chatId: string): number {
  return useStore(useSessionServices().unreadCounts.store, (counts) => counts[chatId] ?? 0);
}
