import { EventEmitter } from 'node:events';

import { renderHook } from '@testing-library/react-native';

import { VisibilityContext } from '@/contexts/VisibilityContext';
import { createSimulatedClipPlayer } from '@/dev/media/simulatedClipPlayer';

import { useVideoClip } from '../useVideoClip';

const mockPlayersByUri = {};
const mockServices = {};

jest.mock('expo-video', () => ({ useVideoPlayer: (uri) => mockPlayersByUri[uri] }));
jest.mock('@/contexts/RuntimeContext', () => ({ useAppServices: () => mockServices }));

function createVideoPlayer() {
  const events = new EventEmitter();
  return {
    playing: false,
    addListener(name, listener) {
      events.on(name, listener);
      return { remove: () => events.off(name, listener) };
    },
    play() {
      this.playing = true;
      events.emit('playingChange', { isPlaying: true });
    },
    pause() {
      this.playing = false;
    },
  };
}

function playVideo(uri, options = {}) {
  mockPlayersByUri[uri] = createVideoPlayer();
  const { result, rerender } = renderHook(() => useVideoClip(uri), options);
  result.current.play();
  return { player: result.current, rerender };
}

beforeEach(() => {
  mockServices.clipPlayer = createSimulatedClipPlayer();
});

test('a video pauses when another video starts', () => {
  const first = playVideo('first.mp4');

  const second = playVideo('second.mp4');

  expect([first.player.playing, second.player.playing]).toEqual([false, true]);
});

test('a video pauses when an audio clip starts', () => {
  const { player } = playVideo('first.mp4');

  mockServices.clipPlayer.playClip('clip.m4a');

  expect(player.playing).toBe(false);
});

test('an audio clip stops when a video starts', () => {
  mockServices.clipPlayer.playClip('clip.m4a');

  playVideo('first.mp4');

  expect(mockServices.clipPlayer.store.getState().playback).toBeNull();
});

test('a video pauses when its feed tab is deselected', () => {
  let isVisible = true;
  const { player, rerender } = playVideo('first.mp4', {
    wrapper: ({ children }) => <VisibilityContext value={isVisible}>{children}</VisibilityContext>,
  });

  isVisible = false;
  rerender(undefined);

  expect(player.playing).toBe(false);
});
