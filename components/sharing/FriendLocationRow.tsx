import type { ReactElement } from 'react';

import { ListRow, type ListRowProps } from '@/components/ui/ListRow';
import { Avatar } from '@/components/users/Avatar';
import type { FriendLocation } from '@/domain/sharing/friendLocation';
import { useUserProfile } from '@/lib/hooks/account/useUserProfiles';
import { formatFriendLocation } from '@/lib/i18n/sharing';

interface FriendLocationRowProps extends Pick<ListRowProps, 'onPress' | 'hasChevron' | 'trailing'> {
  location: FriendLocation;
  nowMs: number;
}

export function FriendLocationRow({ location, nowMs, ...rowProps }: FriendLocationRowProps): ReactElement {
  const friend = useUserProfile(location.position.userId);
  const { title, subtitle } = formatFriendLocation(location, friend.nickname, nowMs);
  return (
    <ListRow
      leading={<Avatar user={friend} size={40} />}
      title={title}
      subtitle={subtitle}
      subtitleLineCount={2}
      {...rowProps}
    />
  );
}
