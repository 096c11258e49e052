import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FriendshipButton } from '@/components/friends/FriendshipButton';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { UserProfile } from '@/domain/users/userProfile';

/** Replaces the input for a former member, or in the chat with `formerFriend`. */
export function ReadOnlyNotice({ formerFriend }: { formerFriend: UserProfile | null }): ReactElement {
  const { t } = useTranslation('chats');
  return (
    <Card style={styles.notice}>
      <Text aria-live="polite" variant="secondary" color="onSurfaceVariant" isCentered>
        {formerFriend ? t('chat.formerFriend', { nickname: formerFriend.nickname }) : t('chat.formerMember')}
      </Text>
      {formerFriend && <FriendshipButton userId={formerFriend.id} size="medium" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { gap: spacing.md, padding: spacing.lg },
});
