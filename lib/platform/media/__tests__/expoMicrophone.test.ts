import { AudioModule, requestRecordingPermissionsAsync } from 'expo-audio';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import { acquireAudioSession } from '@/lib/platform/audio/audioSession';

import { expoMicrophone } from '../expoMicrophone';

jest.mock('expo-audio', () => ({
  AudioModule: { AudioRecorder: jest.fn() },
  RecordingPresets: { HIGH_QUALITY: { ios: { outputFormat: 'aac ' }, android: { outputFormat: 'mpeg4' } } },
  requestRecordingPermissionsAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('@/lib/platform/audio/audioSession');

let recorder;
let releaseSession;

beforeEach(() => {
  jest.clearAllMocks();
  recorder = {
    uri: 'file:///cache/recording.m4a',
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    getStatus: jest.fn(() => ({ durationMillis: 30_000, metering: -25 })),
    stop: jest.fn(),
    release: jest.fn(),
  };
  releaseSession = jest.fn();
  AudioModule.AudioRecorder.mockImplementation(() => recorder);
  acquireAudioSession.mockResolvedValue(releaseSession);
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: true });
});

test('recording needs the microphone permission', async () => {
  requestRecordingPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(expoMicrophone.startRecording()).rejects.toThrow('media/MICROPHONE_DENIED');
});

test('the native recorder receives its platform’s output format', async () => {
  await expoMicrophone.startRecording();

  expect(AudioModule.AudioRecorder.mock.lastCall[0]).toHaveProperty('outputFormat');
});

test('decibels are converted to a level', async () => {
  const recording = await expoMicrophone.startRecording();

  expect(recording.getStatus().level).toBe(0.5);
});

test('stopping returns the file and its duration', async () => {
  const recording = await expoMicrophone.startRecording();

  await expect(recording.stop()).resolves.toEqual({
    uri: recorder.uri,
    contentType: 'audio/mp4',
    durationS: 30,
  });
});

test('a recorder that stopped itself at the limit reports its last duration', async () => {
  const recording = await expoMicrophone.startRecording();
  recorder.getStatus.mockReturnValueOnce({ durationMillis: 299_900 }).mockReturnValue({ durationMillis: 0 });
  recording.getStatus();

  expect(recording.getStatus()).toMatchObject({ durationS: 299.9, hasEnded: true });
});

test('stopping releases the wake lock of the recording', async () => {
  const recording = await expoMicrophone.startRecording();
  const [tag] = activateKeepAwakeAsync.mock.lastCall;

  await recording.stop();

  expect(deactivateKeepAwake).toHaveBeenCalledWith(tag);
});

test('recording mode is off after a voice note', async () => {
  const recording = await expoMicrophone.startRecording();

  await recording.stop();

  expect(releaseSession).toHaveBeenCalledTimes(1);
});

test('recording mode is off after a failed start', async () => {
  recorder.prepareToRecordAsync.mockRejectedValue(new Error('Failed to prepare recorder'));

  await expect(expoMicrophone.startRecording()).rejects.toThrow('media/RECORDING_FAILED');

  expect(releaseSession).toHaveBeenCalledTimes(1);
});
