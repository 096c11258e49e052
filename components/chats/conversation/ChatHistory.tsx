import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { MessageList } from '@/components/chats/messages/MessageList';
import { MessagesSkeleton } from '@/components/chats/messages/MessagesSkeleton';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/theme';
import type { Chat } from '@/domain/chats/chat';
import { useAnnounceIncomingMessages } from '@/lib/hooks/chats/useAnnounceIncomingMessages';
import { useChatMessages } from '@/lib/hooks/chats/useChatMessages';
import { useMarkChatRead } from '@/lib/hooks/chats/useMarkChatRead';

export function ChatHistory({ chat }: { chat: Chat }): ReactElement {
  const { t } = useTranslation(['chats', 'common']);
  const { isLoading, error, reloadMessages, ...history } = useChatMessages(chat.id);
  useMarkChatRead(chat.id, history.messages);
  useAnnounceIncomingMessages(chat.id);

  if (history.messages.length > 0) {
    return (
      <>
        <MessageList {...history} isInGroupChat={chat.kind === 'group'} />
        {error && (
          <Notice
            icon="alert-circle-outline"
            message={t('chat.incomplete')}
            action={{ label: t('common:actions.retry'), onPress: reloadMessages }}
            style={styles.notice}
          />
        )}
      </>
    );
  }
  if (isLoading && !error) return <MessagesSkeleton />;
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.state}>
      {error ? (
        <ErrorState error={error} onRetry={reloadMessages} />
      ) : (
        <EmptyState icon="hand-wave-outline" title={t('chat.emptyTitle')} message={t('chat.emptyMessage')} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.md, marginBottom: spacing.xs },
  state: { flexGrow: 1 },
});
