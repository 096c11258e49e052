import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { spacing } from '@/constants/theme';
import { toSearchTerm } from '@/domain/friends/userSearch';
import type { UserProfile } from '@/domain/users/userProfile';
import { useUserProfiles } from '@/lib/hooks/account/useUserProfiles';
import { useFriendIds } from '@/lib/hooks/friends/useFriendIds';

import { UserList } from './UserList';

interface UserSearchResultsProps {
  query: string;
  search: UseQueryResult<UserProfile[]>;
  onSelect: (user: UserProfile) => void;
}

/** Friends are matched locally, so they are found offline and regardless of the server's result limit. */
export function UserSearchResults({ query, search, onSelect }: UserSearchResultsProps): ReactElement {
  const { t } = useTranslation('friends');
  const term = toSearchTerm(query);
  const friends = useUserProfiles(useFriendIds()).filter(({ nickname }) =>
    toSearchTerm(nickname).includes(term),
  );
  const otherUsers = (search.data ?? []).filter((user) => !friends.some(({ id }) => id === user.id));

  function renderSearchState(): ReactElement | null {
    if (otherUsers.length > 0) return null;
    if (search.isPending || search.isFetching) return <ListSkeleton rowCount={3} />;
    if (search.isError) {
      return (
        <ErrorState title={t('search.failed')} error={search.error} onRetry={() => void search.refetch()} />
      );
    }
    if (friends.length > 0) return null;
    return (
      <EmptyState
        icon="account-search-outline"
        title={t('search.emptyTitle')}
        message={t('search.emptyMessage')}
      />
    );
  }

  return (
    <UserList
      sections={[
        { caption: t('title'), users: friends },
        { caption: t('search.otherUsers'), users: otherUsers },
      ]}
      onSelect={onSelect}
      ListFooterComponent={<View style={styles.footer}>{renderSearchState()}</View>}
    />
  );
}

const styles = StyleSheet.create({
  footer: { paddingTop: spacing.md },
});
