import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSessionServices } from '@/contexts/RuntimeContext';
import { useToast } from '@/contexts/ToastContext';
import type { Coordinate, NamedCoordinate } from '@/domain/geo/coordinate';
import { useNameCoordinate } from '@/lib/hooks/routing/useNameCoordinate';

/** A coordinate is named after a nearby place, and null clears the stop. */
export function useSetRegroupStop(): UseMutationResult<void, unknown, NamedCoordinate | Coordinate | null> {
  const { team } = useSessionServices();
  const nameCoordinate = useNameCoordinate();
  return useMutation({
    async mutationFn(stop) {
      await team.setRegroupStop(stop === null || 'name' in stop ? stop : await nameCoordinate(stop));
    },
    onError: useToast().showError,
  });
}

export function useChangeTeamDestination(): UseMutationResult<void, unknown, NamedCoordinate> {
  const { team } = useSessionServices();
  return useMutation({ mutationFn: (place) => team.changeDestination(place), onError: useToast().showError });
}
