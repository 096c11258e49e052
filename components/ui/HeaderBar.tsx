import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { clamp, type SharedValue, useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { CompactTextScope } from './CompactTextScope';

const FADE_SCROLL_DISTANCE = 24;

interface HeaderBarProps {
  /** From `useScreenScroll`. */
  scrollOffset?: SharedValue<number>;
  children: ReactNode;
}

/** The frame of a header: clear at rest, with a surface and hairline that fade in as the content scrolls. */
export function HeaderBar({ scrollOffset, children }: HeaderBarProps): ReactElement {
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity: clamp((scrollOffset?.get() ?? 0) / FADE_SCROLL_DISTANCE, 0, 1),
  }));

  return (
    <View style={[styles.bar, { paddingTop: top + spacing.sm }]}>
      <Animated.View
        style={[
          StyleSheet.absoluteFill,
          styles.surface,
          { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
          fadeStyle,
        ]}
      />
      <CompactTextScope>{children}</CompactTextScope>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.sm,
    pointerEvents: 'box-none',
  },
  surface: { borderBottomWidth: StyleSheet.hairlineWidth, pointerEvents: 'none' },
});
