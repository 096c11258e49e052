import { useTranslation } from 'react-i18next';

import { useConfirmation } from '@/contexts/ConfirmationContext';
import type { UserProfile } from '@/domain/users/userProfile';

import { useRelationshipAction } from './useRelationshipAction';

/** Returns a function that asks for confirmation, and resolves with whether the friend was removed. */
export function useRemoveFriend(): (friend: Pick<UserProfile, 'id' | 'nickname'>) => Promise<boolean> {
  const { t } = useTranslation('friends');
  const requestConfirmation = useConfirmation();
  const { runAction } = useRelationshipAction('removeFriend');

  return async ({ id, nickname }) => {
    const isConfirmed = await requestConfirmation({
      icon: 'account-minus-outline',
      title: t('remove.title', { nickname }),
      message: t('remove.message'),
      confirmLabel: t('remove.confirm'),
      isDestructive: true,
    });
    return isConfirmed && runAction(id);
  };
}
