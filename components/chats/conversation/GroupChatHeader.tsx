import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupSharingSheet } from '@/components/sharing/GroupSharingSheet';
import { IconButton } from '@/components/ui/IconButton';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import type { Chat } from '@/domain/chats/chat';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { useMainNavigation } from '@/navigation/useMainNavigation';

import { ChatActionRow } from './ChatActionRow';

export function GroupChatHeader({ chat, isMember }: { chat: Chat; isMember: boolean }): ReactElement {
  const { t } = useTranslation('chats');
  const navigation = useMainNavigation();
  const isOnline = useIsOnline();
  const [isSharingOpen, setIsSharingOpen] = useState(false);
  const title = chat.name ?? undefined;

  if (!isMember) return <ScreenHeader title={title} />;
  return (
    <>
      <ScreenHeader
        title={title}
        subtitle={isOnline ? t('chat.memberCount', { count: chat.memberIds.length }) : t('chat.offline')}
        trailing={
          <IconButton
            icon="dots-horizontal"
            label={t('group.details')}
            onPress={() => navigation.navigate('GroupDetails', { chatId: chat.id })}
          />
        }
      />
      <ChatActionRow
        chat={chat}
        shareLabel={t('chat.shareLocation')}
        onShareLocation={() => setIsSharingOpen(true)}
      />
      <GroupSharingSheet
        isOpen={isSharingOpen}
        memberIds={chat.memberIds}
        onClose={() => setIsSharingOpen(false)}
      />
    </>
  );
}
