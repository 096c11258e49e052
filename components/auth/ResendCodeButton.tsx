import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useToast } from '@/contexts/ToastContext';
import { CODE_RESEND_INTERVAL_MS } from '@/domain/auth/limits';
import type { SignInAddress } from '@/domain/auth/signInAddress';
import { SECOND_MS } from '@/domain/time';
import { useRequestCode } from '@/lib/hooks/auth/useSignIn';
import { useNowMs } from '@/lib/hooks/useNowMs';
import { formatMinutesAndSeconds } from '@/lib/i18n/measurements';

interface ResendCodeButtonProps {
  address: SignInAddress;
  onResent: () => void;
}

/** A countdown from the last code that was sent, then the button that sends another. */
export function ResendCodeButton({ address, onResent }: ResendCodeButtonProps): ReactElement {
  const { t } = useTranslation('auth');
  const { showToast, showError } = useToast();
  const request = useRequestCode();
  const nowMs = useNowMs(SECOND_MS);
  const [sentAtMs, setSentAtMs] = useState(nowMs);
  const remainingMs = CODE_RESEND_INTERVAL_MS - Math.max(0, nowMs - sentAtMs);

  function handleSuccess(): void {
    setSentAtMs(Date.now());
    showToast(t('code.resent'));
    onResent();
  }

  if (remainingMs > 0) {
    return (
      <Text variant="secondary" color="onSurfaceVariant" isCentered isTabular style={styles.countdown}>
        {t('code.resendIn', { time: formatMinutesAndSeconds(remainingMs / SECOND_MS) })}
      </Text>
    );
  }
  return (
    <Button
      variant="text"
      size="medium"
      label={t('code.resend')}
      isBusy={request.isPending}
      onPress={() => request.mutate(address, { onSuccess: handleSuccess, onError: showError })}
    />
  );
}

const styles = StyleSheet.create({
  countdown: { paddingVertical: 14 },
});
