import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { PressTarget } from '@/components/ui/PressTarget';
import { Text } from '@/components/ui/Text';
import { Avatar } from '@/components/users/Avatar';
import { radius, spacing } from '@/constants/theme';
import { useUserId } from '@/contexts/RuntimeContext';
import { useUserProfile } from '@/lib/hooks/account/useUserProfiles';
import { useOwnPublicId } from '@/lib/hooks/friends/useOwnPublicId';
import { useMainNavigation } from '@/navigation/useMainNavigation';

import { ProfileFigures } from './ProfileFigures';

export function ProfileCard(): ReactElement {
  const { t } = useTranslation(['profile', 'friends']);
  const navigation = useMainNavigation();
  const user = useUserProfile(useUserId());
  const { publicId, copyPublicId } = useOwnPublicId();

  return (
    <Card style={styles.card}>
      <View style={styles.identity}>
        <Avatar user={user} size={64} />
        <View style={styles.names}>
          <Text variant="sheetTitle" numberOfLines={2}>
            {user.nickname}
          </Text>
          <PressTarget
            label={t('copyId', { publicId })}
            hitSlop={spacing.md}
            onPress={copyPublicId}
            style={styles.publicId}
          >
            <Text variant="secondary" color="onSurfaceVariant">
              {t('friends:publicId', { publicId })}
            </Text>
            <Icon name="content-copy" size={14} color="onSurfaceVariant" />
          </PressTarget>
        </View>
        <IconButton
          variant="plain"
          icon="pencil-outline"
          label={t('edit.title')}
          onPress={() => navigation.navigate('EditProfile')}
        />
      </View>
      <ProfileFigures />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg, borderRadius: radius.feedCard },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, marginRight: -spacing.sm },
  names: { flex: 1 },
  publicId: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 1,
  },
});
