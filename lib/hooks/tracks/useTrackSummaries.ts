import { useMemo } from 'react';
import { useStore } from 'zustand';

import { useSessionServices } from '@/contexts/RuntimeContext';
import type { Track } from '@/domain/tracks/track';

/** Returns the user's tracks without their points, newest first. */
export function useTrackSummaries(): { tracks: Track[]; isLoaded: boolean } {
  const { tracksById, isLoaded } = useStore(useSessionServices().tracks.store);
  const tracks = useMemo(
    () =>
      Object.values(tracksById)
        .filter((track) => !track.isDeleted)
        .sort((first, second) => second.createdAt.getTime() - first.createdAt.getTime()),
    [tracksById],
  );
  return { tracks, isLoaded };
}
