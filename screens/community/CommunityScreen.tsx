import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ContentActionsProvider } from '@/components/community/ContentActionsProvider';
import { EmptyFeed } from '@/components/community/EmptyFeed';
import { FeedList } from '@/components/community/FeedList';
import { FeedTabs } from '@/components/community/FeedTabs';
import { RefusedCommentList } from '@/components/community/RefusedCommentList';
import { IconButton } from '@/components/ui/IconButton';
import { Screen } from '@/components/ui/Screen';
import { TabHeader } from '@/components/ui/TabHeader';
import { useTabBarClearance } from '@/contexts/TabBarContext';
import { VisibilityContext } from '@/contexts/VisibilityContext';
import { getTabFilter } from '@/domain/community/feedItem';
import { FEED_TABS } from '@/domain/community/feedTab';
import { useScreenScroll } from '@/lib/hooks/useScreenScroll';
import type { TabScreenProps } from '@/navigation/types';

export function CommunityScreen({ route, navigation }: TabScreenProps<'Community'>): ReactElement {
  const { t } = useTranslation('community');
  const { scrollProps } = useScreenScroll();
  const bottomPadding = useTabBarClearance();
  const selectedTab = route.params?.tab ?? FEED_TABS[0];
  // A tab's list stays mounted once it has been shown, which preserves its scroll position.
  const [mountedTabs, setMountedTabs] = useState([selectedTab]);
  if (!mountedTabs.includes(selectedTab)) setMountedTabs([...mountedTabs, selectedTab]);

  return (
    <Screen>
      <TabHeader
        title={t('title')}
        trailing={
          <IconButton
            icon="square-edit-outline"
            label={t('newPost')}
            onPress={() =>
              navigation.navigate('PostComposer', { category: getTabFilter(selectedTab).category })
            }
          />
        }
      />
      <FeedTabs selectedTab={selectedTab} onSelect={(tab) => navigation.setParams({ tab })} />
      <View style={styles.lists}>
        <ContentActionsProvider>
          {mountedTabs.map((tab) => (
            <View
              key={tab}
              aria-hidden={tab !== selectedTab}
              style={[StyleSheet.absoluteFill, tab !== selectedTab && styles.inactiveList]}
            >
              <VisibilityContext value={tab === selectedTab}>
                <FeedList
                  {...scrollProps}
                  filter={getTabFilter(tab)}
                  header={<RefusedCommentList />}
                  emptyState={<EmptyFeed filter={getTabFilter(tab)} />}
                  bottomPadding={bottomPadding}
                />
              </VisibilityContext>
            </View>
          ))}
        </ContentActionsProvider>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  lists: { flex: 1 },
  // `display: 'none'` would remove the native scroll view, and its position with it.
  inactiveList: { zIndex: -1, opacity: 0, pointerEvents: 'none' },
});
