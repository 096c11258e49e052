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

const HOLD_DELAY_MS = 300;
const MIN_HELD_DURATION_S = 0.5;
const CANCEL_SLIDE_DISTANCE = 80;

/** A press ends when the finger leaves this area, which it should do only by sliding to cancel. */
const PRESS_AREA = { left: CANCEL_SLIDE_DISTANCE, top: 1000, right: 1000, bottom: 1000 };

interface VoiceNoteButtonProps {
  recorder: AudioRecorderControls;
  onHoldChange: (isHeld: boolean) => void;
}

/** A tap starts recording and a second tap sends. Holding records until release; sliding left cancels. */
export function VoiceNoteButton({ recorder, onHoldChange }: VoiceNoteButtonProps): ReactElement {
  const { t } = useTranslation('chats');
  const { colors } = useTheme();
  const { isRecording, durationS, startRecording, stopRecording, cancelRecording } = recorder;
  /** Null unless the button is being held. */
  const holdStartXRef = useRef<number | null>(null);

  function startHold({ nativeEvent }: GestureResponderEvent): void {
    holdStartXRef.current = nativeEvent.pageX;
    onHoldChange(true);
    startRecording();
  }

  function endHold({ nativeEvent }: GestureResponderEvent): void {
    if (holdStartXRef.current === null) return;
    const hasSlidAway = holdStartXRef.current - nativeEvent.pageX >= CANCEL_SLIDE_DISTANCE;
    holdStartXRef.current = null;
    onHoldChange(false);
    if (hasSlidAway || durationS < MIN_HELD_DURATION_S) cancelRecording();
    else stopRecording();
  }

  return (
    <PressTarget
      label={t(isRecording ? 'composer.sendRecording' : 'composer.record')}
      hitSlop={4}
      delayLongPress={HOLD_DELAY_MS}
      pressRetentionOffset={PRESS_AREA}
      onPressIn={() => void impactAsync(ImpactFeedbackStyle.Light)}
      onPress={isRecording ? stopRecording : startRecording}
      onLongPress={startHold}
      onPressOut={endHold}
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
