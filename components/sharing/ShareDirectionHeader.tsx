import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { StatusChip } from '@/components/ui/StatusChip';
import { Text } from '@/components/ui/Text';
import { Avatar } from '@/components/users/Avatar';
import { spacing } from '@/constants/theme';
import { useUserId } from '@/contexts/RuntimeContext';
import type { UserProfile } from '@/domain/users/userProfile';
import { useUserProfile } from '@/lib/hooks/account/useUserProfiles';
import { useShareStatus } from '@/lib/hooks/sharing/useShareStatus';

const AVATAR_SIZE = 64;
const TONES_BY_DIRECTION = {
  mutual: 'success',
  outgoing: 'warning',
  incoming: 'warning',
  none: 'neutral',
} as const;

function getDirection(isSharing: boolean, isSharedWithMe: boolean): keyof typeof TONES_BY_DIRECTION {
  if (isSharing) return isSharedWithMe ? 'mutual' : 'outgoing';
  return isSharedWithMe ? 'incoming' : 'none';
}

/** Shows who of the user and `friend` can see whom. */
export function ShareDirectionHeader({ friend }: { friend: UserProfile }): ReactElement {
  const { t } = useTranslation('sharing');
  const user = useUserProfile(useUserId());
  const { isSharing, isSharedWithMe } = useShareStatus(friend.id);
  const direction = getDirection(isSharing, isSharedWithMe);

  return (
    <View style={styles.header}>
      <View style={styles.avatars}>
        <Avatar user={user} size={AVATAR_SIZE} />
        <View>
          <Icon name="arrow-right" size={28} color={isSharing ? 'success' : 'outlineVariant'} />
          <Icon name="arrow-left" size={28} color={isSharedWithMe ? 'success' : 'outlineVariant'} />
        </View>
        <Avatar user={friend} size={AVATAR_SIZE} />
      </View>
      <Text role="heading" variant="sheetTitle" isCentered>
        {t(`sheet.title.${direction}`, { name: friend.nickname })}
      </Text>
      <StatusChip
        label={t(`sheet.direction.${direction}`, { name: friend.nickname })}
        tone={TONES_BY_DIRECTION[direction]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.xs },
  avatars: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg, marginBottom: spacing.xs },
});
