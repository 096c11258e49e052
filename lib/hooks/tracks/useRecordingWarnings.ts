import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppServices, useSessionServices } from '@/contexts/RuntimeContext';
import { useToast } from '@/contexts/ToastContext';

/** Warns that a recording will stop in the background, that it did, or that it cannot be written. */
export function useRecordingWarnings(): void {
  const { t } = useTranslation('tracks');
  const { locationProvider } = useAppServices();
  const { location, recorder } = useSessionServices();
  const { showToast, showError } = useToast();

  useEffect(() => {
    const settingsAction = {
      label: t('recording.settings'),
      onPress: () => void locationProvider.openSettings().catch(showError),
    };
    return recorder.store.subscribe((state, previous) => {
      const isForegroundOnly = location.store.getState().permission.background !== 'granted';
      if (state.isRecording && !previous.isRecording && isForegroundOnly) {
        showToast(t('recording.foregroundOnly'), settingsAction);
      }
      if (!state.isSuspended && previous.isSuspended) showToast(t('recording.wasSuspended'), settingsAction);
      if (state.isStorageFailing && !previous.isStorageFailing) showToast(t('recording.storageFailing'));
    });
  }, [location, locationProvider, recorder, showError, showToast, t]);
}
