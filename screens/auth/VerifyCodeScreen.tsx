import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CodeField } from '@/components/auth/CodeField';
import { ResendCodeButton } from '@/components/auth/ResendCodeButton';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollContent } from '@/components/ui/ScrollContent';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { CODE_LENGTH } from '@/domain/auth/limits';
import { formatSignInAddress } from '@/domain/auth/signInAddress';
import { hasErrorCode } from '@/domain/errors';
import { useSignInWithCode } from '@/lib/hooks/auth/useSignIn';
import { getErrorMessage } from '@/lib/i18n/errorMessage';
import type { AuthScreenProps } from '@/navigation/types';

export function VerifyCodeScreen({ route }: AuthScreenProps<'VerifyCode'>): ReactElement {
  const { address } = route.params;
  const { t } = useTranslation(['auth', 'common']);
  const [code, setCode] = useState('');
  const signIn = useSignInWithCode(address);
  // After success the screen stays until the session has started.
  const isBusy = signIn.isPending || signIn.isSuccess;

  function handleCodeChange(nextCode: string): void {
    if (isBusy || nextCode === code) return;
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) signIn.mutate(nextCode);
    else signIn.reset();
  }

  return (
    <Screen>
      <ScreenHeader />
      <ScrollContent contentContainerStyle={styles.content}>
        <View>
          <Text role="heading" variant="pageTitle" style={styles.title}>
            {t('code.title')}
          </Text>
          <Text color="onSurfaceVariant">{t('code.sentTo')}</Text>
          <Text variant="rowTitle">{formatSignInAddress(address)}</Text>
        </View>
        <CodeField
          code={code}
          onChange={handleCodeChange}
          error={signIn.error && getErrorMessage(signIn.error)}
        />
        <View style={styles.buttons}>
          <Button
            label={
              hasErrorCode(signIn.error, 'common/UNREACHABLE') ? t('common:actions.retry') : t('code.submit')
            }
            isBusy={isBusy}
            // Submitting an incorrect code again would count as another attempt.
            isDisabled={code.length < CODE_LENGTH || hasErrorCode(signIn.error, 'auth/CODE_INCORRECT')}
            onPress={() => signIn.mutate(code)}
          />
          <ResendCodeButton address={address} onResent={() => handleCodeChange('')} />
        </View>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingHorizontal: spacing.xl, paddingTop: spacing.lg },
  title: { marginBottom: spacing.sm },
  buttons: { gap: spacing.xs },
});
