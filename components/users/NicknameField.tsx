import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/TextField';
import { MAX_NICKNAME_LENGTH, MIN_NICKNAME_LENGTH } from '@/domain/users/userProfile';

const LENGTH_RANGE = { min: MIN_NICKNAME_LENGTH, max: MAX_NICKNAME_LENGTH };

interface NicknameFieldProps {
  control: Control<{ nickname: string }>;
  onSubmit: () => void;
}

export function NicknameField({ control, onSubmit }: NicknameFieldProps): ReactElement {
  const { t } = useTranslation('auth');
  const { field, fieldState } = useController({ control, name: 'nickname' });

  return (
    <TextField
      label={t('profile.nickname')}
      value={field.value}
      onChangeText={field.onChange}
      onSubmitEditing={onSubmit}
      hint={t('profile.nicknameHint', LENGTH_RANGE)}
      error={fieldState.invalid ? t('profile.nicknameInvalid', LENGTH_RANGE) : null}
      autoCapitalize="words"
      autoComplete="nickname"
      autoCorrect={false}
      enterKeyHint="done"
    />
  );
}
