import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { FriendLocationRow } from '@/components/sharing/FriendLocationRow';
import { LocationSharingSheet } from '@/components/sharing/LocationSharingSheet';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Avatar } from '@/components/users/Avatar';
import type { NamedCoordinate } from '@/domain/geo/coordinate';
import { useUserProfile } from '@/lib/hooks/account/useUserProfiles';
import { useFriendLocations } from '@/lib/hooks/sharing/useFriendLocations';
import { useShareStatus } from '@/lib/hooks/sharing/useShareStatus';

import { HomeCardActions } from './HomeCardActions';

interface SelectedFriendDetailsProps {
  friendId: string;
  onRoute: (destination: NamedCoordinate) => void;
  onClose: () => void;
}

export function SelectedFriendDetails({
  friendId,
  onRoute,
  onClose,
}: SelectedFriendDetailsProps): ReactElement {
  const { t } = useTranslation(['sharing', 'common']);
  const friend = useUserProfile(friendId);
  const { isSharedWithMe } = useShareStatus(friendId);
  const { locations, nowMs } = useFriendLocations();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const location = locations.find(({ position }) => position.userId === friendId);
  const name = friend.nickname;
  const closeButton = (
    <IconButton variant="plain" icon="close" size={36} label={t('common:actions.close')} onPress={onClose} />
  );

  function planRouteToFriend(): void {
    if (location) {
      onRoute({
        lat: location.position.lat,
        lon: location.position.lon,
        name: t('friend.placeName', { name }),
      });
    }
  }

  return (
    <>
      {location ? (
        <FriendLocationRow location={location} nowMs={nowMs} trailing={closeButton} />
      ) : (
        <ListRow
          leading={<Avatar user={friend} size={40} />}
          title={name}
          subtitle={isSharedWithMe ? t('friend.noPosition') : t('friend.notSharing')}
          trailing={closeButton}
        />
      )}
      <HomeCardActions
        secondary={{ icon: 'access-point', label: t('friend.sharing'), onPress: () => setIsSheetOpen(true) }}
        primary={{
          icon: 'navigation-variant',
          label: t('friend.navigate'),
          accessibilityLabel: t('friend.navigateTo', { name }),
          isDisabled: !location,
          onPress: planRouteToFriend,
        }}
      />
      <LocationSharingSheet friendId={isSheetOpen ? friendId : null} onClose={() => setIsSheetOpen(false)} />
    </>
  );
}
