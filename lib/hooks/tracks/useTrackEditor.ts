import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppServices, useSessionServices } from '@/contexts/RuntimeContext';
import { useToast } from '@/contexts/ToastContext';
import type { NamedCoordinate } from '@/domain/geo/coordinate';
import type { LocalMedia } from '@/domain/media/media';
import { removeAttachment } from '@/domain/tracks/attachments';
import type { TrackContent, TrackPlace } from '@/domain/tracks/track';
import {
  createPlace,
  insertPlace,
  movePlace,
  removePlace,
  setPlaces,
  updatePlace,
} from '@/domain/tracks/trackEdits';

/** Each edit is saved immediately, and shows a toast if it fails. */
interface TrackEditor {
  setOptions: (options: Partial<Pick<TrackContent, 'mode' | 'hidesEnds'>>) => void;
  addPlace: (place: NamedCoordinate) => void;
  reorderPlace: (placeId: string, index: number) => Promise<void>;
  /** Offers Undo. */
  deletePlace: (placeId: string) => void;
  /** `placeId` is null for the attachments of the track itself. */
  addMedia: (placeId: string | null, media: LocalMedia[]) => void;
  removeMedia: (mediaId: string) => void;
}

export function useTrackEditor(trackId: string): TrackEditor {
  const { t } = useTranslation(['tracks', 'common']);
  const { createId } = useAppServices();
  const { tracks, trackUploads } = useSessionServices();
  const { showToast, showError } = useToast();

  return useMemo(() => {
    function editContent(edit: (content: TrackContent) => TrackContent): Promise<void> {
      return tracks.editTrack(trackId, edit).catch(showError);
    }

    function editPlaces(edit: (places: TrackPlace[]) => TrackPlace[]): Promise<void> {
      return editContent((content) => setPlaces(content, edit(content.places)));
    }

    async function deletePlace(placeId: string): Promise<void> {
      // An upload may have changed the place since it was rendered.
      const { places: previousPlaces } = await trackUploads.removeContent(trackId, (content) =>
        setPlaces(content, removePlace(content.places, placeId)),
      );
      const index = previousPlaces.findIndex(({ id }) => id === placeId);
      const place = previousPlaces[index];
      if (!place) return;
      showToast(t('places.removed', { name: place.name }), {
        label: t('common:actions.undo'),
        onPress: () => void editPlaces((places) => insertPlace(places, place, index)),
      });
    }

    return {
      setOptions: (options) => void editContent((content) => ({ ...content, ...options })),
      addPlace: (place) => void editPlaces((places) => [...places, createPlace(createId(), place)]),
      reorderPlace: (placeId, index) => editPlaces((places) => movePlace(places, placeId, index)),
      deletePlace: (placeId) => void deletePlace(placeId).catch(showError),
      addMedia: (placeId, media) =>
        void editContent((content) =>
          placeId === null
            ? { ...content, media: [...content.media, ...media] }
            : updatePlace(content, placeId, (place) => ({ ...place, media: [...place.media, ...media] })),
        ),
      removeMedia: (mediaId) =>
        void trackUploads
          .removeContent(trackId, (content) => removeAttachment(content, mediaId))
          .catch(showError),
    };
  }, [createId, showError, showToast, t, trackId, tracks, trackUploads]);
}
