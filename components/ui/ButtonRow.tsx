import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';

interface ButtonRowProps {
  /** False for a pair of one long and one short label, which would otherwise stack sooner. */
  hasEqualWidths?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Buttons that share the width, and stack when their labels do not fit side by side. */
export function ButtonRow({ hasEqualWidths = true, style, children }: ButtonRowProps): ReactElement {
  const buttons = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.row, style]}>
      {buttons.map((button) => (
        <View key={button.key} style={styles.cell}>
          <View style={hasEqualWidths && buttons.length === 2 && styles.pairedButton}>{button}</View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
  // Cells grow from their content's width, so this makes a pair with ordinary labels equally wide.
  pairedButton: { minWidth: 132 },
});
