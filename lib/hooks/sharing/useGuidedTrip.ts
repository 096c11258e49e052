import { useStore } from 'zustand';

import { useSessionServices } from '@/contexts/RuntimeContext';
import type { GuidedTrip } from '@/lib/services/sharing/GuideRequests';

/** Null unless a friend sent the current destination. */
export function useGuidedTrip(): GuidedTrip | null {
  return useStore(useSessionServices().guideRequests.store, ({ guidedTrip }) => guidedTrip);
}

export function useCancelGuidedTrip(): () => void {
  const { guideRequests } = useSessionServices();
  return () => guideRequests.cancelGuidedTrip();
}
