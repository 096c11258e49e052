import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';

import { ChatListHeader } from '@/components/chats/list/ChatListHeader';
import { ChatRow } from '@/components/chats/list/ChatRow';
import { FriendsButton } from '@/components/chats/list/FriendsButton';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListCell } from '@/components/ui/ListCell';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { spacing } from '@/constants/theme';
import { useTabBarClearance } from '@/contexts/TabBarContext';
import type { Chat } from '@/domain/chats/chat';
import { MINUTE_MS } from '@/domain/time';
import { useChatList } from '@/lib/hooks/chats/useChatList';
import { useNowMs } from '@/lib/hooks/useNowMs';
import { useScreenScroll } from '@/lib/hooks/useScreenScroll';
import type { TabScreenProps } from '@/navigation/types';

export function ChatsScreen({ navigation }: TabScreenProps<'Chats'>): ReactElement {
  const { t } = useTranslation('chats');
  const { chats, isLoaded, error, reloadChats } = useChatList();
  const { scrollOffset, scrollProps } = useScreenScroll();
  const paddingBottom = useTabBarClearance();
  const nowMs = useNowMs(MINUTE_MS);
  const listRef = useRef<FlashListRef<Chat>>(null);
  useScrollToTop(listRef);

  function renderEmptyList(): ReactElement {
    if (error) return <ErrorState error={error} onRetry={reloadChats} />;
    if (!isLoaded) return <ListSkeleton />;
    return (
      <EmptyState icon="chat-outline" title={t('list.emptyTitle')} message={t('list.emptyMessage')}>
        <Button
          icon="account-plus-outline"
          label={t('list.addFriends')}
          onPress={() => navigation.navigate('Friends')}
        />
      </EmptyState>
    );
  }

  return (
    <Screen>
      <TabHeader title={t('list.title')} trailing={<FriendsButton />} scrollOffset={scrollOffset} />
      <FlashList
        ref={listRef}
        {...scrollProps}
        data={error ? [] : chats}
        extraData={nowMs}
        keyExtractor={({ id }) => id}
        // A chat that moves to the top must push the others down, instead of appearing above the viewport.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom }}
        ListHeaderComponent={ChatListHeader}
        ListEmptyComponent={renderEmptyList()}
        renderItem={({ item, index }) => (
          <ListCell index={index} itemCount={chats.length}>
            <ChatRow chat={item} nowMs={nowMs} />
          </ListCell>
        )}
      />
    </Screen>
  );
}
