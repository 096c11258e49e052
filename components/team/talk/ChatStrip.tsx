import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RecordingMeter } from '@/components/media/RecordingMeter';
import { FloatingSurface } from '@/components/ui/FloatingSurface';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { PressTarget } from '@/components/ui/PressTarget';
import { Text } from '@/components/ui/Text';
import { FLOATING_SHADOW, NAVIGATION_TOUCH_TARGET, radius, spacing } from '@/constants/theme';
import { useChatMessages } from '@/lib/hooks/chats/useChatMessages';
import { useChatTitle } from '@/lib/hooks/chats/useChatTitle';
import { useMessagePreview } from '@/lib/hooks/chats/useMessagePreview';
import { useSuppressChatPush } from '@/lib/hooks/chats/useSuppressChatPush';
import { useVoiceNoteRecorder } from '@/lib/hooks/chats/useVoiceNoteRecorder';

import { MessageSummary } from './MessageSummary';
import { ReplySheet } from './ReplySheet';

const STRIP_HEIGHT = 64;
const RECENT_MESSAGE_COUNT = 3;

/** The trip's chat: its latest message, which opens the reply sheet, and the voice-note button. */
export function ChatStrip({ chatId }: { chatId: string }): ReactElement {
  const { t } = useTranslation('team');
  const recorder = useVoiceNoteRecorder(chatId);
  useSuppressChatPush(chatId);

  return (
    <View style={styles.strip}>
      <FloatingSurface style={styles.fill}>
        {recorder.isRecording ? (
          <View style={[styles.capsule, styles.recording]}>
            <IconButton
              icon="delete-outline"
              variant="danger"
              size={NAVIGATION_TOUCH_TARGET}
              label={t('talk.discardRecording')}
              onPress={recorder.cancelRecording}
            />
            <RecordingMeter durationS={recorder.durationS} levels={recorder.levels} />
          </View>
        ) : (
          <LatestMessage chatId={chatId} />
        )}
      </FloatingSurface>
      <View style={styles.voiceButton}>
        <IconButton
          icon={recorder.isRecording ? 'send' : 'microphone'}
          variant="filled"
          size={STRIP_HEIGHT}
          label={t(recorder.isRecording ? 'talk.sendRecording' : 'talk.record')}
          onPress={recorder.isRecording ? recorder.stopRecording : recorder.startRecording}
        />
      </View>
    </View>
  );
}

function LatestMessage({ chatId }: { chatId: string }): ReactElement {
  const { t } = useTranslation('team');
  const title = useChatTitle(chatId);
  const recentMessages = useChatMessages(chatId)
    .messages.filter(({ kind }) => kind !== 'system')
    .slice(-RECENT_MESSAGE_COUNT);
  const latestMessage = recentMessages.at(-1) ?? null;
  const preview = useMessagePreview(latestMessage);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <PressTarget
        label={t('talk.reply')}
        accessibilityHint={preview}
        feedback="card"
        onPress={() => setIsSheetOpen(true)}
        style={styles.capsule}
      >
        <View style={styles.fill}>
          {latestMessage ? (
            <MessageSummary message={latestMessage} maxLineCount={1} />
          ) : (
            <Text color="onSurfaceVariant" numberOfLines={1} style={styles.prompt}>
              {t('talk.empty', { title })}
            </Text>
          )}
        </View>
        <Icon name={latestMessage ? 'reply' : 'message-text-outline'} size={24} color="primaryForeground" />
      </PressTarget>
      <ReplySheet
        isOpen={isSheetOpen}
        chatId={chatId}
        title={title}
        messages={recentMessages}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: spacing.sm },
  fill: { flex: 1 },
  capsule: {
    height: STRIP_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: 10,
    paddingRight: spacing.lg,
    borderRadius: radius.full,
  },
  recording: { paddingLeft: (STRIP_HEIGHT - NAVIGATION_TOUCH_TARGET) / 2 },
  prompt: { paddingLeft: spacing.md },
  voiceButton: { borderRadius: radius.full, boxShadow: FLOATING_SHADOW },
});
