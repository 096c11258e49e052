import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Notice } from '@/components/ui/Notice';
import { spacing } from '@/constants/theme';

interface RetryNoticeProps {
  message: string;
  onRetry: () => void;
  color?: 'surface' | 'surfaceVariant';
}

/** The inline error state of one part of a screen. */
export function RetryNotice({ message, onRetry, color }: RetryNoticeProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Notice
      icon="alert-circle-outline"
      message={message}
      color={color}
      action={{ label: t('actions.retry'), onPress: onRetry }}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
});
