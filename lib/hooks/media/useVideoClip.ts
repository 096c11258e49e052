import { NavigationContext } from '@react-navigation/native';
import { useEventListener } from 'expo';
import { useVideoPlayer, type VideoPlayer } from 'expo-video';
import { use, useEffect, useId } from 'react';
import { createStore } from 'zustand/vanilla';

import { useAppServices } from '@/contexts/RuntimeContext';
import { VisibilityContext } from '@/contexts/VisibilityContext';

/** Limits the mobile data that a video uses when the user only scrolls past it. */
const FORWARD_BUFFER_S = 3;

const lastStartedVideo = createStore<{ playerId: string | null }>(() => ({ playerId: null }));

/** Returns a player that pauses when its screen or tab is left, and when another video or audio clip starts. */
export function useVideoClip(uri: string | null): VideoPlayer {
  const { clipPlayer } = useAppServices();
  const navigation = use(NavigationContext);
  const isVisible = use(VisibilityContext);
  const playerId = useId();
  const player = useVideoPlayer(uri, (createdPlayer) => {
    createdPlayer.bufferOptions = { preferredForwardBufferDuration: FORWARD_BUFFER_S };
  });

  useEventListener(player, 'playingChange', ({ isPlaying }) => {
    if (!isPlaying) return;
    clipPlayer.stopClip();
    lastStartedVideo.setState({ playerId });
  });

  useEffect(() => {
    if (!isVisible) player.pause();
  }, [isVisible, player]);

  useEffect(() => {
    const subscriptions = [
      navigation?.addListener('blur', () => player.pause()),
      lastStartedVideo.subscribe((video) => video.playerId !== playerId && player.pause()),
      clipPlayer.store.subscribe(({ playback }) => playback?.status === 'playing' && player.pause()),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
  }, [clipPlayer, navigation, player, playerId]);

  return player;
}
