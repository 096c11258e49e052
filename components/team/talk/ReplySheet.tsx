import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { CompactTextScope } from '@/components/ui/CompactTextScope';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/constants/theme';
import { MAX_MESSAGE_LENGTH } from '@/domain/chats/limits';
import type { DisplayedMessage } from '@/domain/chats/outgoingMessage';
import { useSetting, useUpdateSettings } from '@/lib/hooks/account/useSettings';
import { useMessageDraft } from '@/lib/hooks/chats/useMessageDraft';
import { useMainNavigation } from '@/navigation/useMainNavigation';

import { MessageSummary } from './MessageSummary';

interface ReplySheetProps {
  isOpen: boolean;
  chatId: string;
  title: string;
  /** Oldest first. */
  messages: readonly DisplayedMessage[];
  onClose: () => void;
}

export function ReplySheet({ isOpen, chatId, title, messages, onClose }: ReplySheetProps): ReactElement {
  const { t } = useTranslation('team');
  const navigation = useMainNavigation();
  const isReadAloudEnabled = useSetting('isReadAloudEnabled');
  const updateSettings = useUpdateSettings();

  return (
    <Sheet isOpen={isOpen} hasScrim={false} maxHeightRatio={0.7} onClose={onClose}>
      <CompactTextScope>
        <Text role="heading" variant="sheetTitle" numberOfLines={1}>
          {title}
        </Text>
        {messages.map((message) => (
          <MessageSummary key={message.id} message={message} maxLineCount={2} />
        ))}
        <ReplyField chatId={chatId} onSent={onClose} />
        <ListSection color="surfaceVariant">
          <SwitchRow
            icon="account-voice"
            title={t('talk.readAloud')}
            isOn={isReadAloudEnabled}
            onChange={(isOn) => updateSettings({ isReadAloudEnabled: isOn })}
          />
          <ListRow
            icon="message-text-outline"
            title={t('talk.openChat')}
            hasChevron
            onPress={() => navigation.navigate('Chat', { chatId })}
          />
        </ListSection>
      </CompactTextScope>
    </Sheet>
  );
}

function ReplyField({ chatId, onSent }: { chatId: string; onSent: () => void }): ReactElement {
  const { t } = useTranslation('team');
  const { draft, setDraft, sendDraft } = useMessageDraft(chatId);
  const isDraftEmpty = draft.trim() === '';

  function sendReply(): void {
    if (isDraftEmpty) return;
    sendDraft();
    Keyboard.dismiss();
    onSent();
  }

  return (
    <View style={styles.row}>
      <View style={styles.field}>
        <TextField
          isLabelHidden
          label={t('talk.message')}
          value={draft}
          maxLength={MAX_MESSAGE_LENGTH}
          enterKeyHint="send"
          onChangeText={setDraft}
          onSubmitEditing={sendReply}
        />
      </View>
      <IconButton
        icon="send"
        variant="filled"
        size={56}
        label={t('talk.send')}
        isDisabled={isDraftEmpty}
        onPress={sendReply}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
});
