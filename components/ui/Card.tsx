import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { radius } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface CardProps extends ViewProps {
  /** `surfaceVariant` for a card inside a sheet or another card. */
  color?: ColorName;
}

export function Card({ color = 'surface', style, ...props }: CardProps): ReactElement {
  const { colors } = useTheme();
  return <View style={[styles.card, { backgroundColor: colors[color] }, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: radius.card, overflow: 'hidden' },
});
