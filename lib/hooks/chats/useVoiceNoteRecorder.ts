import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';

import { type AudioRecorderControls, useAudioRecorder } from '@/lib/hooks/media/useAudioRecorder';

import { useSendMessage } from './useSendMessage';

/** Sends each finished recording to the chat. Leaving the calling screen discards an unfinished one. */
export function useVoiceNoteRecorder(chatId: string): AudioRecorderControls {
  const navigation = useNavigation();
  const sendMessage = useSendMessage(chatId);
  const recorder = useAudioRecorder((media) => void sendMessage({ kind: 'voice', body: { media } }));

  // Behind another screen the recording would continue unseen, and be sent at the duration limit.
  useEffect(
    () => navigation.addListener('blur', recorder.cancelRecording),
    [navigation, recorder.cancelRecording],
  );
  return recorder;
}
