import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import type { IconName } from '@/constants/icons';
import { useSessionServices, useUserId } from '@/contexts/RuntimeContext';
import type { Chat } from '@/domain/chats/chat';
import type { Message } from '@/domain/chats/message';
import { useUserProfile } from '@/lib/hooks/account/useUserProfiles';
import { formatMinutesAndSeconds } from '@/lib/i18n/measurements';

import { useMessageDraft } from './useMessageDraft';
import { useMessagePreview } from './useMessagePreview';

const ICONS_BY_KIND: Partial<Record<Message['kind'], IconName>> = {
  image: 'image',
  voice: 'microphone',
  location: 'map-marker',
  route: 'directions',
  track: 'map-marker-path',
};

interface ChatSummary {
  text: string;
  icon: IconName | undefined;
  time: Date | undefined;
  hasFailedMessage: boolean;
}

/** What a chat's row shows: the draft, or else the last unsent message, or else the last message. */
export function useChatSummary({ id: chatId, kind, lastMessage }: Chat): ChatSummary {
  const { t } = useTranslation(['chats', 'common']);
  const { outbox } = useSessionServices();
  const userId = useUserId();
  const draft = useMessageDraft(chatId).draft.trim();
  const { entries, failedIds } = useStore(outbox.store);
  const unsentEntries = entries.filter((entry) => entry.chatId === chatId);
  const pendingEntry = unsentEntries.filter(({ id }) => !failedIds.includes(id)).at(-1);
  const content = pendingEntry?.content ?? lastMessage;
  const preview = useMessagePreview(content);
  const sender = useUserProfile(pendingEntry || !lastMessage ? userId : lastMessage.senderId);

  function getText(): string {
    if (draft !== '') return t('list.draft', { text: draft });
    if (!content) return t('list.noMessages');
    const durationS = content.kind === 'voice' ? content.body.media.durationS : null;
    const text =
      durationS === null
        ? preview
        : t('preview.withDuration', { text: preview, duration: formatMinutesAndSeconds(durationS) });
    if (content.kind === 'system') return text;
    if (sender.id === userId) return t('list.withSender', { sender: t('common:you'), text });
    return kind === 'group' ? t('list.withSender', { sender: sender.nickname, text }) : text;
  }

  function getIcon(): IconName | undefined {
    if (draft !== '') return 'pencil-outline';
    if (pendingEntry) return 'clock-outline';
    return content ? ICONS_BY_KIND[content.kind] : undefined;
  }

  return {
    text: getText().replace(/\s+/g, ' '),
    icon: getIcon(),
    time: pendingEntry?.queuedAt ?? lastMessage?.sentAt,
    hasFailedMessage: unsentEntries.some(({ id }) => failedIds.includes(id)),
  };
}
