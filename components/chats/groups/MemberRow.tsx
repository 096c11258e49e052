import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui/ListRow';
import { Avatar } from '@/components/users/Avatar';
import { useUserId } from '@/contexts/RuntimeContext';
import type { UserProfile } from '@/domain/users/userProfile';
import { useUserProfile } from '@/lib/hooks/account/useUserProfiles';

interface MemberRowProps {
  memberId: string;
  isOwner: boolean;
  onSelect: (member: UserProfile) => void;
}

export function MemberRow({ memberId, isOwner, onSelect }: MemberRowProps): ReactElement {
  const { t } = useTranslation(['chats', 'common']);
  const member = useUserProfile(memberId);
  const isSelf = memberId === useUserId();
  return (
    <ListRow
      leading={<Avatar user={member} size={40} />}
      title={isSelf ? t('common:you') : member.nickname}
      value={isOwner ? t('group.owner') : undefined}
      hasChevron={!isSelf}
      onPress={isSelf ? undefined : () => onSelect(member)}
    />
  );
}
