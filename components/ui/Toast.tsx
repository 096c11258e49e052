import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FADE_DURATION_MS } from '@/constants/motion';
import { FLOATING_SHADOW, MIN_TOUCH_TARGET, radius, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';

import { PressTarget } from './PressTarget';
import { Text } from './Text';

/** Clears the tab bar, an action bar or a message input. */
const BOTTOM_BAR_CLEARANCE = 84;

export interface ToastContent {
  message: string;
  action?: { label: string; onPress: () => void };
}

export function Toast({ message, action, onClose }: ToastContent & { onClose: () => void }): ReactElement {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();

  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[styles.container, { bottom: bottom + BOTTOM_BAR_CLEARANCE }, !action && styles.passive]}
    >
      <Animated.View
        role="status"
        entering={FadeInDown.duration(FADE_DURATION_MS)}
        style={[styles.toast, { backgroundColor: colors.inverseSurface }]}
      >
        <Text variant="secondary" color="onInverseSurface" style={styles.message}>
          {message}
        </Text>
        {action && (
          <PressTarget
            label={action.label}
            onPress={() => {
              onClose();
              action.onPress();
            }}
            style={styles.action}
          >
            <Text variant="label" color="inversePrimary">
              {action.label}
            </Text>
          </PressTarget>
        )}
      </Animated.View>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  container: { position: 'absolute', left: spacing.lg, right: spacing.lg },
  passive: { pointerEvents: 'none' },
  toast: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radius.card,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flex: 1, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
  action: {
    minHeight: MIN_TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    borderRadius: radius.full,
  },
});
