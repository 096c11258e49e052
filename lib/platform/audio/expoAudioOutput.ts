import { type AudioPlayer, type AudioSource, createAudioPlayer } from 'expo-audio';
import * as Speech from 'expo-speech';
import { Platform } from 'react-native';

import silence from '@/assets/silence.wav';
import { i18n } from '@/locales';

import type { AudioOutput, PlaybackOptions } from './audioOutput';
import { acquireAudioSession } from './audioSession';

async function runWithPlayer(
  source: AudioSource,
  task: (player: AudioPlayer) => Promise<void>,
): Promise<void> {
  const player = createAudioPlayer(source, { keepAudioSessionActive: true });
  try {
    await task(player);
  } finally {
    player.pause();
    // `remove` unregisters the player from the module; `release` frees its native decoder.
    player.remove();
    player.release();
  }
}

function speakText(text: string, { onStart, signal }: PlaybackOptions): Promise<void> {
  return new Promise((resolve, reject) => {
    // An utterance that has not started emits no event when it is stopped.
    signal.addEventListener('abort', () => void Speech.stop().then(resolve, reject));
    Speech.speak(text.slice(0, Speech.maxSpeechInputLength), {
      language: i18n.language,
      onStart,
      onDone: resolve,
      onStopped: resolve,
      onError: reject,
    });
  });
}

/** expo-speech requests no audio focus on Android, so a silent player holds it during the utterance. */
function speakTextWithAudioFocus(text: string, options: PlaybackOptions): Promise<void> {
  return runWithPlayer(silence, (player) => {
    player.loop = true;
    player.play();
    return speakText(text, options);
  });
}

function playToEnd(player: AudioPlayer, { onStart, signal }: PlaybackOptions): Promise<void> {
  return new Promise((resolve, reject) => {
    signal.addEventListener('abort', () => resolve());
    player.addListener('playbackStatusUpdate', (status) => {
      if (status.error) reject(new Error(`Audio playback failed: ${status.error}`));
      else if (status.didJustFinish) resolve();
      else if (status.playing) onStart();
    });
    player.play();
  });
}

export const expoAudioOutput: AudioOutput = {
  async playSound(sound, options) {
    const releaseSession = await acquireAudioSession('announcement');
    try {
      if (options.signal.aborted) return;
      if (sound.kind === 'clip') {
        await runWithPlayer({ uri: sound.url }, (player) => playToEnd(player, options));
      } else if (Platform.OS === 'android') await speakTextWithAudioFocus(sound.text, options);
      else await speakText(sound.text, options);
    } finally {
      await releaseSession();
    }
  },
};
