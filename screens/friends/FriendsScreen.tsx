import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FriendList } from '@/components/friends/FriendList';
import { UserRowMenu } from '@/components/friends/UserRowMenu';
import { UserSearchResults } from '@/components/friends/UserSearchResults';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SearchField } from '@/components/ui/SearchField';
import { spacing } from '@/constants/theme';
import { isSearchable, MAX_USER_QUERY_LENGTH } from '@/domain/friends/userSearch';
import type { UserProfile } from '@/domain/users/userProfile';
import { useOwnPublicId } from '@/lib/hooks/friends/useOwnPublicId';
import { useUserSearch } from '@/lib/hooks/friends/useUserSearch';
import { useLastPresentValue } from '@/lib/hooks/useLastPresentValue';

export function FriendsScreen(): ReactElement {
  const { t } = useTranslation('friends');
  const { sharePublicId } = useOwnPublicId();
  const [query, setQuery] = useState('');
  const search = useUserSearch(query);
  const [selectedUser, setSelectedUser] = useState<UserProfile | null>(null);
  const menuUser = useLastPresentValue(selectedUser);

  return (
    <Screen>
      <ScreenHeader
        title={t('title')}
        trailing={
          <IconButton icon="share-variant-outline" label={t('shareId.label')} onPress={sharePublicId} />
        }
      />
      <View style={styles.search}>
        <SearchField
          label={t('search.label')}
          placeholder={t('search.placeholder')}
          value={query}
          onChangeText={setQuery}
          maxLength={MAX_USER_QUERY_LENGTH}
        />
        {!isSearchable(query) && <OfflineNotice message={t('offline')} />}
      </View>
      {isSearchable(query) ? (
        <UserSearchResults query={query} search={search} onSelect={setSelectedUser} />
      ) : (
        <FriendList onSelect={setSelectedUser} />
      )}
      {menuUser && (
        <UserRowMenu user={menuUser} isOpen={selectedUser !== null} onClose={() => setSelectedUser(null)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
