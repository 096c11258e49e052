import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { useFontScale } from '@/components/ui/useFontScale';
import { Avatar } from '@/components/users/Avatar';
import { spacing } from '@/constants/theme';
import type { UserProfile } from '@/domain/users/userProfile';
import { useRelationshipAction } from '@/lib/hooks/friends/useRelationshipAction';
import { useRelationshipStatus } from '@/lib/hooks/friends/useRelationships';
import { useShareStatus } from '@/lib/hooks/sharing/useShareStatus';
import { formatPublicIdLabel } from '@/lib/i18n/friends';

import { FriendshipButton } from './FriendshipButton';

/** At font scale 1. The buttons wrap to a second line when the avatar and texts would get less. */
const MIN_USER_WIDTH = 196;

interface UserRowProps {
  user: UserProfile;
  onPress?: () => void;
}

/** A user with the buttons for their relationship status. The ID distinguishes users with equal nicknames. */
export function UserRow({ user, onPress }: UserRowProps): ReactElement {
  const { t } = useTranslation('friends');
  const fontScale = useFontScale();
  const status = useRelationshipStatus(user.id);
  const { isSharing, isSharedWithMe } = useShareStatus(user.id);

  function getSubtitle(): string | undefined {
    if (isSharing) return t(isSharedWithMe ? 'shareStatus.mutual' : 'shareStatus.outgoing');
    if (isSharedWithMe) return t('shareStatus.incoming');
    return formatPublicIdLabel(user);
  }

  return (
    <View style={styles.row}>
      <View style={[styles.user, { flexBasis: MIN_USER_WIDTH * fontScale }]}>
        <ListRow
          leading={<Avatar user={user} />}
          title={user.nickname}
          subtitle={getSubtitle()}
          hasChevron={status === 'friend'}
          onPress={onPress}
        />
      </View>
      {status !== 'friend' && (
        <View style={styles.buttons}>
          <FriendshipButton userId={user.id} />
          {status === 'requestReceived' && <DeclineButton user={user} />}
        </View>
      )}
    </View>
  );
}

function DeclineButton({ user }: { user: UserProfile }): ReactElement {
  const { t } = useTranslation('friends');
  const { runAction, pendingUserId } = useRelationshipAction('deleteRequest');
  return (
    <IconButton
      variant="tonal"
      size={36}
      icon="close"
      label={t('actions.decline', { nickname: user.nickname })}
      isDisabled={pendingUserId === user.id}
      onPress={() => void runAction(user.id)}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'flex-end' },
  user: { flexGrow: 1, flexShrink: 1 },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginLeft: -spacing.sm,
    paddingRight: spacing.md,
    paddingVertical: spacing.sm,
  },
});
