import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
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
  const answer = useAnswerGroupInvite(chatId);
  const blockUser = useBlockUser();

  function sendAnswer(isAccepted: boolean): void {
    if (answer.isPending) return;
    // The listener can unmount this card before the call returns, which would drop the callbacks of `mutate`.
    answer.mutateAsync({ isAccepted }).then(() => {
      if (isAccepted) onJoined(chatId);
    }, showError);
  }

  return (
    <Card aria-live="polite">
      <ListRow
        leading={<Avatar user={inviter} />}
        title={groupName}
        subtitle={t('invitation.from', { nickname: inviter.nickname })}
        trailing={
          <IconButton
            variant="plain"
            icon="account-cancel-outline"
            label={t('friends:actions.block', { nickname: inviter.nickname })}
            onPress={() => void blockUser(inviter)}
          />
        }
      />
      <View style={styles.buttons}>
        <Button
          variant="tonal"
          size="medium"
          label={t('invitation.decline')}
          accessibilityLabel={t('invitation.declineDescription', { groupName })}
          isBusy={answer.isPending && !answer.variables.isAccepted}
          onPress={() => sendAnswer(false)}
          style={styles.button}
        />
        <Button
          size="medium"
          label={t('invitation.accept')}
          accessibilityLabel={t('invitation.acceptDescription', { groupName })}
          isBusy={answer.isPending && answer.variables.isAccepted}
          onPress={() => sendAnswer(true)}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.sm, padding: spacing.lg, paddingTop: spacing.xs },
  button: { flex: 1 },
});
