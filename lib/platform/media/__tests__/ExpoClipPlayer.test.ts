import { setImmediate as flushPromises } from 'node:timers/promises';

import { createAudioPlayer } from 'expo-audio';

import { acquireAudioSession } from '@/lib/platform/audio/audioSession';

import { ExpoClipPlayer } from '../ExpoClipPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn() }));
jest.mock('@/lib/platform/audio/audioSession');

let clipPlayer;
let releaseSession;

function createNativePlayer() {
  const addListener = jest.fn();
  async function emitStatus(status) {
    addListener.mock.lastCall[1](status);
    await flushPromises();
  }
  return {
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    addListener,
    emitStatus,
  };
}

/** Returns the native player of the clip. */
async function playClip(uri) {
  clipPlayer.playClip(uri);
  await flushPromises();
  return createAudioPlayer.mock.results.at(-1).value;
}

beforeEach(() => {
  clipPlayer = new ExpoClipPlayer();
  releaseSession = jest.fn();
  acquireAudioSession.mockResolvedValue(releaseSession);
  createAudioPlayer.mockImplementation(createNativePlayer);
});

test('publishes the position of the playing clip', async () => {
  const player = await playClip('first');

  await player.emitStatus({ playing: true, currentTime: 4 });

  expect(clipPlayer.store.getState().playback).toEqual({ uri: 'first', status: 'playing', positionS: 4 });
});

test('starting a clip releases the previous one', async () => {
  const firstPlayer = await playClip('first');

  await playClip('second');

  expect(firstPlayer.release).toHaveBeenCalledTimes(1);
});

test('a paused clip resumes on the same player', async () => {
  const player = await playClip('first');
  clipPlayer.pauseClip();

  await playClip('first');

  expect(player.play).toHaveBeenCalledTimes(2);
});

test.each([
  ['ends', { didJustFinish: true }],
  ['fails', { error: 'Source error' }],
  ['is interrupted', { playing: false, isBuffering: false, currentTime: 1 }],
])('other apps’ audio resumes when the clip %s', async (_description, status) => {
  const player = await playClip('first');
  await player.emitStatus({ playing: true, currentTime: 1 });

  await player.emitStatus(status);

  expect(releaseSession).toHaveBeenCalledTimes(1);
});

test('a load event that follows the play event does not pause the clip', async () => {
  const player = await playClip('first');
  await player.emitStatus({ playing: true, currentTime: 0 });

  await player.emitStatus({ playing: false, isBuffering: false, currentTime: 0 });

  expect(player.pause).not.toHaveBeenCalled();
});

test('a failed clip is loaded again on the next tap', async () => {
  const failedPlayer = await playClip('first');
  await failedPlayer.emitStatus({ error: 'Source error' });

  expect(await playClip('first')).not.toBe(failedPlayer);
});
