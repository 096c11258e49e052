import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { ListRow } from '@/components/ui/ListRow';
import { ListSection } from '@/components/ui/ListSection';
import { Sheet } from '@/components/ui/Sheet';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { TextField } from '@/components/ui/TextField';
import { spacing } from '@/constants/theme';
import { MAX_MESSAGE_LENGTH } from '@/domain/chats/limits';
import type { DisplayedMessage } from '@/domain/chats/outgoingMessage';
import { useSetting, useUpdateSettings } from '@/lib/hooks/account/useSettings';
import { useMessageDraft } from '@/lib/hooks/chats/useMessageDraft';
import { useSendMessage } from '@/lib/hooks/chats/useSendMessage';
import { useMainNavigation } from '@/navigation/useMainNavigation';

import { MessageSummary } from './MessageSummary';

const QUICK_REPLIES = ['needFuel', 'waitForMe', 'goAhead'] as const;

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
    <Sheet isOpen={isOpen} title={title} hasScrim={false} maxHeightRatio={0.7} onClose={onClose}>
      {messages.map((message) => (
        <MessageSummary key={message.id} message={message} maxLineCount={2} />
      ))}
      <ReplyControls chatId={chatId} onSent={onClose} />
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
    </Sheet>
  );
}

function ReplyControls({ chatId, onSent }: { chatId: string; onSent: () => void }): ReactElement {
  const { t } = useTranslation('team');
  const sendMessage = useSendMessage(chatId);
  const { draft, setDraft } = useMessageDraft(chatId);
  const isDraftEmpty = draft.trim() === '';

  function sendText(text: string): Promise<boolean> {
    Keyboard.dismiss();
    onSent();
    return sendMessage({ kind: 'text', body: { text } });
  }

  async function sendDraft(): Promise<void> {
    if (!isDraftEmpty && (await sendText(draft))) setDraft('');
  }

  return (
    <>
      <View style={styles.row}>
        {QUICK_REPLIES.map((reply) => t(`talk.quickReplies.${reply}`)).map((text) => (
          <Button
            key={text}
            variant="tonal"
            label={text}
            onPress={() => void sendText(text)}
            style={styles.quickReply}
          />
        ))}
      </View>
      <View style={styles.row}>
        <View style={styles.field}>
          <TextField
            isLabelHidden
            label={t('talk.message')}
            value={draft}
            maxLength={MAX_MESSAGE_LENGTH}
            enterKeyHint="send"
            onChangeText={setDraft}
            onSubmitEditing={() => void sendDraft()}
          />
        </View>
        <IconButton
          icon="send"
          variant="filled"
          size={56}
          label={t('talk.send')}
          isDisabled={isDraftEmpty}
          onPress={() => void sendDraft()}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  quickReply: { flexGrow: 1, paddingHorizontal: spacing.sm },
  field: { flex: 1 },
});
