import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAppServices, useSessionServices, useUserId } from '@/contexts/RuntimeContext';
import type { DisplayedMessage } from '@/domain/chats/outgoingMessage';

/** Marks `messages` as read while the calling screen is focused and the app is in the foreground. */
export function useMarkChatRead(chatId: string, messages: readonly DisplayedMessage[]): void {
  const { chatStates } = useSessionServices();
  const userId = useUserId();
  const isFocused = useIsFocused();
  const isForeground = useStore(useAppServices().deviceStatus, (status) => status.isForeground);
  const lastReceivedAt = messages.filter(({ senderId }) => senderId !== userId).at(-1)?.sentAt;

  useEffect(() => {
    if (isFocused && isForeground && lastReceivedAt) chatStates.markRead(chatId, lastReceivedAt);
  }, [chatId, chatStates, isFocused, isForeground, lastReceivedAt]);
}
