import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSessionServices } from '@/contexts/RuntimeContext';
import { useToast } from '@/contexts/ToastContext';
import type { TripOptions } from '@/domain/guidance/trip';
import type { TeamSession } from '@/domain/team/teamSession';
import { useOpenGuidance } from '@/lib/hooks/guidance/useOpenGuidance';
import { useEnsureLocationPermission } from '@/lib/hooks/location/useEnsureLocationPermission';

import { useConfirmTeamExit } from './useConfirmTeamExit';

/** Asks for what entering a team needs, runs `enterTeam`, then shows the navigation screen or the error. */
function useEnterTeam<Request>(
  enterTeam: (request: Request) => Promise<void>,
): UseMutationResult<void, unknown, Request> {
  const ensureLocationPermission = useEnsureLocationPermission();
  const confirmTeamExit = useConfirmTeamExit();
  const openGuidance = useOpenGuidance();
  const { showError } = useToast();

  return useMutation({
    async mutationFn(request) {
      if (!(await confirmTeamExit())) return;
      if (!(await ensureLocationPermission({ needsBackground: true }))) return;
      await enterTeam(request);
      openGuidance();
    },
    onError: showError,
  });
}

export function useStartTeam(): UseMutationResult<void, unknown, { chatId: string; trip: TripOptions }> {
  const { team } = useSessionServices();
  return useEnterTeam(({ chatId, trip }) => team.startTeam(chatId, trip));
}

/** A joined trip is recorded, as every trip is by default. */
export function useJoinTeam(): UseMutationResult<void, unknown, TeamSession> {
  const { team } = useSessionServices();
  return useEnterTeam((session) => team.joinTeam(session, { isRecording: true }));
}
