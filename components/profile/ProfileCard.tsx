import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { PressTarget } from '@/components/ui/PressTarget';
import { Text } from '@/components/ui/Text';
import { useFontScale } from '@/components/ui/useFontScale';
import { Avatar } from '@/components/users/Avatar';
import { radius, spacing } from '@/constants/theme';
import { useUserId } from '@/contexts/RuntimeContext';
import { useUserProfile } from '@/lib/hooks/account/useUserProfiles';
import { useOwnPublicId } from '@/lib/hooks/friends/useOwnPublicId';
import { useMainNavigation } from '@/navigation/useMainNavigation';

import { ProfileFigures } from './ProfileFigures';

const MIN_NAME_WIDTH = 130;

export function ProfileCard(): ReactElement {
  const { t } = useTranslation(['profile', 'friends']);
  const navigation = useMainNavigation();
  const user = useUserProfile(useUserId());
  const { publicId, copyPublicId } = useOwnPublicId();
  const flexBasis = MIN_NAME_WIDTH * useFontScale();

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View style={styles.identity}>
          <Avatar user={user} size={64} />
          <View style={[styles.names, { flexBasis }]}>
            <Text variant="sheetTitle">{user.nickname}</Text>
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
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.sm },
  identity: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  names: { flexGrow: 1, flexShrink: 1 },
  publicId: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: 1,
  },
});
