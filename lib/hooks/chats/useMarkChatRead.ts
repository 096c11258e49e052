import { useEffect } from 'react';

import { useSessionServices, useUserId } from '@/contexts/RuntimeContext';
import type { DisplayedMessage } from '@/domain/chats/outgoingMessage';
import { useIsScreenVisible } from '@/lib/hooks/useIsScreenVisible';

/** Marks `messages` as read while the calling screen is focused and the app is in the foreground. */
export function useMarkChatRead(chatId: string, messages: readonly DisplayedMessage[]): void {
  const { chatStates } = useSessionServices();
  const userId = useUserId();
  const isVisible = useIsScreenVisible();
  const lastReceivedAt = messages.filter(({ senderId }) => senderId !== userId).at(-1)?.sentAt;

  useEffect(() => {
    if (isVisible && lastReceivedAt) chatStates.markRead(chatId, lastReceivedAt);
  }, [chatId, chatStates, isVisible, lastReceivedAt]);
}
