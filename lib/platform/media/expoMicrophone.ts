import {
  AudioModule,
  type AudioRecorder,
  type RecordingOptions,
  RecordingPresets,
  requestRecordingPermissionsAsync,
} from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

import { AppError } from '@/domain/errors';
import { MAX_AUDIO_DURATION_S } from '@/domain/media/limits';
import { SECOND_MS } from '@/domain/time';
import { acquireAudioSession } from '@/lib/platform/audio/audioSession';

import type { AudioRecording, Microphone } from './mediaServices';

const SILENCE_DB = -50;
const KEEP_AWAKE_TAG = 'audioRecording';

/** Mono AAC: five minutes take 2.4 MB. */
const RECORDING_OPTIONS: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
};

async function startRecorder(): Promise<AudioRecorder> {
  // The constructor takes the platform's options at the top level, as `useAudioRecorder` passes them.
  const platformOptions = Platform.OS === 'ios' ? RECORDING_OPTIONS.ios : RECORDING_OPTIONS.android;
  const recorder = new AudioModule.AudioRecorder({ ...RECORDING_OPTIONS, ...platformOptions });
  try {
    await recorder.prepareToRecordAsync();
    recorder.record({ forDuration: MAX_AUDIO_DURATION_S });
    return recorder;
  } catch (error) {
    recorder.release();
    throw error;
  }
}

export const expoMicrophone: Microphone = {
  async startRecording() {
    const { granted } = await requestRecordingPermissionsAsync();
    if (!granted) throw new AppError('media/MICROPHONE_DENIED');

    const releaseSession = await acquireAudioSession('recording');
    const recorder = await startRecorder().catch(async (cause: unknown) => {
      await releaseSession();
      throw new AppError('media/RECORDING_FAILED', {}, { cause });
    });

    // The screen's automatic lock would pause the recording. Recording still works if this is refused.
    await activateKeepAwakeAsync(KEEP_AWAKE_TAG).catch(() => undefined);

    // A recorder that has stopped itself, at the limit, reports a duration of 0.
    let durationS = 0;
    const recording: AudioRecording = {
      getStatus() {
        const { durationMillis, metering = SILENCE_DB } = recorder.getStatus();
        const hasEnded = durationS > 0 && durationMillis === 0;
        durationS = Math.min(Math.max(durationS, durationMillis / SECOND_MS), MAX_AUDIO_DURATION_S);
        return { durationS, hasEnded, level: Math.max(0, 1 - metering / SILENCE_DB) };
      },
      async stop() {
        try {
          const status = recording.getStatus();
          if (!status.hasEnded) await recorder.stop();
          if (!recorder.uri) throw new AppError('media/RECORDING_FAILED');
          return { uri: recorder.uri, contentType: 'audio/mp4', durationS: status.durationS };
        } finally {
          recorder.release();
          await deactivateKeepAwake(KEEP_AWAKE_TAG).catch(() => undefined);
          await releaseSession();
        }
      },
    };
    return recording;
  },
};
