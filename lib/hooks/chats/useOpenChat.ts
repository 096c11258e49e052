import { useEffect, useState } from 'react';

import { useUserId } from '@/contexts/RuntimeContext';
import { type Chat, getPeerId } from '@/domain/chats/chat';
import { SECOND_MS } from '@/domain/time';
import { useRelationships } from '@/lib/hooks/friends/useRelationships';
import { useLastPresentValue } from '@/lib/hooks/useLastPresentValue';

import { useChat } from './useChat';

/** A chat that was just created or joined reaches the list a moment after its screen opens. */
const NEW_CHAT_TIMEOUT_MS = 4 * SECOND_MS;

interface OpenChat {
  chat: Chat | null;
  /** False for a former member or a former friend. */
  isWritable: boolean;
  /** Whether a missing chat is still expected to arrive. */
  isLoading: boolean;
}

/** The chat of the Chat screen, which stays readable if the user is removed. */
export function useOpenChat(chatId: string): OpenChat {
  const peerId = getPeerId(chatId, useUserId());
  const relationships = useRelationships();
  const currentChat = useChat(chatId);
  const chat = useLastPresentValue(currentChat);
  const [hasTimedOut, setHasTimedOut] = useState(false);

  useEffect(() => {
    if (chat) return undefined;
    const timer = setTimeout(() => setHasTimedOut(true), NEW_CHAT_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [chat]);

  const isFormerFriend =
    peerId !== null && relationships.isLoaded && !relationships.friendIds.includes(peerId);
  return { chat, isWritable: currentChat !== null && !isFormerFriend, isLoading: !chat && !hasTimedOut };
}
