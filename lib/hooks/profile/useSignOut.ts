import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import type { ConfirmationOptions } from '@/components/ui/ConfirmationDialog';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useRuntime, useUserSession } from '@/contexts/RuntimeContext';
import { useToast } from '@/contexts/ToastContext';
import { useViewerCount } from '@/lib/hooks/sharing/useViewerCount';
import { useIsOnline } from '@/lib/hooks/useIsOnline';

/** `requestSignOut` asks for confirmation, with a warning about unsent items and shares that cannot end. */
export function useSignOut(): { requestSignOut: () => Promise<void>; isSigningOut: boolean } {
  const { t } = useTranslation('profile');
  const runtime = useRuntime();
  const session = useUserSession();
  const isOnline = useIsOnline();
  const viewerCount = useViewerCount();
  const requestConfirmation = useConfirmation();
  const { showError } = useToast();
  const signOut = useMutation({ mutationFn: () => runtime.signOut(), onError: showError });

  function getConfirmationOptions(): ConfirmationOptions {
    const count = session.countUnsentItems();
    const sharingMessage =
      !isOnline && viewerCount > 0 ? t('signOut.sharingMessage', { count: viewerCount }) : null;
    const warningOptions = { confirmLabel: t('signOut.confirmAnyway'), isDestructive: true };

    if (count > 0) {
      const message = [t('signOut.unsentMessage', { count }), sharingMessage].filter(Boolean).join('\n\n');
      return {
        ...warningOptions,
        icon: 'cloud-upload-outline',
        title: t('signOut.unsentTitle', { count }),
        message,
      };
    }
    if (sharingMessage !== null) {
      return {
        ...warningOptions,
        icon: 'access-point',
        title: t('signOut.sharingTitle'),
        message: sharingMessage,
      };
    }
    return {
      icon: 'logout',
      title: t('signOut.title'),
      message: t(isOnline ? 'signOut.message' : 'signOut.offlineMessage'),
      confirmLabel: t('signOut.label'),
    };
  }

  async function requestSignOut(): Promise<void> {
    if (await requestConfirmation(getConfirmationOptions())) signOut.mutate();
  }

  return { requestSignOut, isSigningOut: signOut.isPending };
}
