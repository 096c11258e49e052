import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useAppServices, useSessionServices } from '@/contexts/RuntimeContext';
import { useToast } from '@/contexts/ToastContext';
import { formatGpx, getGpxFileName } from '@/domain/gpx/formatGpx';
import { type GpxImport, importGpx } from '@/domain/gpx/importGpx';
import type { Track } from '@/domain/tracks/track';
import { useSetting } from '@/lib/hooks/account/useSettings';
import { getImportWarning } from '@/lib/i18n/trackTexts';
import { useMainNavigation } from '@/navigation/useMainNavigation';

/** Lets the user pick a GPX file, stores it as a draft and opens the editor. */
export function useImportGpx(): UseMutationResult<void, unknown, void> {
  const { t } = useTranslation('tracks');
  const { documentExchange, createId } = useAppServices();
  const { tracks } = useSessionServices();
  const navigation = useMainNavigation();
  const requestConfirmation = useConfirmation();
  const defaultMode = useSetting('defaultMode');

  async function confirmOmissions(gpxImport: GpxImport): Promise<boolean> {
    const message = getImportWarning(gpxImport);
    if (message === '') return true;
    return requestConfirmation({
      title: t('import.warningTitle'),
      message,
      confirmLabel: t('import.confirm'),
    });
  }

  return useMutation({
    async mutationFn() {
      const file = await documentExchange.pickDocument();
      if (!file) return;
      const gpxImport = await importGpx(file, { defaultMode, nowMs: Date.now() });
      if (!(await confirmOmissions(gpxImport))) return;
      const trackId = createId();
      await tracks.createTrack(trackId, gpxImport.draft);
      navigation.navigate('TrackEditor', { trackId });
    },
    onError: useToast().showError,
  });
}

export function useExportGpx(): UseMutationResult<void, unknown, Track> {
  const { documentExchange } = useAppServices();
  const { trackSync } = useSessionServices();
  return useMutation({
    async mutationFn(track) {
      const text = formatGpx(track, await trackSync.loadSegments(track));
      const name = getGpxFileName(track.title);
      await documentExchange.shareDocument({ name, mimeType: 'application/gpx+xml', text });
    },
    onError: useToast().showError,
  });
}
