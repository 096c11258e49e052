import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RecordingMeter } from '@/components/media/RecordingMeter';
import { FieldMessage } from '@/components/ui/FieldMessage';
import { FloatingSurface } from '@/components/ui/FloatingSurface';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { TextInput } from '@/components/ui/TextInput';
import { spacing } from '@/constants/theme';
import { MAX_MESSAGE_LENGTH } from '@/domain/chats/limits';
import { countCharacters } from '@/domain/text';
import { useMessageDraft } from '@/lib/hooks/chats/useMessageDraft';
import { useVoiceNoteRecorder } from '@/lib/hooks/chats/useVoiceNoteRecorder';

import { AttachButton } from './AttachButton';
import { SEND_BUTTON_SIZE, VoiceNoteButton } from './VoiceNoteButton';

const BAR_HEIGHT = 52;

export function MessageComposer({ chatId }: { chatId: string }): ReactElement {
  const { t } = useTranslation('chats');
  const { draft, setDraft, sendDraft } = useMessageDraft(chatId);
  const recorder = useVoiceNoteRecorder(chatId);
  const [isLongPressed, setIsLongPressed] = useState(false);
  const text = draft.trim();
  const excessLength = countCharacters(text) - MAX_MESSAGE_LENGTH;

  return (
    <View style={styles.composer}>
      <FieldMessage error={excessLength > 0 ? t('composer.tooLong', { count: excessLength }) : null} />
      <View style={styles.bar}>
        {recorder.isRecording ? (
          <IconButton
            icon="trash-can-outline"
            iconColor="error"
            size={BAR_HEIGHT}
            label={t('composer.cancelRecording')}
            onPress={recorder.cancelRecording}
          />
        ) : (
          <AttachButton chatId={chatId} size={BAR_HEIGHT} />
        )}
        <FloatingSurface borderRadius={BAR_HEIGHT / 2} style={styles.field}>
          {recorder.isRecording ? (
            <View style={styles.recording}>
              <RecordingMeter durationS={recorder.durationS} levels={recorder.levels} />
              {isLongPressed && (
                <Text variant="footnote" color="onSurfaceVariant">
                  {t('composer.slideToCancel')}
                </Text>
              )}
            </View>
          ) : (
            <TextInput
              multiline
              label={t('composer.message')}
              placeholder={t('composer.message')}
              value={draft}
              onChangeText={setDraft}
              style={styles.input}
            />
          )}
          {text === '' || recorder.isRecording ? (
            <VoiceNoteButton recorder={recorder} onLongPressChange={setIsLongPressed} />
          ) : (
            <IconButton
              variant="filled"
              icon="arrow-up"
              size={SEND_BUTTON_SIZE}
              label={t('composer.send')}
              isDisabled={excessLength > 0}
              onPress={sendDraft}
            />
          )}
        </FloatingSurface>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  composer: { gap: spacing.xs },
  bar: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    gap: spacing.sm,
    padding: (BAR_HEIGHT - SEND_BUTTON_SIZE) / 2,
    paddingLeft: 18,
  },
  input: { flex: 1, maxHeight: 132, alignSelf: 'center', paddingTop: spacing.sm, paddingBottom: spacing.sm },
  recording: { flex: 1, alignSelf: 'center', flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
