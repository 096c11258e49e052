import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Avatar } from '@/components/users/Avatar';
import { spacing } from '@/constants/theme';
import { useToast } from '@/contexts/ToastContext';
import type { GroupInvite } from '@/domain/radar/groupInvite';
import { useUserProfile } from '@/lib/hooks/account/useUserProfiles';
import { useBlockUser } from '@/lib/hooks/friends/useBlockUser';
import { useAnswerGroupInvite } from '@/lib/hooks/radar/useGroupInvites';

interface GroupInviteCardProps {
  invite: GroupInvite;
  onJoined: (chatId: string) => void;
}

export function GroupInviteCard({ invite, onJoined }: GroupInviteCardProps): ReactElement {
  const { chatId, groupName } = invite;
  const { t } = useTranslation(['radar', 'friends']);
  const { showError } = useToast();
  const inviter = useUserProfile(invite.inviterId);
  const answerMutation = useAnswerGroupInvite(chatId);
  const blockUser = useBlockUser();

  function sendAnswer(isAccepted: boolean): void {
    if (answerMutation.isPending) return;
    // The listener can unmount this card before the call returns, which would drop the callbacks of `mutate`.
    answerMutation.mutateAsync({ isAccepted }).then(() => {
      if (isAccepted) onJoined(chatId);
    }, showError);
  }

  return (
    <Card aria-live="polite" style={styles.card}>
      <View style={styles.inviter}>
        <Avatar user={inviter} size={36} />
        <Text variant="secondary" color="onSurfaceVariant" style={styles.description}>
          {t('invitation.from', { nickname: inviter.nickname })}
        </Text>
        <IconButton
          variant="plain"
          icon="account-cancel-outline"
          label={t('friends:actions.block', { nickname: inviter.nickname })}
          onPress={() => void blockUser(inviter)}
        />
      </View>
      <Text role="heading" variant="sheetTitle">
        {groupName}
      </Text>
      <ButtonRow style={styles.buttons}>
        <Button
          variant="tonal"
          size="medium"
          label={t('invitation.decline')}
          accessibilityLabel={t('invitation.declineDescription', { groupName })}
          isBusy={answerMutation.isPending && !answerMutation.variables.isAccepted}
          onPress={() => sendAnswer(false)}
        />
        <Button
          size="medium"
          label={t('invitation.accept')}
          accessibilityLabel={t('invitation.acceptDescription', { groupName })}
          isBusy={answerMutation.isPending && answerMutation.variables.isAccepted}
          onPress={() => sendAnswer(true)}
        />
      </ButtonRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.md },
  inviter: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginRight: -spacing.sm },
  description: { flex: 1 },
  buttons: { marginTop: spacing.xs },
});
