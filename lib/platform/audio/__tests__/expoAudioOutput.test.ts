import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import { waitUntil } from '@/dev/simulated/waitUntil';

import { acquireAudioSession } from '../audioSession';
import { expoAudioOutput } from '../expoAudioOutput';

jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  setIsAudioActiveAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => ({
    play: jest.fn(),
    pause: jest.fn(),
    remove: jest.fn(),
    release: jest.fn(),
    addListener: jest.fn(),
  })),
}));
jest.mock('expo-speech', () => ({
  speak: jest.fn(),
  stop: jest.fn(async () => {}),
  maxSpeechInputLength: 4000,
}));

beforeEach(() => jest.clearAllMocks());

function startSound(sound) {
  const controller = new AbortController();
  const outcome = expoAudioOutput
    .playSound(sound, { onStart: jest.fn(), signal: controller.signal })
    .catch((error) => error);
  return { controller, outcome };
}

async function startSpeech() {
  const playback = startSound({ kind: 'speech', text: 'Turn left.' });
  return { ...playback, callbacks: await waitUntil(() => Speech.speak.mock.lastCall[1]) };
}

test('speech is audible with the silent switch on and the screen locked, over ducked music', async () => {
  const { callbacks, outcome } = await startSpeech();

  expect(setAudioModeAsync.mock.lastCall[0]).toMatchObject({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'duckOthers',
  });
  expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(true);
  callbacks.onDone();
  await outcome;
});

test('speech uses the media route, which is that of a Bluetooth intercom or car', async () => {
  const { callbacks, outcome } = await startSpeech();

  expect(setAudioModeAsync.mock.lastCall[0]).toMatchObject({
    allowsRecording: false,
    shouldRouteThroughEarpiece: false,
  });
  callbacks.onDone();
  await outcome;
});

test('a silent player acquires the audio focus for speech on Android only', async () => {
  const { callbacks, outcome } = await startSpeech();
  callbacks.onDone();
  await outcome;

  expect(createAudioPlayer).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test.each([
  ['is done', ({ callbacks }) => callbacks.onDone()],
  ['is stopped by the system', ({ callbacks }) => callbacks.onStopped()],
  ['is stopped by the app', ({ controller }) => controller.abort()],
  ['fails', ({ callbacks }) => callbacks.onError(new Error('No engine'))],
])('ducking ends when speech %s', async (_description, endSpeech) => {
  const speech = await startSpeech();

  endSpeech(speech);
  await speech.outcome;

  expect(setIsAudioActiveAsync).toHaveBeenLastCalledWith(false);
});

test.each([{ didJustFinish: true }, { error: 'Source error' }])(
  'the player of a clip is released after the status %j',
  async (status) => {
    const { outcome } = startSound({ kind: 'clip', url: 'file:///note.m4a' });
    const player = await waitUntil(() => createAudioPlayer.mock.results[0].value);

    player.addListener.mock.lastCall[1](status);
    await outcome;

    expect(player.release).toHaveBeenCalled();
  },
);

test('recording mode is off after a voice note', async () => {
  const releaseSession = await acquireAudioSession('recording');

  await releaseSession();

  expect(setAudioModeAsync.mock.calls.map(([mode]) => mode.allowsRecording)).toEqual([true, false]);
});

test('the session stays active until its last holder releases it', async () => {
  const releasePlayback = await acquireAudioSession('playback');
  const releaseAnnouncement = await acquireAudioSession('announcement');

  await releaseAnnouncement();

  expect(setIsAudioActiveAsync).not.toHaveBeenCalledWith(false);
  await releasePlayback();
});
