import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { ChatUnavailable } from '@/components/chats/ChatUnavailable';
import { MessageComposer } from '@/components/chats/composer/MessageComposer';
import { ChatHistory } from '@/components/chats/conversation/ChatHistory';
import { DirectChatHeader } from '@/components/chats/conversation/DirectChatHeader';
import { GroupChatHeader } from '@/components/chats/conversation/GroupChatHeader';
import { ReadOnlyNotice } from '@/components/chats/conversation/ReadOnlyNotice';
import { Screen } from '@/components/ui/Screen';
import { spacing } from '@/constants/theme';
import { useChatPeer } from '@/lib/hooks/chats/useChatPeer';
import { useOpenChat } from '@/lib/hooks/chats/useOpenChat';
import { useSuppressChatPush } from '@/lib/hooks/chats/useSuppressChatPush';
import { useFloatingBottomOffset } from '@/lib/hooks/useFloatingBottomOffset';
import type { MainScreenProps } from '@/navigation/types';

export function ChatScreen({ route }: MainScreenProps<'Chat'>): ReactElement {
  // Navigating from one chat to another reuses the screen; the key discards the first chat's state.
  return <ChatContent key={route.params.chatId} chatId={route.params.chatId} />;
}

function ChatContent({ chatId }: { chatId: string }): ReactElement {
  const { chat, isWritable, isLoading } = useOpenChat(chatId);
  const peer = useChatPeer(chatId);
  const bottomOffset = useFloatingBottomOffset();
  useSuppressChatPush(chatId);

  if (!chat) return <ChatUnavailable isLoading={isLoading} />;
  return (
    <Screen>
      {peer ? (
        <DirectChatHeader chat={chat} peer={peer} isFriend={isWritable} />
      ) : (
        <GroupChatHeader chat={chat} isMember={isWritable} />
      )}
      {/* The keyboard covers the safe area, so the offset reduces the gap above it to `spacing.sm`. */}
      <KeyboardAvoidingView
        automaticOffset
        behavior="padding"
        keyboardVerticalOffset={spacing.sm - bottomOffset}
        style={styles.body}
      >
        <ChatHistory chat={chat} />
        <View style={[styles.footer, { paddingBottom: bottomOffset }]}>
          {isWritable ? <MessageComposer chatId={chatId} /> : <ReadOnlyNotice formerFriend={peer} />}
        </View>
      </KeyboardAvoidingView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  footer: { paddingHorizontal: spacing.md, paddingTop: spacing.xs },
});
