import type { ReactElement } from 'react';
import { type FieldValues, useController, type UseControllerProps } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TextField } from '@/components/ui/TextField';

interface NameFieldProps<Values extends FieldValues> extends Pick<
  UseControllerProps<Values>,
  'control' | 'name'
> {
  label: string;
  maxLength: number;
  autoFocus?: boolean;
  onSubmitEditing?: () => void;
}

/** The title of a track or the name of a place. */
export function NameField<Values extends FieldValues>({
  control,
  name,
  maxLength,
  ...inputProps
}: NameFieldProps<Values>): ReactElement {
  const { t } = useTranslation('tracks');
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...inputProps}
      value={field.value}
      onChangeText={field.onChange}
      error={fieldState.invalid ? t('fields.lengthRange', { max: maxLength }) : null}
      enterKeyHint="done"
    />
  );
}
