import { useStore } from 'zustand';

import { useSessionServices } from '@/contexts/RuntimeContext';

export function useIncomingRequestCount(): number {
  return useStore(useSessionServices().friends.store, (state) => state.requestSenderIds.length);
}
