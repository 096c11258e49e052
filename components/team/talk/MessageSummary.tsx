import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { Avatar } from '@/components/users/Avatar';
import { spacing } from '@/constants/theme';
import { useUserId } from '@/contexts/RuntimeContext';
import type { DisplayedMessage } from '@/domain/chats/outgoingMessage';
import { MINUTE_MS } from '@/domain/time';
import { useUserProfile } from '@/lib/hooks/account/useUserProfiles';
import { useMessagePreview } from '@/lib/hooks/chats/useMessagePreview';
import { useNowMs } from '@/lib/hooks/useNowMs';
import { formatAge } from '@/lib/i18n/dates';

interface MessageSummaryProps {
  message: DisplayedMessage;
  maxLineCount: number;
}

/** A message in the form that can be read at a glance: who, when and one plain text. */
export function MessageSummary({ message, maxLineCount }: MessageSummaryProps): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const sender = useUserProfile(message.senderId);
  const name = sender.id === useUserId() ? t('common:you') : sender.nickname;
  const nowMs = useNowMs(MINUTE_MS);
  const status = message.status === 'sent' ? formatAge(message.sentAt, nowMs) : t(`talk.${message.status}`);
  const preview = useMessagePreview(message);
  const captionColor = message.status === 'failed' ? 'error' : 'onSurfaceVariant';

  return (
    <View style={styles.summary}>
      <Avatar user={sender} size={44} />
      <View style={styles.texts}>
        <View style={styles.caption}>
          <Text variant="footnote" color={captionColor} numberOfLines={1} style={styles.name}>
            {name}
          </Text>
          <Text variant="footnote" color={captionColor} style={styles.status}>{`· ${status}`}</Text>
        </View>
        <Text variant="rowTitle" numberOfLines={maxLineCount}>
          {preview}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  texts: { flex: 1 },
  caption: { flexDirection: 'row', gap: spacing.xs },
  name: { flexShrink: 1 },
  status: { flexShrink: 0 },
});
