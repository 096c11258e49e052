import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ListCell } from '@/components/ui/ListCell';
import { SectionCaption } from '@/components/ui/SectionCaption';
import { spacing } from '@/constants/theme';
import type { UserProfile } from '@/domain/users/userProfile';

import { UserRow } from './UserRow';

export interface UserSection {
  caption?: string;
  users: readonly UserProfile[];
}

interface UserItem {
  user: UserProfile;
  section: UserSection;
  indexInSection: number;
}

interface UserListProps extends Pick<
  FlashListProps<UserItem>,
  'ListFooterComponent' | 'onScroll' | 'scrollEventThrottle'
> {
  /** A section without users is omitted. */
  sections: readonly UserSection[];
  onSelect?: (user: UserProfile) => void;
}

export function UserList({ sections, onSelect, ...listProps }: UserListProps): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const items = sections.flatMap((section) =>
    section.users.map((user, indexInSection): UserItem => ({ user, section, indexInSection })),
  );

  return (
    <FlashList
      {...listProps}
      data={items}
      keyExtractor={({ user }) => user.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      // A new request or search result must push the rows down, instead of appearing above the viewport.
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: bottom + spacing.lg }}
      renderItem={({ item: { user, section, indexInSection } }) => (
        <View style={indexInSection === 0 && styles.firstRow}>
          {indexInSection === 0 && section.caption !== undefined && (
            <SectionCaption>{section.caption}</SectionCaption>
          )}
          <ListCell index={indexInSection} itemCount={section.users.length}>
            <UserRow user={user} onPress={onSelect && (() => onSelect(user))} />
          </ListCell>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  firstRow: { paddingTop: spacing.md },
});
