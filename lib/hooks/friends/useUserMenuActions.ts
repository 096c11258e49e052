import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/ui/ActionSheet';
import { useUserId } from '@/contexts/RuntimeContext';
import { getDirectChatId } from '@/domain/chats/chat';
import type { UserProfile } from '@/domain/users/userProfile';
import { useShareStatus } from '@/lib/hooks/sharing/useShareStatus';
import { useMainNavigation } from '@/navigation/useMainNavigation';

import { useBlockUser } from './useBlockUser';
import { useRelationshipStatus } from './useRelationships';
import { useRemoveFriend } from './useRemoveFriend';

type UserActionName = 'openChat' | 'showOnMap' | 'viewProfile' | 'removeFriend' | 'blockUser';

/** Returns the menu actions for `user`. An action is null if their relationship excludes it. */
export function useUserMenuActions(user: UserProfile): Record<UserActionName, SheetAction | null> {
  const { t } = useTranslation('friends');
  const navigation = useMainNavigation();
  const status = useRelationshipStatus(user.id);
  const { isSharedWithMe } = useShareStatus(user.id);
  const chatId = getDirectChatId(useUserId(), user.id);
  const removeFriend = useRemoveFriend();
  const blockUser = useBlockUser();

  const actions: Record<UserActionName, SheetAction> = {
    openChat: {
      icon: 'chat-outline',
      title: t('actions.message.label'),
      onPress: () => navigation.navigate('Chat', { chatId }),
    },
    showOnMap: {
      icon: 'map-outline',
      title: t('actions.showOnMap'),
      onPress: () =>
        navigation.navigate('Tabs', { screen: 'Map', params: { friendId: user.id } }, { pop: true }),
    },
    viewProfile: {
      icon: 'compass-outline',
      title: t('actions.viewProfile'),
      onPress: () => navigation.navigate('Author', { userId: user.id }),
    },
    removeFriend: {
      icon: 'account-minus-outline',
      title: t('actions.remove'),
      isDestructive: true,
      onPress: () => void removeFriend(user),
    },
    blockUser: {
      icon: 'cancel',
      title: t('actions.block', { nickname: user.nickname }),
      isDestructive: true,
      onPress: () => void blockUser(user),
    },
  };

  return {
    openChat: status === 'friend' ? actions.openChat : null,
    showOnMap: isSharedWithMe ? actions.showOnMap : null,
    viewProfile: actions.viewProfile,
    removeFriend: status === 'friend' ? actions.removeFriend : null,
    blockUser: status === 'blocked' ? null : actions.blockUser,
  };
}
