import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationSharingSheet } from '@/components/sharing/LocationSharingSheet';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { Chat } from '@/domain/chats/chat';
import type { UserProfile } from '@/domain/users/userProfile';
import { useShareStatus } from '@/lib/hooks/sharing/useShareStatus';
import { useIsOnline } from '@/lib/hooks/useIsOnline';

import { ChatActionRow } from './ChatActionRow';
import { DirectChatMenu } from './DirectChatMenu';

interface DirectChatHeaderProps {
  chat: Chat;
  peer: UserProfile;
  isFriend: boolean;
}

export function DirectChatHeader({ chat, peer, isFriend }: DirectChatHeaderProps): ReactElement {
  const { t } = useTranslation(['chats', 'common']);
  const isOnline = useIsOnline();
  const { isSharing, isSharedWithMe } = useShareStatus(peer.id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isSharingOpen, setIsSharingOpen] = useState(false);

  function getSubtitle(): string | undefined {
    if (!isOnline) return t('chat.offline');
    if (isSharing) return t(isSharedWithMe ? 'chat.mutual' : 'chat.sharing');
    return isSharedWithMe ? t('chat.sharedWithMe') : undefined;
  }

  return (
    <>
      <ScreenHeader
        title={peer.nickname}
        subtitle={getSubtitle()}
        trailing={
          <IconButton
            icon="dots-horizontal"
            label={t('common:actions.more')}
            onPress={() => setIsMenuOpen(true)}
          />
        }
      />
      {isFriend && (
        <ChatActionRow
          chat={chat}
          shareLabel={t(isSharing ? 'chat.sharingShort' : 'chat.shareShort')}
          onShareLocation={() => setIsSharingOpen(true)}
          friendId={peer.id}
        />
      )}
      <DirectChatMenu chatId={chat.id} peer={peer} isOpen={isMenuOpen} onClose={() => setIsMenuOpen(false)} />
      <LocationSharingSheet
        friendId={isSharingOpen ? peer.id : null}
        onClose={() => setIsSharingOpen(false)}
      />
    </>
  );
}
