import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useToast } from '@/contexts/ToastContext';
import type { UserProfile } from '@/domain/users/userProfile';

import { useRelationshipAction } from './useRelationshipAction';

/** Returns a function that asks for confirmation, and resolves with whether the user was blocked. */
export function useBlockUser(): (user: Pick<UserProfile, 'id' | 'nickname'>) => Promise<boolean> {
  const { t } = useTranslation('friends');
  const requestConfirmation = useConfirmation();
  const { showToast } = useToast();
  const { runAction } = useRelationshipAction('block');

  return async ({ id, nickname }) => {
    const isConfirmed = await requestConfirmation({
      icon: 'cancel',
      title: t('block.title', { nickname }),
      message: t('block.message'),
      confirmLabel: t('block.confirm'),
      isDestructive: true,
    });
    const isBlocked = isConfirmed && (await runAction(id));
    if (isBlocked) showToast(t('block.done', { nickname }));
    return isBlocked;
  };
}
