import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useChatList } from '@/lib/hooks/chats/useChatList';
import { useLoadError } from '@/lib/hooks/useLoadError';
import { useMainNavigation } from '@/navigation/useMainNavigation';

import { MessagesSkeleton } from './messages/MessagesSkeleton';

/** Replaces a screen whose chat is not in the user's chat list. */
export function ChatUnavailable({ isLoading = false }: { isLoading?: boolean }): ReactElement {
  const { t } = useTranslation('chats');
  const navigation = useMainNavigation();
  const { isFromServer, error: listError, reloadChats } = useChatList();
  // Offline, the list can lack a chat that exists, so it never counts as loaded.
  const error = useLoadError({ isLoaded: false, error: listError });

  function renderState(): ReactElement {
    if (error) return <ErrorState error={error} onRetry={reloadChats} />;
    return (
      <EmptyState
        icon="chat-remove-outline"
        title={t('chat.unavailableTitle')}
        message={t('chat.unavailableMessage')}
      >
        <Button
          label={t('chat.backToChats')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Chats' }, { pop: true })}
        />
      </EmptyState>
    );
  }

  const showsSkeleton = !error && (isLoading || !isFromServer);
  return (
    <Screen>
      <ScreenHeader />
      {showsSkeleton ? <MessagesSkeleton /> : <ScrollContent>{renderState()}</ScrollContent>}
    </Screen>
  );
}
