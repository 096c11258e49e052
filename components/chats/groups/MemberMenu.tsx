import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FriendshipButton } from '@/components/friends/FriendshipButton';
import { UserMenu } from '@/components/friends/UserMenu';
import type { SheetAction } from '@/components/ui/ActionSheet';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useUserId } from '@/contexts/RuntimeContext';
import { useToast } from '@/contexts/ToastContext';
import type { Chat } from '@/domain/chats/chat';
import type { UserProfile } from '@/domain/users/userProfile';
import { useRemoveGroupMember } from '@/lib/hooks/chats/useGroupMutations';
import { useRelationshipStatus } from '@/lib/hooks/friends/useRelationships';
import { useUserMenuActions } from '@/lib/hooks/friends/useUserMenuActions';

interface MemberMenuProps {
  group: Chat;
  member: UserProfile;
  isOpen: boolean;
  onClose: () => void;
}

export function MemberMenu({ group, member, isOpen, onClose }: MemberMenuProps): ReactElement {
  const { t } = useTranslation('chats');
  const requestConfirmation = useConfirmation();
  const { showError } = useToast();
  const removeMutation = useRemoveGroupMember(group.id);
  const { openChat, showOnMap, viewProfile, blockUser } = useUserMenuActions(member);
  const isFriend = useRelationshipStatus(member.id) === 'friend';
  const canRemove = group.ownerId === useUserId();

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'account-remove-outline',
      title: t('group.removeTitle', { nickname: member.nickname }),
      message: t('group.removeMessage'),
      confirmLabel: t('group.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) removeMutation.mutate(member.id, { onError: showError });
  }

  const removeMember: SheetAction = {
    icon: 'account-remove-outline',
    title: t('group.remove'),
    isDestructive: true,
    onPress: () => void confirmRemoval(),
  };

  return (
    <UserMenu
      user={member}
      actions={[openChat, showOnMap, viewProfile, canRemove ? removeMember : null, blockUser]}
      isOpen={isOpen}
      onClose={onClose}
    >
      {!isFriend && <FriendshipButton userId={member.id} size="medium" />}
    </UserMenu>
  );
}
