import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { useUserId } from '@/contexts/RuntimeContext';
import { useIsModerator } from '@/lib/hooks/community/useIsModerator';
import { useFriendIds } from '@/lib/hooks/friends/useFriendIds';
import { useIncomingRequestCount } from '@/lib/hooks/friends/useIncomingRequestCount';
import { useViewerCount } from '@/lib/hooks/sharing/useViewerCount';
import { useIsInTeam } from '@/lib/hooks/team/useIsInTeam';
import { useMainNavigation } from '@/navigation/useMainNavigation';

export function ProfileLinks(): ReactElement {
  const { t } = useTranslation(['profile', 'friends']);
  const navigation = useMainNavigation();
  const userId = useUserId();
  const friendCount = useFriendIds().length;
  const requestCount = useIncomingRequestCount();
  const viewerCount = useViewerCount();
  const isInTeam = useIsInTeam();
  const isModerator = useIsModerator();

  return (
    <ListSection>
      <ListRow
        icon="account-multiple-outline"
        title={t('friends:title')}
        value={
          requestCount > 0
            ? t('requestCount', { count: requestCount })
            : t('friendCount', { count: friendCount })
        }
        hasChevron
        onPress={() => navigation.navigate('Friends')}
      />
      <ListRow
        icon="access-point"
        title={t('viewers.title')}
        value={t(isInTeam ? 'viewers.teamAndFriends' : 'viewers.friends', { count: viewerCount })}
        hasChevron
        onPress={() => navigation.navigate('Viewers')}
      />
      <ListRow
        icon="map-marker-path"
        title={t('myWorks')}
        hasChevron
        onPress={() => navigation.navigate('Author', { userId, section: 'works' })}
      />
      <ListRow
        icon="text-box-outline"
        title={t('myPosts')}
        hasChevron
        onPress={() => navigation.navigate('Author', { userId, section: 'posts' })}
      />
      {isModerator && (
        <ListRow
          icon="flag-outline"
          title={t('moderationQueue')}
          hasChevron
          onPress={() => navigation.navigate('ModerationQueue')}
        />
      )}
    </ListSection>
  );
}
