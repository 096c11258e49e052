import { useCallback } from 'react';

import { useSessionServices } from '@/contexts/RuntimeContext';
import { useToast } from '@/contexts/ToastContext';
import { useOpenGuidance } from '@/lib/hooks/guidance/useOpenGuidance';

/** Returns the handler of a tapped guide push. It shows that navigation, or why there is none. */
export function useOpenGuideRequest(): (requestId: string) => void {
  const { guideRequests } = useSessionServices();
  const { showError } = useToast();
  const openGuidance = useOpenGuidance();

  return useCallback(
    (requestId) =>
      void guideRequests.openRequest(requestId).then(() => {
        if (guideRequests.store.getState().guidedTrip?.request.id === requestId) openGuidance();
      }, showError),
    [guideRequests, openGuidance, showError],
  );
}
