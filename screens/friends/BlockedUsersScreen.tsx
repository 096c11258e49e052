import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { UserList } from '@/components/friends/UserList';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ListSkeleton } from '@/components/ui/ListSkeleton';
import { OfflineNotice } from '@/components/ui/OfflineNotice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useUserProfiles } from '@/lib/hooks/account/useUserProfiles';
import { useRelationships } from '@/lib/hooks/friends/useRelationships';
import { useScreenScroll } from '@/lib/hooks/useScreenScroll';

export function BlockedUsersScreen(): ReactElement {
  const { t } = useTranslation('friends');
  const { scrollOffset, scrollProps } = useScreenScroll();
  const { blockedUserIds, isLoaded, error, reloadRelationships } = useRelationships();
  const users = useUserProfiles(blockedUserIds);

  function renderState(): ReactElement {
    if (error) return <ErrorState error={error} onRetry={reloadRelationships} />;
    if (!isLoaded) return <ListSkeleton rowCount={2} />;
    return (
      <EmptyState
        icon="shield-check-outline"
        title={t('blocked.emptyTitle')}
        message={t('blocked.emptyMessage')}
      />
    );
  }

  return (
    <Screen>
      <ScreenHeader title={t('blocked.title')} scrollOffset={scrollOffset} />
      {users.length === 0 ? (
        <ScrollContent>{renderState()}</ScrollContent>
      ) : (
        <>
          <OfflineNotice message={t('blocked.offline')} style={styles.notice} />
          <UserList
            {...scrollProps}
            sections={[{ users }]}
            ListFooterComponent={
              <Text variant="secondary" color="onSurfaceVariant" style={styles.hint}>
                {t('blocked.hint')}
              </Text>
            }
          />
        </>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.lg, marginTop: spacing.sm },
  hint: { paddingHorizontal: spacing.lg, paddingTop: spacing.md },
});
