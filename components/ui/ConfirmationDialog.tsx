import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';

import type { IconName } from '@/constants/icons';
import { FADE_DURATION_MS } from '@/constants/motion';
import { radius, spacing } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import { useAndroidBackHandler } from '@/lib/hooks/useAndroidBackHandler';

import { Button } from './Button';
import { Card } from './Card';
import { Icon } from './Icon';
import { Text } from './Text';

export interface ConfirmationOptions {
  title: string;
  message: string;
  confirmLabel: string;
  /** Null omits the button, for a notice. Android's back button cancels, so cancelling must destroy nothing. */
  cancelLabel?: string | null;
  icon?: IconName;
  isDestructive?: boolean;
}

interface ConfirmationDialogProps extends ConfirmationOptions {
  onAnswer: (isConfirmed: boolean) => void;
}

export function ConfirmationDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  icon,
  isDestructive = false,
  onAnswer,
}: ConfirmationDialogProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useAndroidBackHandler(() => onAnswer(false));

  return (
    <Animated.View
      role="alertdialog"
      aria-modal
      onAccessibilityEscape={() => onAnswer(false)}
      entering={FadeIn.duration(FADE_DURATION_MS)}
      style={[StyleSheet.absoluteFill, styles.scrim, { backgroundColor: colors.scrim }]}
    >
      <Card style={styles.dialog}>
        <ScrollView bounces={false} contentContainerStyle={styles.content}>
          {icon && (
            <Card color={isDestructive ? 'errorContainer' : 'primaryContainer'} style={styles.icon}>
              <Icon name={icon} size={28} color={isDestructive ? 'error' : 'primaryForeground'} />
            </Card>
          )}
          <Text role="heading" variant="sheetTitle" isCentered>
            {title}
          </Text>
          <Text color="onSurfaceVariant" isCentered>
            {message}
          </Text>
        </ScrollView>
        <View style={styles.buttons}>
          <Button
            size="medium"
            variant={isDestructive ? 'danger' : 'filled'}
            label={confirmLabel}
            onPress={() => onAnswer(true)}
          />
          {cancelLabel !== null && (
            <Button
              size="medium"
              variant="text"
              label={cancelLabel ?? t('actions.cancel')}
              onPress={() => onAnswer(false)}
            />
          )}
        </View>
      </Card>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  scrim: { alignItems: 'center', justifyContent: 'center', padding: spacing.xl },
  dialog: { width: '100%', maxWidth: 340, maxHeight: '85%', borderRadius: radius.banner },
  content: { gap: spacing.sm, padding: spacing.xl, paddingBottom: spacing.lg },
  icon: { alignSelf: 'center', marginBottom: spacing.xs, padding: 14, borderRadius: radius.full },
  buttons: {
    gap: spacing.xs,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
});
