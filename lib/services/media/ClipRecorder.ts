import { createStore } from 'zustand/vanilla';

import { WAVEFORM_BAR_COUNT } from '@/domain/media/limits';
import type { LocalMedia } from '@/domain/media/media';
import { encodeWaveform } from '@/domain/media/waveform';
import type { AudioRecording, CapturedFile } from '@/lib/platform/media/mediaServices';
import type { AudioQueue } from '@/lib/services/audio/AudioQueue';
import type { SessionContext } from '@/lib/services/sessionService';
import { SerialQueue } from '@/lib/utils/SerialQueue';
import type { ReadableStore } from '@/lib/utils/store';

import { type ImportContext, importMedia } from './importMedia';

const SAMPLE_INTERVAL_MS = 100;
/** A shorter recording is an accidental tap, for which Android writes no playable file. */
const MIN_DURATION_S = 0.5;

export interface RecorderState {
  isRecording: boolean;
  /** The microphone has stopped at the duration limit, and the recording awaits `stopRecording`. */
  hasEnded: boolean;
  durationS: number;
  /** The latest loudness samples, oldest first, one per waveform bar. */
  levels: number[];
}

const IDLE_STATE: RecorderState = {
  isRecording: false,
  hasEnded: false,
  durationS: 0,
  levels: new Array<number>(WAVEFORM_BAR_COUNT).fill(0),
};

/** Records a voice note or audio clip. Calls run in order, so a stop may follow a start that is still pending. */
export class ClipRecorder {
  private readonly state = createStore(() => IDLE_STATE);
  private readonly commands = new SerialQueue();
  private recordedLevels: number[] = [];
  private stopCapture: (() => Promise<CapturedFile>) | null = null;
  readonly store: ReadableStore<RecorderState> = this.state;

  constructor(
    private readonly context: ImportContext & Pick<SessionContext, 'microphone' | 'clipPlayer'>,
    private readonly dependencies: { audioQueue: Pick<AudioQueue, 'pausePlayback'> },
  ) {}

  startRecording(): Promise<void> {
    return this.commands.runTask(async () => {
      if (this.stopCapture) return;
      this.context.clipPlayer.stopClip();
      const resumePlayback = this.dependencies.audioQueue.pausePlayback();
      const recording = await this.context.microphone.startRecording().catch((error: unknown) => {
        resumePlayback();
        throw error;
      });

      const timer = setInterval(() => this.sampleStatus(recording), SAMPLE_INTERVAL_MS);
      this.stopCapture = () => {
        clearInterval(timer);
        this.stopCapture = null;
        this.state.setState(IDLE_STATE);
        return recording.stop().finally(resumePlayback);
      };
      this.recordedLevels = [];
      this.state.setState({ isRecording: true });
    });
  }

  /** Resolves with null if no recording is running, or if it is shorter than `MIN_DURATION_S`. */
  stopRecording(): Promise<LocalMedia | null> {
    return this.commands.runTask(async () => {
      const file = await this.stopCapture?.();
      if (!file || (file.durationS ?? 0) < MIN_DURATION_S) return null;
      return importMedia(this.context, file, encodeWaveform(this.recordedLevels));
    });
  }

  cancelRecording(): Promise<void> {
    return this.commands.runTask(async () => {
      await this.stopCapture?.();
    });
  }

  private sampleStatus(recording: AudioRecording): void {
    const { durationS, hasEnded, level } = recording.getStatus();
    this.recordedLevels.push(level);
    this.state.setState(({ levels }) => ({ durationS, hasEnded, levels: [...levels.slice(1), level] }));
  }
}
