import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

/** Labels a control of the composer as a TextField is labelled. */
export function ComposerSection({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View>
      <Text variant="label" color="onSurfaceVariant" style={styles.label}>
        {label}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { paddingHorizontal: spacing.xs, paddingBottom: 6 },
});
