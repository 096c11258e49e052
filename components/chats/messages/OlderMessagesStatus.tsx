import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import type { ChatMessages } from '@/lib/hooks/chats/useChatMessages';

/** Scrolling loads older messages automatically; the button is for screen readers and a list that does not scroll. */
export function OlderMessagesStatus({
  hasOlderMessages,
  olderPageMutation,
}: Pick<ChatMessages, 'hasOlderMessages' | 'olderPageMutation'>): ReactElement {
  const { t } = useTranslation(['chats', 'common']);
  // FlashList does not compensate for a change in its header's height.
  if (!hasOlderMessages) return <View style={styles.status} />;
  return (
    <View style={styles.status}>
      {olderPageMutation.isError ? (
        <Notice
          icon="cloud-off-outline"
          message={t('chat.olderFailed')}
          action={{ label: t('common:actions.retry'), onPress: olderPageMutation.mutate }}
        />
      ) : (
        <Button
          variant="plain"
          size="small"
          label={t('chat.loadOlder')}
          isBusy={olderPageMutation.isPending}
          onPress={olderPageMutation.mutate}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  status: { minHeight: 64, justifyContent: 'center' },
});
