import { useQuery } from '@tanstack/react-query';

import { useSessionServices } from '@/contexts/RuntimeContext';
import type { Coordinate } from '@/domain/geo/coordinate';

import { useTrackSummaries } from './useTrackSummaries';

/** Where the map of a new track opens: at the user's location or, without one, at their latest track. */
export function useInitialCenter(): Coordinate | null {
  const { location } = useSessionServices();
  const { tracks } = useTrackSummaries();
  const { data: fix } = useQuery({
    queryKey: ['newTrackCenter'],
    queryFn: () => location.getCurrentFix(),
    placeholderData: location.store.getState().lastFix ?? undefined,
    gcTime: 0,
  });
  return fix ?? tracks[0]?.places[0] ?? null;
}
