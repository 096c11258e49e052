import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { ScrollContent } from '@/components/ui/ScrollContent';
import type { UserProfile } from '@/domain/users/userProfile';

import { UserList } from './UserList';

interface UserSearchResultsProps {
  search: UseQueryResult<UserProfile[]>;
  onSelect: (user: UserProfile) => void;
}

export function UserSearchResults({ search, onSelect }: UserSearchResultsProps): ReactElement {
  const { t } = useTranslation('friends');
  const { data: users = [] } = search;
  if (users.length > 0) return <UserList sections={[{ users }]} onSelect={onSelect} />;

  function renderState(): ReactElement {
    if (search.isPending || search.isFetching) return <ListSkeleton rowCount={3} />;
    if (search.isError) return <ErrorState error={search.error} onRetry={() => void search.refetch()} />;
    return (
      <EmptyState
        icon="account-search-outline"
        title={t('search.emptyTitle')}
        message={t('search.emptyMessage')}
      />
    );
  }

  // Centring the state in the screen would put it behind the keyboard.
  return <ScrollContent contentContainerStyle={{ flexGrow: 0 }}>{renderState()}</ScrollContent>;
}
