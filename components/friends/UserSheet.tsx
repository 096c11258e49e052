import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationSharingSheet } from '@/components/sharing/LocationSharingSheet';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { useUserId } from '@/contexts/RuntimeContext';
import { getDirectChatId } from '@/domain/chats/chat';
import { formatPublicId } from '@/domain/users/publicId';
import type { UserProfile } from '@/domain/users/userProfile';
import { useBlockUser } from '@/lib/hooks/friends/useBlockUser';
import { useRelationshipStatus } from '@/lib/hooks/friends/useRelationships';
import { useRemoveFriend } from '@/lib/hooks/friends/useRemoveFriend';
import { useShareStatus } from '@/lib/hooks/sharing/useShareStatus';
import { useMainNavigation } from '@/navigation/useMainNavigation';

interface UserSheetProps {
  user: UserProfile;
  isOpen: boolean;
  onClose: () => void;
}

/** The menu of a row on the Friends screen. */
export function UserSheet({ user, isOpen, onClose }: UserSheetProps): ReactElement {
  const { t } = useTranslation('friends');
  const navigation = useMainNavigation();
  const status = useRelationshipStatus(user.id);
  const { isSharedWithMe } = useShareStatus(user.id);
  const chatId = getDirectChatId(useUserId(), user.id);
  const removeFriend = useRemoveFriend();
  const blockUser = useBlockUser();
  const [isSharingOpen, setIsSharingOpen] = useState(false);
  const isFriend = status === 'friend';

  const actions: (SheetAction | false)[] = [
    isFriend && {
      icon: 'chat-outline',
      title: t('actions.message.label'),
      onPress: () => navigation.navigate('Chat', { chatId }),
    },
    isSharedWithMe && {
      icon: 'map-outline',
      title: t('actions.showOnMap'),
      onPress: () =>
        navigation.navigate('Tabs', { screen: 'Map', params: { friendId: user.id } }, { pop: true }),
    },
    isFriend && {
      icon: 'access-point',
      title: t('actions.shareLocation'),
      onPress: () => setIsSharingOpen(true),
    },
    {
      icon: 'compass-outline',
      title: t('actions.viewProfile'),
      onPress: () => navigation.navigate('Author', { userId: user.id }),
    },
    isFriend && {
      icon: 'account-minus-outline',
      title: t('actions.remove'),
      isDestructive: true,
      onPress: () => void removeFriend(user),
    },
    status !== 'blocked' && {
      icon: 'cancel',
      title: t('actions.block', { nickname: user.nickname }),
      isDestructive: true,
      onPress: () => void blockUser(user),
    },
  ];

  return (
    <>
      <ActionSheet
        isOpen={isOpen}
        title={user.nickname}
        subtitle={t('publicId', { publicId: formatPublicId(user.publicId) })}
        actions={actions.filter((action) => action !== false)}
        onClose={onClose}
      />
      <LocationSharingSheet
        friendId={isSharingOpen ? user.id : null}
        onClose={() => setIsSharingOpen(false)}
      />
    </>
  );
}
