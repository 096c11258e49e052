import { useStore } from 'zustand';

import { useSessionServices } from '@/contexts/RuntimeContext';

export function useTrackSync(): { isUpToDate: boolean; error: unknown; retrySync: () => void } {
  const { trackSync } = useSessionServices();
  return { ...useStore(trackSync.store), retrySync: () => trackSync.retrySync() };
}
