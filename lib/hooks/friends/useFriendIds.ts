import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { useSessionServices } from '@/contexts/RuntimeContext';

export function useFriendIds(): string[] {
  return useStore(
    useSessionServices().friends.store,
    useShallow((state) => state.friendIds),
  );
}
