import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';

interface ButtonRowProps {
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Buttons that share the width, and stack when their labels do not fit side by side. */
export function ButtonRow({ style, children }: ButtonRowProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((button) => (
          <View key={button.key} style={styles.cell}>
            {button}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, maxWidth: '100%' },
});
