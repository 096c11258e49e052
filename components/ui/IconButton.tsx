import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_TARGET, radius } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { BUTTON_COLORS, type ButtonVariant } from './Button';
import { FloatingSurface } from './FloatingSurface';
import { Icon } from './Icon';
import { PressTarget } from './PressTarget';

const FLOATING_COLORS = { fill: 'transparent', content: 'onSurface' } as const;

interface IconButtonProps {
  icon: IconName;
  /** The accessibility label. */
  label: string;
  onPress: () => void;
  variant?: ButtonVariant | 'floating';
  /** The diameter: 52 to 64 while navigating, for gloves. */
  size?: number;
  iconColor?: ColorName;
  isDisabled?: boolean;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'floating',
  size = MIN_TOUCH_TARGET,
  iconColor,
  isDisabled = false,
}: IconButtonProps): ReactElement {
  const { colors } = useTheme();
  const { fill, content } = variant === 'floating' ? FLOATING_COLORS : BUTTON_COLORS[variant];

  const button = (
    <PressTarget
      label={label}
      disabled={isDisabled}
      hitSlop={Math.max(0, (MIN_TOUCH_TARGET - size) / 2)}
      onPress={() => {
        void impactAsync(ImpactFeedbackStyle.Light);
        onPress();
      }}
      style={[
        styles.button,
        { width: size, height: size, backgroundColor: colors[fill] },
        isDisabled && styles.disabled,
      ]}
    >
      <Icon name={icon} size={Math.max(18, Math.round(size / 2))} color={iconColor ?? content} />
    </PressTarget>
  );
  return variant === 'floating' ? (
    <FloatingSurface style={{ width: size, height: size }}>{button}</FloatingSurface>
  ) : (
    button
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
  disabled: { opacity: 0.45 },
});
