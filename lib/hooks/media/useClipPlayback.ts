import { useEffect } from 'react';
import { useStore } from 'zustand';

import { useAppServices } from '@/contexts/RuntimeContext';
import type { Attachment } from '@/domain/media/media';
import type { ClipPlayback } from '@/lib/platform/media/mediaServices';

import { useMediaUri } from './useMediaUri';

interface ClipControls {
  status: ClipPlayback['status'];
  positionS: number;
  togglePlayback: () => void;
}

/** Plays an audio clip, and stops it when the calling component unmounts. */
export function useClipPlayback(media: Attachment): ClipControls {
  const { clipPlayer } = useAppServices();
  const uri = useMediaUri(media);
  const playback = useStore(clipPlayer.store, (state) =>
    state.playback?.uri === uri ? state.playback : null,
  );
  const status = uri === null ? 'failed' : (playback?.status ?? 'paused');

  useEffect(
    () => () => {
      if (clipPlayer.store.getState().playback?.uri === uri) clipPlayer.stopClip();
    },
    [clipPlayer, uri],
  );

  function togglePlayback(): void {
    if (status === 'playing' || status === 'loading') clipPlayer.pauseClip();
    else if (uri !== null) clipPlayer.playClip(uri);
  }

  return { status, positionS: playback?.positionS ?? 0, togglePlayback };
}
