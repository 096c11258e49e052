import { useMemo } from 'react';
import { View } from 'react-native';

/** Receives the URI of each video that starts to play. */
export const onVideoPlay = jest.fn();

export function useVideoPlayer(uri: string | null) {
  return useMemo(
    () => ({
      status: 'readyToPlay',
      play: () => onVideoPlay(uri),
      pause: jest.fn(),
      addListener: () => ({ remove: jest.fn() }),
    }),
    [uri],
  );
}

export function VideoView() {
  return <View />;
}
