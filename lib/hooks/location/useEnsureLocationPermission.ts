import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useAppServices, useSessionServices } from '@/contexts/RuntimeContext';
import { useToast } from '@/contexts/ToastContext';
import { getLocationAccess } from '@/domain/location/permission';

interface PermissionRequirements {
  /** Also offers background access. Declining that offer does not change the result. */
  needsBackground?: boolean;
  allowsApproximate?: boolean;
}

/**
 * Returns a function that asks for location access, or prompts to open Settings where the system will not
 * ask. It resolves with whether the caller can proceed, and never rejects.
 */
export function useEnsureLocationPermission(): (requirements?: PermissionRequirements) => Promise<boolean> {
  const { t } = useTranslation(['guidance', 'common']);
  const { locationProvider } = useAppServices();
  const { location } = useSessionServices();
  const requestConfirmation = useConfirmation();
  const { showError } = useToast();

  const ensureForegroundAccess = useCallback(
    async (allowsApproximate: boolean) => {
      let access = getLocationAccess(await location.refreshPermission());
      if (access === 'undetermined') {
        access = getLocationAccess(await location.requestPermission('foreground'));
      }
      if (access === 'precise' || (access === 'approximate' && allowsApproximate)) return true;

      // After a first refusal, Android still reports that it can ask again.
      const reason = access === 'undetermined' ? 'denied' : access;
      const isConfirmed = await requestConfirmation({
        icon: 'map-marker-off-outline',
        title: t(`permission.${reason}.title`),
        message: t(`permission.${reason}.message`),
        confirmLabel: t('common:actions.openSettings'),
        cancelLabel: t('common:actions.notNow'),
      });
      if (isConfirmed) await locationProvider.openSettings();
      return false;
    },
    [location, locationProvider, requestConfirmation, t],
  );

  // Android opens a Settings page for this request, so the reason has to be given first.
  const offerBackgroundAccess = useCallback(async () => {
    if (!location.claimBackgroundAccessOffer()) return;
    const isConfirmed = await requestConfirmation({
      icon: 'cellphone-marker',
      title: t('permission.background.title'),
      message: t('permission.background.message'),
      confirmLabel: t('common:actions.continue'),
      cancelLabel: t('common:actions.notNow'),
    });
    if (isConfirmed) await location.requestPermission('background');
  }, [location, requestConfirmation, t]);

  return useCallback(
    async ({ needsBackground = false, allowsApproximate = false } = {}) => {
      try {
        if (!(await ensureForegroundAccess(allowsApproximate))) return false;
        if (needsBackground) await offerBackgroundAccess();
        return true;
      } catch (error) {
        showError(error);
        return false;
      }
    },
    [ensureForegroundAccess, offerBackgroundAccess, showError],
  );
}
