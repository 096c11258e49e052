import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { Avatar } from '@/components/users/Avatar';
import { spacing } from '@/constants/theme';
import { formatPublicId } from '@/domain/users/publicId';
import type { UserProfile } from '@/domain/users/userProfile';
import { useRelationshipAction } from '@/lib/hooks/friends/useRelationshipAction';
import { useRelationshipStatus } from '@/lib/hooks/friends/useRelationships';
import { useShareStatus } from '@/lib/hooks/sharing/useShareStatus';

import { FriendshipButton } from './FriendshipButton';

interface UserRowProps {
  user: UserProfile;
  onPress?: () => void;
}

/** A user with the buttons that their relationship calls for. The ID tells users with one nickname apart. */
export function UserRow({ user, onPress }: UserRowProps): ReactElement {
  const { t } = useTranslation('friends');
  const status = useRelationshipStatus(user.id);
  const { isSharing, isSharedWithMe } = useShareStatus(user.id);

  function getSubtitle(): string | undefined {
    if (isSharing) return t(isSharedWithMe ? 'shareStatus.mutual' : 'shareStatus.outgoing');
    if (isSharedWithMe) return t('shareStatus.incoming');
    return user.publicId === '' ? undefined : t('publicId', { publicId: formatPublicId(user.publicId) });
  }

  return (
    <View style={styles.row}>
      <View style={styles.user}>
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

function DeclineButton({ user }: { user: UserProfile }): ReactNode {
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
  row: { flexDirection: 'row', alignItems: 'center' },
  user: { flex: 1 },
  buttons: {
    maxWidth: '50%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.sm,
    marginLeft: -spacing.sm,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
  },
});
