import { useStore } from 'zustand';

import { useSessionServices } from '@/contexts/RuntimeContext';

/** The number of friends who can see the user, including those whose stop the server has not received. */
export function useViewerCount(): number {
  return useStore(useSessionServices().sharing.store, ({ viewers }) => viewers.length);
}
