import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useUserId } from '@/contexts/RuntimeContext';
import type { Chat } from '@/domain/chats/chat';
import { useUserProfiles } from '@/lib/hooks/account/useUserProfiles';

interface LeaveGroupButtonProps {
  group: Chat;
  isBusy: boolean;
  onConfirm: () => void;
}

export function LeaveGroupButton({ group, isBusy, onConfirm }: LeaveGroupButtonProps): ReactElement {
  const { t } = useTranslation('chats');
  const userId = useUserId();
  const requestConfirmation = useConfirmation();
  const [nextOwner] = useUserProfiles(group.memberIds.filter((id) => id !== userId).slice(0, 1));

  function getWarning(): string {
    if (!nextOwner) return t('group.leaveAsLastMessage');
    if (group.ownerId === userId) return t('group.leaveAsOwnerMessage', { nickname: nextOwner.nickname });
    return t('group.leaveMessage');
  }

  async function confirmLeaving(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'logout',
      title: t('group.leaveTitle'),
      message: getWarning(),
      confirmLabel: t('group.leaveConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) onConfirm();
  }

  return (
    <Button
      variant="danger"
      icon="logout"
      label={t('group.leave')}
      isBusy={isBusy}
      onPress={() => void confirmLeaving()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { marginTop: spacing.lg },
});
