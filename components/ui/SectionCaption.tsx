import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '@/constants/theme';

import { Text } from './Text';

export function SectionCaption({ children }: { children: string }): ReactElement {
  return (
    <Text role="heading" variant="caption" color="onSurfaceVariant" style={styles.caption}>
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({
  caption: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
    letterSpacing: 0.4,
    textTransform: 'uppercase',
  },
});
