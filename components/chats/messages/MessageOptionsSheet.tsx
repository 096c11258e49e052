import { setStringAsync } from 'expo-clipboard';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ShareToChatSheet } from '@/components/chats/ShareToChatSheet';
import { ActionSheet, type SheetAction } from '@/components/ui/ActionSheet';
import { useToast } from '@/contexts/ToastContext';
import {
  type DisplayedMessage,
  getForwardableContent,
  type OutgoingContent,
} from '@/domain/chats/outgoingMessage';
import { getCardLink } from '@/domain/links/appLink';
import { useMessagePreview } from '@/lib/hooks/chats/useMessagePreview';
import { useShareLink } from '@/lib/hooks/links/useShareLink';
import { useLastPresentValue } from '@/lib/hooks/useLastPresentValue';

interface MessageOptionsSheetProps {
  /** Null closes the sheet. */
  message: DisplayedMessage | null;
  onClose: () => void;
}

export function MessageOptionsSheet({ message, onClose }: MessageOptionsSheetProps): ReactElement {
  const { t } = useTranslation('chats');
  const { showToast, showError } = useToast();
  const { shareLink } = useShareLink();
  const [forwardedContent, setForwardedContent] = useState<OutgoingContent | null>(null);
  const displayedMessage = useLastPresentValue(message);
  const text = useMessagePreview(displayedMessage);
  const content = displayedMessage && getForwardableContent(displayedMessage);
  const link = content && getCardLink(content);

  const actions: (SheetAction | null)[] = [
    {
      icon: 'content-copy',
      title: t('message.copy'),
      onPress: () => void setStringAsync(text).then(() => showToast(t('message.copied')), showError),
    },
    content && {
      icon: 'share-outline',
      title: t('message.forward'),
      onPress: () => setForwardedContent(content),
    },
    link && { icon: 'share-variant-outline', title: t('share.shareLink'), onPress: () => shareLink(link) },
  ];

  return (
    <>
      <ActionSheet
        isOpen={message !== null}
        actions={actions.filter((action) => action !== null)}
        onClose={onClose}
      />
      <ShareToChatSheet content={forwardedContent} onClose={() => setForwardedContent(null)} />
    </>
  );
}
