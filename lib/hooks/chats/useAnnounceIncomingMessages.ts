import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useSessionServices } from '@/contexts/RuntimeContext';
import type { Message } from '@/domain/chats/message';
import { getMessagePreview } from '@/domain/chats/messagePreview';
import { useIsScreenVisible } from '@/lib/hooks/useIsScreenVisible';

/** Announces new messages to screen readers while the chat is visible, when it shows no push banner. */
export function useAnnounceIncomingMessages(chatId: string): void {
  const { t } = useTranslation(['chats', 'common']);
  const { messages, profiles } = useSessionServices();
  const isVisible = useIsScreenVisible();

  const announceMessage = useEffectEvent(async (message: Message) => {
    if (message.kind === 'system') return;
    const sender = (await profiles.getProfile(message.senderId))?.nickname ?? t('common:unknownUser');
    const text = getMessagePreview(message, () => sender);
    AccessibilityInfo.announceForAccessibility(t('list.withSender', { sender, text }));
  });

  useEffect(() => {
    if (!isVisible) return undefined;
    return messages.subscribeToIncomingMessages(chatId, (message) => void announceMessage(message));
  }, [chatId, isVisible, messages]);
}
