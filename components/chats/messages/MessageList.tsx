import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { LinearGradient } from 'expo-linear-gradient';
import { type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type NativeScrollEvent, type NativeSyntheticEvent, StyleSheet, View } from 'react-native';

import { ShareToChatSheet } from '@/components/chats/ShareToChatSheet';
import { MediaViewer } from '@/components/media/MediaViewer';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { createMessageRows, type MessageRow } from '@/domain/chats/messageRows';
import {
  type DisplayedMessage,
  getForwardableContent,
  type OutgoingContent,
} from '@/domain/chats/outgoingMessage';
import { MINUTE_MS } from '@/domain/time';
import type { ChatMessages } from '@/lib/hooks/chats/useChatMessages';
import { useLastPresentValue } from '@/lib/hooks/useLastPresentValue';
import { useNowMs } from '@/lib/hooks/useNowMs';
import { formatDay } from '@/lib/i18n/dates';

import { MessageItem } from './MessageItem';
import type { MessageOfKind } from './messageProps';
import { OlderMessagesStatus } from './OlderMessagesStatus';
import { TextMessageMenu } from './TextMessageMenu';

/** Starts at the end, scrolls to appended rows from near the end, and anchors the visible rows on a prepend. */
const SCROLL_ANCHORING = { startRenderingFromBottom: true, autoscrollToBottomThreshold: 0.2 };

const END_SCROLL_TOLERANCE = 80;

interface MessageListProps extends Pick<ChatMessages, 'messages' | 'hasOlderMessages' | 'olderPageMutation'> {
  isInGroupChat: boolean;
}

export function MessageList({
  messages,
  hasOlderMessages,
  olderPageMutation,
  isInGroupChat,
}: MessageListProps): ReactElement {
  const { t } = useTranslation('chats');
  const { colors } = useTheme();
  const listRef = useRef<FlashListRef<MessageRow>>(null);
  const isAtEndRef = useRef(true);
  const [selectedMessage, setSelectedMessage] = useState<MessageOfKind<'text'> | null>(null);
  const menuMessage = useLastPresentValue(selectedMessage);
  const [forwardedContent, setForwardedContent] = useState<OutgoingContent | null>(null);
  const [viewedMessageId, setViewedMessageId] = useState<string | null>(null);
  const [showsScrollButton, setShowsScrollButton] = useState(false);
  const nowMs = useNowMs(MINUTE_MS);
  // A row's height depends on the message before it, so the oldest row is omitted until that one loads.
  const rows = useMemo(
    () => createMessageRows(messages).slice(hasOlderMessages ? 1 : 0),
    [hasOlderMessages, messages],
  );
  const imageMessages = messages.filter((message) => message.kind === 'image');
  const viewedIndex = imageMessages.findIndex(({ id }) => id === viewedMessageId);
  const lastSendingId = messages.filter(({ status }) => status === 'sending').at(-1)?.id;

  useEffect(() => {
    if (lastSendingId) listRef.current?.scrollToEnd({ animated: true });
  }, [lastSendingId]);

  function handleScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>): void {
    const { contentSize, contentOffset, layoutMeasurement } = nativeEvent;
    const distanceFromEnd = contentSize.height - contentOffset.y - layoutMeasurement.height;
    isAtEndRef.current = distanceFromEnd < END_SCROLL_TOLERANCE;
    setShowsScrollButton(distanceFromEnd > layoutMeasurement.height);
  }

  /** The list shrinks as the keyboard opens or the input grows, which would hide the newest message. */
  function handleResize(): void {
    if (isAtEndRef.current) listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  function openOptions(message: DisplayedMessage): void {
    if (message.kind === 'text') setSelectedMessage(message);
    else setForwardedContent(getForwardableContent(message));
  }

  return (
    <View onLayout={handleResize} style={styles.container}>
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
        onScroll={handleScroll}
        onStartReachedThreshold={0.5}
        onStartReached={() => {
          if (hasOlderMessages && !olderPageMutation.isPending) olderPageMutation.mutate();
        }}
        ListHeaderComponent={
          <OlderMessagesStatus hasOlderMessages={hasOlderMessages} olderPageMutation={olderPageMutation} />
        }
        renderItem={({ item: row }) => (
          <View>
            {row.isFirstOfDay && (
              <Text role="heading" variant="caption" color="onSurfaceVariant" isCentered style={styles.day}>
                {formatDay(row.message.sentAt, nowMs)}
              </Text>
            )}
            <MessageItem
              row={row}
              isInGroupChat={isInGroupChat}
              onOpenOptions={openOptions}
              onOpenImage={setViewedMessageId}
            />
          </View>
        )}
      />
      <LinearGradient colors={[colors.background, `${colors.background}00`]} style={styles.topFade} />
      {showsScrollButton && (
        <View style={styles.scrollButton}>
          <IconButton
            icon="chevron-down"
            label={t('chat.scrollToLatest')}
            onPress={() => listRef.current?.scrollToEnd({ animated: true })}
          />
        </View>
      )}
      <MediaViewer
        images={imageMessages.map(({ body }) => body.media)}
        initialIndex={viewedIndex === -1 ? null : viewedIndex}
        onClose={() => setViewedMessageId(null)}
      />
      {menuMessage && (
        <TextMessageMenu
          message={menuMessage}
          nowMs={nowMs}
          isOpen={selectedMessage !== null}
          onForward={() => setForwardedContent(getForwardableContent(menuMessage))}
          onClose={() => setSelectedMessage(null)}
        />
      )}
      <ShareToChatSheet content={forwardedContent} onClose={() => setForwardedContent(null)} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.lg },
  day: { paddingVertical: spacing.sm },
  topFade: { position: 'absolute', top: 0, left: 0, right: 0, height: spacing.md, pointerEvents: 'none' },
  scrollButton: { position: 'absolute', right: spacing.lg, bottom: spacing.sm },
});
