import { useMutation } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { useSessionServices } from '@/contexts/RuntimeContext';
import { useToast } from '@/contexts/ToastContext';
import type { GuidedTrip } from '@/lib/services/sharing/GuideRequests';

/** Null unless a friend sent the current destination. */
export function useGuidedTrip(): GuidedTrip | null {
  return useStore(useSessionServices().guideRequests.store, ({ guidedTrip }) => guidedTrip);
}

export function useCancelGuidedTrip(): { cancelGuidedTrip: () => void; isCancelling: boolean } {
  const { guideRequests } = useSessionServices();
  const { showError } = useToast();
  const { mutate, isPending } = useMutation({
    mutationFn: () => guideRequests.cancelGuidedTrip(),
    onError: showError,
  });
  return { cancelGuidedTrip: mutate, isCancelling: isPending };
}
