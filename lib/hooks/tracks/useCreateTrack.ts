import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useAppServices, useSessionServices } from '@/contexts/RuntimeContext';
import type { TrackContent } from '@/domain/tracks/track';
import { createTrackDraft } from '@/domain/tracks/trackEdits';

type ManualTrackFields = Pick<TrackContent, 'title' | 'mode' | 'places'>;

/** Stores a manual track, and resolves with its id. */
export function useCreateTrack(): UseMutationResult<string, Error, ManualTrackFields> {
  const { createId } = useAppServices();
  const { tracks } = useSessionServices();
  return useMutation({
    async mutationFn(fields) {
      const trackId = createId();
      await tracks.createTrack(
        trackId,
        createTrackDraft({ ...fields, source: 'manual', createdAt: new Date() }),
      );
      return trackId;
    },
  });
}
