export type Sound = { kind: 'speech'; text: string } | { kind: 'clip'; url: string };

export interface PlaybackOptions {
  /** Called once the sound is audible. */
  onStart: () => void;
  /** Stops the sound. */
  signal: AbortSignal;
}

export interface AudioOutput {
  /** Plays over other apps' ducked audio. Resolves when the sound ends or is stopped; rejects if it fails. */
  playSound(sound: Sound, options: PlaybackOptions): Promise<void>;
}
