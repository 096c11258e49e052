import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useSessionServices } from '@/contexts/RuntimeContext';
import { useToast } from '@/contexts/ToastContext';
import type { Track } from '@/domain/tracks/track';

import { workKeys } from './useWork';

/** Returns a function that asks for confirmation, calls `onConfirmed` and then deletes `track`. */
export function useDeleteTrack(track: Track, onConfirmed: () => void): () => void {
  const { t } = useTranslation(['tracks', 'common']);
  const { tracks } = useSessionServices();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirmation();
  const { showError } = useToast();

  async function deleteTrack(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('editor.deleteTitle'),
      message: t(track.status === 'published' ? 'editor.deletePublishedMessage' : 'editor.deleteMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onConfirmed();
    await tracks.deleteTrack(track.id);

    // The work leaves the feed once the deletion has reached the server, which may be much later.
    const unsubscribe = tracks.store.subscribe(({ tracksById }) => {
      if (track.id in tracksById) return;
      unsubscribe();
      void queryClient.invalidateQueries({ queryKey: workKeys.all });
    });
  }

  return () => void deleteTrack().catch(showError);
}
