import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { useForm, useWatch } from 'react-hook-form';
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
import { Avatar } from '@/components/users/Avatar';
import { NicknameField } from '@/components/users/NicknameField';
import { spacing } from '@/constants/theme';
import { useUserId } from '@/contexts/RuntimeContext';
import { profileFormSchema } from '@/domain/users/userProfile';
import { useUpdateProfile } from '@/lib/hooks/account/useOwnProfile';
import { getErrorMessage } from '@/lib/i18n/errorMessage';

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { top } = useSafeAreaInsets();
  const userId = useUserId();
  const update = useUpdateProfile();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { nickname: '' },
  });
  const nickname = useWatch({ control, name: 'nickname' });

  function submitProfile(): void {
    void handleSubmit((changes) => update.mutate(changes))();
  }

  return (
    <Screen>
      <ScrollContent style={{ marginTop: top }} contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          <Avatar user={{ id: userId, nickname, avatarUrl: null }} size={112} />
          <Text role="heading" variant="detailTitle" isCentered style={styles.title}>
            {t('profile.title')}
          </Text>
          <Text color="onSurfaceVariant" isCentered>
            {t('profile.message')}
          </Text>
        </View>
        <NicknameField control={control} onSubmit={submitProfile} />
        <OtherAccountButton />
      </ScrollContent>
      <ActionBar>
        <FieldMessage error={update.error && getErrorMessage(update.error)} />
        <Button label={t('common:actions.continue')} isBusy={update.isPending} onPress={submitProfile} />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.xxl },
  introduction: { alignItems: 'center', gap: spacing.sm, paddingHorizontal: spacing.sm },
  title: { marginTop: spacing.md },
});
