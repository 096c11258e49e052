import { createStore } from 'zustand/vanilla';

import type { AudioOutput, PlaybackOptions, Sound } from '@/lib/platform/audio/audioOutput';

/** Records what the phone would have spoken and played. */
export class SimulatedAudioOutput implements AudioOutput {
  /** Every sound that has started, oldest first. */
  readonly store = createStore<{ sounds: Sound[] }>(() => ({ sounds: [] }));
  /** If false, a sound plays until `finishSound` is called or it is stopped. */
  finishesImmediately = true;
  private resolvePlayback: (() => void) | null = null;

  get spokenTexts(): string[] {
    return this.store.getState().sounds.flatMap((sound) => (sound.kind === 'speech' ? sound.text : []));
  }

  get playedUrls(): string[] {
    return this.store.getState().sounds.flatMap((sound) => (sound.kind === 'clip' ? sound.url : []));
  }

  playSound(sound: Sound, { onStart, signal }: PlaybackOptions): Promise<void> {
    this.store.setState(({ sounds }) => ({ sounds: [...sounds, sound] }));
    onStart();
    return new Promise((resolve) => {
      this.resolvePlayback = resolve;
      signal.addEventListener('abort', () => resolve());
      if (this.finishesImmediately) resolve();
    });
  }

  finishSound(): void {
    this.resolvePlayback?.();
  }
}
