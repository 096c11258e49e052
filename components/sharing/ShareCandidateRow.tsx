import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Avatar } from '@/components/users/Avatar';
import type { UserProfile } from '@/domain/users/userProfile';
import { useShareStatus } from '@/lib/hooks/sharing/useShareStatus';

interface ShareCandidateRowProps {
  friend: UserProfile;
  onPress: () => void;
}

/** A friend who cannot see the user. */
export function ShareCandidateRow({ friend, onPress }: ShareCandidateRowProps): ReactElement {
  const { t } = useTranslation('sharing');
  const { isSharedWithMe } = useShareStatus(friend.id);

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
