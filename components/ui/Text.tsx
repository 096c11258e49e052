import { type ReactElement, use } from 'react';
import { type TextProps as NativeTextProps, StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import { maxFontScales, type TextVariant, typography } from '@/constants/theme';
import { SystemUiContext } from '@/contexts/SystemUiContext';
import { useTheme } from '@/contexts/ThemeContext';

import { MaxFontScaleContext } from './CompactTextScope';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Gives digits equal widths, for a number that changes. */
  isTabular?: boolean;
}

export function Text({
  variant = 'body',
  color = 'onSurface',
  isCentered,
  isTabular,
  style,
  ...props
}: TextProps): ReactElement {
  const { colors } = useTheme();
  const { SystemText } = use(SystemUiContext);
  const maxFontScale = Math.min(use(MaxFontScaleContext), maxFontScales[variant] ?? Infinity);
  return (
    <SystemText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        typography[variant],
        { color: colors[color] },
        isCentered && styles.centered,
        isTabular && styles.tabular,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  centered: { textAlign: 'center' },
  tabular: { fontVariant: ['tabular-nums'] },
});
