import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ErrorState } from '@/components/ui/ErrorState';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Notice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { TextField } from '@/components/ui/TextField';
import { useUserId } from '@/contexts/RuntimeContext';
import { type Chat, getPeerId } from '@/domain/chats/chat';
import { matchesSearchQuery } from '@/domain/text';
import { useChatList } from '@/lib/hooks/chats/useChatList';
import { useTitledChats } from '@/lib/hooks/chats/useChatTitle';
import { useFriendIds } from '@/lib/hooks/friends/useFriendIds';
import { useMainNavigation } from '@/navigation/useMainNavigation';

import { ChatAvatar } from './ChatAvatar';

/** A sheet's content is not virtualized. Chats beyond this count are found by search. */
const MAX_ROW_COUNT = 12;

interface ChatPickerSheetProps {
  isOpen: boolean;
  title: string;
  /** Called after `onClose`. */
  onSelect: (chat: Chat, chatTitle: string) => void;
  onClose: () => void;
  /** Shown above the chats. */
  children?: ReactNode;
}

/** Lists the chats that the user can write to, most recently active first. */
export function ChatPickerSheet({
  isOpen,
  title,
  onSelect,
  onClose,
  children,
}: ChatPickerSheetProps): ReactElement {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      {children}
      <ChatOptions onSelect={onSelect} onClose={onClose} />
    </Sheet>
  );
}

function ChatOptions({
  onSelect,
  onClose,
}: Pick<ChatPickerSheetProps, 'onSelect' | 'onClose'>): ReactElement {
  const { t } = useTranslation('chats');
  const navigation = useMainNavigation();
  const userId = useUserId();
  const friendIds = useFriendIds();
  const { chats, isLoaded, error, reloadChats } = useChatList();
  const [query, setQuery] = useState('');
  const options = useTitledChats(
    chats.filter(({ id }) => {
      const peerId = getPeerId(id, userId);
      return peerId === null || friendIds.includes(peerId);
    }),
  );
  const matches = options.filter(({ title }) => matchesSearchQuery(title, query));

  if (!isLoaded) {
    return error ? <ErrorState error={error} onRetry={reloadChats} /> : <ListSkeleton rowCount={3} />;
  }
  if (options.length === 0) {
    return (
      <Notice
        icon="account-multiple-outline"
        iconColor="primaryForeground"
        color="surfaceVariant"
        message={t('share.noChats')}
        action={{ label: t('list.addFriends'), onPress: () => navigation.navigate('Friends') }}
      />
    );
  }

  return (
    <>
      {options.length > MAX_ROW_COUNT && (
        <TextField
          isLabelHidden
          icon="magnify"
          label={t('share.search')}
          value={query}
          onChangeText={setQuery}
          hint={matches.length === 0 ? t('share.noMatches') : undefined}
          autoCorrect={false}
        />
      )}
      <ListSection color="surfaceVariant">
        {matches.slice(0, MAX_ROW_COUNT).map(({ chat, title }) => (
          <ListRow
            key={chat.id}
            leading={<ChatAvatar chat={chat} size={40} />}
            title={title}
            subtitle={
              chat.kind === 'group' ? t('chat.memberCount', { count: chat.memberIds.length }) : undefined
            }
            onPress={() => {
              onClose();
              onSelect(chat, title);
            }}
          />
        ))}
      </ListSection>
    </>
  );
}
