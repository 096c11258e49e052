import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AuthorHeader } from '@/components/community/AuthorHeader';
import { BlockedState } from '@/components/community/BlockedState';
import { ContentActionsProvider } from '@/components/community/ContentActionsProvider';
import { EmptyFeed } from '@/components/community/EmptyFeed';
import { FeedList } from '@/components/community/FeedList';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { spacing } from '@/constants/theme';
import type { FeedFilter } from '@/domain/community/feedItem';
import { useUserProfile } from '@/lib/hooks/account/useUserProfiles';
import { useAuthorCounts } from '@/lib/hooks/community/useAuthorCounts';
import { useBlockedUserIds } from '@/lib/hooks/friends/useBlockedUserIds';
import { useScreenScroll } from '@/lib/hooks/useScreenScroll';
import type { MainScreenProps } from '@/navigation/types';

export function AuthorScreen({ route, navigation }: MainScreenProps<'Author'>): ReactElement {
  const { userId, section = 'posts' } = route.params;
  const { t } = useTranslation('community');
  const { bottom } = useSafeAreaInsets();
  const { scrollOffset, scrollProps } = useScreenScroll();
  const author = useUserProfile(userId);
  const { data: counts } = useAuthorCounts(userId);
  const isBlocked = useBlockedUserIds().includes(userId);
  const filter: FeedFilter = { type: section === 'posts' ? 'post' : 'track', authorId: userId };

  function createOption(value: typeof section, count = 0): { value: typeof section; label: string } {
    const name = t(`author.${value}`);
    return { value, label: count === 0 ? name : t('author.sectionWithCount', { section: name, count }) };
  }

  const header = (
    <View style={styles.header}>
      <AuthorHeader author={author} isBlocked={isBlocked} />
      {!isBlocked && (
        <SegmentedControl
          isFloating
          label={t('author.sections')}
          options={[createOption('posts', counts?.postCount), createOption('works', counts?.workCount)]}
          value={section}
          onChange={(value) => navigation.setParams({ section: value })}
        />
      )}
    </View>
  );

  return (
    <Screen>
      <ScreenHeader title={t('author.title')} scrollOffset={scrollOffset} />
      <ContentActionsProvider>
        {isBlocked ? (
          <ScrollContent {...scrollProps} contentContainerStyle={styles.blockedContent}>
            {header}
            <BlockedState />
          </ScrollContent>
        ) : (
          <FeedList
            {...scrollProps}
            filter={filter}
            header={header}
            emptyState={<EmptyFeed filter={filter} />}
            bottomPadding={bottom + spacing.lg}
          />
        )}
      </ContentActionsProvider>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { paddingTop: spacing.sm, paddingBottom: spacing.lg },
  blockedContent: { paddingTop: 0 },
});
