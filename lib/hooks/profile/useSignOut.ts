import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useRuntime, useUserSession } from '@/contexts/RuntimeContext';
import { useToast } from '@/contexts/ToastContext';

/** `requestSignOut` asks for confirmation, with a warning if the server has not received everything. */
export function useSignOut(): { requestSignOut: () => Promise<void>; isSigningOut: boolean } {
  const { t } = useTranslation('profile');
  const runtime = useRuntime();
  const session = useUserSession();
  const requestConfirmation = useConfirmation();
  const { showError } = useToast();
  const signOut = useMutation({ mutationFn: () => runtime.signOut(), onError: showError });

  async function requestSignOut(): Promise<void> {
    const count = session.countUnsentItems();
    const isConfirmed = await requestConfirmation(
      count === 0
        ? {
            icon: 'logout',
            title: t('signOut.title'),
            message: t('signOut.message'),
            confirmLabel: t('signOut.label'),
          }
        : {
            icon: 'cloud-upload-outline',
            title: t('signOut.unsentTitle', { count }),
            message: t('signOut.unsentMessage', { count }),
            confirmLabel: t('signOut.unsentConfirm'),
            isDestructive: true,
          },
    );
    if (isConfirmed) signOut.mutate();
  }

  return { requestSignOut, isSigningOut: signOut.isPending };
}
