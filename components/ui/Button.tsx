import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactElement } from 'react';
import { ActivityIndicator, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_TARGET, radius, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { Icon } from './Icon';
import { PressTarget } from './PressTarget';
import { Text } from './Text';

export const BUTTON_COLORS = {
  filled: { fill: 'primary', content: 'onPrimary' },
  tonal: { fill: 'primaryContainer', content: 'primaryForeground' },
  surface: { fill: 'surface', content: 'primaryForeground' },
  text: { fill: 'transparent', content: 'primaryForeground' },
  plain: { fill: 'transparent', content: 'onSurfaceVariant' },
  danger: { fill: 'errorContainer', content: 'error' },
  accent: { fill: 'accent', content: 'onAccent' },
} satisfies Record<string, { fill: ColorName; content: ColorName }>;

export type ButtonVariant = keyof typeof BUTTON_COLORS;

const HEIGHTS = { small: 36, medium: 48, large: 56 };

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  size?: keyof typeof HEIGHTS;
  icon?: IconName;
  /** Replaces `label` for screen readers where it is ambiguous, as in a list of "Accept" buttons. */
  accessibilityLabel?: string;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'filled',
  size = 'large',
  icon,
  accessibilityLabel = label,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = BUTTON_COLORS[variant];
  const isSmall = size === 'small';

  return (
    <PressTarget
      label={accessibilityLabel}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      hitSlop={Math.max(0, (MIN_TOUCH_TARGET - HEIGHTS[size]) / 2)}
      onPress={() => {
        void impactAsync(ImpactFeedbackStyle.Light);
        onPress();
      }}
      style={[
        styles.button,
        { minHeight: HEIGHTS[size], backgroundColor: colors[fill] },
        isDisabled && styles.disabled,
        style,
      ]}
    >
      {isBusy && <ActivityIndicator color={colors[content]} />}
      {!isBusy && icon && <Icon name={icon} size={isSmall ? 18 : 20} color={content} />}
      <Text variant={isSmall ? 'label' : 'rowTitle'} color={content} isCentered style={styles.label}>
        {label}
      </Text>
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.45 },
});
