import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { TextField } from '@/components/ui/TextField';
import { MAX_POST_BODY_LENGTH, MAX_POST_TITLE_LENGTH, type PostFields } from '@/domain/community/post';
import { countCharacters } from '@/domain/text';

const MAX_LENGTHS = { title: MAX_POST_TITLE_LENGTH, body: MAX_POST_BODY_LENGTH };
/** The counter appears once this fraction of the limit is used. */
const COUNTER_THRESHOLD_RATIO = 0.7;

interface PostTextFieldProps {
  control: Control<PostFields>;
  name: keyof typeof MAX_LENGTHS;
}

/** It shows an error instead of setting `maxLength`, which would truncate pasted text. */
export function PostTextField({ control, name }: PostTextFieldProps): ReactElement {
  const { t } = useTranslation('community');
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  const lengths = { length: countCharacters(value.trim()), max: MAX_LENGTHS[name] };
  const isTitle = name === 'title';
  const missingTitleError = fieldState.invalid && lengths.length === 0 ? t('composer.titleMissing') : null;

  return (
    <TextField
      ref={ref}
      label={t(`composer.${name}`)}
      placeholder={t(`composer.${name}Placeholder`)}
      multiline
      submitBehavior={isTitle ? 'blurAndSubmit' : 'newline'}
      returnKeyType={isTitle ? 'done' : 'default'}
      style={isTitle && styles.title}
      value={value}
      // A long title wraps, but holds no line break.
      onChangeText={(text) => onChange(isTitle ? text.replace(/[\r\n]+/g, ' ') : text)}
      hint={
        lengths.length >= lengths.max * COUNTER_THRESHOLD_RATIO ? t('composer.length', lengths) : undefined
      }
      error={lengths.length > lengths.max ? t('tooLong', lengths) : missingTitleError}
    />
  );
}

const styles = StyleSheet.create({
  title: { minHeight: 52 },
});
