import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Avatar } from '@/components/users/Avatar';
import type { NearbyUser } from '@/domain/radar/contracts';
import { useSetting } from '@/lib/hooks/account/useSettings';
import { useUserProfile } from '@/lib/hooks/account/useUserProfiles';
import { formatDistance } from '@/lib/i18n/measurements';

interface NearbyUserRowProps extends NearbyUser {
  isSelected: boolean;
  onPress: () => void;
}

export function NearbyUserRow({ userId, distanceM, isSelected, onPress }: NearbyUserRowProps): ReactElement {
  const { t } = useTranslation('radar');
  const user = useUserProfile(userId);
  const units = useSetting('units');
  return (
    <ListRow
      leading={<Avatar user={user} />}
      title={user.nickname}
      subtitle={t('distance', { distance: formatDistance(distanceM, units) })}
      selection={{ role: 'checkbox', isSelected }}
      onPress={onPress}
    />
  );
}
