import { useCallback } from 'react';

import { useSessionServices } from '@/contexts/RuntimeContext';
import type { TripOptions } from '@/domain/guidance/trip';
import { useEnsureLocationPermission } from '@/lib/hooks/location/useEnsureLocationPermission';
import { useConfirmTeamExit } from '@/lib/hooks/team/useConfirmTeamExit';

import { useOpenGuidance } from './useOpenGuidance';

/** Returns a function that starts a trip and shows it. It resolves with whether the trip started. */
export function useStartGuidance(): (options: TripOptions) => Promise<boolean> {
  const { guidance } = useSessionServices();
  const ensureLocationPermission = useEnsureLocationPermission();
  const confirmTeamExit = useConfirmTeamExit();
  const openGuidance = useOpenGuidance();

  return useCallback(
    async (options) => {
      if (!(await ensureLocationPermission({ needsBackground: options.isRecording }))) return false;
      if (!(await confirmTeamExit())) return false;
      guidance.startTrip(options);
      openGuidance();
      return true;
    },
    [confirmTeamExit, ensureLocationPermission, guidance, openGuidance],
  );
}
