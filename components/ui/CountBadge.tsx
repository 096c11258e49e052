import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { radius } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

interface CountBadgeProps {
  count: number;
  color?: 'primary' | 'alert';
  style?: StyleProp<ViewStyle>;
}

/** Renders nothing for 0. The enclosing control states the count in its accessibility label. */
export function CountBadge({ count, color = 'primary', style }: CountBadgeProps): ReactElement | null {
  const { colors } = useTheme();
  if (count === 0) return null;
  return (
    <View style={[styles.badge, { backgroundColor: colors[color] }, style]}>
      <Text variant="tabLabel" color="onPrimary" isTabular allowFontScaling={false}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 5,
    borderRadius: radius.full,
    pointerEvents: 'none',
  },
});
