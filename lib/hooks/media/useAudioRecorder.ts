import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { useUserSession } from '@/contexts/RuntimeContext';
import type { LocalMedia } from '@/domain/media/media';
import { ClipRecorder, type RecorderState } from '@/lib/services/media/ClipRecorder';

import { useShowMediaError } from './useShowMediaError';

export interface AudioRecorderControls extends RecorderState {
  startRecording: () => void;
  stopRecording: () => void;
  cancelRecording: () => void;
}

/**
 * Calls `onRecorded` after `stopRecording` or at the duration limit. Unmounting cancels the recording.
 * An error appears as a toast, unless `onStartError` handles it.
 */
export function useAudioRecorder(
  onRecorded: (media: LocalMedia) => void,
  onStartError?: (error: unknown) => void,
): AudioRecorderControls {
  const { context, services } = useUserSession();
  const showMediaError = useShowMediaError();
  const [recorder] = useState(() => new ClipRecorder(context, services));
  const state = useStore(recorder.store);

  function stopRecording(): void {
    recorder.stopRecording().then((media) => media && onRecorded(media), showMediaError);
  }

  const handleLimit = useEffectEvent(stopRecording);
  useEffect(() => {
    if (state.hasEnded) handleLimit();
  }, [state.hasEnded]);

  useEffect(
    () => () => void recorder.cancelRecording().catch(context.errorReporter.reportError),
    [context, recorder],
  );

  return {
    ...state,
    startRecording: () => void recorder.startRecording().catch(onStartError ?? showMediaError),
    stopRecording,
    cancelRecording: () => void recorder.cancelRecording().catch(showMediaError),
  };
}
