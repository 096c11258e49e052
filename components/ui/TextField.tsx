import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/constants/icons';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { FieldMessage } from './FieldMessage';
import { Icon } from './Icon';
import { Text } from './Text';
import { TextInput, type TextInputProps } from './TextInput';

interface TextFieldProps extends TextInputProps {
  icon?: IconName;
  error?: string | null;
  hint?: string;
  /** Shows `label` as the placeholder instead of above the field. */
  isLabelHidden?: boolean;
}

export function TextField({
  label,
  icon,
  error,
  hint,
  isLabelHidden = false,
  onFocus,
  onBlur,
  style,
  ...props
}: TextFieldProps): ReactElement {
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const validBorderColor = isFocused ? colors.primaryForeground : colors.outlineVariant;

  return (
    <View style={styles.field}>
      {!isLabelHidden && (
        <Text aria-hidden variant="label" color="onSurfaceVariant" style={styles.label}>
          {label}
        </Text>
      )}
      <View
        style={[
          styles.frame,
          { backgroundColor: colors.surface, borderColor: error ? colors.error : validBorderColor },
        ]}
      >
        {icon && <Icon name={icon} color="onSurfaceVariant" />}
        <TextInput
          label={label}
          placeholder={isLabelHidden ? label : undefined}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multilineInput, style]}
          {...props}
        />
      </View>
      <FieldMessage error={error} hint={hint} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  label: { paddingHorizontal: spacing.xs },
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    borderWidth: 2,
    borderRadius: radius.field,
  },
  input: { flex: 1, minHeight: 52 },
  multilineInput: { minHeight: 120, paddingTop: 14, paddingBottom: 14, textAlignVertical: 'top' },
});
