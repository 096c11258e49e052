import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Avatar } from '@/components/users/Avatar';
import { spacing } from '@/constants/theme';
import { useUserId } from '@/contexts/RuntimeContext';
import type { MessageRow } from '@/domain/chats/messageRows';
import type { DisplayedMessage } from '@/domain/chats/outgoingMessage';
import { getCardLink } from '@/domain/links/appLink';
import { useUserProfile } from '@/lib/hooks/account/useUserProfiles';
import { useMessagePreview } from '@/lib/hooks/chats/useMessagePreview';

import { MessageBody } from './MessageBody';
import { MessageStatus } from './MessageStatus';

const AVATAR_SIZE = 28;

interface MessageItemProps {
  row: MessageRow;
  isInGroupChat: boolean;
  onOpenOptions: (message: DisplayedMessage) => void;
  onOpenImage: (messageId: string) => void;
}

export function MessageItem({
  row,
  isInGroupChat,
  onOpenOptions,
  onOpenImage,
}: MessageItemProps): ReactElement {
  const { t } = useTranslation('chats');
  const { message, isFirstOfGroup, isLastOfGroup } = row;
  const sender = useUserProfile(message.senderId);
  const preview = useMessagePreview(message);
  const isOwn = message.senderId === useUserId();
  const showsSender = isInGroupChat && !isOwn;
  const lineStyle = [styles.line, isOwn && styles.ownLine, showsSender && styles.indentedLine];

  function openOptions(): void {
    void impactAsync(ImpactFeedbackStyle.Medium);
    onOpenOptions(message);
  }

  if (message.kind === 'system') {
    return (
      <Text variant="footnote" color="onSurfaceVariant" isCentered style={styles.systemLine}>
        {preview}
      </Text>
    );
  }

  return (
    <View style={[styles.item, isLastOfGroup && styles.lastOfGroup]}>
      {showsSender && isFirstOfGroup && (
        <View style={lineStyle}>
          <Text variant="caption" color="onSurfaceVariant" numberOfLines={1} style={styles.sender}>
            {sender.nickname}
          </Text>
        </View>
      )}
      <View style={lineStyle}>
        {showsSender && isLastOfGroup && (
          <View style={styles.avatar}>
            <Avatar user={sender} size={AVATAR_SIZE} />
          </View>
        )}
        <MessageBody
          message={message}
          isOwn={isOwn}
          onLongPress={openOptions}
          onOpenImage={() => onOpenImage(message.id)}
        />
        {getCardLink(message) && (
          <IconButton
            variant="surface"
            size={34}
            icon="share-outline"
            label={t('message.shareCard', { name: preview })}
            onPress={() => onOpenOptions(message)}
          />
        )}
      </View>
      {(isLastOfGroup || message.status === 'failed') && (
        <View style={lineStyle}>
          <MessageStatus message={message} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: 3, paddingBottom: spacing.xs },
  lastOfGroup: { paddingBottom: spacing.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  ownLine: { flexDirection: 'row-reverse' },
  indentedLine: { paddingLeft: AVATAR_SIZE + spacing.sm },
  avatar: { position: 'absolute', left: 0, bottom: 0 },
  sender: { paddingHorizontal: spacing.xs },
  systemLine: { paddingHorizontal: spacing.xl, paddingTop: spacing.xs, paddingBottom: spacing.md },
});
