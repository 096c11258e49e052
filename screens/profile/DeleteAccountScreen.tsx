import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useDeleteAccount } from '@/lib/hooks/profile/useDeleteAccount';
import { useScreenScroll } from '@/lib/hooks/useScreenScroll';
import { getErrorMessage } from '@/lib/i18n/errorMessage';

const DELETED_DATA = [
  { name: 'profile', icon: 'account-outline' },
  { name: 'tracks', icon: 'map-marker-path' },
  { name: 'chats', icon: 'chat-outline' },
  { name: 'community', icon: 'compass-outline' },
] as const;

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const { scrollOffset, scrollProps } = useScreenScroll();
  const requestConfirmation = useConfirmation();
  const deletion = useDeleteAccount();
  const isDeleting = deletion.isPending || deletion.isSuccess;

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      icon: 'delete-forever-outline',
      title: t('deletion.confirmTitle'),
      message: t('deletion.confirmMessage'),
      confirmLabel: t('deletion.confirm'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <Screen>
      <ScreenHeader title={t('deletion.title')} scrollOffset={scrollOffset} />
      <ScrollContent {...scrollProps}>
        <View style={styles.introduction}>
          <Text role="heading" variant="detailTitle">
            {t('deletion.heading')}
          </Text>
          <Text color="onSurfaceVariant">{t('deletion.message')}</Text>
        </View>
        <ListSection caption={t('deletion.caption')}>
          {DELETED_DATA.map(({ name, icon }) => (
            <ListRow
              key={name}
              icon={icon}
              title={t(`deletion.${name}.title`)}
              subtitle={t(`deletion.${name}.description`)}
            />
          ))}
        </ListSection>
      </ScrollContent>
      <ActionBar>
        <FieldMessage error={deletion.error && getErrorMessage(deletion.error)} />
        {deletion.isError ? (
          <Button
            variant="danger"
            icon="refresh"
            label={t('deletion.retry')}
            onPress={() => deletion.mutate()}
          />
        ) : (
          <Button
            variant="danger"
            label={t(isDeleting ? 'deletion.inProgress' : 'deletion.submit')}
            isBusy={isDeleting}
            onPress={() => void confirmDeletion()}
          />
        )}
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
