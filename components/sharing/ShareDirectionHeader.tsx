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
import { useViewer } from '@/lib/hooks/sharing/useViewers';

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
  const { isSharedWithMe } = useShareStatus(friend.id);
  // The friend sees the last position until the server has a stop.
  const isSharing = useViewer(friend.id) !== null;
  const direction = getDirection(isSharing, isSharedWithMe);

  return (
    <View style={styles.header}>
      <View style={styles.avatars}>
        <Avatar user={user} size={AVATAR_SIZE} />
        <View>
          <Icon
            name={isSharing ? 'arrow-right-thick' : 'arrow-right-thin'}
            size={28}
            color={isSharing ? 'success' : 'outline'}
          />
          <Icon
            name={isSharedWithMe ? 'arrow-left-thick' : 'arrow-left-thin'}
            size={28}
            color={isSharedWithMe ? 'success' : 'outline'}
          />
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
