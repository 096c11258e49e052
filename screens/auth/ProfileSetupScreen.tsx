import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { OtherAccountButton } from '@/components/auth/OtherAccountButton';
import { AvatarField } from '@/components/media/AvatarField';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { Screen } from '@/components/ui/Screen';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { NicknameField } from '@/components/users/NicknameField';
import { spacing } from '@/constants/theme';
import type { LocalMedia } from '@/domain/media/media';
import { profileFormSchema } from '@/domain/users/userProfile';
import { useChangeAvatar } from '@/lib/hooks/media/useChangeAvatar';
import { useDiscardAttachment } from '@/lib/hooks/media/useDiscardAttachment';
import { getErrorMessage } from '@/lib/i18n/errorMessage';

export function ProfileSetupScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { top } = useSafeAreaInsets();
  const update = useChangeAvatar();
  const discardAttachment = useDiscardAttachment();
  const [image, setImage] = useState<LocalMedia | null>(null);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(profileFormSchema),
    defaultValues: { nickname: '' },
  });
  const nickname = useWatch({ control, name: 'nickname' });

  function replaceImage(nextImage: LocalMedia | null): void {
    if (image) discardAttachment(image);
    setImage(nextImage);
  }

  function submitProfile(): void {
    void handleSubmit((changes) => update.mutate({ ...changes, image }))();
  }

  return (
    <Screen>
      <ScrollContent style={{ marginTop: top }} contentContainerStyle={styles.content}>
        <View style={styles.introduction}>
          <AvatarField
            nickname={nickname}
            photo={image}
            isBusy={update.isPending && image !== null}
            onChange={replaceImage}
          />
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
