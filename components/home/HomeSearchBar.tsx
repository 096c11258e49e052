import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FloatingSurface } from '@/components/ui/FloatingSurface';
import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { Text } from '@/components/ui/Text';
import { Avatar } from '@/components/users/Avatar';
import { radius, spacing } from '@/constants/theme';
import { useUserId } from '@/contexts/RuntimeContext';
import { useUserProfile } from '@/lib/hooks/account/useUserProfiles';

interface HomeSearchBarProps {
  onSearchPress: () => void;
  onProfilePress: () => void;
}

export function HomeSearchBar({ onSearchPress, onProfilePress }: HomeSearchBarProps): ReactElement {
  const { t } = useTranslation('map');
  const user = useUserProfile(useUserId());

  return (
    <FloatingSurface style={styles.bar}>
      <PressTarget label={t('search')} feedback="card" onPress={onSearchPress} style={styles.search}>
        <Icon name="magnify" size={24} />
        <Text color="onSurfaceVariant">{t('search')}</Text>
      </PressTarget>
      <PressTarget label={t('profile')} onPress={onProfilePress} style={styles.profile}>
        <Avatar user={user} size={36} />
      </PressTarget>
    </FloatingSurface>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  search: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.lg,
    borderRadius: radius.full,
  },
  profile: { justifyContent: 'center', padding: spacing.sm, borderRadius: radius.full },
});
