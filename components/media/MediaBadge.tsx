import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { CompactTextScope } from '@/components/ui/CompactTextScope';
import { Text } from '@/components/ui/Text';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

interface MediaBadgeProps {
  text: string;
  style?: StyleProp<ViewStyle>;
}

/** A counter or duration in the top right corner of a photo or video. */
export function MediaBadge({ text, style }: MediaBadgeProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.badge, { backgroundColor: colors.mediaScrim }, style]}>
      <CompactTextScope>
        <Text variant="caption" color="onMedia" isTabular>
          {text}
        </Text>
      </CompactTextScope>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    pointerEvents: 'none',
  },
});
