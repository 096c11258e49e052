import type { ReactElement } from 'react';

import { Avatar } from '@/components/users/Avatar';
import { useUserId } from '@/contexts/RuntimeContext';
import { type Chat, getPeerId } from '@/domain/chats/chat';
import { useUserProfiles } from '@/lib/hooks/account/useUserProfiles';

import { GroupAvatar } from './GroupAvatar';

export function ChatAvatar({ chat, size }: { chat: Chat; size: number }): ReactElement {
  const peerId = getPeerId(chat.id, useUserId());
  const [peer] = useUserProfiles(peerId ? [peerId] : []);
  return peer ? <Avatar user={peer} size={size} /> : <GroupAvatar group={chat} size={size} />;
}
