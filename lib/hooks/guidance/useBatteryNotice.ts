import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useUpdateSettings } from '@/lib/hooks/account/useSettings';

/** Returns a function that shows the battery notice, and resolves once the user has dismissed it. */
export function useBatteryNotice(): () => Promise<void> {
  const { t } = useTranslation('guidance');
  const requestConfirmation = useConfirmation();
  const updateSettings = useUpdateSettings();

  return useCallback(async () => {
    await requestConfirmation({
      icon: 'battery-charging-medium',
      title: t('batteryNotice.title'),
      message: t('batteryNotice.message'),
      confirmLabel: t('batteryNotice.confirm'),
      cancelLabel: null,
    });
    updateSettings({ hasSeenBatteryNotice: true });
  }, [requestConfirmation, t, updateSettings]);
}
