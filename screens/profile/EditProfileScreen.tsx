import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { AvatarField } from '@/components/users/AvatarField';
import { NicknameField } from '@/components/users/NicknameField';
import { spacing } from '@/constants/theme';
import { useProfileForm } from '@/lib/hooks/account/useProfileForm';
import { useConfirmDiscard } from '@/lib/hooks/useConfirmDiscard';
import { getErrorMessage } from '@/lib/i18n/errorMessage';
import type { MainScreenProps } from '@/navigation/types';

export function EditProfileScreen({ navigation }: MainScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const form = useProfileForm();

  useConfirmDiscard(form.isDirty && !form.isSaved, {
    title: t('edit.discardTitle'),
    message: t('edit.discardMessage'),
    confirmLabel: t('edit.discard'),
    cancelLabel: t('edit.keepEditing'),
  });
  useEffect(() => {
    if (form.isSaved) navigation.goBack();
  }, [navigation, form.isSaved]);

  return (
    <Screen>
      <ScreenHeader title={t('edit.title')} />
      <ScrollContent contentContainerStyle={styles.content}>
        <AvatarField
          nickname={form.nickname}
          avatar={form.avatar}
          isDisabled={form.isSaving}
          onChange={form.changeAvatar}
        />
        <NicknameField control={form.control} onSubmit={form.submitForm} />
      </ScrollContent>
      <ActionBar>
        <FieldMessage error={form.error && getErrorMessage(form.error)} />
        <Button label={t('common:actions.save')} isBusy={form.isSaving} onPress={form.submitForm} />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.xl },
});
