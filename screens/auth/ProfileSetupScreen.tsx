import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OtherAccountButton } from '@/components/auth/OtherAccountButton';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { AvatarField } from '@/components/users/AvatarField';
import { NicknameField } from '@/components/users/NicknameField';
import { spacing } from '@/constants/theme';
import { useProfileForm } from '@/lib/hooks/account/useProfileForm';
import { getErrorMessage } from '@/lib/i18n/errorMessage';

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { top } = useSafeAreaInsets();
  const form = useProfileForm();

  return (
    <Screen>
      <ScrollContent style={{ marginTop: top }} contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          <AvatarField
            nickname={form.nickname}
            avatar={form.avatar}
            isDisabled={form.isSaving}
            onChange={form.changeAvatar}
          />
          <Text role="heading" variant="detailTitle" isCentered style={styles.title}>
            {t('profile.title')}
          </Text>
          <Text color="onSurfaceVariant" isCentered>
            {t('profile.message')}
          </Text>
        </View>
        <NicknameField control={form.control} onSubmit={form.submitForm} />
        <OtherAccountButton />
      </ScrollContent>
      <ActionBar>
        <FieldMessage error={form.error && getErrorMessage(form.error)} />
        <Button label={t('common:actions.continue')} isBusy={form.isSaving} onPress={form.submitForm} />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.xxl },
  introduction: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.sm },
  title: { marginTop: spacing.md },
});
