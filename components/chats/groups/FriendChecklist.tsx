import { FlashList } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { type ScrollViewProps, StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListCell } from '@/components/ui/ListCell';
import { ListRow } from '@/components/ui/ListRow';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { Avatar } from '@/components/users/Avatar';
import { spacing } from '@/constants/theme';
import { useToast } from '@/contexts/ToastContext';
import { MAX_GROUP_MEMBER_COUNT } from '@/domain/chats/limits';
import { matchesSearchQuery } from '@/domain/text';
import { useUserProfiles } from '@/lib/hooks/account/useUserProfiles';
import { useRelationships } from '@/lib/hooks/friends/useRelationships';
import { useMainNavigation } from '@/navigation/useMainNavigation';

/** The height of one result and the screen's action bar, which fit between the search field and the keyboard. */
const KEYBOARD_OFFSET = 164;

function renderScrollView(props: ScrollViewProps): ReactElement {
  return <KeyboardAwareScrollView {...props} bottomOffset={KEYBOARD_OFFSET} />;
}

interface FriendChecklistProps {
  /** The group's current members, who are not listed and count towards its limit. */
  memberIds: readonly string[];
  selectedIds: string[];
  onChange: (selectedIds: string[]) => void;
  /** Scrolls with the list, above the search field. */
  children?: ReactNode;
}

export function FriendChecklist({
  memberIds,
  selectedIds,
  onChange,
  children,
}: FriendChecklistProps): ReactElement {
  const { t } = useTranslation('chats');
  const { showToast } = useToast();
  const [query, setQuery] = useState('');
  const friends = useUserProfiles(useRelationships().friendIds.filter((id) => !memberIds.includes(id)));
  const matches = friends
    .filter(({ nickname }) => matchesSearchQuery(nickname, query))
    .sort((left, right) => left.nickname.localeCompare(right.nickname));

  function toggleFriend(friendId: string): void {
    const isGroupFull = memberIds.length + selectedIds.length >= MAX_GROUP_MEMBER_COUNT;
    if (selectedIds.includes(friendId)) onChange(selectedIds.filter((id) => id !== friendId));
    else if (isGroupFull) showToast(t('errors.GROUP_FULL', { max: MAX_GROUP_MEMBER_COUNT }));
    else onChange([...selectedIds, friendId]);
  }

  return (
    <FlashList
      data={matches}
      extraData={selectedIds}
      keyExtractor={({ id }) => id}
      renderScrollComponent={renderScrollView}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          {children}
          {friends.length > 0 && (
            <SearchField label={t('group.searchFriends')} value={query} onChangeText={setQuery} />
          )}
        </View>
      }
      ListEmptyComponent={
        friends.length > 0 ? (
          <Notice icon="magnify" iconColor="onSurfaceVariant" message={t('group.noMatches')} />
        ) : (
          <NoFriendsState />
        )
      }
      renderItem={({ item: friend, index }) => (
        <ListCell index={index} itemCount={matches.length}>
          <ListRow
            leading={<Avatar user={friend} />}
            title={friend.nickname}
            selection={{ role: 'checkbox', isSelected: selectedIds.includes(friend.id) }}
            onPress={() => toggleFriend(friend.id)}
          />
        </ListCell>
      )}
    />
  );
}

function NoFriendsState(): ReactElement {
  const { t } = useTranslation('chats');
  const navigation = useMainNavigation();
  const { friendIds, isLoaded, error, reloadRelationships } = useRelationships();
  if (error) return <ErrorState error={error} onRetry={reloadRelationships} />;
  if (!isLoaded) return <ListSkeleton />;
  return (
    <EmptyState
      icon="account-multiple-outline"
      title={t('group.noFriendsTitle')}
      message={t(friendIds.length === 0 ? 'group.noFriendsMessage' : 'group.allAddedMessage')}
    >
      <Button variant="tonal" label={t('group.findFriends')} onPress={() => navigation.navigate('Friends')} />
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
  header: { gap: spacing.xl, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
