import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { type ReactElement, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { type GestureResponderEvent, StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { PressTarget } from '@/components/ui/PressTarget';
import { radius } from '@/constants/theme';
import { useTheme } from '@/contexts/ThemeContext';
import type { AudioRecorderControls } from '@/lib/hooks/media/useAudioRecorder';

export const SEND_BUTTON_SIZE = 40;

const LONG_PRESS_DELAY_MS = 300;
const MIN_RECORDING_DURATION_S = 0.5;
const CANCEL_SLIDE_DISTANCE = 80;

/** Only a slide to the left moves the touch out of this area, which ends the press. */
const PRESS_RETENTION_OFFSET = { left: CANCEL_SLIDE_DISTANCE, top: 1000, right: 1000, bottom: 1000 };

interface VoiceNoteButtonProps {
  recorder: AudioRecorderControls;
  onLongPressChange: (isLongPressed: boolean) => void;
}

/** A tap starts recording and a second tap sends. A long press records until release; sliding left cancels. */
export function VoiceNoteButton({ recorder, onLongPressChange }: VoiceNoteButtonProps): ReactElement {
  const { t } = useTranslation('chats');
  const { colors } = useTheme();
  const { isRecording, durationS, startRecording, stopRecording, cancelRecording } = recorder;
  /** Null except during a long press. */
  const longPressStartXRef = useRef<number | null>(null);

  function startLongPress({ nativeEvent }: GestureResponderEvent): void {
    longPressStartXRef.current = nativeEvent.pageX;
    onLongPressChange(true);
    startRecording();
  }

  function endLongPress({ nativeEvent }: GestureResponderEvent): void {
    if (longPressStartXRef.current === null) return;
    const isCancelGesture = longPressStartXRef.current - nativeEvent.pageX >= CANCEL_SLIDE_DISTANCE;
    longPressStartXRef.current = null;
    onLongPressChange(false);
    if (isCancelGesture || durationS < MIN_RECORDING_DURATION_S) cancelRecording();
    else stopRecording();
  }

  return (
    <PressTarget
      label={t(isRecording ? 'composer.sendRecording' : 'composer.record')}
      hitSlop={4}
      delayLongPress={LONG_PRESS_DELAY_MS}
      pressRetentionOffset={PRESS_RETENTION_OFFSET}
      onPressIn={() => void impactAsync(ImpactFeedbackStyle.Light)}
      onPress={isRecording ? stopRecording : startRecording}
      onLongPress={startLongPress}
      onPressOut={endLongPress}
      style={[styles.button, { backgroundColor: colors.primary }]}
    >
      <Icon name={isRecording ? 'arrow-up' : 'microphone'} size={20} color="onPrimary" />
    </PressTarget>
  );
}

const styles = StyleSheet.create({
  button: {
    width: SEND_BUTTON_SIZE,
    height: SEND_BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});
