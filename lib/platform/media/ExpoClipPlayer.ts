import { type AudioPlayer, type AudioStatus, createAudioPlayer } from 'expo-audio';
import { createStore } from 'zustand/vanilla';

import { acquireAudioSession, type ReleaseAudioSession } from '@/lib/platform/audio/audioSession';
import { SerialQueue } from '@/lib/utils/SerialQueue';
import type { ReadableStore } from '@/lib/utils/store';

import type { ClipPlayback, ClipPlayer } from './mediaServices';

const STATUS_INTERVAL_MS = 100;

/** One native player for all clips, created on demand: a chat can hold more voice notes than a phone has decoders. */
export class ExpoClipPlayer implements ClipPlayer {
  private readonly state = createStore<{ playback: ClipPlayback | null }>(() => ({ playback: null }));
  private readonly commands = new SerialQueue();
  private player: AudioPlayer | null = null;
  private releaseSession: ReleaseAudioSession | null = null;
  readonly store: ReadableStore<{ playback: ClipPlayback | null }> = this.state;

  playClip(uri: string): void {
    this.runCommand(async () => {
      if (this.state.getState().playback?.uri !== uri) this.releasePlayer();
      this.state.setState({ playback: { uri, status: 'loading', positionS: this.player?.currentTime ?? 0 } });
      this.releaseSession ??= await acquireAudioSession('playback');
      this.player ??= this.createPlayer(uri);
      this.player.play();
    });
  }

  pauseClip(): void {
    this.runCommand(() => {
      this.player?.pause();
      this.updatePlayback({ status: 'paused' });
      return this.endSession();
    });
  }

  stopClip(): void {
    this.runCommand(() => {
      this.releasePlayer();
      this.state.setState({ playback: null });
      return this.endSession();
    });
  }

  private runCommand(command: () => Promise<void>): void {
    this.commands.runTask(command).catch(() => this.failPlayback());
  }

  private createPlayer(uri: string): AudioPlayer {
    const player = createAudioPlayer(
      { uri },
      { updateInterval: STATUS_INTERVAL_MS, keepAudioSessionActive: true },
    );
    player.addListener('playbackStatusUpdate', (status) => {
      if (player === this.player) this.handleStatus(status);
    });
    return player;
  }

  private handleStatus({ error, didJustFinish, playing, isBuffering, currentTime }: AudioStatus): void {
    const status = this.state.getState().playback?.status;
    if (error) this.failPlayback();
    else if (didJustFinish) this.stopClip();
    else if (playing && status !== 'paused') {
      this.updatePlayback({ status: 'playing', positionS: currentTime });
    }
    // A phone call or unplugged headphones paused the player. At position 0 it is still loading.
    else if (!playing && !isBuffering && currentTime > 0 && status === 'playing') this.pauseClip();
  }

  private failPlayback(): void {
    this.releasePlayer();
    this.updatePlayback({ status: 'failed' });
    this.runCommand(() => this.endSession());
  }

  private updatePlayback(changes: Partial<ClipPlayback>): void {
    this.state.setState(({ playback }) => ({ playback: playback && { ...playback, ...changes } }));
  }

  private releasePlayer(): void {
    this.player?.pause();
    this.player?.remove();
    this.player?.release();
    this.player = null;
  }

  /** Lets other apps' audio resume. */
  private async endSession(): Promise<void> {
    const { releaseSession } = this;
    this.releaseSession = null;
    await releaseSession?.();
  }
}
