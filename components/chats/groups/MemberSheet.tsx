import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FriendshipButton } from '@/components/friends/FriendshipButton';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useUserId } from '@/contexts/RuntimeContext';
import { useToast } from '@/contexts/ToastContext';
import type { Chat } from '@/domain/chats/chat';
import type { UserProfile } from '@/domain/users/userProfile';
import { useRemoveGroupMember } from '@/lib/hooks/chats/useGroupMutations';
import { useLastPresentValue } from '@/lib/hooks/useLastPresentValue';
import { useMainNavigation } from '@/navigation/useMainNavigation';

interface MemberSheetProps {
  group: Chat;
  /** Null closes the sheet. */
  selectedMember: UserProfile | null;
  onClose: () => void;
}

export function MemberSheet({ group, selectedMember, onClose }: MemberSheetProps): ReactElement | null {
  const { t } = useTranslation(['chats', 'friends']);
  const navigation = useMainNavigation();
  const requestConfirmation = useConfirmation();
  const { showError } = useToast();
  const removal = useRemoveGroupMember(group.id);
  const member = useLastPresentValue(selectedMember);
  const isOwner = group.ownerId === useUserId();

  async function confirmRemoval({ id, nickname }: UserProfile): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'account-minus-outline',
      title: t('group.removeTitle', { nickname }),
      message: t('group.removeMessage'),
      confirmLabel: t('group.removeConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate(id, { onSuccess: onClose, onError: showError });
  }

  if (!member) return null;
  return (
    <Sheet isOpen={selectedMember !== null} title={member.nickname} onClose={onClose}>
      <FriendshipButton userId={member.id} size="medium" />
      <Button
        variant="tonal"
        size="medium"
        label={t('friends:actions.viewProfile')}
        onPress={() => navigation.navigate('Author', { userId: member.id })}
      />
      {isOwner && (
        <Button
          variant="danger"
          size="medium"
          label={t('group.remove')}
          isBusy={removal.isPending}
          onPress={() => void confirmRemoval(member)}
        />
      )}
    </Sheet>
  );
}
