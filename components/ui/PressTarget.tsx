import { type ReactElement, type ReactNode, useState } from 'react';
import {
  Pressable,
  type PressableProps,
  type Role,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { pressedScales } from '@/constants/motion';
import { useTheme } from '@/contexts/ThemeContext';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

interface PressTargetProps extends Omit<PressableProps, 'style' | 'children'> {
  /** The accessibility label. */
  label: string;
  role?: Role;
  /** On iOS a control or card scales down and a row is highlighted. Android adds a ripple to each. */
  feedback?: keyof typeof pressedScales;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** The base of everything that can be tapped. */
export function PressTarget({
  label,
  role = 'button',
  feedback = 'control',
  style,
  onPressIn,
  onPressOut,
  ...props
}: PressTargetProps): ReactElement {
  const { colors, springs, isMaterial } = useTheme();
  const [isHighlighted, setIsHighlighted] = useState(false);
  const scale = useSharedValue(1);
  const scaleStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));

  function showFeedback(isPressed: boolean): void {
    if (feedback === 'row') setIsHighlighted(isPressed && !isMaterial);
    else scale.set(withSpring(isPressed ? pressedScales[feedback] : 1, springs.press));
  }

  return (
    <AnimatedPressable
      role={role}
      aria-label={label}
      android_ripple={{ color: colors.stateLayer, foreground: true }}
      onPressIn={(event) => {
        showFeedback(true);
        onPressIn?.(event);
      }}
      onPressOut={(event) => {
        showFeedback(false);
        onPressOut?.(event);
      }}
      style={[
        isMaterial && styles.rippleClip,
        style,
        isHighlighted && { backgroundColor: colors.stateLayer },
        scaleStyle,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  rippleClip: { overflow: 'hidden' },
});
