import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useAppServices, useSessionServices } from '@/contexts/RuntimeContext';
import type { TrackContent } from '@/domain/tracks/track';
import { createTrackDraft } from '@/domain/tracks/trackEdits';

type ManualTrackFields = Pick<TrackContent, 'title' | 'mode' | 'places'>;

/** Stores a manual track and resolves with its id, which is fixed per mount so that a repeated submit is idempotent. */
export function useCreateTrack(): UseMutationResult<string, Error, ManualTrackFields> {
  const { createId } = useAppServices();
  const { tracks } = useSessionServices();
  const [trackId] = useState(createId);
  return useMutation({
    async mutationFn(fields) {
      await tracks.createTrack(
        trackId,
        createTrackDraft({ ...fields, source: 'manual', createdAt: new Date() }),
      );
      return trackId;
    },
  });
}
