import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useToast } from '@/contexts/ToastContext';
import type { OutgoingContent } from '@/domain/chats/outgoingMessage';
import { type AppLink, formatLink, getCardLink } from '@/domain/links/appLink';
import { useSendToChat } from '@/lib/hooks/chats/useSendMessage';
import { useShareText } from '@/lib/hooks/links/useShareText';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { useLastPresentValue } from '@/lib/hooks/useLastPresentValue';
import { useMainNavigation } from '@/navigation/useMainNavigation';

import { ChatPickerSheet } from './ChatPickerSheet';

interface ShareToChatSheetProps {
  /** Null closes the sheet. */
  content: OutgoingContent | null;
  /** The link to offer for content that is not a card. */
  link?: AppLink;
  onClose: () => void;
}

/** Sends `content` to a chat that the user selects. A card can also be shared or copied as a link. */
export function ShareToChatSheet({
  content,
  link: contentLink,
  onClose,
}: ShareToChatSheetProps): ReactElement {
  const { t } = useTranslation('chats');
  const navigation = useMainNavigation();
  const { showToast } = useToast();
  const isOnline = useIsOnline();
  const sendToChat = useSendToChat();
  const { shareText, copyText } = useShareText(t('share.linkCopied'));
  const displayedContent = useLastPresentValue(content);
  const link = contentLink ?? (displayedContent && getCardLink(displayedContent));
  const linkActions = [
    { icon: 'share-variant-outline', label: t('share.shareLink'), exportUrl: shareText },
    { icon: 'link-variant', label: t('share.copyLink'), exportUrl: copyText },
  ] as const;

  async function sendContent(chatId: string, title: string): Promise<void> {
    if (!content || !(await sendToChat(chatId, content))) return;
    showToast(t(isOnline ? 'share.sent' : 'share.queued', { title }), {
      label: t('share.open'),
      onPress: () => navigation.navigate('Chat', { chatId }),
    });
  }

  return (
    <ChatPickerSheet
      isOpen={content !== null}
      title={t('share.title')}
      onSelect={(chat, title) => void sendContent(chat.id, title)}
      onClose={onClose}
    >
      {link && (
        <ButtonRow>
          {linkActions.map(({ icon, label, exportUrl }) => (
            <Button
              key={label}
              variant="tonal"
              size="medium"
              icon={icon}
              label={label}
              onPress={() => {
                onClose();
                exportUrl(formatLink(link));
              }}
            />
          ))}
        </ButtonRow>
      )}
    </ChatPickerSheet>
  );
}
