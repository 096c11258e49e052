import { getSeedAudio } from '@/dev/seed/seedMedia';
import { AppError } from '@/domain/errors';
import { MAX_AUDIO_DURATION_S } from '@/domain/media/limits';
import { SECOND_MS } from '@/domain/time';
import type { AudioRecording, Microphone } from '@/lib/platform/media/mediaServices';

/** Records the sample melody, unless `usesDelegate` is set. */
export class SimulatedMicrophone implements Microphone {
  delegate: Microphone | null = null;
  usesDelegate = false;
  isDenied = false;
  isRecording = false;
  /** Replaces the elapsed time as the length of a recording. */
  durationS: number | null = null;

  async startRecording(): Promise<AudioRecording> {
    if (this.isDenied) throw new AppError('media/MICROPHONE_DENIED');
    if (this.usesDelegate && this.delegate) return this.delegate.startRecording();

    const startedAtMs = Date.now();
    const getDurationS = (): number =>
      Math.min(this.durationS ?? (Date.now() - startedAtMs) / SECOND_MS, MAX_AUDIO_DURATION_S);
    this.isRecording = true;
    return {
      getStatus: () => ({
        durationS: getDurationS(),
        level: Math.random(),
        hasEnded: getDurationS() === MAX_AUDIO_DURATION_S,
      }),
      stop: async () => {
        this.isRecording = false;
        const durationS = Math.max(1, Math.round(getDurationS()));
        return { uri: getSeedAudio(durationS).url, contentType: 'audio/mp4', durationS };
      },
    };
  }
}
