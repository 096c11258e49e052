import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet } from '@/components/ui/ActionSheet';
import { useUserId } from '@/contexts/RuntimeContext';
import { useUserProfile } from '@/lib/hooks/account/useUserProfiles';
import { useShareText } from '@/lib/hooks/links/useShareText';
import { formatClockTime, formatDay } from '@/lib/i18n/dates';

import type { MessageOfKind } from './messageProps';

interface TextMessageMenuProps {
  message: MessageOfKind<'text'>;
  nowMs: number;
  isOpen: boolean;
  onForward: () => void;
  onClose: () => void;
}

export function TextMessageMenu({
  message,
  nowMs,
  isOpen,
  onForward,
  onClose,
}: TextMessageMenuProps): ReactElement {
  const { t } = useTranslation('chats');
  const { senderId, sentAt, body } = message;
  const { nickname } = useUserProfile(senderId);
  const { copyText } = useShareText(t('message.copied'));
  const isOwn = senderId === useUserId();

  return (
    <ActionSheet
      isOpen={isOpen}
      title={isOwn ? t('message.ownTitle') : t('message.receivedTitle', { nickname })}
      subtitle={`${formatDay(sentAt, nowMs)} · ${formatClockTime(sentAt)}`}
      actions={[
        { icon: 'content-copy', title: t('message.copy'), onPress: () => copyText(body.text) },
        { icon: 'share-outline', title: t('message.forward'), onPress: onForward },
      ]}
      onClose={onClose}
    />
  );
}
