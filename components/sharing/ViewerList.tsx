import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationPermissionNotice } from '@/components/location/LocationPermissionNotice';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { PagedListSection } from '@/components/ui/PagedListSection';
import { useFriendIds } from '@/lib/hooks/friends/useFriendIds';
import { useShareActions } from '@/lib/hooks/sharing/useShareActions';
import { useViewers } from '@/lib/hooks/sharing/useViewers';
import { useMainNavigation } from '@/navigation/useMainNavigation';

import { ViewerRow } from './ViewerRow';

/** The friends who can see the user, with Stop all; or the loading, error or empty state. */
export function ViewerList({ onSelect }: { onSelect: (friendId: string) => void }): ReactElement {
  const { t } = useTranslation('sharing');
  const navigation = useMainNavigation();
  const hasFriends = useFriendIds().length > 0;
  const { viewers, isLoaded, error, reloadViewers } = useViewers();
  const { stopSharing } = useShareActions();

  if (viewers.length === 0) {
    if (error) return <ErrorState error={error} onRetry={reloadViewers} />;
    if (!isLoaded) return <ListSkeleton rowCount={2} />;
    return (
      <EmptyState
        icon="eye-off-outline"
        title={t('viewers.count', { count: 0 })}
        message={t('viewers.emptyMessage')}
      >
        {!hasFriends && (
          <Button
            icon="account-plus-outline"
            label={t('viewers.findFriends')}
            onPress={() => navigation.navigate('Friends')}
          />
        )}
      </EmptyState>
    );
  }

  return (
    <>
      <LocationPermissionNotice />
      <PagedListSection caption={t('viewers.count', { count: viewers.length })}>
        {viewers.map((viewer) => (
          <ViewerRow
            key={viewer.share.viewerId}
            viewer={viewer}
            onPress={() => onSelect(viewer.share.viewerId)}
          />
        ))}
      </PagedListSection>
      <Button
        variant="danger"
        size="medium"
        icon="eye-off-outline"
        label={t('viewers.stopAll')}
        isDisabled={viewers.every(({ status }) => status === 'stopping')}
        onPress={() => stopSharing(viewers.map(({ share }) => share.viewerId))}
      />
    </>
  );
}
