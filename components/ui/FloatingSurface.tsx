import { BlurView } from 'expo-blur';
import { GlassView, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { FLOATING_SHADOW, radius } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { CompactTextScope } from './CompactTextScope';

interface FloatingSurfaceProps extends ViewProps {
  borderRadius?: number;
}

/**
 * The container of a control that floats over content: glass on iOS, an opaque surface on Android.
 * Animate it by transform only, because glass stops drawing under an ancestor with opacity 0.
 */
export function FloatingSurface({
  borderRadius = radius.full,
  style,
  children,
  ...props
}: FloatingSurfaceProps): ReactElement {
  const { colors, isMaterial, isDark } = useTheme();
  return (
    <View
      style={[styles.container, { borderRadius }, isMaterial && { backgroundColor: colors.surface }, style]}
      {...props}
    >
      {!isMaterial && <TranslucentBackground borderRadius={borderRadius} />}
      {/* A shadow does not show on a dark page. */}
      {isDark && (
        <View
          style={[StyleSheet.absoluteFill, styles.outline, { borderRadius, borderColor: colors.stateLayer }]}
        />
      )}
      <CompactTextScope>{children}</CompactTextScope>
    </View>
  );
}

function TranslucentBackground({ borderRadius }: { borderRadius: number }): ReactElement {
  const { colors, isDark } = useTheme();
  const colorScheme = isDark ? 'dark' : 'light';
  const style = [StyleSheet.absoluteFill, styles.background, { borderRadius }];

  if (isLiquidGlassAvailable()) return <GlassView colorScheme={colorScheme} style={style} />;
  return (
    <BlurView tint={colorScheme} style={style}>
      <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.surfaceTranslucent }]} />
    </BlurView>
  );
}

const styles = StyleSheet.create({
  container: { boxShadow: FLOATING_SHADOW },
  outline: { borderWidth: 1, pointerEvents: 'none' },
  background: { overflow: 'hidden', pointerEvents: 'none' },
});
