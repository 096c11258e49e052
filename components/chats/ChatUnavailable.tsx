import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { AppError } from '@/domain/errors';
import { useChatList } from '@/lib/hooks/chats/useChatList';
import { useIsOnline } from '@/lib/hooks/useIsOnline';
import { useMainNavigation } from '@/navigation/useMainNavigation';

import { MessagesSkeleton } from './messages/MessagesSkeleton';

/** Takes the place of a screen whose chat is not among the user's chats. */
export function ChatUnavailable({ isLoading = false }: { isLoading?: boolean }): ReactElement {
  const { t } = useTranslation('chats');
  const navigation = useMainNavigation();
  const isOnline = useIsOnline();
  const { isFromServer, error, reloadChats } = useChatList();

  function renderContent(): ReactElement {
    if (error || !isOnline) {
      return <ErrorState error={error ?? new AppError('common/UNREACHABLE')} onRetry={reloadChats} />;
    }
    if (isLoading || !isFromServer) return <MessagesSkeleton />;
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

  return (
    <Screen>
      <ScreenHeader />
      {renderContent()}
    </Screen>
  );
}
