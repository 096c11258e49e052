import { useStore } from 'zustand';

import { useAppServices } from '@/contexts/RuntimeContext';

export function useIsOnline(): boolean {
  return useStore(useAppServices().deviceStatus, (status) => status.isOnline);
}
