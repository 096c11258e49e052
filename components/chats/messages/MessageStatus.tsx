import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { DisplayedMessage } from '@/domain/chats/outgoingMessage';
import { useFailedMessageActions } from '@/lib/hooks/chats/useFailedMessageActions';
import { formatClockTime } from '@/lib/i18n/dates';

/** The line under a message: its time, "Sending…", or "Not sent" with Retry. */
export function MessageStatus({ message }: { message: DisplayedMessage }): ReactElement {
  const { t } = useTranslation('chats');
  if (message.status === 'failed') return <FailedStatus messageId={message.id} />;
  const isSending = message.status === 'sending';
  return (
    <View style={styles.status}>
      {isSending && <Icon name="clock-outline" size={13} color="onSurfaceVariant" />}
      <Text variant="footnote" color="onSurfaceVariant">
        {isSending ? t('message.sending') : formatClockTime(message.sentAt)}
      </Text>
    </View>
  );
}

function FailedStatus({ messageId }: { messageId: string }): ReactElement {
  const { t } = useTranslation(['chats', 'common']);
  const { retryMessage, discardMessage } = useFailedMessageActions(messageId);
  return (
    <View style={styles.failure}>
      <View style={styles.status}>
        <Icon name="alert-circle" size={14} color="error" />
        <Text role="alert" variant="caption" color="error">
          {t('message.failed')}
        </Text>
      </View>
      <Button
        variant="surface"
        size="small"
        icon="refresh"
        label={t('common:actions.retry')}
        onPress={retryMessage}
      />
      <IconButton
        variant="surface"
        size={36}
        icon="trash-can-outline"
        iconColor="error"
        label={t('message.discard')}
        onPress={discardMessage}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xs },
  failure: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
});
