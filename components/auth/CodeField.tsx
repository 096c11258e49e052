import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CompactTextScope } from '@/components/ui/CompactTextScope';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { CODE_LENGTH } from '@/domain/auth/limits';

interface CodeFieldProps {
  code: string;
  onChange: (code: string) => void;
  error: string | null;
}

/** One box per digit, under a single invisible input that receives typing, paste and autofill. */
export function CodeField({ code, onChange, error }: CodeFieldProps): ReactElement {
  const { t } = useTranslation('auth');
  const { colors } = useTheme();

  function getBorderColor(index: number): string {
    if (error) return colors.error;
    return index === code.length ? colors.primaryForeground : colors.outlineVariant;
  }

  return (
    <View style={styles.field}>
      <View style={styles.boxes}>
        {Array.from({ length: CODE_LENGTH }, (_, index) => (
          <View
            key={index}
            aria-hidden
            style={[styles.box, { backgroundColor: colors.surface, borderColor: getBorderColor(index) }]}
          >
            <CompactTextScope>
              <Text variant="detailTitle">{code[index]}</Text>
            </CompactTextScope>
          </View>
        ))}
        <TextInput
          label={t('code.label')}
          value={code}
          onChangeText={(text) => onChange(text.normalize('NFKC').replace(/\D/g, '').slice(0, CODE_LENGTH))}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  boxes: { flexDirection: 'row', justifyContent: 'space-between', gap: spacing.xs },
  box: {
    flexShrink: 1,
    width: 48,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderRadius: radius.field,
  },
  // iOS delivers no touches to a view with an opacity below 0.01.
  input: { opacity: 0.02, color: 'transparent' },
});
