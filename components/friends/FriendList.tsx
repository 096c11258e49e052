import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { UserProfile } from '@/domain/users/userProfile';
import { useUserProfiles } from '@/lib/hooks/account/useUserProfiles';
import { useOwnPublicId } from '@/lib/hooks/friends/useOwnPublicId';
import { useRelationships } from '@/lib/hooks/friends/useRelationships';

import { UserList, type UserSection } from './UserList';

/** Received requests, friends and sent requests. */
export function FriendList({ onSelect }: { onSelect: (user: UserProfile) => void }): ReactElement {
  const { t } = useTranslation('friends');
  const { publicId, sharePublicId } = useOwnPublicId();
  const { isLoaded, error, reloadRelationships, ...relationships } = useRelationships();
  const friends = useUserProfiles(relationships.friendIds);
  const sections: UserSection[] = [
    { caption: t('sections.received'), users: useUserProfiles(relationships.requestSenderIds) },
    {
      caption: t('sections.friends', { count: friends.length }),
      users: [...friends].sort((left, right) => left.nickname.localeCompare(right.nickname)),
    },
    { caption: t('sections.sent'), users: useUserProfiles(relationships.requestRecipientIds) },
  ];

  if (!error && sections.some(({ users }) => users.length > 0)) {
    return <UserList sections={sections} onSelect={onSelect} />;
  }
  return (
    <ScrollContent>
      {error && <ErrorState error={error} onRetry={reloadRelationships} />}
      {!error && !isLoaded && <ListSkeleton />}
      {!error && isLoaded && (
        <EmptyState
          icon="account-multiple-outline"
          title={t('empty.title')}
          message={t('empty.message', { publicId })}
        >
          <Button icon="share-variant-outline" label={t('shareId.label')} onPress={sharePublicId} />
        </EmptyState>
      )}
    </ScrollContent>
  );
}
