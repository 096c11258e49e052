import { useStore } from 'zustand';

import { useSessionServices } from '@/contexts/RuntimeContext';
import type { SharingState } from '@/lib/services/sharing/LocationSharing';

export function useViewers(): SharingState & { reloadViewers: () => void } {
  const { sharing } = useSessionServices();
  return { ...useStore(sharing.store), reloadViewers: () => sharing.reloadShares() };
}
