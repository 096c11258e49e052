import { useStore } from 'zustand';

import { useSessionServices } from '@/contexts/RuntimeContext';
import { isSharingWith } from '@/domain/sharing/viewers';

interface ShareStatus {
  /** The user shares with the friend. */
  isSharing: boolean;
  /** The friend shares with the user. */
  isSharedWithMe: boolean;
}

export function useShareStatus(friendId: string): ShareStatus {
  const { sharing, friendLocations } = useSessionServices();
  return {
    isSharing: useStore(sharing.store, ({ viewers }) => isSharingWith(viewers, friendId)),
    isSharedWithMe: useStore(friendLocations.store, ({ sharerIds }) => sharerIds.includes(friendId)),
  };
}
