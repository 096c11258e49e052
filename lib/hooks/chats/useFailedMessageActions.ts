import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useSessionServices } from '@/contexts/RuntimeContext';
import { useToast } from '@/contexts/ToastContext';

export function useFailedMessageActions(messageId: string): {
  retryMessage: () => void;
  discardMessage: () => void;
} {
  const { t } = useTranslation(['chats', 'common']);
  const { outbox } = useSessionServices();
  const { showError } = useToast();
  const requestConfirmation = useConfirmation();

  async function confirmDiscard(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-can-outline',
      title: t('message.discardTitle'),
      message: t('message.discardMessage'),
      confirmLabel: t('common:actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) await outbox.discardMessage(messageId);
  }

  return {
    retryMessage: () => void outbox.retryMessage(messageId).catch(showError),
    discardMessage: () => void confirmDiscard().catch(showError),
  };
}
