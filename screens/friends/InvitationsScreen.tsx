import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { GroupInviteCard } from '@/components/radar/GroupInviteCard';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { useGroupInvites } from '@/lib/hooks/radar/useGroupInvites';
import { useScreenScroll } from '@/lib/hooks/useScreenScroll';
import type { MainScreenProps } from '@/navigation/types';

/** The target of an invitation's notification. Unlike the Chats tab, it can open above a running navigation. */
export function InvitationsScreen({ navigation }: MainScreenProps<'Invitations'>): ReactElement {
  const { t } = useTranslation('radar');
  const { scrollOffset, scrollProps } = useScreenScroll();
  const { data: invites, error, resubscribe } = useGroupInvites();

  function renderContent(): ReactNode {
    if (error) return <ErrorState error={error} onRetry={resubscribe} />;
    if (!invites) return <ListSkeleton rowCount={1} />;
    if (invites.length === 0) {
      return (
        <EmptyState
          icon="email-open-outline"
          title={t('invitations.emptyTitle')}
          message={t('invitations.emptyMessage')}
        >
          <Button
            icon="radar"
            label={t('invitations.openRadar')}
            onPress={() => navigation.replace('Radar')}
          />
        </EmptyState>
      );
    }
    return invites.map((invite) => (
      <GroupInviteCard
        key={invite.chatId}
        invite={invite}
        onJoined={(chatId) => navigation.replace('Chat', { chatId })}
      />
    ));
  }

  return (
    <Screen>
      <ScreenHeader title={t('invitations.title')} scrollOffset={scrollOffset} />
      <ScrollContent {...scrollProps}>
        {!error && <OfflineNotice message={t('invitations.offline')} />}
        {renderContent()}
      </ScrollContent>
    </Screen>
  );
}
