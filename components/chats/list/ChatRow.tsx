import { isSameDay } from 'date-fns/isSameDay';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChatAvatar } from '@/components/chats/ChatAvatar';
import { CompactTextScope } from '@/components/ui/CompactTextScope';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { Chat } from '@/domain/chats/chat';
import { useChatMute } from '@/lib/hooks/chats/useChatMute';
import { useChatSummary } from '@/lib/hooks/chats/useChatSummary';
import { useChatTitle } from '@/lib/hooks/chats/useChatTitle';
import { useUnreadCount } from '@/lib/hooks/chats/useUnreadCount';
import { formatClockTime, formatDay } from '@/lib/i18n/dates';
import { useMainNavigation } from '@/navigation/useMainNavigation';

export function ChatRow({ chat, nowMs }: { chat: Chat; nowMs: number }): ReactElement {
  const { t } = useTranslation('chats');
  const navigation = useMainNavigation();
  const title = useChatTitle(chat.id);
  const unreadCount = useUnreadCount(chat.id);
  const { isMuted } = useChatMute(chat.id);
  const { text, icon, time, hasFailedMessage } = useChatSummary(chat);
  const timeLabel = time && (isSameDay(time, nowMs) ? formatClockTime(time) : formatDay(time, nowMs));
  const labelParts = [
    title,
    unreadCount > 0 && t('list.unread', { count: unreadCount }),
    isMuted && t('list.muted'),
    hasFailedMessage && t('list.hasFailedMessage'),
    text,
    timeLabel,
  ];

  return (
    <PressTarget
      label={labelParts.filter(Boolean).join(', ')}
      feedback="row"
      onPress={() => navigation.navigate('Chat', { chatId: chat.id })}
      style={styles.row}
    >
      <ChatAvatar chat={chat} size={52} />
      <View style={styles.lines}>
        <View style={styles.line}>
          <Text variant="rowTitle" numberOfLines={2} style={styles.mainText}>
            {title}
          </Text>
          <CompactTextScope>
            <Text variant="footnote" color="onSurfaceVariant">
              {timeLabel}
            </Text>
          </CompactTextScope>
        </View>
        <View style={styles.line}>
          {icon && <Icon name={icon} size={16} color="onSurfaceVariant" />}
          <Text variant="secondary" color="onSurfaceVariant" numberOfLines={1} style={styles.mainText}>
            {text}
          </Text>
          {hasFailedMessage && <Icon name="alert-circle" size={18} color="error" />}
          {isMuted && <Icon name="bell-off-outline" size={16} color="onSurfaceVariant" />}
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  mainText: { flex: 1, marginRight: spacing.xs },
});
