import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { LocationSharingSheet } from '@/components/sharing/LocationSharingSheet';
import { ShareCandidateRow } from '@/components/sharing/ShareCandidateRow';
import { ViewerList } from '@/components/sharing/ViewerList';
import { ListCell } from '@/components/ui/ListCell';
import { Notice } from '@/components/ui/Notice';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionCaption } from '@/components/ui/SectionCaption';
import { spacing } from '@/constants/theme';
import { useUserProfiles } from '@/lib/hooks/account/useUserProfiles';
import { useFriendIds } from '@/lib/hooks/friends/useFriendIds';
import { useViewers } from '@/lib/hooks/sharing/useViewers';
import { useIsInTeam } from '@/lib/hooks/team/useIsInTeam';
import { useScreenScroll } from '@/lib/hooks/useScreenScroll';

/** "Who can see me": the current viewers, then the friends with whom the user could share. */
export function ViewersScreen(): ReactElement {
  const { t } = useTranslation('sharing');
  const { bottom } = useSafeAreaInsets();
  const { scrollOffset, scrollProps } = useScreenScroll();
  const isInTeam = useIsInTeam();
  const { viewers, isLoaded } = useViewers();
  const viewerIds = viewers.map(({ share }) => share.viewerId);
  const candidateIds = useFriendIds().filter((friendId) => isLoaded && !viewerIds.includes(friendId));
  const candidates = [...useUserProfiles(candidateIds)].sort((left, right) =>
    left.nickname.localeCompare(right.nickname),
  );
  const [selectedFriendId, setSelectedFriendId] = useState<string | null>(null);

  return (
    <Screen>
      <ScreenHeader title={t('viewers.title')} scrollOffset={scrollOffset} />
      <FlashList
        {...scrollProps}
        data={candidates}
        keyExtractor={({ id }) => id}
        // By default the list scrolls to keep its first row in place, which would hide a new viewer.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: spacing.lg, paddingBottom: bottom + spacing.lg }}
        ListHeaderComponent={
          <View style={styles.header}>
            <OfflineNotice message={t('offline')} />
            {isInTeam && (
              <Notice icon="account-group" iconColor="primaryForeground" message={t('viewers.team')} />
            )}
            <ViewerList onSelect={setSelectedFriendId} />
            {candidateIds.length > 0 && <SectionCaption>{t('viewers.otherFriends')}</SectionCaption>}
          </View>
        }
        renderItem={({ item: friend, index }) => (
          <ListCell index={index} itemCount={candidateIds.length}>
            <ShareCandidateRow friend={friend} onPress={() => setSelectedFriendId(friend.id)} />
          </ListCell>
        )}
      />
      <LocationSharingSheet friendId={selectedFriendId} onClose={() => setSelectedFriendId(null)} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.sm },
});
