import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';

import { useSessionServices, useUserId } from '@/contexts/RuntimeContext';
import { listDisplayedMessages } from '@/domain/chats/messageHistory';
import type { DisplayedMessage } from '@/domain/chats/outgoingMessage';
import type { AppError } from '@/domain/errors';
import { useLoadError } from '@/lib/hooks/useLoadError';

export interface ChatMessages {
  /** Oldest first, followed by the user's unsent messages. */
  messages: DisplayedMessage[];
  /** True until the phone's storage or the server has supplied the chat's messages. */
  isLoading: boolean;
  error: AppError | null;
  reloadMessages: () => void;
  hasOlderMessages: boolean;
  olderPageMutation: UseMutationResult<void, Error, void>;
}

export function useChatMessages(chatId: string): ChatMessages {
  const services = useSessionServices();
  const userId = useUserId();
  const feed = services.messages.getFeed(chatId);
  const { history, acknowledgedMessages, error } = useStore(feed.store);
  const { entries, failedIds } = useStore(services.outbox.store);
  const olderPageMutation = useMutation({ mutationFn: () => feed.loadOlderMessages() });

  useEffect(() => feed.addConsumer(), [feed]);

  const messages = useMemo(
    () =>
      listDisplayedMessages({
        userId,
        sentMessages: [...(history?.messages ?? []), ...acknowledgedMessages],
        outboxEntries: entries.filter((entry) => entry.chatId === chatId),
        failedIds,
      }),
    [chatId, entries, failedIds, history, acknowledgedMessages, userId],
  );

  return {
    messages,
    isLoading: history === null,
    error: useLoadError({ isLoaded: history !== null, error }),
    reloadMessages: () => feed.restartListener(),
    hasOlderMessages: Boolean(history?.olderCursor),
    olderPageMutation,
  };
}
