import { createStore } from 'zustand/vanilla';

import type { ClipPlayback, ClipPlayer } from '@/lib/platform/media/mediaServices';

/** A silent player whose clips never end. */
export function createSimulatedClipPlayer(): ClipPlayer {
  const store = createStore<{ playback: ClipPlayback | null }>(() => ({ playback: null }));
  return {
    store,
    playClip: (uri) => store.setState({ playback: { uri, status: 'playing', positionS: 0 } }),
    pauseClip: () =>
      store.setState(({ playback }) => ({ playback: playback && { ...playback, status: 'paused' } })),
    stopClip: () => store.setState({ playback: null }),
  };
}
