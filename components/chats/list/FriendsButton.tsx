import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CountBadge } from '@/components/ui/CountBadge';
import { IconButton } from '@/components/ui/IconButton';
import { useIncomingRequestCount } from '@/lib/hooks/friends/useIncomingRequestCount';
import { useMainNavigation } from '@/navigation/useMainNavigation';

export function FriendsButton(): ReactElement {
  const { t } = useTranslation('chats');
  const navigation = useMainNavigation();
  const count = useIncomingRequestCount();
  return (
    <View>
      <IconButton
        icon="account-multiple-outline"
        label={count > 0 ? t('list.friendsWithRequests', { count }) : t('list.friends')}
        onPress={() => navigation.navigate('Friends')}
      />
      <CountBadge count={count} color="alert" style={styles.badge} />
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { position: 'absolute', top: -3, right: -3 },
});
