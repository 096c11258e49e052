import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type NativeScrollEvent, StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { createMessageRows, type MessageRow } from '@/domain/chats/messageRows';
import type { DisplayedMessage } from '@/domain/chats/outgoingMessage';
import { MINUTE_MS } from '@/domain/time';
import type { ChatMessages } from '@/lib/hooks/chats/useChatMessages';
import { useNowMs } from '@/lib/hooks/useNowMs';
import { formatDay } from '@/lib/i18n/dates';

import { MessageItem } from './MessageItem';
import { MessageOptionsSheet } from './MessageOptionsSheet';
import { OlderMessagesStatus } from './OlderMessagesStatus';

/** Starts at the newest message, follows new ones from near the end, and holds still when older ones load. */
const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

function isFarFromEnd({ contentOffset, contentSize, layoutMeasurement }: NativeScrollEvent): boolean {
  return contentSize.height - contentOffset.y > 2 * layoutMeasurement.height;
}

interface MessageListProps extends Pick<ChatMessages, 'messages' | 'hasOlderMessages' | 'olderPage'> {
  isInGroupChat: boolean;
}

export function MessageList({
  messages,
  hasOlderMessages,
  olderPage,
  isInGroupChat,
}: MessageListProps): ReactElement {
  const { t } = useTranslation('chats');
  const listRef = useRef<FlashListRef<MessageRow>>(null);
  const [selectedMessage, setSelectedMessage] = useState<DisplayedMessage | null>(null);
  const [showsScrollButton, setShowsScrollButton] = useState(false);
  const nowMs = useNowMs(MINUTE_MS);
  const rows = useMemo(() => createMessageRows(messages), [messages]);
  const lastSendingId = messages.filter(({ status }) => status === 'sending').at(-1)?.id;

  useEffect(() => {
    if (lastSendingId) listRef.current?.scrollToEnd({ animated: true });
  }, [lastSendingId]);

  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        data={rows}
        extraData={nowMs}
        keyExtractor={({ message }) => message.id}
        getItemType={({ message }) => message.kind}
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
        onScroll={({ nativeEvent }) => setShowsScrollButton(isFarFromEnd(nativeEvent))}
        onStartReachedThreshold={0.5}
        onStartReached={() => {
          if (hasOlderMessages && !olderPage.isPending) olderPage.mutate();
        }}
        ListHeaderComponent={hasOlderMessages ? <OlderMessagesStatus olderPage={olderPage} /> : null}
        renderItem={({ item: row }) => (
          <View>
            {row.isFirstOfDay && (
              <Text role="heading" variant="caption" color="onSurfaceVariant" isCentered style={styles.day}>
                {formatDay(row.message.sentAt, nowMs)}
              </Text>
            )}
            <MessageItem row={row} isInGroupChat={isInGroupChat} onOpenOptions={setSelectedMessage} />
          </View>
        )}
      />
      {showsScrollButton && (
        <View style={styles.scrollButton}>
          <IconButton
            icon="chevron-down"
            label={t('chat.scrollToLatest')}
            onPress={() => listRef.current?.scrollToEnd({ animated: true })}
          />
        </View>
      )}
      <MessageOptionsSheet message={selectedMessage} onClose={() => setSelectedMessage(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.lg },
  day: { paddingVertical: spacing.sm },
  scrollButton: { position: 'absolute', right: spacing.lg, bottom: spacing.sm },
});
