import type { ReactElement } from 'react';
import { useController, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useAppServices } from '@/contexts/RuntimeContext';
import { parseSignInAddress, type SignInAddress, type SignInChannel } from '@/domain/auth/signInAddress';
import { hasErrorCode } from '@/domain/errors';
import { useRequestCode } from '@/lib/hooks/auth/useSignIn';
import { getErrorMessage } from '@/lib/i18n/errorMessage';

const INPUT_PROPS = {
  phone: { icon: 'cellphone', inputMode: 'tel', autoComplete: 'tel' },
  email: { icon: 'email-outline', inputMode: 'email', autoComplete: 'email' },
} as const;

interface AddressFormProps {
  channel: SignInChannel;
  onCodeSent: (address: SignInAddress) => void;
}

export function AddressForm({ channel, onCodeSent }: AddressFormProps): ReactElement {
  const { t } = useTranslation(['auth', 'common']);
  const { regionCode } = useAppServices();
  const request = useRequestCode();
  const { control, setError, clearErrors } = useForm({ defaultValues: { phone: '', email: '' } });
  // Both fields stay registered, so that their values persist when `channel` changes.
  const controllers = {
    phone: useController({ control, name: 'phone' }),
    email: useController({ control, name: 'email' }),
  };
  const { field, fieldState } = controllers[channel];
  const requestError = request.variables?.channel === channel ? request.error : null;

  function handleChangeText(text: string): void {
    field.onChange(text);
    clearErrors(channel);
    if (request.isError) request.reset();
  }

  function submitAddress(): void {
    if (request.isPending) return;
    const address = parseSignInAddress(channel, field.value, regionCode);
    if (!address) {
      setError(channel, { message: t(`${channel}.invalid`) });
      return;
    }
    request.mutate(address, {
      onSuccess: () => onCodeSent(address),
      onError(error) {
        if (!hasErrorCode(error, 'auth/RESEND_TOO_EARLY')) return;
        // The code of the previous request is still valid.
        request.reset();
        onCodeSent(address);
      },
    });
  }

  return (
    <>
      <TextField
        key={channel}
        {...INPUT_PROPS[channel]}
        label={t(`${channel}.label`)}
        isLabelHidden
        value={field.value}
        onChangeText={handleChangeText}
        onSubmitEditing={submitAddress}
        error={fieldState.error?.message ?? (requestError && getErrorMessage(requestError))}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button
        label={hasErrorCode(requestError, 'common/UNREACHABLE') ? t('common:actions.retry') : t('sendCode')}
        isBusy={request.isPending}
        onPress={submitAddress}
      />
      <Text variant="footnote" color="onSurfaceVariant" isCentered>
        {t(`${channel}.hint`)}
      </Text>
    </>
  );
}
