import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { Text } from './Text';

interface FieldMessageProps {
  error?: string | null;
  /** Shown while there is no error. */
  hint?: string;
}

export function FieldMessage({ error, hint }: FieldMessageProps): ReactElement | null {
  if (!error && !hint) return null;
  return (
    <Text
      role={error ? 'alert' : undefined}
      aria-live="polite"
      variant="secondary"
      color={error ? 'error' : 'onSurfaceVariant'}
      style={styles.message}
    >
      {error || hint}
    </Text>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.xs },
});
