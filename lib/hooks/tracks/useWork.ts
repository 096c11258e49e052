import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAppServices } from '@/contexts/RuntimeContext';
import type { Work, WorkPlace } from '@/domain/tracks/work';
import { fetchWork, fetchWorkPlaces } from '@/lib/api/works';

/** Publishing, unpublishing and deleting invalidate every query whose key starts with `all`. */
export const workKeys = {
  all: ['works'] as const,
  detail: (trackId: string) => ['works', 'detail', trackId] as const,
  places: (trackId: string) => ['works', 'places', trackId] as const,
};

/** The data is null if the work is unpublished, or hidden and not the user's own. */
export function useWork(trackId: string): UseQueryResult<Work | null> {
  const { backend } = useAppServices();
  return useQuery({ queryKey: workKeys.detail(trackId), queryFn: () => fetchWork(backend, trackId) });
}

export function useWorkPlaces(trackId: string): UseQueryResult<WorkPlace[]> {
  const { backend } = useAppServices();
  return useQuery({ queryKey: workKeys.places(trackId), queryFn: () => fetchWorkPlaces(backend, trackId) });
}
