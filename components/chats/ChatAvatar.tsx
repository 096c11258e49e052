import type { ReactElement } from 'react';

import { Avatar } from '@/components/users/Avatar';
import type { Chat } from '@/domain/chats/chat';
import { useChatPeer } from '@/lib/hooks/chats/useChatPeer';

import { GroupAvatar } from './GroupAvatar';

export function ChatAvatar({ chat, size }: { chat: Chat; size: number }): ReactElement {
  const peer = useChatPeer(chat.id);
  return peer ? <Avatar user={peer} size={size} /> : <GroupAvatar group={chat} size={size} />;
}
