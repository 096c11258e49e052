import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useAppServices, useSessionServices } from '@/contexts/RuntimeContext';
import { useToast } from '@/contexts/ToastContext';
import type { Track } from '@/domain/tracks/track';
import { publishWork, unpublishWork } from '@/lib/services/tracks/publication';

import { workKeys } from './useWork';

/** Each function shows its own outcome and never rejects. */
export interface TrackPublication {
  isBusy: boolean;
  publishTrack: (track: Track) => Promise<boolean>;
  /** Offers to publish a draft. Resolves with whether others can open the track. */
  ensurePublished: (track: Track) => Promise<boolean>;
  unpublishTrack: (track: Track) => Promise<void>;
}

export function useTrackPublication(): TrackPublication {
  const { t } = useTranslation('tracks');
  const { backend } = useAppServices();
  const services = useSessionServices();
  const queryClient = useQueryClient();
  const requestConfirmation = useConfirmation();
  const { showToast, showError } = useToast();
  const mutation = useMutation({
    mutationFn: (changeWork: () => Promise<void>) => changeWork(),
    onError: showError,
    onSettled: () => void queryClient.invalidateQueries({ queryKey: workKeys.all }),
  });

  function runChange(changeWork: () => Promise<void>): Promise<boolean> {
    return mutation.mutateAsync(changeWork).then(
      () => true,
      () => false,
    );
  }

  async function publishTrack(track: Track): Promise<boolean> {
    const isPublished = await runChange(() => publishWork(backend, services, track.id));
    if (isPublished) showToast(t(track.status === 'draft' ? 'publication.published' : 'publication.updated'));
    return isPublished;
  }

  async function ensurePublished(track: Track): Promise<boolean> {
    if (track.status === 'published') return true;
    const isConfirmed = await requestConfirmation({
      title: t('publication.offerTitle'),
      message: t('publication.offerMessage'),
      confirmLabel: t('publication.offerConfirm'),
    });
    return isConfirmed && publishTrack(track);
  }

  async function unpublishTrack(track: Track): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: t('publication.unpublishTitle'),
      message: t('publication.unpublishMessage'),
      confirmLabel: t('publication.unpublishConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) await runChange(() => unpublishWork(backend, services, track.id));
  }

  return { isBusy: mutation.isPending, publishTrack, ensurePublished, unpublishTrack };
}
