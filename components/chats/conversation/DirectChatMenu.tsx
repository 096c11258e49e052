import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { UserMenu } from '@/components/friends/UserMenu';
import type { SheetAction } from '@/components/ui/ActionSheet';
import type { UserProfile } from '@/domain/users/userProfile';
import { useChatMute } from '@/lib/hooks/chats/useChatMute';
import { useUserMenuActions } from '@/lib/hooks/friends/useUserMenuActions';

interface DirectChatMenuProps {
  chatId: string;
  peer: UserProfile;
  isOpen: boolean;
  onClose: () => void;
}

export function DirectChatMenu({ chatId, peer, isOpen, onClose }: DirectChatMenuProps): ReactElement {
  const { t } = useTranslation('chats');
  const { isMuted, setMuted } = useChatMute(chatId);
  const { showOnMap, viewProfile, removeFriend, blockUser } = useUserMenuActions(peer);
  const toggleMute: SheetAction = {
    icon: isMuted ? 'bell-outline' : 'bell-off-outline',
    title: t(isMuted ? 'chat.unmute' : 'chat.mute'),
    onPress: () => setMuted(!isMuted),
  };

  return (
    <UserMenu
      user={peer}
      actions={[showOnMap, viewProfile, toggleMute, removeFriend, blockUser]}
      isOpen={isOpen}
      onClose={onClose}
    />
  );
}
