import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Avatar } from '@/components/users/Avatar';
import { useUserProfile } from '@/lib/hooks/account/useUserProfiles';
import { useShareStatus } from '@/lib/hooks/sharing/useShareStatus';

/** A friend who cannot see the user. */
export function ShareCandidateRow({
  friendId,
  onPress,
}: {
  friendId: string;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation('sharing');
  const friend = useUserProfile(friendId);
  const { isSharedWithMe } = useShareStatus(friendId);

  return (
    <ListRow
      leading={<Avatar user={friend} />}
      title={friend.nickname}
      subtitle={isSharedWithMe ? t('group.sharesWithYou') : undefined}
      hasChevron
      onPress={onPress}
    />
  );
}
