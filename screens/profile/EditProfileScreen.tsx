import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useEffect } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AvatarPicker } from '@/components/media/AvatarPicker';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { NicknameField } from '@/components/users/NicknameField';
import { spacing } from '@/constants/theme';
import { useUserId } from '@/contexts/RuntimeContext';
import { profileFormSchema } from '@/domain/users/userProfile';
import { useUpdateProfile } from '@/lib/hooks/account/useOwnProfile';
import { useUserProfile } from '@/lib/hooks/account/useUserProfiles';
import { useConfirmDiscard } from '@/lib/hooks/useConfirmDiscard';
import { getErrorMessage } from '@/lib/i18n/errorMessage';
import type { MainScreenProps } from '@/navigation/types';

export function EditProfileScreen({ navigation }: MainScreenProps<'EditProfile'>): ReactElement {
  const { t } = useTranslation(['profile', 'common']);
  const profile = useUserProfile(useUserId());
  const update = useUpdateProfile();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { nickname: profile.nickname },
  });
  const nickname = useWatch({ control, name: 'nickname' });

  useConfirmDiscard(nickname !== profile.nickname && !update.isSuccess, {
    title: t('edit.discardTitle'),
    message: t('edit.discardMessage', { nickname: profile.nickname }),
    confirmLabel: t('edit.discard'),
    cancelLabel: t('edit.keepEditing'),
  });

  useEffect(() => {
    if (update.isSuccess) navigation.goBack();
  }, [navigation, update.isSuccess]);

  function submitProfile(): void {
    void handleSubmit((changes) => update.mutate(changes))();
  }

  return (
    <Screen>
      <ScreenHeader title={t('edit.title')} />
      <ScrollContent contentContainerStyle={styles.content}>
        <View style={styles.avatar}>
          <AvatarPicker nickname={nickname} />
        </View>
        <NicknameField control={control} onSubmit={submitProfile} />
      </ScrollContent>
      <ActionBar>
        <FieldMessage error={update.error && getErrorMessage(update.error)} />
        <Button label={t('common:actions.save')} isBusy={update.isPending} onPress={submitProfile} />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.xl },
  avatar: { alignItems: 'center' },
});
