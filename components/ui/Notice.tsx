import type { ReactElement } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import type { ColorName } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { MIN_TOUCH_TARGET, spacing } from '@/constants/theme';

import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';
import { useFontScale } from './useFontScale';

/** The action moves below the message when it would leave the message less than this. */
const MIN_MESSAGE_WIDTH = 120;

interface NoticeProps {
  icon: IconName;
  message: string;
  iconColor?: ColorName;
  color?: ColorName;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** An inline message about the state of a screen, such as being offline. */
export function Notice({
  icon,
  message,
  iconColor = 'warning',
  color,
  action,
  style,
}: NoticeProps): ReactElement {
  const flexBasis = MIN_MESSAGE_WIDTH * useFontScale();
  return (
    <Card color={color} style={[styles.notice, action && styles.withAction, style]}>
      <Icon name={icon} size={20} color={iconColor} />
      <Text aria-live="polite" variant="secondary" style={[styles.message, { flexBasis }]}>
        {message}
      </Text>
      {action && <Button variant="tonal" size="small" {...action} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: {
    minHeight: MIN_TOUCH_TARGET,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: spacing.md,
    rowGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  withAction: { paddingRight: spacing.sm },
  message: { flexGrow: 1 },
});
