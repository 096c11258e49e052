import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LocationSharingSheet } from '@/components/sharing/LocationSharingSheet';
import type { SheetAction } from '@/components/ui/ActionSheet';
import type { UserProfile } from '@/domain/users/userProfile';
import { useRelationshipStatus } from '@/lib/hooks/friends/useRelationships';
import { useUserMenuActions } from '@/lib/hooks/friends/useUserMenuActions';

import { UserMenu } from './UserMenu';

interface UserRowMenuProps {
  user: UserProfile;
  isOpen: boolean;
  onClose: () => void;
}

export function UserRowMenu({ user, isOpen, onClose }: UserRowMenuProps): ReactElement {
  const { t } = useTranslation('friends');
  const isFriend = useRelationshipStatus(user.id) === 'friend';
  const { openChat, showOnMap, viewProfile, removeFriend, blockUser } = useUserMenuActions(user);
  const [isSharingOpen, setIsSharingOpen] = useState(false);
  const shareLocation: SheetAction = {
    icon: 'access-point',
    title: t('actions.shareLocation'),
    onPress: () => setIsSharingOpen(true),
  };

  return (
    <>
      <UserMenu
        user={user}
        actions={[openChat, showOnMap, isFriend ? shareLocation : null, viewProfile, removeFriend, blockUser]}
        isOpen={isOpen}
        onClose={onClose}
      />
      <LocationSharingSheet
        friendId={isSharingOpen ? user.id : null}
        onClose={() => setIsSharingOpen(false)}
      />
    </>
  );
}
