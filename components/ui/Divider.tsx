import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

export function Divider({ inset = spacing.lg }: { inset?: number }): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={[styles.divider, { marginHorizontal: inset, backgroundColor: colors.outlineVariant }]} />
  );
}

const styles = StyleSheet.create({
  divider: { height: 1 },
});
