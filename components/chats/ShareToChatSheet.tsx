import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import { useToast } from '@/contexts/ToastContext';
import type { OutgoingContent } from '@/domain/chats/outgoingMessage';
import { type AppLink, getCardLink } from '@/domain/links/appLink';
import { useSendToChat } from '@/lib/hooks/chats/useSendMessage';
import { useShareLink } from '@/lib/hooks/links/useShareLink';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { useLastPresentValue } from '@/lib/hooks/useLastPresentValue';
import { useMainNavigation } from '@/navigation/useMainNavigation';

import { ChatPickerSheet } from './ChatPickerSheet';

const LINK_ACTIONS = [
  { name: 'shareLink', icon: 'share-variant-outline' },
  { name: 'copyLink', icon: 'link-variant' },
] as const;

interface ShareToChatSheetProps {
  /** Null closes the sheet. */
  content: OutgoingContent | null;
  /** The link to offer for content that is not a card. */
  link?: AppLink;
  onClose: () => void;
}

/** Sends `content` to a chat that the user picks. A card can also leave the app as a link. */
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
  const linkActions = useShareLink();
  const displayedContent = useLastPresentValue(content);
  const link = contentLink ?? (displayedContent && getCardLink(displayedContent));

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
        <View style={styles.linkActions}>
          {LINK_ACTIONS.map(({ name, icon }) => (
            <Button
              key={name}
              variant="tonal"
              size="medium"
              icon={icon}
              label={t(`share.${name}`)}
              onPress={() => {
                onClose();
                linkActions[name](link);
              }}
              style={styles.linkAction}
            />
          ))}
        </View>
      )}
    </ChatPickerSheet>
  );
}

const styles = StyleSheet.create({
  linkActions: { flexDirection: 'row', gap: spacing.sm },
  linkAction: { flex: 1 },
});
