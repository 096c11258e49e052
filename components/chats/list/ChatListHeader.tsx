import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { GroupInvitations } from '@/components/radar/GroupInvitations';
import { JoinTeamBanners } from '@/components/team/JoinTeamBanners';
import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { spacing } from '@/constants/theme';
import { useMainNavigation } from '@/navigation/useMainNavigation';

export function ChatListHeader(): ReactElement {
  const { t } = useTranslation('chats');
  const navigation = useMainNavigation();
  return (
    <View style={styles.header}>
      <ButtonRow>
        <Button
          variant="surface"
          size="medium"
          icon="account-multiple-plus-outline"
          label={t('list.newGroup')}
          onPress={() => navigation.navigate('NewGroup')}
        />
        <Button
          variant="surface"
          size="medium"
          icon="radar"
          label={t('list.radar')}
          onPress={() => navigation.navigate('Radar')}
        />
      </ButtonRow>
      <OfflineNotice message={t('list.offline')} />
      <JoinTeamBanners />
      <GroupInvitations />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, paddingTop: spacing.sm, paddingBottom: spacing.md },
});
