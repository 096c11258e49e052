import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { useSessionServices } from '@/contexts/RuntimeContext';
import type { TrackPlace } from '@/domain/tracks/track';
import { updatePlace } from '@/domain/tracks/trackEdits';

/** Saves the name and note of a place or, without `placeId`, the title and introduction of the track. */
export function useSaveTrackTexts(
  trackId: string,
  placeId: string | undefined,
): UseMutationResult<void, Error, Pick<TrackPlace, 'name' | 'text'>> {
  const { tracks } = useSessionServices();
  return useMutation({
    mutationFn: ({ name, text }) =>
      tracks.editTrack(trackId, (content) =>
        placeId === undefined
          ? { ...content, title: name, intro: text }
          : updatePlace(content, placeId, (place) => ({ ...place, name, text })),
      ),
  });
}
