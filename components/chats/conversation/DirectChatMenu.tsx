import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import type { UserProfile } from '@/domain/users/userProfile';
import { useChatMute } from '@/lib/hooks/chats/useChatMute';
import { useBlockUser } from '@/lib/hooks/friends/useBlockUser';
import { useRelationshipStatus } from '@/lib/hooks/friends/useRelationships';
import { useRemoveFriend } from '@/lib/hooks/friends/useRemoveFriend';
import { useShareStatus } from '@/lib/hooks/sharing/useShareStatus';
import { useMainNavigation } from '@/navigation/useMainNavigation';

interface DirectChatMenuProps {
  chatId: string;
  peer: UserProfile;
  isOpen: boolean;
  onClose: () => void;
}

export function DirectChatMenu({ chatId, peer, isOpen, onClose }: DirectChatMenuProps): ReactElement {
  const { t } = useTranslation(['chats', 'friends']);
  const navigation = useMainNavigation();
  const status = useRelationshipStatus(peer.id);
  const { isSharedWithMe } = useShareStatus(peer.id);
  const { isMuted, setMuted } = useChatMute(chatId);
  const removeFriend = useRemoveFriend();
  const blockUser = useBlockUser();

  const actions: (SheetAction | false)[] = [
    isSharedWithMe && {
      icon: 'map-outline',
      title: t('chat.showOnMap'),
      onPress: () =>
        navigation.navigate('Tabs', { screen: 'Map', params: { friendId: peer.id } }, { pop: true }),
    },
    {
      icon: 'compass-outline',
      title: t('friends:actions.viewProfile'),
      onPress: () => navigation.navigate('Author', { userId: peer.id }),
    },
    {
      icon: isMuted ? 'bell-outline' : 'bell-off-outline',
      title: t(isMuted ? 'chat.unmute' : 'chat.mute'),
      onPress: () => setMuted(!isMuted),
    },
    status === 'friend' && {
      icon: 'account-minus-outline',
      title: t('friends:actions.remove'),
      isDestructive: true,
      onPress: () => void removeFriend(peer),
    },
    status !== 'blocked' && {
      icon: 'cancel',
      title: t('friends:actions.block', { nickname: peer.nickname }),
      isDestructive: true,
      onPress: () => void blockUser(peer),
    },
  ];

  return (
    <ActionSheet
      isOpen={isOpen}
      title={peer.nickname}
      actions={actions.filter((action) => action !== false)}
      onClose={onClose}
    />
  );
}
