import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { FriendshipButton } from '@/components/friends/FriendshipButton';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { Avatar } from '@/components/users/Avatar';
import { spacing } from '@/constants/theme';
import { useUserId } from '@/contexts/RuntimeContext';
import { formatPublicId } from '@/domain/users/publicId';
import type { UserProfile } from '@/domain/users/userProfile';
import { useBlockUser } from '@/lib/hooks/friends/useBlockUser';

export function AuthorHeader({
  author,
  isBlocked,
}: {
  author: UserProfile;
  isBlocked: boolean;
}): ReactElement {
  const { t } = useTranslation('community');
  const isOwnPage = author.id === useUserId();
  const blockUser = useBlockUser();

  return (
    <View style={styles.header}>
      <Avatar user={author} size={88} />
      <View>
        <Text role="heading" variant="detailTitle" isCentered>
          {author.nickname}
        </Text>
        {author.publicId !== '' && (
          <Text variant="secondary" color="onSurfaceVariant" isCentered selectable>
            {t('author.id', { publicId: formatPublicId(author.publicId) })}
          </Text>
        )}
      </View>
      {!isOwnPage && (
        <View style={styles.actions}>
          <FriendshipButton userId={author.id} size="medium" />
          {!isBlocked && (
            <Button
              variant="surface"
              size="medium"
              label={t('author.block')}
              accessibilityLabel={t('menu.block', { nickname: author.nickname })}
              onPress={() => void blockUser(author)}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', gap: spacing.md, paddingBottom: spacing.xl },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm },
});
