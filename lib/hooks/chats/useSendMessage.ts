import { useCallback } from 'react';

import { useSessionServices } from '@/contexts/RuntimeContext';
import { useToast } from '@/contexts/ToastContext';
import type { OutgoingContent } from '@/domain/chats/outgoingMessage';

/** Returns a function that resolves with whether the outbox accepted the message, and shows why not. */
export function useSendToChat(): (chatId: string, content: OutgoingContent) => Promise<boolean> {
  const { outbox } = useSessionServices();
  const { showError } = useToast();

  return useCallback(
    async (chatId, content) => {
      try {
        await outbox.enqueueMessage(chatId, content);
        return true;
      } catch (error) {
        showError(error);
        return false;
      }
    },
    [outbox, showError],
  );
}

/** As `useSendToChat`, for one chat. */
export function useSendMessage(chatId: string): (content: OutgoingContent) => Promise<boolean> {
  const sendToChat = useSendToChat();
  return useCallback((content) => sendToChat(chatId, content), [chatId, sendToChat]);
}
