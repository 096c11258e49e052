import { useStore } from 'zustand';

import { useSessionServices } from '@/contexts/RuntimeContext';
import type { Viewer } from '@/domain/sharing/viewers';
import type { SharingState } from '@/lib/services/sharing/LocationSharing';

export function useViewers(): SharingState & { reloadViewers: () => void } {
  const { sharing } = useSessionServices();
  return { ...useStore(sharing.store), reloadViewers: () => sharing.reloadShares() };
}

/** Null if `friendId` cannot see the user. */
export function useViewer(friendId: string): Viewer | null {
  return useViewers().viewers.find(({ share }) => share.viewerId === friendId) ?? null;
}
