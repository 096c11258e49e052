import { useSessionServices } from '@/contexts/RuntimeContext';
import { useToast } from '@/contexts/ToastContext';
import type { ShareDuration } from '@/domain/sharing/locationShare';
import { useEnsureLocationPermission } from '@/lib/hooks/location/useEnsureLocationPermission';

interface ShareActions {
  /** Asks for location access first, and starts nothing without it. */
  startSharing: (viewerIds: readonly string[], duration: ShareDuration) => void;
  stopSharing: (viewerIds: readonly string[]) => void;
}

export function useShareActions(): ShareActions {
  const { sharing } = useSessionServices();
  const { showError } = useToast();
  const ensureLocationPermission = useEnsureLocationPermission();

  async function startSharing(viewerIds: readonly string[], duration: ShareDuration): Promise<void> {
    if (await ensureLocationPermission({ needsBackground: true })) {
      await sharing.startSharing(viewerIds, duration);
    }
  }

  return {
    startSharing: (viewerIds, duration) => void startSharing(viewerIds, duration).catch(showError),
    stopSharing: (viewerIds) => void sharing.stopSharing(viewerIds).catch(showError),
  };
}
