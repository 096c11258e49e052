import { useStore } from 'zustand';

import { useSessionServices } from '@/contexts/RuntimeContext';

export function useBlockedUserIds(): string[] {
  return useStore(useSessionServices().friends.store, (state) => state.blockedUserIds);
}
