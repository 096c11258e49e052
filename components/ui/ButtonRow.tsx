import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';

interface ButtonRowProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Buttons that share the width, and stack when their labels do not fit side by side. */
export function ButtonRow({ style, children }: ButtonRowProps): ReactElement {
  const buttons = Children.toArray(children).filter(isValidElement);
  return (
    <View style={[styles.row, style]}>
      {buttons.map((button) => (
        <View key={button.key} style={styles.cell}>
          <View style={buttons.length === 2 && styles.pairedButton}>{button}</View>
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
